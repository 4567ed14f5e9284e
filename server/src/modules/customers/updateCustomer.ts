import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { customersApi } from '@persiana/contracts/customers';
import type { CommandContext } from '../../http/context';
import { assertVersion } from '../../http/errors';
import { toCustomerSummary } from './customerRows';
import { lockCustomer } from './lockCustomer';
import { saveCustomerChanges } from './saveCustomerChanges';

export async function updateCustomer(
  context: CommandContext,
  { customerId, version, ...details }: ParsedInputOf<typeof customersApi.updateCustomer>,
) {
  const customer = await lockCustomer(context, customerId);
  assertVersion(customer.version, version);
  const unsubscribedAt = details.hasOptedIn ? null : customer.unsubscribedAt;
  await saveCustomerChanges(context, customer, { ...details, unsubscribedAt });
  return toCustomerSummary(customer);
}
