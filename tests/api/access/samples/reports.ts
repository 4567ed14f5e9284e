import { getPresetPeriod } from '@persiana/domain/periods';
import { defineBranchSample } from '../sample';

export function defineReportSample(input = {}) {
  return defineBranchSample(({ shop }) => ({
    ...getPresetPeriod('last7Days'),
    branchId: shop.branchId,
    ...input,
  }));
}

export const getSalesReport = defineReportSample({ groupBy: 'branch' });
export const exportSalesReport = getSalesReport;

export const getProfitability = defineReportSample();
export const listProductProfits = getProfitability;
export const exportProfitability = getProfitability;

export const getStockValuation = defineReportSample({ selection: 'unsold' });
export const listProductValues = getStockValuation;
export const exportStockValuation = getStockValuation;

export const listCommissions = defineReportSample();
export const exportCommissions = listCommissions;
