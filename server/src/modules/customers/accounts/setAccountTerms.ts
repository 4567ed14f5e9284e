import type { accountsApi } from '@persiana/contracts/accounts';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { CommandContext } from '../../../http/context';
import { assertVersion } from '../../../http/errors';
import { lockCustomer } from '../lockCustomer';
import { saveCustomerChanges } from '../saveCustomerChanges';

export async function setAccountTerms(
  context: CommandContext,
  { customerId, version, ...terms }: ParsedInputOf<typeof accountsApi.setAccountTerms>,
) {
  const customer = await lockCustomer(context, customerId);
  assertVersion(customer.version, version);
  await saveCustomerChanges(context, customer, terms);
  return {};
}
