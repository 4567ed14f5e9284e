import { partition } from 'es-toolkit';
import {
  assertWithinCreditLimit,
  computeCreditExcess,
} from '@persiana/domain/accounts/creditLimit';
import { ACCOUNT_ENTRY_LABELS, type AccountEntryReason } from '@persiana/domain/accounts/entries';
import { settleCharges, type OpenCharge } from '@persiana/domain/accounts/settleCharges';
import type { Centavos } from '@persiana/domain/numbers/money';
import { getBusinessDate, shiftDate, type IsoDate } from '@persiana/domain/time';
import { generateId } from '../../../db/model';
import type { TransactionScope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { recordAudit } from '../../audit';
import { lockSurvivingCustomer } from '../lockCustomer';

interface NewAccountEntry {
  /** A merged profile stands for the one that replaced it. */
  customerId: string;
  reason: AccountEntryReason;
  /** Positive for a charge, negative for a payment or a credit. */
  amount: Centavos;
  branchId: string | null;
  /** The sale, refund, document or collection that `reason` refers to. */
  referenceId: string | null;
  /** The sale behind the entry. A credit settles that sale's charge before any other. */
  saleId?: string | null;
  /** Shown in the ledger and on the customer's statement. */
  note?: string | null;
  occurredAt?: Date;
  /** Of a charge. Defaults to the day of `occurredAt` plus the customer's payment term. */
  dueDate?: IsoDate | null;
  /** For a charge that a manager authorized, or that is already a fact, such as an offline sale. */
  allowsExcess?: boolean;
}

async function applyCredit(scope: TransactionScope, entry: NewAccountEntry): Promise<void> {
  const charges = await scope.query<OpenCharge>(sql`
    SELECT o.id, o.due_date, o.amount, e.sale_id
    FROM open_charges o JOIN account_entries e USING (id) WHERE o.customer_id = ${entry.customerId}`);
  const [paid, [partlyPaid]] = partition(
    settleCharges(charges, -entry.amount, entry.saleId ?? null),
    (charge) => charge.amount === 0,
  );
  await Promise.all([
    scope.execute(sql`DELETE FROM open_charges WHERE id = ANY (${paid.map(({ id }) => id)})`),
    partlyPaid &&
      scope.execute(
        sql`UPDATE open_charges SET amount = ${partlyPaid.amount} WHERE id = ${partlyPaid.id}`,
      ),
  ]);
}

/**
 * Posts to a customer's account under their row lock, so that the limit holds between tills. Returns
 * the new balance, and by how much a charge left it above the limit.
 */
export async function postAccountEntry(scope: TransactionScope, entry: NewAccountEntry) {
  const { reason, amount, branchId, referenceId, saleId, note } = entry;
  const customer = await lockSurvivingCustomer(scope, entry.customerId);
  const customerId = customer.id;
  if (!entry.allowsExcess) assertWithinCreditLimit(customer, amount);
  const excess = computeCreditExcess(customer, amount);
  const balance = customer.balance + amount;
  if (amount === 0) return { balance, excess };
  if (amount < 0) await applyCredit(scope, { ...entry, customerId });

  const id = generateId();
  const occurredAt = entry.occurredAt ?? new Date();
  const termEnd = shiftDate(getBusinessDate(occurredAt), customer.paymentTermDays);
  const dueDate = amount > 0 ? (entry.dueDate ?? termEnd) : null;
  // A balance in the customer's favour pays for the charge as far as it goes.
  const unpaidAmount = Math.min(amount, balance);
  const cause = { reason, branchId, referenceId, saleId, note, occurredAt, userId: scope.userId };

  await Promise.all([
    // An account that moves is in use, so an archived customer is restored.
    scope.execute(
      sql`UPDATE customers SET balance = ${balance}, is_archived = false WHERE id = ${customerId}`,
    ),
    scope.insert('account_entries', [{ id, customerId, amount, balance, dueDate, ...cause }]),
    unpaidAmount > 0 &&
      scope.insert('open_charges', [{ id, customerId, dueDate, amount: unpaidAmount }]),
    recordAudit(scope, [
      {
        action: 'update',
        entity: 'account',
        entityId: customerId,
        branchId,
        label: `${customer.name}: ${ACCOUNT_ENTRY_LABELS[reason]}`,
        before: { balance: customer.balance },
        after: { balance, note },
      },
    ]),
  ]);
  scope.publish('customers');
  return { balance, excess };
}
