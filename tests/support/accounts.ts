import { accountsApi } from '@persiana/contracts/accounts';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import { createProduct } from './products';
import { buildSaleCommand } from './sales';

export function getDateFromToday(dayCount) {
  return shiftDate(getBusinessDate(), dayCount);
}

/** A transfer, which needs no open register. */
export function buildPayment(shop, customer, overrides = {}) {
  return {
    branchId: shop.branchId,
    customerId: customer.id,
    method: 'transfer',
    amount: 100_000,
    ...overrides,
  };
}

/** Resolves with the id of the collection. */
export async function collectPayment(shop, customer, overrides = {}) {
  return (
    await shop.admin.call(accountsApi.collectPayment, buildPayment(shop, customer, overrides))
  ).id;
}

/** The sale of a new product priced at `amount`, wholly on account. */
export async function buildAccountSale(shop, customer, amount, options = {}) {
  const product = await createProduct(shop, { price: amount });
  return buildSaleCommand(shop, [product], {
    customerId: customer.id,
    payments: [{ method: 'account', amount }],
    issuesInvoice: false,
    ...options,
  });
}

export async function listEntries(shop, customer) {
  return (await shop.admin.call(accountsApi.listAccountEntries, { customerId: customer.id })).items;
}
