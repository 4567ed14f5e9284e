import {
  ENTRY_CATEGORY_LABELS,
  ENTRY_KIND_LABELS,
  getSignedAmount,
} from '@persiana/domain/finance/entries';
import { formatMoney } from '@persiana/domain/numbers/money';
import type { TransactionScope } from '../../db/scope';
import { recordAudit } from '../audit';
import { assertDrawerCovers, moveMoney } from '../registers';
import type { Entry } from './models';

/** Moves an entry's money, or moves it back if the entry is voided. The caller locks its register. */
export async function postEntry(scope: TransactionScope, entry: Entry): Promise<void> {
  const { id, kind, category, branchId, registerId, method, note, occurredAt, voidedAt } = entry;
  const amount = voidedAt ? -getSignedAmount(entry) : getSignedAmount(entry);
  if (registerId && amount < 0) await assertDrawerCovers(scope, registerId, -amount);

  const label = `${ENTRY_KIND_LABELS[kind]} de ${formatMoney(entry.amount)}: ${ENTRY_CATEGORY_LABELS[category]}`;
  const event = { entity: 'financeEntry', entityId: id, branchId, label } as const;
  const state = { amount: entry.amount, note };
  await Promise.all([
    moveMoney(scope, { kind, referenceId: id, branchId, registerId, occurredAt, note }, [
      { method, amount },
    ]),
    recordAudit(scope, [
      voidedAt
        ? { ...event, action: 'delete', before: state }
        : { ...event, action: 'create', after: state },
    ]),
  ]);
  scope.publish('finance', branchId);
}
