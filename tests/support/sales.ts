import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import { posApi } from '@persiana/contracts/pos';
import { registersApi } from '@persiana/contracts/registers';
import { salesApi } from '@persiana/contracts/sales';
import { multiplyByQuantity } from '@persiana/domain/numbers/quantity';
import { waitUntil } from './waitUntil';

/** The id of the user's open register, which is opened if there is none. */
export async function ensureRegister(user, branchId, openingFloat = 0) {
  const { register } = await user.call(registersApi.getCurrentRegister, { branchId });
  return (register ?? (await user.call(registersApi.openRegister, { branchId, openingFloat }))).id;
}

export async function getExpectedCash(user, branchId) {
  const { register } = await user.call(registersApi.getCurrentRegister, { branchId });
  return register.expected.cash ?? 0;
}

/** A cash sale of `items`: products from `createProduct`, each with an optional `quantity`. */
export async function buildSaleCommand(shop, items, options = {}) {
  const { user = shop.admin, branchId = shop.branchId, ...overrides } = options;
  const lines = items.map(({ variantId, price, quantity = 1000 }) => ({
    variantId,
    quantity,
    unitPrice: price,
  }));
  const amount = sumBy(lines, (line) => multiplyByQuantity(line.unitPrice, line.quantity));
  return {
    commandId: randomUUID(),
    branchId,
    registerId: await ensureRegister(user, branchId),
    soldAt: new Date().toISOString(),
    lines,
    payments: [{ method: 'cash', amount }],
    ...overrides,
  };
}

/** Confirms the sale of `buildSaleCommand` and resolves with its id. */
export async function confirmSale(shop, items, options = {}) {
  const command = await buildSaleCommand(shop, items, options);
  return (await (options.user ?? shop.admin).call(posApi.confirmSale, command)).saleId;
}

export function waitForInvoice(shop, saleId, isExpected = ({ status }) => status === 'authorized') {
  return waitUntil(async () => {
    const { invoice } = await shop.admin.call(salesApi.getSale, { saleId });
    return invoice && isExpected(invoice) && invoice;
  });
}
