import { uniqBy } from 'es-toolkit';
import { MAX_OPTION_COUNT } from '../catalog/variantGrid';
import type { VariantAttributes } from '../catalog/variantName';
import { apportionAmount } from '../numbers/apportionAmount';
import { MAX_AMOUNT, MONEY_SCALE, type Centavos } from '../numbers/money';
import { formatQuantity, ONE_UNIT, type Quantity } from '../numbers/quantity';
import { applyRate, FULL_RATE, type Rate } from '../numbers/rate';
import { isBlankCell } from '../spreadsheets/cells';
import { quoteValue, RowError } from '../spreadsheets/rowIssues';
import { normalizeText } from '../text/search';
import { MAX_TEXT_LENGTHS, type ImportedVariant } from './importedProduct';
import { getFieldLabel, OPTION_NUMBERS } from './productFields';
import { readBarcode, readQuantity, type ProductRecord } from './readOptionalCells';

/** Shopify's option value for a product that has no variants. */
const DEFAULT_OPTION_VALUE = 'default title';
/** "38; 39" and "S, M" are lists, whereas "37,5" and "35/36" are single sizes. */
const SIZE_SEPARATOR = /[;|\n]|,(?![05]\b)/;

const FOREIGN_CURRENCY = /usd|u\$|us\$|d[oó]l|eur|€/i;

function readPrice(record: ProductRecord, addedVatRate: Rate): Centavos {
  const text = record.getText('price');
  if (text === '') throw new RowError('Falta el precio.');
  const currency = record.getText('currency');
  if (FOREIGN_CURRENCY.test(currency)) {
    throw new RowError(`El precio está en ${quoteValue(currency)}. Pasalo a pesos.`);
  }
  const filePrice = record.getNumber('price', MONEY_SCALE);
  const subject = `El precio ${quoteValue(text)}`;
  if (filePrice === null) throw new RowError(`${subject} no es un importe en pesos.`);
  if (filePrice <= 0) throw new RowError(`${subject} tiene que ser mayor que cero.`);
  const price = filePrice > MAX_AMOUNT ? filePrice : applyRate(filePrice, FULL_RATE + addedVatRate);
  if (price > MAX_AMOUNT) throw new RowError(`${subject} es demasiado grande.`);
  return price;
}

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
  const sizes = record
    .getText('size')
    .split(SIZE_SEPARATOR)
    .map((size) => size.trim().replace(/^(\d+)[.,]0$/, '$1'))
    .filter((size) => !isBlankCell(size));
  if (sizes.length === 0) return [attrs];
  return uniqBy(sizes, normalizeText).map((size) => ({ Talle: size, ...attrs }));
}

/** Spreads one stock figure over the sizes of its row, keeping the total. */
function splitStock(record: ProductRecord, stock: Quantity, sizeCount: number): Quantity[] {
  if (sizeCount === 1) return [stock];
  const step = stock % ONE_UNIT === 0 ? ONE_UNIT : 1;
  const weights = Array.from({ length: sizeCount }, () => 1);
  if (stock > 0 && stock !== sizeCount * ONE_UNIT) {
    record.addWarning(
      `Hay un solo stock (${formatQuantity(stock)}) para ${sizeCount} talles. Se reparte en partes iguales: revisalo después.`,
    );
  }
  return apportionAmount(stock / step, weights).map((share) => share * step);
}

/** The variants of one row: several when its size cell is a list. Throws `RowError`. */
export function readVariants(
  record: ProductRecord,
  firstRecord: ProductRecord,
  addedVatRate: Rate,
): ImportedVariant[] {
  const price = readPrice(record, addedVatRate);
  const attributeSets = listAttributeSets(record, firstRecord);
  attributeSets.forEach(assertAttributesFit);
  const barcode = readBarcode(record);
  const isSingle = attributeSets.length === 1;
  if (barcode && !isSingle) {
    record.addWarning('Hay un solo código de barras para varios talles. Se importa sin ese dato.');
  }
  const stock = readQuantity(record, 'stock');
  if (stock && stock % ONE_UNIT !== 0 && record.getText('unit') === '') {
    record.addWarning(
      `El stock (${formatQuantity(stock)}) tiene decimales. Si se vende suelto, revisá su unidad.`,
    );
  }
  const stocks = stock === undefined ? [] : splitStock(record, stock, attributeSets.length);
  const minimum = readQuantity(record, 'minimum');
  return attributeSets.map((attrs, index) => ({
    row: record.rowNumber,
    attrs,
    price,
    barcode: isSingle ? barcode : undefined,
    stock: stocks[index],
    minimum,
  }));
}
