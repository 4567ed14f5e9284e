import { FINAL_CONSUMER, type Buyer } from '@persiana/domain/documents/document';
import type { Scope } from '../../db/scope';
import { getCustomer, toBuyer } from '../customers';

export async function getBuyer(scope: Scope, customerId: string | null): Promise<Buyer> {
  return customerId === null ? FINAL_CONSUMER : toBuyer(await getCustomer(scope, customerId));
}
