import { refundsApi } from '@persiana/contracts/refunds';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { REFUND_CHECKS } from './checks';
import { getReturnableSale } from './getReturnableSale';
import { refundAtCounter } from './refundAtCounter';
import { swapVariants } from './swapVariants';

export { exchangeSale, findExchangeRefusal } from './exchangeSale';
export { refundSale } from './refundSale';

export const refundsModule: ServerModule = {
  routes: [
    defineRoute(refundsApi.getReturnableSale, getReturnableSale),
    defineCommand(refundsApi.swapVariants, swapVariants),
    defineCommand(refundsApi.returnGoods, (context, command) =>
      refundAtCounter(context, 'return', command),
    ),
    defineCommand(refundsApi.cancelSale, (context, command) =>
      refundAtCounter(context, 'cancellation', command),
    ),
  ],
  checks: REFUND_CHECKS,
};
