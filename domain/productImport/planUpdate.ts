import { isEqual, pickBy } from 'es-toolkit';
import { getBarcodeKey } from '../catalog/barcode';
import { MAX_VARIANT_COUNT } from '../catalog/variantGrid';
import { getAttributesKey } from '../catalog/variantName';
import type { Centavos } from '../numbers/money';
import { formatQuantityValue } from '../numbers/quantity';
import { RowError, type RowIssue } from '../spreadsheets/rowIssues';
import { normalizeText } from '../text/search';
import type { CatalogProduct, CatalogVariant } from './catalogProduct';
import {
  hasRetailPrice,
  MISSING_RETAIL_PRICE_REASON,
  type ImportedProduct,
  type ImportedVariant,
  type PricedVariant,
  type ProductDetails,
} from './importedProduct';
import type { CatalogIndex, MatchState } from './matchProduct';

export interface VariantUpdate {
  current: CatalogVariant;
  values: Partial<Pick<ImportedVariant, 'price' | 'barcode' | 'stock' | 'minimum'>>;
  listPrices: Record<string, Centavos>;
}

/** Holds only the values that differ from the stored ones. */
export interface ProductUpdate {
  current: CatalogProduct;
  values: ProductDetails & { name?: string };
  variantUpdates: VariantUpdate[];
  newVariants: PricedVariant[];
}

/** The catalog treats values with equal keys as the same value. */
const COMPARISON_KEYS: Record<string, (text: string) => string> = {
  barcode: getBarcodeKey,
  category: normalizeText,
  brand: normalizeText,
  supplier: normalizeText,
};

function pickChangedValues<Values extends object>(
  values: Values,
  current: Values,
): Partial<Values> {
  return pickBy(values, (value, field) => {
    const currentValue = current[field as keyof Values];
    if (value === undefined || currentValue === undefined) return value !== undefined;
    const getKey = COMPARISON_KEYS[String(field)] ?? String;
    return getKey(String(value)) !== getKey(String(currentValue));
  });
}

function hasOptions({ attrs }: ImportedVariant): boolean {
  return Object.keys(attrs).length > 0;
}

/** The stored variants that a row describes. None means a new variant. Throws `RowError`. */
function matchVariants(variant: ImportedVariant, current: CatalogProduct, index: CatalogIndex) {
  if (current.isArchived)
    throw new RowError(`«${current.name}» está archivado. Restauralo primero.`);
  const barcodeKey = getBarcodeKey(variant.barcode ?? '');
  const [owner] = index.findByBarcode(barcodeKey);
  if (owner && owner !== current) {
    throw new RowError(`El código de barras ${variant.barcode} ya es de «${owner.name}».`);
  }
  const { variants } = current;
  if (owner) return variants.filter(({ barcode = '' }) => getBarcodeKey(barcode) === barcodeKey);

  const attributesKey = getAttributesKey(variant.attrs);
  const withSameOptions = variants.filter(({ attrs }) => getAttributesKey(attrs) === attributesKey);
  if (hasOptions(variant) || withSameOptions.length > 0) return withSameOptions;
  // A price list names the product once, and its price applies to every variant.
  if (variants.length === 1 || (!variant.barcode && variant.stock === undefined)) return variants;
  throw new RowError(`«${current.name}» tiene variantes y la fila no dice a cuál corresponde.`);
}

function assertVariantCanBeAdded(
  variant: ImportedVariant,
  { current, newVariants }: ProductUpdate,
) {
  const listOptionNames = (attrs = {}) => Object.keys(attrs).map(normalizeText).sort();
  if (!isEqual(listOptionNames(variant.attrs), listOptionNames(current.variants[0]?.attrs))) {
    throw new RowError(
      `«${current.name}» ya existe con otras opciones. Editá sus variantes primero.`,
    );
  }
  if (current.variants.length + newVariants.length >= MAX_VARIANT_COUNT) {
    throw new RowError(`Un producto admite hasta ${MAX_VARIANT_COUNT} variantes.`);
  }
}

function assertReservationsAreKept({ stock }: ImportedVariant, current: CatalogVariant): void {
  if (stock === undefined || stock >= Math.min(current.stock, current.reserved)) return;
  throw new RowError(
    `El stock no puede ser menor que lo reservado para pedidos (${formatQuantityValue(current.reserved)}).`,
  );
}

/** Null when `variant` changes nothing. */
function compareVariant(variant: ImportedVariant, current: CatalogVariant): VariantUpdate | null {
  const { price, barcode, stock, minimum, listPrices = {} } = variant;
  const values = pickChangedValues<VariantUpdate['values']>(
    { price, barcode, stock, minimum },
    current,
  );
  const changedPrices = Object.entries(listPrices).filter(
    ([listName, listPrice]) => listPrice !== current.listPrices?.[listName],
  );
  if (Object.keys(values).length + changedPrices.length === 0) return null;
  return { current, values, listPrices: Object.fromEntries(changedPrices) };
}

/** Compares a product of the file with its match, and adds what it matched to `state`. */
export function planUpdate(
  { variants, exportedId: _exportedId, ...details }: ImportedProduct,
  current: CatalogProduct,
  index: CatalogIndex,
  { matchedIds }: MatchState,
): { update: ProductUpdate | null; errors: RowIssue[] } {
  const update: ProductUpdate = { current, values: {}, variantUpdates: [], newVariants: [] };
  const errors: RowIssue[] = [];

  function addVariant(variant: ImportedVariant): void {
    const matches = matchVariants(variant, current, index);
    if (matches.some(({ id }) => matchedIds.has(id))) {
      throw new RowError(`Otra fila de la planilla ya actualiza «${current.name}».`);
    }
    if (matches.length === 0) {
      if (!hasRetailPrice(variant)) throw new RowError(MISSING_RETAIL_PRICE_REASON);
      assertVariantCanBeAdded(variant, update);
      update.newVariants.push(variant);
    }
    for (const match of matches) {
      assertReservationsAreKept(variant, match);
      matchedIds.add(match.id);
      const variantUpdate = compareVariant(variant, match);
      if (variantUpdate) update.variantUpdates.push(variantUpdate);
    }
  }

  for (const variant of variants) {
    try {
      addVariant(variant);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      errors.push({ row: variant.row, name: details.name, reason: error.message });
    }
  }
  if (errors.length === variants.length) return { update: null, errors };

  // A row such as "Remera talle M" that matches one variant by barcode does not rename its product.
  const describesOneVariant =
    current.variants.length > 1 &&
    variants.every((variant) => variant.barcode && !hasOptions(variant));
  if (!matchedIds.has(current.id) && !describesOneVariant)
    update.values = pickChangedValues(details, current);
  matchedIds.add(current.id);
  return { update, errors };
}
