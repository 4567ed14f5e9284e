import { salesApi } from '@persiana/contracts/sales';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { SALES_CHECKS } from './checks';
import { emailReceipt } from './emailReceipt';
import { getSale } from './getSale';
import { getSalesTotals } from './getSalesTotals';
import { listSales } from './listSales';

export { acceptHeldSale } from './acceptHeldSale';
export { getPaymentHistory } from './getPaymentHistory';
export { listSaleLines } from './listSaleLines';
export { lockSale, type LockedSale, type StoredSaleLine } from './lockSale';
export { markSaleCancelled } from './markSaleCancelled';
export { reassignSales } from './reassignSales';
export { recordSale, type NewSale } from './recordSale';
export { buildOptionSql, IS_SWAP, SALE_CODE, SALE_HEADER_COLUMNS } from './saleSql';

export const salesModule: ServerModule = {
  routes: [
    defineRoute(salesApi.listSales, listSales),
    defineRoute(salesApi.getSalesTotals, getSalesTotals),
    defineRoute(salesApi.getSale, getSale),
    defineRoute(salesApi.emailReceipt, emailReceipt),
  ],
  checks: SALES_CHECKS,
};
