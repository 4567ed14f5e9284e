import { getBarcodeKey } from '../catalog/barcode';
import { MAX_TEXT_LENGTHS } from '../catalog/productLimits';
import { MAX_VARIANT_COUNT } from '../catalog/variantGrid';
import { getAttributesKey } from '../catalog/variantName';
import { isBlankCell } from '../spreadsheets/cells';
import { describeRow, RowError, type RowIssue } from '../spreadsheets/rowIssues';
import { createRecord } from '../spreadsheets/table';
import type { WorksheetRow } from '../spreadsheets/worksheet';
import { DEFAULT_VAT_RATE } from '../tax/vat';
import { normalizeText } from '../text/search';
import type { ImportedProduct, ImportedVariant } from './importedProduct';
import { getFieldLabel } from './productFields';
import { getReadingRules } from './productQuestions';
import type { ProductRecord } from './readOptionalCells';
import { readProductDetails } from './readProductDetails';
import type { ProductTable } from './readProductTable';
import { readVariants } from './readVariants';

export interface ProductReading {
  products: ImportedProduct[];
  errors: RowIssue[];
  warnings: RowIssue[];
}

/** The rows of one product. `product` stays undefined until one of them is valid. */
interface RowGroup {
  firstRecord: ProductRecord;
  product?: ImportedProduct;
}

const OPTION_FIELDS = [
  'optionValue1',
  'optionValue2',
  'optionValue3',
  'size',
  'color',
  'presentation',
] as const;
const VARIANT_FIELDS = [...OPTION_FIELDS, 'name', 'price', 'barcode', 'sku'] as const;
const TOTALS_LABEL =
  /^((sub ?)?total(es)?|suma|grand total)( general| (de )?(productos|articulos|stock|items))?:?$/;

const SECTION_LABELS = [/^[^\da-z]+$/, /:$/, /^(rubro|categor[ií]a|familia|secci[oó]n)\b/i];

function isTotalsRow({ cells }: WorksheetRow, record: ProductRecord): boolean {
  const label = record.getText('name') || String(cells.find((cell) => cell !== ''));
  const codes = [record.getText('sku'), record.getText('barcode'), record.getText('handle')];
  return (
    codes.every((code) => code === '' || code === label) && TOTALS_LABEL.test(normalizeText(label))
  );
}

/** A lone label such as "BULONERÍA", "Pinturas:" or "Rubro 12". */
function isSectionHeading({ cells }: WorksheetRow): boolean {
  const [label, ...otherCells] = cells.filter((cell) => cell !== '');
  return otherCells.length === 0 && SECTION_LABELS.some((pattern) => pattern.test(String(label)));
}

/** Shopify adds a row for each further image of a product. */
function isImageRow(record: ProductRecord): boolean {
  return record.getText('handle') !== '' && VARIANT_FIELDS.every((field) => !record.getText(field));
}

/** Rows with options are variants of one product when they share a handle, or else a name and SKU. */
function findGroup(groupsByKey: Map<string, RowGroup>, record: ProductRecord): RowGroup {
  if (OPTION_FIELDS.every((field) => isBlankCell(record.getCell(field))))
    return { firstRecord: record };
  const identity = [record.getText('name'), record.getText('sku'), record.getText('brand')];
  const key = normalizeText(record.getText('handle') || JSON.stringify(identity));
  const group = groupsByKey.get(key) ?? { firstRecord: record };
  groupsByKey.set(key, group);
  return group;
}

function assertName(name: string): void {
  if (isBlankCell(name)) throw new RowError('Falta el nombre.');
  if (name.includes('\ufffd')) throw new RowError('El nombre tiene caracteres ilegibles.');
  if (name.length > MAX_TEXT_LENGTHS.name) {
    throw new RowError(`El nombre tiene más de ${MAX_TEXT_LENGTHS.name} caracteres.`);
  }
}

function assertVariantsAreNew(earlierVariants: ImportedVariant[], variants: ImportedVariant[]) {
  if (earlierVariants.length + variants.length > MAX_VARIANT_COUNT) {
    throw new RowError(`Un producto admite hasta ${MAX_VARIANT_COUNT} variantes.`);
  }
  const keys = variants.map(({ attrs }) => getAttributesKey(attrs));
  const duplicate = earlierVariants.find(({ attrs }) => keys.includes(getAttributesKey(attrs)));
  if (duplicate) throw new RowError(`Repite la variante de la fila ${duplicate.row}.`);
}

function registerBarcodes(rowsByBarcode: Map<string, number>, variants: ImportedVariant[]): void {
  for (const { barcode, row } of variants) {
    if (!barcode) continue;
    const earlierRow = rowsByBarcode.get(getBarcodeKey(barcode));
    if (earlierRow) {
      throw new RowError(
        `El código de barras ${barcode} está repetido: ya figura en la fila ${earlierRow}.`,
      );
    }
    rowsByBarcode.set(getBarcodeKey(barcode), row);
  }
}

/** Turns the rows of a table into products. A row that cannot be imported is listed and skipped. */
export function readProducts(table: ProductTable): ProductReading {
  const reading: ProductReading = { products: [], errors: [], warnings: [] };
  const groupsByKey = new Map<string, RowGroup>();
  const rowsByBarcode = new Map<string, number>();
  const rules = getReadingRules(table);

  function addRow(record: ProductRecord, group: RowGroup, name: string): void {
    assertName(name);
    const details = readProductDetails(record);
    const vatRate = (group.product ?? details).vatRate ?? DEFAULT_VAT_RATE;
    const variants = readVariants(record, group.firstRecord, rules, vatRate);
    assertVariantsAreNew(group.product?.variants ?? [], variants);
    registerBarcodes(rowsByBarcode, variants);
    if (!group.product) {
      group.product = { ...details, name, variants: [] };
      reading.products.push(group.product);
    }
    group.product.variants.push(...variants);
    for (const field of ['sku', 'cost'] as const) {
      if (details[field] === undefined || details[field] === group.product[field]) continue;
      record.addWarning(
        `${getFieldLabel(field)}: se guarda uno por producto, el de su primera fila.`,
      );
    }
  }

  for (const row of table.rows) {
    const warnings: string[] = [];
    const record = {
      ...createRecord(table, row),
      addWarning: (reason: string) => warnings.push(reason),
    };
    if (isImageRow(record)) continue;
    const group = findGroup(groupsByKey, record);
    const rawName =
      record.getText('name') || group.product?.name || group.firstRecord.getText('name');
    const name = rawName.replace(/[^\S ]+/g, ' ');
    const createIssue = (reason: string) => ({
      row: row.rowNumber,
      name: name || describeRow(row),
      reason,
    });
    try {
      if (isTotalsRow(row, record)) warnings.push('Es una fila de totales, no un producto.');
      else if (isSectionHeading(row)) warnings.push('Parece un título de sección. No se importa.');
      else addRow(record, group, name);
      reading.warnings.push(...warnings.map(createIssue));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      reading.errors.push(createIssue(error.message));
    }
  }
  return reading;
}
