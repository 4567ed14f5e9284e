import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import type { AmountsByMethod } from '@persiana/domain/registers/reconciliation';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';

/** The ledger's totals by method for the register `r`, as a jsonb object. */
export const LEDGER_AMOUNTS = sql`(
  SELECT coalesce(jsonb_object_agg(method, amount), '{}') FROM (
    SELECT method, sum(amount) AS amount FROM money_movements WHERE register_id = r.id GROUP BY method
  ) totals)`;

export async function getExpectedAmounts(scope: Scope, registerId: string) {
  const [register] = await scope.query<{ expected: AmountsByMethod }>(
    sql`SELECT ${LEDGER_AMOUNTS} AS expected FROM registers r WHERE r.id = ${registerId}`,
  );
  return register?.expected ?? {};
}

/** Refuses to pay out more cash than the register holds. The caller must have locked it. */
export async function assertDrawerCovers(scope: Scope, registerId: string, amount: Centavos) {
  const { cash = 0 } = await getExpectedAmounts(scope, registerId);
  if (amount <= cash) return;
  const message = `En la caja hay ${formatMoney(cash)} en efectivo: no alcanza para entregar ${formatMoney(amount)}.`;
  throw new RuleViolation('insufficient_cash', message, 'amount');
}
