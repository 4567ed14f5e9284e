import { customersApi } from '@persiana/contracts/customers';
import { runTransaction } from '@persiana/server/db/runTransaction';
import { createScope } from '@persiana/server/db/scope';
import { postAccountEntry } from '@persiana/server/modules/customers/index';

/** Posts to an account as another server module would, in a transaction of its own. */
export function postEntry(shop, customer, entry) {
  return runTransaction(createScope(shop.server.runtime, shop.businessId, shop.admin.id), (scope) =>
    postAccountEntry(scope, {
      customerId: customer.id,
      reason: 'adjustment',
      branchId: null,
      referenceId: null,
      ...entry,
    }),
  );
}

/** `balance` becomes an opening entry that is due on `dueDate`. Other options are profile fields. */
export async function createCustomer(shop, options = {}) {
  const { creditLimit, paymentTermDays, priceListId, balance = 0, dueDate, ...details } = options;
  const customer = await shop.admin.call(customersApi.createCustomer, {
    name: 'Lucía Fernández',
    ...details,
    terms: { creditLimit, paymentTermDays, priceListId },
  });
  if (balance !== 0) {
    await postEntry(shop, customer, {
      reason: 'opening',
      amount: balance,
      dueDate,
      allowsExcess: true,
    });
  }
  return { ...customer, balance };
}

export function getProfile(shop, customer) {
  return shop.admin.call(customersApi.getCustomer, { customerId: customer.id });
}

export async function getBalance(shop, customer) {
  return (await getProfile(shop, customer)).balance;
}
