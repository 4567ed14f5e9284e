import type { Centavos } from '@persiana/domain/numbers/money';
import type { TransactionScope } from '../../../db/scope';
import { sql, type Sql } from '../../../db/sql';
import { postAccountEntry } from '../../customers';

interface PostedNote {
  referenceId: string;
  customerId: string;
  branchId: string;
  saleId: string;
  /** The note's entry plus its reversals so far. Negative for a credit note. */
  amount: Centavos;
}

/** After a merge of customers, a note's entries can be on more than one account. */
function listPostedNotes(scope: TransactionScope, condition: Sql) {
  return scope.query<PostedNote>(sql`
    SELECT d.id AS reference_id, d.customer_id, d.branch_id, d.sale_id, sum(e.amount) AS amount
    FROM documents d JOIN account_entries e ON e.reference_id = d.id
    WHERE d.business_id = ${scope.businessId} AND ${condition}
      AND e.reason IN ('creditNote', 'debitNote', 'adjustment')
    GROUP BY d.id ORDER BY d.id`);
}

function postReversal(scope: TransactionScope, posted: PostedNote, note: string) {
  const reversal = { ...posted, amount: -posted.amount, note };
  return postAccountEntry(scope, { ...reversal, reason: 'adjustment', allowsExcess: true });
}

export async function reverseDiscardedNote(scope: TransactionScope, noteId: string): Promise<void> {
  const [posted] = await listPostedNotes(scope, sql`d.id = ${noteId}`);
  if (posted) await postReversal(scope, posted, 'Nota descartada');
}

/**
 * Charges back up to `maxAmount` of what the locked invoice's credit notes posted to the account, or
 * of the credit that a swap carried over to it. Resolves with the amount.
 */
export async function reverseAccountCredit(
  scope: TransactionScope,
  { invoiceId, maxAmount, note }: { invoiceId: string; maxAmount: Centavos; note: string },
): Promise<Centavos> {
  const holdsCredit = sql`(d.id = ${invoiceId} OR (d.related_id = ${invoiceId} AND d.kind = 'creditNote'))`;
  let remainingAmount = maxAmount;
  for (const posted of await listPostedNotes(scope, holdsCredit)) {
    const reversedAmount = Math.min(remainingAmount, -posted.amount);
    await postReversal(scope, { ...posted, amount: -reversedAmount }, note);
    remainingAmount -= reversedAmount;
  }
  return maxAmount - remainingAmount;
}
