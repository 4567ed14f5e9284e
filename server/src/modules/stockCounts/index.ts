import { stockCountsApi } from '@persiana/contracts/stockCounts';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { listCountOverlaps } from './countOverlaps';
import { getStockCount, listCountLines, listStockCounts } from './readStockCounts';
import { recordCountedQuantity } from './recordCountedQuantity';
import { removeCountLine } from './removeCountLine';
import { reviewStockCount } from './reviewStockCount';
import { startStockCount } from './startStockCount';
import { submitStockCount } from './submitStockCount';

export { correctCountsForLateReturn, correctCountsForLateSale } from './lateSyncCorrections';

export const stockCountsModule: ServerModule = {
  routes: [
    defineRoute(stockCountsApi.listStockCounts, listStockCounts),
    defineRoute(stockCountsApi.getStockCount, getStockCount),
    defineRoute(stockCountsApi.listCountLines, listCountLines),
    defineRoute(stockCountsApi.listCountOverlaps, listCountOverlaps),
    defineCommand(stockCountsApi.startStockCount, startStockCount),
    defineCommand(stockCountsApi.recordCountedQuantity, recordCountedQuantity),
    defineCommand(stockCountsApi.removeCountLine, removeCountLine),
    defineCommand(stockCountsApi.submitStockCount, submitStockCount),
    defineCommand(stockCountsApi.reviewStockCount, reviewStockCount),
  ],
};
