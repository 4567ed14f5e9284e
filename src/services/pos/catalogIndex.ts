/** Look-ups over the local catalog: by code, by words, by category. */
import { compact, groupBy, once, sortBy } from 'es-toolkit';
import type { CatalogFeedEntry } from '@persiana/contracts/sync';
import { getBarcodeKey } from '@persiana/domain/catalog/barcode';
import { isSellableQuantity } from '@persiana/domain/catalog/units';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import {
  parseScaleLabel,
  readLabelPortion,
  type ScaleFormat,
} from '@persiana/domain/pos/scaleLabel';
import type { Portion } from '@persiana/domain/pricing/lineAmounts';
import { buildSearchText } from '@persiana/domain/text/search';
import { createGroupSearch, type Searchable } from './wordSearch';

const MAX_SEARCH_RESULTS = 60;

export type LocalVariant = CatalogFeedEntry & Searchable;

/** The variants of one product. */
export type VariantGroup = [LocalVariant, ...LocalVariant[]];

/** It has a portion when the code is a scale label. */
export interface ScanResult extends Partial<Portion> {
  variants: VariantGroup;
}

export type CatalogIndex = ReturnType<typeof createCatalogIndex>;

/** What `result` adds to the cart, or null if its variant or its quantity has to be asked for. */
export function findReadyPortion(result: ScanResult): Portion | null {
  const [{ unit }, ...otherVariants] = result.variants;
  const { quantity = unit === 'unit' ? ONE_UNIT : 0, requestedAmount } = result;
  const isReady = otherVariants.length === 0 && isSellableQuantity(quantity, unit);
  return isReady ? { quantity, requestedAmount } : null;
}

/** Runs once per download, so that start-up does not normalize the whole catalog again. */
export function toLocalVariant(entry: CatalogFeedEntry): LocalVariant {
  const fields = [entry.productName, ...Object.values(entry.attrs), entry.sku, entry.barcode];
  return { ...entry, searchText: ` ${buildSearchText(fields)}` };
}

function isVariantGroup(variants: LocalVariant[]): variants is VariantGroup {
  return variants.length > 0;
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

  const getSearch = once(() => createGroupSearch(getSortedGroups()));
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
    return { variants: [variant], ...readLabelPortion(label, variant.price) };
  }

  return {
    findByCode,
    isSharedSku: (code: string) => groupsByCode.get(getBarcodeKey(code)) === null,
    search: (text: string) => getSearch()(text, MAX_SEARCH_RESULTS).filter(isVariantGroup),
    listAll: getSortedGroups,
    listByCategory: (categoryId: string) =>
      getSortedGroups().filter(([first]) => first.categoryId === categoryId),
    listByProductIds: (productIds: string[]) =>
      compact(productIds.map((productId) => groupsByProductId.get(productId))),
  };
}
