import { stockApi } from '@persiana/contracts/stock';
import { syncApi } from '@persiana/contracts/sync';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { adjustStock } from './adjustStock';
import { STOCK_CHECKS } from './checks';
import { getVariantStock } from './getVariantStock';
import { listStock } from './listStock';
import { countStockAlerts, listExpiryAlerts, listLowStockAlerts } from './listStockAlerts';
import { listStockChanges } from './listStockChanges';
import { listStockMovements } from './listStockMovements';
import { sweepLowStockJob } from './refreshLowStockAlerts';
import { setStockMinimum } from './setStockMinimum';

export { allocateStock } from './allocateStock';
export { getStockItem } from './getStockItem';
export { lockLots, type LotsByVariant } from './lockLots';
export { moveStock, type LotChange } from './moveStock';
export { queryVariantRows } from './queryVariantRows';
export { listReservedLots, releaseReservation, reserveStock } from './reservations';
export { setMinimums } from './setMinimums';
export { buildAnyBranchSql, buildAvailableSql } from './stockSql';

export const stockModule: ServerModule = {
  routes: [
    defineRoute(syncApi.listStockChanges, listStockChanges),
    defineRoute(stockApi.listStock, listStock),
    defineRoute(stockApi.getVariantStock, getVariantStock),
    defineRoute(stockApi.listStockMovements, listStockMovements),
    defineCommand(stockApi.adjustStock, adjustStock),
    defineCommand(stockApi.setStockMinimum, setStockMinimum),
    defineRoute(stockApi.listLowStockAlerts, listLowStockAlerts),
    defineRoute(stockApi.listExpiryAlerts, listExpiryAlerts),
    defineRoute(stockApi.countStockAlerts, countStockAlerts),
  ],
  jobs: [sweepLowStockJob],
  checks: STOCK_CHECKS,
};
