import { compact } from 'es-toolkit';
import { Op } from 'sequelize';
import { getOwnedRow } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { Customer } from './models';
import { saveCustomerChanges } from './saveCustomerChanges';

/** Withdraws the consent of a customer, and of any other profile with the address that was mailed. */
export async function unsubscribeCustomer(
  scope: TransactionScope,
  { customerId, email }: { customerId: string; email: string | null },
): Promise<void> {
  const { businessId, transaction } = scope;
  const { mergedIntoId } = await getOwnedRow(scope, Customer, customerId);
  const customers = await Customer.findAll({
    where: {
      businessId,
      unsubscribedAt: null,
      [Op.or]: compact([{ id: mergedIntoId ?? customerId }, email && { email }]),
    },
    order: ['id'],
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
  });
  for (const customer of customers) {
    await saveCustomerChanges(scope, customer, { hasOptedIn: false, unsubscribedAt: new Date() });
  }
}

/** Those of `emails` whose owner unsubscribed. Neither an import nor an order may opt them in. */
export async function listUnsubscribedEmails(
  { businessId, transaction }: TransactionScope,
  emails: (string | null)[],
) {
  const customers = await Customer.findAll({
    attributes: ['email'],
    where: { businessId, email: compact(emails), unsubscribedAt: { [Op.ne]: null } },
    transaction,
  });
  return new Set(customers.map(({ email }) => email));
}
