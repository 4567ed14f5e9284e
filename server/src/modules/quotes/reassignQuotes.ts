import type { TransactionScope } from '../../db/scope';
import type { CustomerMerge } from '../customers';
import { Document } from '../documents';

/** A quote keeps the buyer that it printed, and is sold to the surviving customer. */
export async function reassignQuotes(
  { businessId, transaction, publish }: TransactionScope,
  { customerId, duplicateId }: CustomerMerge,
): Promise<void> {
  const where = { businessId, kind: 'quote', customerId: duplicateId };
  await Document.update({ customerId }, { where, transaction });
  publish('documents');
}
