import { syncApi } from '@persiana/contracts/sync';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { STOCK_CHECKS } from './checks';
import { listStockChanges } from './listStockChanges';

export { allocateStock } from './allocateStock';
export { moveStock, type LotChange } from './moveStock';
export { setMinimums } from './setMinimums';

export const stockModule: ServerModule = {
  routes: [defineRoute(syncApi.listStockChanges, listStockChanges)],
  checks: STOCK_CHECKS,
};
