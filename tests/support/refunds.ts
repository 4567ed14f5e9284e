import { refundsApi } from '@persiana/contracts/refunds';
import { salesApi } from '@persiana/contracts/sales';

export function getSale(shop, saleId) {
  return shop.admin.call(salesApi.getSale, { saleId });
}

/** The return of `quantity` of the sale's first line. */
export async function buildReturn(shop, saleId, { quantity = 1000, ...overrides } = {}) {
  const { lines } = await getSale(shop, saleId);
  return { saleId, lines: [{ saleLineId: lines[0].id, quantity }], ...overrides };
}

export async function returnGoods(shop, saleId, options = {}) {
  return shop.admin.call(refundsApi.returnGoods, await buildReturn(shop, saleId, options));
}

export function cancelSale(shop, saleId) {
  return shop.admin.call(refundsApi.cancelSale, { saleId, reason: 'Error de carga' });
}
