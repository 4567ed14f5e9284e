import { pick } from 'es-toolkit';
import { getOwnedRow } from '../../../db/model';
import { assertBranchAccess, type RequestContext } from '../../../http/context';
import { getCustomer } from '../getCustomer';
import { Collection } from '../models';

export async function getCollection(
  context: RequestContext,
  { collectionId }: { collectionId: string },
) {
  const collection = (await getOwnedRow(context, Collection, collectionId)).get();
  assertBranchAccess(context, collection.branchId);
  return {
    ...pick(collection, ['id', 'number', 'branchId', 'collectedAt']),
    ...pick(collection, ['method', 'amount', 'reference', 'balanceAfter']),
    isVoided: collection.voidedAt !== null,
    customer: await getCustomer(context, collection.customerId),
  };
}
