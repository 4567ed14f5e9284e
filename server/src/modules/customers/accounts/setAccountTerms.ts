import type { accountsApi } from '@persiana/contracts/accounts';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import { lockOwnedRow } from '../../../db/model';
import type { CommandContext } from '../../../http/context';
import { assertVersion } from '../../../http/errors';
import { Customer } from '../models';
import { saveCustomerChanges } from '../saveCustomerChanges';

export async function setAccountTerms(
  context: CommandContext,
  { customerId, version, ...terms }: ParsedInputOf<typeof accountsApi.setAccountTerms>,
) {
  const customer = await lockOwnedRow(context, Customer, customerId);
  assertVersion(customer.version, version);
  await saveCustomerChanges(context, customer, terms);
  return {};
}
