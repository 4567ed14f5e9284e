import { MAX_TEXT_LENGTHS } from '../catalog/productLimits';
import { MAX_OPTION_COUNT } from '../catalog/variantGrid';
import type { VariantAttributes } from '../catalog/variantName';
import { formatQuantityValue, ONE_UNIT, type Quantity } from '../numbers/quantity';
import { isBlankCell } from '../spreadsheets/cells';
import { quoteValue, RowError } from '../spreadsheets/rowIssues';
import type { VatRate } from '../tax/vat';
import type { ImportedVariant } from './importedProduct';
import { getFieldLabel, OPTION_NUMBERS } from './productFields';
import type { ReadingRules } from './productQuestions';
import { readBarcode, readQuantity, type ProductRecord } from './readOptionalCells';
import { readPrices } from './readPrices';
import { parseSizes } from './sizes';

/** Shopify's option value for a product that has no variants. */
const DEFAULT_OPTION_VALUE = 'default title';

/** An online store's export names the options only on the first row of each product. */
function readOptions(record: ProductRecord, firstRecord: ProductRecord): VariantAttributes {
  const attrs: VariantAttributes = {};
  for (const number of OPTION_NUMBERS) {
    const value = record.getText(`optionValue${number}`);
    if (value === '' || value.toLowerCase() === DEFAULT_OPTION_VALUE) continue;
    const name =
      record.getText(`optionName${number}`) || firstRecord.getText(`optionName${number}`);
    attrs[name && !(name in attrs) ? name : `Opción ${number}`] = value;
  }
  return attrs;
}

function assertAttributesFit(attrs: VariantAttributes): void {
  const entries = Object.entries(attrs);
  if (entries.length > MAX_OPTION_COUNT) {
    throw new RowError(`Una variante admite hasta ${MAX_OPTION_COUNT} opciones.`);
  }
  for (const [name, value] of entries) {
    if (name.length > MAX_TEXT_LENGTHS.optionName || value.length > MAX_TEXT_LENGTHS.optionValue) {
      throw new RowError(`La opción ${quoteValue(`${name}: ${value}`)} es demasiado larga.`);
    }
  }
}

function listAttributeSets(record: ProductRecord, firstRecord: ProductRecord): VariantAttributes[] {
  const attrs = readOptions(record, firstRecord);
  for (const field of ['color', 'presentation'] as const) {
    if (!isBlankCell(record.getCell(field))) attrs[getFieldLabel(field)] = record.getText(field);
  }
  const sizes = parseSizes(record.getText('size'));
  return sizes.length === 0 ? [attrs] : sizes.map((size) => ({ Talle: size, ...attrs }));
}

/** The stock of each of a row's sizes. Undefined when the row does not determine it. */
function readStockPerSize(
  record: ProductRecord,
  sizeCount: number,
  { sizeStock }: ReadingRules,
): Quantity | undefined {
  const stock = readQuantity(record, 'stock');
  if (stock && stock % ONE_UNIT !== 0 && record.getText('unit') === '') {
    record.addWarning(
      `El stock (${formatQuantityValue(stock)}) tiene decimales. Si se vende suelto, revisá su unidad.`,
    );
  }
  if (!stock || sizeCount === 1 || sizeStock === 'perSize') return stock;
  if (sizeStock === 'total' && stock === sizeCount * ONE_UNIT) return ONE_UNIT;
  record.addWarning(
    `El stock (${formatQuantityValue(stock)}) no dice cuánto hay de cada uno de los ${sizeCount} talles. Se importa sin ese dato: cargalo con un recuento.`,
  );
  return undefined;
}

/** The variants of one row: several when its size cell is a list. Throws `RowError`. */
export function readVariants(
  record: ProductRecord,
  firstRecord: ProductRecord,
  rules: ReadingRules,
  vatRate: VatRate,
): ImportedVariant[] {
  const prices = readPrices(record, rules, vatRate);
  const attributeSets = listAttributeSets(record, firstRecord);
  attributeSets.forEach(assertAttributesFit);

  const barcode = readBarcode(record);
  const isSingle = attributeSets.length === 1;
  if (barcode && !isSingle) {
    record.addWarning('Hay un solo código de barras para varios talles. Se importa sin ese dato.');
  }
  const stock = readStockPerSize(record, attributeSets.length, rules);
  const minimum = readQuantity(record, 'minimum');

  return attributeSets.map((attrs) => ({
    row: record.rowNumber,
    attrs,
    ...prices,
    barcode: isSingle ? barcode : undefined,
    stock,
    minimum,
  }));
}
