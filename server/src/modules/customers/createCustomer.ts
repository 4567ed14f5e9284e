import { omit } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { AccountTerms, CustomerDetails, customersApi } from '@persiana/contracts/customers';
import type { TransactionScope } from '../../db/scope';
import { isPermitted, type CommandContext } from '../../http/context';
import { createForbiddenError } from '../../http/errors';
import { recordAudit } from '../audit';
import { buildLookupColumns, toCustomerSummary } from './customerRows';
import { Customer } from './models';

export async function insertCustomer(
  scope: TransactionScope,
  fields: CustomerDetails & Partial<AccountTerms>,
) {
  const { businessId, transaction } = scope;
  const customer = await Customer.create(
    { businessId, ...fields, ...buildLookupColumns(fields) },
    { transaction },
  );
  await recordAudit(scope, [
    {
      action: 'create',
      entity: 'customer',
      entityId: customer.id,
      label: customer.name,
      after: fields,
    },
  ]);
  scope.publish('customers');
  return toCustomerSummary(customer);
}

export function createCustomer(
  context: CommandContext,
  input: ParsedInputOf<typeof customersApi.createCustomer>,
) {
  if (input.terms && !isPermitted(context, 'accounts.manage')) {
    throw createForbiddenError(
      'El límite de crédito, el plazo y la lista los define un encargado.',
    );
  }
  return insertCustomer(context, { ...omit(input, ['commandId', 'terms']), ...input.terms });
}
