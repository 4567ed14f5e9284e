import type { ImportedProduct } from './importedProduct';

export const MAX_BATCH_PRODUCTS = 1000;
export const MAX_BATCH_COUNT = 500;
const MAX_BATCH_CHARACTERS = 600_000;
/** A UTF-16 code unit takes up to 3 bytes of UTF-8; the fourth leaves room for the envelope. */
export const MAX_BATCH_BYTES = MAX_BATCH_CHARACTERS * 4;

/** Splits an import into requests small enough for a slow connection and for the server's memory. */
export function splitIntoBatches(products: readonly ImportedProduct[]): ImportedProduct[][] {
  const batches: ImportedProduct[][] = [];
  let characterCount = 0;
  for (const product of products) {
    const batch = batches.at(-1);
    const { length } = JSON.stringify(product);
    if (
      batch &&
      batch.length < MAX_BATCH_PRODUCTS &&
      characterCount + length <= MAX_BATCH_CHARACTERS
    ) {
      batch.push(product);
      characterCount += length;
    } else {
      batches.push([product]);
      characterCount = length;
    }
  }
  return batches;
}
