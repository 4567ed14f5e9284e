import { offlineSalesApi } from '@persiana/contracts/offlineSales';
import { posApi } from '@persiana/contracts/pos';
import { terminalApi } from '@persiana/contracts/terminal';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { POS_CHECKS } from './checks';
import { confirmSale } from './confirmSale';
import { getCounterSettings, saveCounterSettings } from './counterSettings';
import { getCounterSetup } from './getCounterSetup';
import { listBestSellers } from './listBestSellers';
import { listSaleReviews } from './reviews/listSaleReviews';
import { resolveSaleReview } from './reviews/resolveSaleReview';
import { cancelCharge } from './terminal/cancelCharge';
import { chargeSale } from './terminal/chargeSale';
import { settleChargeJob, sweepChargesJob } from './terminal/sweepCharges';

export const posModule: ServerModule = {
  routes: [
    defineRoute(posApi.confirmSale, confirmSale),
    defineRoute(posApi.getCounterSetup, getCounterSetup),
    defineRoute(posApi.listBestSellers, listBestSellers),
    defineRoute(posApi.getServerTime, async () => ({ readAt: new Date() })),
    defineRoute(posApi.getCounterSettings, getCounterSettings),
    defineCommand(posApi.saveCounterSettings, saveCounterSettings),
    defineRoute(terminalApi.chargeSale, chargeSale),
    defineRoute(terminalApi.cancelCharge, cancelCharge),
    defineRoute(offlineSalesApi.listSaleReviews, listSaleReviews),
    defineCommand(offlineSalesApi.resolveSaleReview, resolveSaleReview),
  ],
  jobs: [settleChargeJob, sweepChargesJob],
  checks: POS_CHECKS,
};
