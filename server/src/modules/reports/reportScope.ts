import type { ReportFilters } from '@persiana/contracts/reports';
import { buildCsvFile, type CsvCell } from '@persiana/domain/text/csv';
import type { RequestContext } from '../../http/context';

/** The route has already checked the user's access to `branchId`. */
export function listReportBranchIds(
  context: RequestContext,
  { branchId }: ReportFilters,
): string[] {
  return branchId ? [branchId] : context.branchIds;
}

export function buildReportFile(title: string, { from, to }: ReportFilters, rows: CsvCell[][]) {
  return buildCsvFile(`${title}-${from}-al-${to}`, rows);
}

export function toMoneyCells(...amounts: (number | null)[]): CsvCell[] {
  return amounts.map((money) => (money === null ? null : { money }));
}
