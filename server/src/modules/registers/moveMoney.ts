import type { Centavos } from '@persiana/domain/numbers/money';
import type { MoneyMovementKind } from '@persiana/domain/registers/moneyMovements';
import type { PaymentMethod } from '@persiana/domain/sales/payments';
import { generateId } from '../../db/model';
import type { TransactionScope } from '../../db/scope';

interface MovementCause {
  kind: MoneyMovementKind;
  referenceId: string;
  branchId: string;
  /** Null for money that passes through no drawer. */
  registerId: string | null;
  occurredAt?: Date;
  note?: string | null;
}

/** The only writer of the money ledger. Amounts are signed; one on account moves no money. */
export function moveMoney(
  scope: TransactionScope,
  { kind, referenceId, branchId, registerId, note, occurredAt = new Date() }: MovementCause,
  amounts: readonly { method: PaymentMethod; amount: Centavos }[],
): Promise<void> {
  const cause = { kind, referenceId, branchId, registerId, note, occurredAt, userId: scope.userId };
  const rows = amounts
    .filter(({ method, amount }) => method !== 'account' && amount !== 0)
    .map(({ method, amount }) => ({ id: generateId(), ...cause, method, amount }));
  scope.publish('registers', branchId);
  return scope.insert('money_movements', rows);
}
