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

export function getProduct(shop, { id }) {
  return shop.admin.call(productsApi.getProduct, { productId: id });
}

/** The detail of a new product in sizes S, with 2 units in stock, and M, with none. */
export async function createSizedProduct(shop, fields = {}) {
  const product = await shop.admin.call(productsApi.createProduct, {
    name: 'Buzo',
    ...fields,
    variants: [
      {
        attrs: { Talle: 'S' },
        barcode: '1001',
        price: 100_000,
        stock: [{ branchId: shop.branchId, quantity: 2000 }],
      },
      { attrs: { Talle: 'M' }, barcode: '1002', price: 110_000 },
    ],
  });
  return getProduct(shop, product);
}
