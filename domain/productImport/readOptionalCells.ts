/** Readers for the cells that a product can do without. An unusable value is left out with a warning. */
import { MAX_TEXT_LENGTHS, VALID_BARCODE } from '../catalog/productLimits';
import type { Unit } from '../catalog/units';
import { MAX_AMOUNT, MONEY_SCALE } from '../numbers/money';
import { MAX_QUANTITY, QUANTITY_SCALE } from '../numbers/quantity';
import { RATE_SCALE } from '../numbers/rate';
import { isBlankCell } from '../spreadsheets/cells';
import { parseNumberCell } from '../spreadsheets/numberFormat';
import { quoteValue } from '../spreadsheets/rowIssues';
import type { TableRecord } from '../spreadsheets/table';
import { VAT_BASIS_POINTS, VAT_RATES, type VatRate } from '../tax/vat';
import { normalizeText } from '../text/search';
import { getFieldLabel, type ProductField } from './productFields';

export interface ProductRecord extends TableRecord<ProductField> {
  addWarning(reason: string): void;
}

const UUID = /^[0-9a-f]{8}-[0-9a-f]{4}-[1-8][0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+e\+?|e\+)\d+$/i;
/** A spreadsheet rounds a number of more than 15 digits. */
const MIN_ROUNDED_NUMBER = 1e15;

const UNIT_SPELLINGS: [RegExp, Unit][] = [
  [/^(u|un|und|uds?|unid|unidad(es)?|units?|c\/u|piezas?|par|caja|pack|paquete|bolsa)\.?$/, 'unit'],
  [/^(kgs?|kilos?|kilogramos?)\.?$/, 'kg'],
  [/^(m|mts?|metros?)\.?$/, 'm'],
  [/^(l|lts?|litros?)\.?$/, 'l'],
];
const FLAG_SPELLINGS: [RegExp, boolean][] = [
  [/^(si|s|yes|y|true|verdadero|1|x)$/, true],
  [/^(no|n|false|falso|0)$/, false],
];

function discardValue(record: ProductRecord, field: ProductField, cause = 'no se entiende') {
  const value = quoteValue(record.getText(field));
  record.addWarning(`${getFieldLabel(field)}: ${value} ${cause}. Se importa sin ese dato.`);
  return undefined;
}

export function readText(
  record: ProductRecord,
  field: ProductField & keyof typeof MAX_TEXT_LENGTHS,
  text = record.getText(field),
): string | undefined {
  if (isBlankCell(text)) return undefined;
  const maxLength = MAX_TEXT_LENGTHS[field];
  if (text.length <= maxLength) return text;
  return discardValue(record, field, `tiene más de ${maxLength} caracteres`);
}

function readCode(record: ProductRecord, field: 'sku' | 'barcode'): string | undefined {
  const cell = record.getCell(field);
  const code = String(cell).replace(/^'(?=\d)/, '');
  if (isBlankCell(code) || /^0+([.,]0+)?$/.test(code)) return undefined;
  const isRounded = typeof cell === 'number' && cell >= MIN_ROUNDED_NUMBER;
  if (!isRounded && !SCIENTIFIC_NOTATION.test(code)) return code;
  return discardValue(record, field, 'perdió dígitos al guardarse como número');
}

/** Only Persiana's own export has ids. Its cells are taken literally, so that nothing changes. */
export function readExportedId(record: ProductRecord): string | undefined {
  return UUID.exec(record.getText('handle'))?.[0];
}

export function readSku(record: ProductRecord): string | undefined {
  return readText(record, 'sku', readCode(record, 'sku') ?? '');
}

export function readBarcode(record: ProductRecord): string | undefined {
  const code = readCode(record, 'barcode');
  if (code === undefined) return undefined;
  if (readExportedId(record) && VALID_BARCODE.test(code)) return code;
  // A barcode that was formatted as a number has gained decimals or group separators.
  const digits = code.replace(/[.,]00?$/, '').replace(/[\s.,'-]/g, '');
  if (/^\d{8,14}$/.test(digits)) return digits;
  if (/\d{8}\D+\d{8}/.test(code)) return discardValue(record, 'barcode', 'trae más de un código');
  return VALID_BARCODE.test(code) ? code : discardValue(record, 'barcode');
}

export function readAmount(record: ProductRecord, field: ProductField) {
  if (isBlankCell(record.getCell(field))) return undefined;
  const amount = record.getNumber(field, MONEY_SCALE);
  if (amount === null || amount < 0 || amount > MAX_AMOUNT) return discardValue(record, field);
  // Other systems write 0 for an unknown amount.
  return amount === 0 ? undefined : amount;
}

export function readQuantity(record: ProductRecord, field: 'stock' | 'minimum') {
  if (isBlankCell(record.getCell(field))) return undefined;
  if (/^(sin stock|agotado)$/i.test(record.getText(field))) return 0;
  const quantity = record.getNumber(field, QUANTITY_SCALE);
  if (quantity === null) return discardValue(record, field);
  if (quantity > MAX_QUANTITY) return discardValue(record, field, 'es demasiado grande');
  if (quantity >= 0) return quantity;
  const value = quoteValue(record.getText(field));
  record.addWarning(`${getFieldLabel(field)}: ${value} es negativo. Se importa como 0.`);
  return 0;
}

function readChoice<Value>(
  record: ProductRecord,
  field: ProductField,
  spellings: [RegExp, Value][],
) {
  if (isBlankCell(record.getCell(field))) return undefined;
  const text = normalizeText(record.getText(field));
  return spellings.find(([pattern]) => pattern.test(text))?.[1] ?? discardValue(record, field);
}

export function readUnit(record: ProductRecord) {
  return readChoice(record, 'unit', UNIT_SPELLINGS);
}

export function readFlag(record: ProductRecord, field: 'isStoreVisible' | 'isWholesaleVisible') {
  return readChoice(record, field, FLAG_SPELLINGS);
}

/** Accepts a percentage ("21", "10,5 %") or a fraction (0.21). */
export function readVatRate(record: ProductRecord): VatRate | undefined {
  const text = record.getText('vatRate');
  if (isBlankCell(text)) return undefined;
  if (/exent|exempt/i.test(text)) return 'exempt';
  const digits = text.replace(/%|iva/gi, '');
  const readings = [parseNumberCell(digits, RATE_SCALE), parseNumberCell(digits, RATE_SCALE + 2)];
  const vatRate = VAT_RATES.find((rate) => readings.includes(VAT_BASIS_POINTS[rate]));
  return vatRate ?? discardValue(record, 'vatRate', 'no es una alícuota');
}
