import { refundsApi } from '@persiana/contracts/refunds';
import { defineCommand } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { REFUND_CHECKS } from './checks';
import { refundAtCounter } from './refundAtCounter';

export { exchangeSale, findExchangeRefusal } from './exchangeSale';
export { refundSale } from './refundSale';

export const refundsModule: ServerModule = {
  routes: [
    defineCommand(refundsApi.returnGoods, (context, command) =>
      refundAtCounter(context, 'return', command),
    ),
    defineCommand(refundsApi.cancelSale, (context, command) =>
      refundAtCounter(context, 'cancellation', command),
    ),
  ],
  checks: REFUND_CHECKS,
};
