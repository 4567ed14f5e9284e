import type { BusinessProfile } from '@persiana/contracts/business';
import type { AccountTerms } from '@persiana/contracts/customers';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { findOrCreateCustomer, setAccountTerms } from '../customers';
import type { Affiliation } from './models';

/** Makes the reseller a customer of the supplier with these terms, and returns the customer's id. */
export async function saveResellerCustomer(
  context: CommandContext,
  affiliation: Affiliation,
  { name, legalName, cuit, vatCondition, fiscalAddress }: BusinessProfile,
  terms: Pick<AccountTerms, 'priceListId' | 'creditLimit'>,
): Promise<string> {
  const details = {
    name: legalName ?? name,
    cuit,
    vatCondition,
    address: fiscalAddress,
    email: affiliation.contactEmail,
  };
  const customerId = affiliation.customerId ?? (await findOrCreateCustomer(context, details)).id;
  const [current] = await context.query<{ version: number; paymentTermDays: number }>(
    sql`SELECT version, payment_term_days FROM customers WHERE id = ${customerId} FOR NO KEY UPDATE`,
  );
  if (!current) throw new Error(`Customer ${customerId} does not exist`);
  await setAccountTerms(context, { customerId, ...current, ...terms });
  return customerId;
}
