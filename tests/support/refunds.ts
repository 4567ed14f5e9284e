import { productsApi } from '@persiana/contracts/products';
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

/** A black shirt in sizes S and M, by default at $1000 and with five of each at each branch. */
export async function createShirts(shop, branchIds = [shop.branchId], options = {}) {
  const { price = 100_000, stock: quantity = 5000, ...product } = options;
  const stock = branchIds.map((branchId) => ({ branchId, quantity }));
  const { id, variantIds } = await shop.admin.call(productsApi.createProduct, {
    name: 'Remera',
    ...product,
    variants: ['S', 'M'].map((size) => ({ attrs: { Talle: size, Color: 'Negro' }, price, stock })),
  });
  const [small, medium] = variantIds.map((variantId) => ({ variantId, price }));
  return { id, small, medium };
}

/** The swap of one unit of the sale's first line for `replacement`. */
export async function buildSwap(shop, saleId, replacement, overrides = {}) {
  const [line] = (await buildReturn(shop, saleId)).lines;
  const lines = [{ ...line, variantId: replacement.variantId }];
  return { saleId, branchId: shop.branchId, lines, ...overrides };
}

export function cancelSale(shop, saleId) {
  return shop.admin.call(refundsApi.cancelSale, { saleId, reason: 'Error de carga' });
}
