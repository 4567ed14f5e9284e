/** Look-ups over the local catalog: by code in constant time, and by words in one pass. */
import { compact, groupBy, once, sortBy } from 'es-toolkit';
import type { CatalogFeedEntry } from '@persiana/contracts/sync';
import { getBarcodeKey } from '@persiana/domain/catalog/barcode';
import type { Quantity } from '@persiana/domain/numbers/quantity';
import {
  computeLabelQuantity,
  parseScaleLabel,
  type ScaleFormat,
} from '@persiana/domain/pos/scaleLabel';
import { buildSearchText, tokenizeText } from '@persiana/domain/text/search';

const MAX_SEARCH_RESULTS = 60;

export interface LocalVariant extends CatalogFeedEntry {
  /** Starts with a space, so that `includes(' word')` matches the start of any word. */
  searchText: string;
}

/** The variants of one product. */
export type VariantGroup = [LocalVariant, ...LocalVariant[]];

export interface ScanResult {
  variants: VariantGroup;
  /** Present when the code is a scale label. */
  quantity?: Quantity;
}

export type CatalogIndex = ReturnType<typeof createCatalogIndex>;

/** Runs once per download, so that start-up does not normalize the whole catalog again. */
export function toLocalVariant(entry: CatalogFeedEntry): LocalVariant {
  const fields = [entry.productName, ...Object.values(entry.attrs), entry.sku, entry.barcode];
  return { ...entry, searchText: ` ${buildSearchText(fields)}` };
}

function listWordPrefixes(text: string): string[] {
  return tokenizeText(text).map((word) => ` ${word}`);
}

/** Matches a record that has a word starting with each word of `text`, in any order. */
export function createWordMatcher(text: string) {
  const prefixes = listWordPrefixes(text);
  return ({ searchText }: { searchText: string }) =>
    prefixes.every((prefix) => searchText.includes(prefix));
}

function isVariantGroup(variants: LocalVariant[] | undefined): variants is VariantGroup {
  return variants !== undefined && variants.length > 0;
}

/** An SKU that several products share maps to null, since it identifies none of them. */
function indexByCode(groups: VariantGroup[]): Map<string, VariantGroup | null> {
  const groupsByCode = new Map<string, VariantGroup | null>();
  for (const group of groups) {
    if (!group[0].sku) continue;
    const key = getBarcodeKey(group[0].sku);
    groupsByCode.set(key, groupsByCode.has(key) ? null : group);
  }
  // Last, so that a barcode wins over an equal SKU.
  for (const variant of groups.flat()) {
    if (variant.barcode) groupsByCode.set(getBarcodeKey(variant.barcode), [variant]);
  }
  return groupsByCode;
}

export function createCatalogIndex(variants: LocalVariant[]) {
  const variantsByProduct = groupBy(variants, (variant) => variant.productId);
  // Variant ids are time-ordered, which keeps sizes in the order in which they were entered.
  const groups = Object.values(variantsByProduct)
    .map((group) => sortBy(group, ['variantId']))
    .filter(isVariantGroup);
  const groupsByProductId = new Map(groups.map((group) => [group[0].productId, group]));
  const getSortedGroups = once(() => sortBy(groups, [([first]) => first.searchText]));

  const groupsByCode = indexByCode(groups);
  // SKUs can repeat, and a product sold by the unit must not hide the one on a scale label.
  const measuredGroupsByCode = indexByCode(groups.filter(([first]) => first.unit !== 'unit'));

  /** Resolves a barcode, an SKU or a scale label. */
  function findByCode(code: string, scaleFormat: ScaleFormat): ScanResult | null {
    const exactMatch = groupsByCode.get(getBarcodeKey(code));
    if (exactMatch) return { variants: exactMatch };

    const label = parseScaleLabel(code.trim(), scaleFormat);
    if (!label) return null;
    const [variant] =
      measuredGroupsByCode.get(label.itemCode) ??
      measuredGroupsByCode.get(String(Number(label.itemCode))) ??
      [];
    if (!variant) return null;
    return { variants: [variant], quantity: computeLabelQuantity(label, variant.price) };
  }

  /** Names that start with one of the words come first. */
  function search(text: string): VariantGroup[] {
    const prefixes = listWordPrefixes(text);
    if (prefixes.length === 0) return [];
    const isMatch = createWordMatcher(text);
    const leading: VariantGroup[] = [];
    const others: VariantGroup[] = [];
    for (const group of getSortedGroups()) {
      if (leading.length === MAX_SEARCH_RESULTS) break;
      if (!group.some(isMatch)) continue;
      const isLeading = prefixes.some((prefix) => group[0].searchText.startsWith(prefix));
      (isLeading ? leading : others).push(group);
    }
    return [...leading, ...others]
      .slice(0, MAX_SEARCH_RESULTS)
      .map((group) => group.filter(isMatch))
      .filter(isVariantGroup);
  }

  return {
    findByCode,
    isSharedSku: (code: string) => groupsByCode.get(getBarcodeKey(code)) === null,
    search,
    listAll: getSortedGroups,
    listByCategory: (categoryId: string) =>
      getSortedGroups().filter(([first]) => first.categoryId === categoryId),
    listByProductIds: (productIds: string[]) =>
      compact(productIds.map((productId) => groupsByProductId.get(productId))),
  };
}
