import type { SaleCommand } from '@persiana/contracts/pos';
import { formatMoney } from '@persiana/domain/numbers/money';
import { applyRate } from '@persiana/domain/numbers/rate';
import { loadSettingsRow } from '../counterSettings';
import type { SaleScope } from './saleScope';

export async function checkSurcharges(scope: SaleScope, { payments }: SaleCommand): Promise<void> {
  const financed = payments.filter((payment) => payment.installmentCount || payment.surcharge > 0);
  if (financed.length === 0) return;

  const { installmentPlans, changedAt } = await loadSettingsRow(scope);
  for (const { method, amount, surcharge, installmentCount } of financed) {
    const plan = installmentPlans.find(({ count }) => count === installmentCount);
    const expectedSurcharge = plan && applyRate(amount - surcharge, plan.surchargeRate);
    if (method === 'terminal' && surcharge === expectedSurcharge) continue;
    scope.reportFinding(
      changedAt > scope.oldestCacheAt ? 'surcharge_changed' : 'unknown_surcharge',
      `El recargo de ${formatMoney(surcharge)} no corresponde a un plan de cuotas vigente.`,
    );
  }
}
