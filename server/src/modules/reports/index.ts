import { reportsApi } from '@persiana/contracts/reports';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { exportCommissions, listCommissions } from './commissions';
import { exportProfitability, getProfitability, listProductProfits } from './profitability';
import { exportSalesReport, getSalesReport } from './salesReport';
import { exportStockValuation, getStockValuation, listProductValues } from './stockValuation';
import { TOTALS_CHECKS } from './totals/checks';
import { foldPendingTotalsJob } from './totals/foldPendingTotals';

export { buildReportFile, listReportBranchIds, toMoneyCells } from './reportScope';
export { buildFoldStatement, foldPendingTotals } from './totals/foldPendingTotals';
export { selectNoteEntries } from './totals/selectAdjustments';
export { selectSaleTotals } from './totals/selectTotals';

export const reportsModule: ServerModule = {
  routes: [
    defineRoute(reportsApi.getSalesReport, getSalesReport),
    defineRoute(reportsApi.exportSalesReport, exportSalesReport),
    defineRoute(reportsApi.getProfitability, getProfitability),
    defineRoute(reportsApi.listProductProfits, listProductProfits),
    defineRoute(reportsApi.exportProfitability, exportProfitability),
    defineRoute(reportsApi.getStockValuation, getStockValuation),
    defineRoute(reportsApi.listProductValues, listProductValues),
    defineRoute(reportsApi.exportStockValuation, exportStockValuation),
    defineRoute(reportsApi.listCommissions, listCommissions),
    defineRoute(reportsApi.exportCommissions, exportCommissions),
  ],
  jobs: [foldPendingTotalsJob],
  checks: TOTALS_CHECKS,
};
