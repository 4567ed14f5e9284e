import type { SaleCommand } from '@persiana/contracts/pos';
import { formatMoney } from '@persiana/domain/numbers/money';
import { loadSettingsRow } from '../counterSettings';
import type { SaleScope } from './saleScope';

export async function checkCashRounding(scope: SaleScope, command: SaleCommand): Promise<void> {
  if (!command.cashRoundingStep) return;
  const { cashRoundingStep, changedAt } = await loadSettingsRow(scope);
  if (command.cashRoundingStep === cashRoundingStep) return;
  scope.reportFinding(
    changedAt > scope.oldestCacheAt ? 'rounding_changed' : 'unknown_total',
    `El redondeo a ${formatMoney(command.cashRoundingStep)} no es el que rige en el comercio.`,
  );
}
