import { syncApi } from '@persiana/contracts/sync';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { STOCK_CHECKS } from './checks';
import { listStockChanges } from './listStockChanges';
import { sweepLowStockJob } from './refreshLowStockAlerts';

export { allocateStock } from './allocateStock';
export { moveStock, type LotChange } from './moveStock';
export { listReservedLots, releaseReservation, reserveStock } from './reservations';
export { setMinimums } from './setMinimums';

export const stockModule: ServerModule = {
  routes: [defineRoute(syncApi.listStockChanges, listStockChanges)],
  jobs: [sweepLowStockJob],
  checks: STOCK_CHECKS,
};
