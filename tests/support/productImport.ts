import { range } from 'es-toolkit';
import { priceListsApi } from '@persiana/contracts/priceLists';
import { productImportApi } from '@persiana/contracts/productImport';
import { omitRetailList } from '@persiana/domain/pricing/priceLists';
import { splitIntoBatches } from '@persiana/domain/productImport/batches';
import { readProducts } from '@persiana/domain/productImport/readProducts';
import { readProductTable } from '@persiana/domain/productImport/readProductTable';
import { readWorkbook } from '@persiana/domain/spreadsheets/readWorkbook';

/** `content` is the bytes of a file, or the lines of a CSV file. */
export function readFileTable(content, { priceListNames = [], ...choices } = {}) {
  const bytes = Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
  return readProductTable(readWorkbook(new Uint8Array(bytes)), choices, priceListNames);
}

export function readFileProducts(content, choices = {}) {
  return readProducts(readFileTable(content, choices));
}

/** Uploads `products` as the app does, and returns the id of the import. */
export async function stageProducts(shop, products) {
  const batches = splitIntoBatches(products);
  const { id: importId } = await shop.admin.call(productImportApi.startProductImport, {
    branchId: shop.branchId,
    batchCount: batches.length,
  });
  for (const [batchIndex, batch] of batches.entries()) {
    await shop.admin.call(productImportApi.uploadProductImportBatch, {
      importId,
      batchIndex,
      products: batch,
    });
  }
  return importId;
}

export async function stageFile(shop, content) {
  const { items } = await shop.admin.call(priceListsApi.listPriceLists);
  const priceListNames = omitRetailList(items).map(({ name }) => name);
  return stageProducts(shop, readFileProducts(content, { priceListNames }).products);
}

export async function importFile(shop, content, options = {}) {
  const importId = await stageFile(shop, content);
  return shop.admin.call(productImportApi.commitProductImport, { importId, ...options });
}

/** The lines of a CSV file whose products each have a SKU, a barcode, a price of $1000 and 5 units of stock. */
export function generatePriceList(productCount) {
  const rows = range(1, productCount + 1).map(
    (number) => `Producto ${number};SKU${number};${2e12 + number};1000;5`,
  );
  return ['Nombre;SKU;EAN;Precio;Stock', ...rows];
}
