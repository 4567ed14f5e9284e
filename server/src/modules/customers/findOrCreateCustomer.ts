import { Op } from 'sequelize';
import type { CustomerDetails, CustomerSummary } from '@persiana/contracts/customers';
import type { TransactionScope } from '../../db/scope';
import { insertCustomer } from './createCustomer';
import { buildLookupColumns, toCustomerSummary } from './customerRows';
import { lockBusinessResource } from './lockBusinessResource';
import { lockSurvivingCustomer } from './lockCustomer';
import { Customer } from './models';
import { saveCustomerChanges } from './saveCustomerChanges';
import { listUnsubscribedEmails } from './unsubscribeCustomer';

type Contact = Pick<CustomerDetails, 'name'> & Partial<Omit<CustomerDetails, 'tags' | 'notes'>>;

function toDetails(contact: Contact): CustomerDetails {
  const { name, cuit = null, dni = null, address = null, email = null, phone = null } = contact;
  const { vatCondition = 'FinalConsumer', hasOptedIn = false } = contact;
  return {
    name,
    cuit,
    dni,
    vatCondition,
    address,
    email,
    phone,
    hasOptedIn,
    tags: [],
    notes: null,
  };
}

/** Only the strongest identifier is compared: a shared phone does not merge two CUITs. */
function selectMatchCondition(details: CustomerDetails) {
  const { dniKey, phoneKey } = buildLookupColumns(details);
  if (details.cuit) return { cuit: details.cuit };
  if (details.email) return { email: details.email };
  if (dniKey) return { dniKey };
  return phoneKey ? { phoneKey } : null;
}

/**
 * The customer behind an order. A shopper's input is unverified, so it never overwrites a profile and
 * never reverses an unsubscription.
 */
export async function findOrCreateCustomer(
  scope: TransactionScope,
  contact: Contact,
): Promise<CustomerSummary> {
  const { businessId, transaction } = scope;
  const details = toDetails(contact);
  details.hasOptedIn &&= (await listUnsubscribedEmails(scope, [details.email])).size === 0;
  const condition = selectMatchCondition(details);
  if (!condition) return insertCustomer(scope, details);

  await lockBusinessResource(scope, 'customerMatching');
  // The identifiers of a merged profile still lead to its customer.
  const isInUse = { [Op.or]: [{ isArchived: false }, { mergedIntoId: { [Op.ne]: null } }] };
  const match = await Customer.findOne({
    attributes: ['id'],
    where: { businessId, ...isInUse, ...condition },
    order: ['isArchived', 'id'],
    transaction,
  });
  if (!match) return insertCustomer(scope, details);

  const customer = await lockSurvivingCustomer(scope, match.id);
  if (details.hasOptedIn && details.email === customer.email) {
    await saveCustomerChanges(scope, customer, { hasOptedIn: true });
  }
  return toCustomerSummary(customer);
}
