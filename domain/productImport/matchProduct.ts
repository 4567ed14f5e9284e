import { getBarcodeKey } from '../catalog/barcode';
import { normalizeText } from '../text/search';
import type { CatalogProduct } from './catalogProduct';
import type { ImportedProduct } from './importedProduct';

/** What matching must know about the whole file, which is processed one batch at a time. */
export interface MatchState {
  fileBarcodeKeys: ReadonlySet<string>;
  /** The keys of the SKUs that several products of the file have. */
  sharedSkuKeys: ReadonlySet<string>;
  /** The products and variants that earlier rows matched. */
  matchedIds: Set<string>;
}

type Match =
  | { kind: 'new' | 'ambiguous' }
  /** `renamed`: only the SKU is equal, so the user decides whether it is the same product. */
  | { kind: 'same' | 'renamed'; current: CatalogProduct };

export type CatalogIndex = ReturnType<typeof indexCatalog>;

export function getSkuKey(sku: string): string {
  return sku.toLowerCase();
}

export function listBarcodeKeys({ variants }: { variants: { barcode?: string }[] }): string[] {
  return variants.flatMap(({ barcode }) => (barcode ? getBarcodeKey(barcode) : []));
}

function createLookup(catalog: CatalogProduct[], listKeys: (product: CatalogProduct) => string[]) {
  const productsByKey = new Map<string, CatalogProduct[]>();
  for (const product of catalog) {
    for (const key of listKeys(product)) {
      const products = productsByKey.get(key) ?? [];
      products.push(product);
      productsByKey.set(key, products);
    }
  }
  return (key: string) => productsByKey.get(key) ?? [];
}

export function indexCatalog(catalog: CatalogProduct[]) {
  const active = catalog.filter((product) => !product.isArchived);
  return {
    findById: createLookup(catalog, ({ id }) => [id]),
    findByBarcode: createLookup(catalog, listBarcodeKeys),
    findBySku: createLookup(active, ({ sku }) => (sku ? [getSkuKey(sku)] : [])),
    findByName: createLookup(active, ({ name }) => [normalizeText(name)]),
  };
}

/** Finds the stored product that `product` describes: by id, barcode, SKU and name, or name. */
export function matchProduct(
  product: ImportedProduct,
  index: CatalogIndex,
  state: MatchState,
): Match {
  const barcodeKeys = listBarcodeKeys(product);
  const [identified] = [
    ...index.findById(product.exportedId ?? ''),
    ...barcodeKeys.flatMap(index.findByBarcode),
  ];
  if (identified) return { kind: 'same', current: identified };

  const isUnmatched = (candidate: CatalogProduct) =>
    !state.matchedIds.has(candidate.id) &&
    !listBarcodeKeys(candidate).some((key) => state.fileBarcodeKeys.has(key));
  const isCompatible = (candidate: CatalogProduct) =>
    isUnmatched(candidate) && (barcodeKeys.length === 0 || listBarcodeKeys(candidate).length === 0);

  const skuKey = getSkuKey(product.sku ?? '');
  const withSameName = index.findByName(normalizeText(product.name));
  // Rows that are equal in name and SKU match their stored copies in order.
  const twin = withSameName.find(
    (other) => isCompatible(other) && getSkuKey(other.sku ?? '') === skuKey,
  );
  if (twin) return { kind: 'same', current: twin };

  const withSameSku = index.findBySku(skuKey);
  const [skuOwner] =
    withSameSku.length === 1 && !state.sharedSkuKeys.has(skuKey) ? withSameSku : [];
  if (skuOwner && isUnmatched(skuOwner)) {
    if (withSameName.includes(skuOwner)) return { kind: 'same', current: skuOwner };
    if (isCompatible(skuOwner)) return { kind: 'renamed', current: skuOwner };
  }

  const [current, other] = withSameName.filter(
    (other) => !(other.sku && product.sku) && isCompatible(other),
  );
  if (other) return { kind: 'ambiguous' };
  return current ? { kind: 'same', current } : { kind: 'new' };
}
