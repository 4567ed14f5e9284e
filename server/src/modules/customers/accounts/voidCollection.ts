import { formatReceiptTitle } from '@persiana/domain/accounts/entries';
import { lockOwnedRow } from '../../../db/model';
import { assertBranchAccess, type CommandContext } from '../../../http/context';
import { createConflictError } from '../../../http/errors';
import { Collection } from '../models';
import { moveCollectedMoney } from './moveCollectedMoney';
import { postAccountEntry } from './postAccountEntry';

export async function voidCollection(
  context: CommandContext,
  { collectionId }: { collectionId: string },
) {
  const collection = await lockOwnedRow(context, Collection, collectionId);
  const { id, branchId, customerId, method, amount } = collection;
  assertBranchAccess(context, branchId);
  if (collection.voidedAt)
    throw createConflictError('already_voided', 'Este pago ya está anulado.');

  await moveCollectedMoney(context, { id, branchId, method, amount: -amount });
  await postAccountEntry(context, {
    customerId,
    reason: 'voidedCollection',
    amount,
    branchId,
    referenceId: id,
    note: formatReceiptTitle(collection.number),
    dueDate: collection.oldestDueDate,
    allowsExcess: true,
  });
  await collection.update({ voidedAt: new Date() }, { transaction: context.transaction });
  return {};
}
