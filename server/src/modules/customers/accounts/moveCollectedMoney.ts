import { requiresRegister, type CollectionMethod } from '@persiana/domain/accounts/entries';
import type { Centavos } from '@persiana/domain/numbers/money';
import type { TransactionScope } from '../../../db/scope';
import {
  assertDrawerCovers,
  findOpenRegisterId,
  lockOpenRegister,
  moveMoney,
} from '../../registers';

interface CollectedMoney {
  id: string;
  branchId: string;
  method: CollectionMethod;
  /** Negative when a collection is voided. */
  amount: Centavos;
}

/** Call it before posting to the account: a sale also locks the register and then the customer. */
export async function moveCollectedMoney(
  scope: TransactionScope,
  { id, branchId, method, amount }: CollectedMoney,
): Promise<void> {
  const registerId = requiresRegister(method)
    ? await lockOpenRegister(scope, branchId)
    : await findOpenRegisterId(scope, branchId);
  if (registerId && method === 'cash' && amount < 0)
    await assertDrawerCovers(scope, registerId, -amount);
  await moveMoney(scope, { kind: 'collection', referenceId: id, branchId, registerId }, [
    { method, amount },
  ]);
}
