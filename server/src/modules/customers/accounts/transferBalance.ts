import type { OpenCharge } from '@persiana/domain/accounts/settleCharges';
import type { TransactionScope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import type { Customer } from '../models';
import { postAccountEntry } from './postAccountEntry';

/** Empties the account of `source` into that of `target`. Both must be locked. */
export async function transferBalance(
  scope: TransactionScope,
  source: Customer,
  target: Customer,
): Promise<void> {
  if (source.balance === 0) return;
  // Each unpaid charge moves on its own, so that it keeps its due date and its sale.
  const charges = await scope.query<Omit<OpenCharge, 'id'>>(sql`
    SELECT o.due_date, o.amount, e.sale_id
    FROM open_charges o JOIN account_entries e USING (id)
    WHERE o.customer_id = ${source.id} ORDER BY o.due_date, o.id`);
  const cause = { reason: 'merge', branchId: null, referenceId: null, allowsExcess: true } as const;

  await postAccountEntry(scope, {
    ...cause,
    customerId: source.id,
    amount: -source.balance,
    note: `Pasa a la cuenta de ${target.name}`,
  });
  for (const part of source.balance > 0 ? charges : [{ amount: source.balance }]) {
    const note = `Viene de la cuenta de ${source.name}`;
    await postAccountEntry(scope, { ...cause, ...part, customerId: target.id, note });
  }
}
