import { chunk, range } from 'es-toolkit';
import { DEFAULT_LOT } from '@persiana/domain/stock/lots';
import { generateId } from '@persiana/server/db/model';
import { runTransaction } from '@persiana/server/db/runTransaction';
import { createScope } from '@persiana/server/db/scope';
import { insertProducts } from '@persiana/server/modules/catalog/index';
import { moveStock } from '@persiana/server/modules/stock/index';

const BATCH_SIZE = 10_000;
const STOCK = 100_000_000;

function buildProduct(number) {
  return {
    id: generateId(),
    variantId: generateId(),
    name: `Artículo de ferretería ${number}`,
    barcode: String(7_790_000_000_000 + number),
    price: 10_000 + 50 * (number % 90),
  };
}

/** Adds `count` one-variant products in bulk, and resolves with them as `createProduct` does. */
export async function insertNumberedProducts(shop, count, { hasStock = true } = {}) {
  const { server, businessId, branchId } = shop;
  const products = range(1, count + 1).map(buildProduct);
  for (const batch of chunk(products, BATCH_SIZE)) {
    await runTransaction(createScope(server.runtime, businessId), async (scope) => {
      await insertProducts(
        scope,
        batch.map(({ id, name, variantId, barcode, price }) => ({
          id,
          name,
          sku: null,
          unit: 'unit',
          cost: null,
          vatRate: '21',
          variants: [{ id: variantId, attrs: {}, barcode, price }],
        })),
      );
      if (!hasStock) return;
      await moveStock(
        scope,
        { reason: 'initial', referenceId: generateId() },
        batch.map(({ variantId, name }) => ({
          ...DEFAULT_LOT,
          branchId,
          variantId,
          name,
          quantity: STOCK,
        })),
      );
    });
  }
  return products;
}
