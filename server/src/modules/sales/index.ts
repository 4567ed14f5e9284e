import { salesApi } from '@persiana/contracts/sales';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { SALES_CHECKS } from './checks';
import { getSale } from './getSale';

export { recordSale, type NewSale } from './recordSale';

export const salesModule: ServerModule = {
  routes: [defineRoute(salesApi.getSale, getSale)],
  checks: SALES_CHECKS,
};
