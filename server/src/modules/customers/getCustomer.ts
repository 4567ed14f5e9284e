import type { CustomerSummary } from '@persiana/contracts/customers';
import { getOwnedRow } from '../../db/model';
import type { Scope } from '../../db/scope';
import { toCustomerSummary } from './customerRows';
import { Customer } from './models';

/** The business's customer, archived or not, or a 404. */
export async function getCustomer(scope: Scope, customerId: string): Promise<CustomerSummary> {
  return toCustomerSummary(await getOwnedRow(scope, Customer, customerId));
}
