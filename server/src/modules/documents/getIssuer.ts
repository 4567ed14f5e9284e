import { toSeller } from '@persiana/domain/documents/seller';
import { getOwnedRow } from '../../db/model';
import type { Scope } from '../../db/scope';
import { Branch, getBusinessProfile } from '../business';

/** The seller and the point of sale of a document issued now at this branch. */
export async function getIssuer(scope: Scope, branchId: string) {
  const business = await getBusinessProfile(scope);
  const branch = await getOwnedRow(scope, Branch, branchId);
  return { seller: toSeller(business, branch), posNumber: branch.posNumber ?? business.posNumber };
}
