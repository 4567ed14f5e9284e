import type { ImportTotals } from '@persiana/contracts/productImport';
import type { ImportPlan } from '@persiana/domain/productImport/planImport';

export function createTotals(): ImportTotals {
  return { createdCount: 0, updatedCount: 0, unchangedCount: 0, errors: [] };
}

export function addToTotals(totals: ImportTotals, plan: ImportPlan): void {
  totals.createdCount += plan.creations.length;
  totals.updatedCount += plan.updates.length;
  totals.unchangedCount += plan.unchangedCount;
  totals.errors.push(...plan.errors);
}
