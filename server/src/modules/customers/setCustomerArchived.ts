import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { customersApi } from '@persiana/contracts/customers';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { CommandContext } from '../../http/context';
import { lockCustomer } from './lockCustomer';
import { saveCustomerChanges } from './saveCustomerChanges';

export async function setCustomerArchived(
  context: CommandContext,
  { customerId, isArchived }: ParsedInputOf<typeof customersApi.setCustomerArchived>,
) {
  const customer = await lockCustomer(context, customerId);
  if (isArchived && customer.balance !== 0) {
    throw new RuleViolation(
      'balance_not_zero',
      `Para archivar a ${customer.name}, su cuenta tiene que quedar en cero.`,
    );
  }
  await saveCustomerChanges(context, customer, { isArchived });
  return {};
}
