import { sumBy } from 'es-toolkit';
import { productsApi } from '@persiana/contracts/products';
import { syncApi } from '@persiana/contracts/sync';

/** A one-variant product. `stock` is in thousandths; `lots` replaces it with explicit lots. */
export async function createProduct(shop, options = {}) {
  const {
    name = 'Yerba 1 kg',
    price = 100_000,
    barcode,
    stock = 10_000,
    minimum,
    branchId = shop.branchId,
    lots = [{ quantity: stock, minimum }],
    ...product
  } = options;
  const { id, variantIds } = await shop.admin.call(productsApi.createProduct, {
    name,
    ...product,
    variants: [{ price, barcode, stock: lots.map((lot) => ({ branchId, ...lot })) }],
  });
  return { id, variantId: variantIds[0], name, price };
}

export async function getLots(shop, product, branchId = shop.branchId) {
  const { items } = await shop.admin.call(syncApi.listStockChanges, { branchId });
  return items.find((entry) => entry.variantId === product.variantId)?.lots ?? [];
}

export async function getAvailableStock(shop, product, branchId = shop.branchId) {
  return sumBy(await getLots(shop, product, branchId), (lot) => lot.available);
}
