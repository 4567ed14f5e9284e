import { UNIT_LABELS } from '../catalog/units';
import { formatVatRate } from '../tax/vat';
import { buildCsvFile, type CsvCell } from '../text/csv';
import { getBusinessDate } from '../time';
import type { CatalogProduct, CatalogVariant } from './catalogProduct';
import { formatFlag, getFieldLabel, OPTION_NUMBERS, type ProductField } from './productFields';

type ExportColumn = [
  ProductField,
  (product: CatalogProduct, variant: CatalogVariant) => CsvCell | undefined,
];

const EXPORT_COLUMNS: ExportColumn[] = [
  ['name', ({ name }) => name],
  ['sku', ({ sku }) => sku],
  ['barcode', (_product, { barcode }) => barcode],
  ['price', (_product, { price }) => ({ money: price })],
  ['cost', ({ cost }) => (cost === undefined ? null : { money: cost })],
  // An import turns a negative stock into 0, and leaves the stock alone when the cell is empty.
  ['stock', (_product, { stock }) => (stock < 0 ? null : { quantity: stock })],
  ['minimum', (_product, { minimum }) => (minimum === undefined ? null : { quantity: minimum })],
  ['category', ({ category }) => category],
  ['brand', ({ brand }) => brand],
  ['supplier', ({ supplier }) => supplier],
  ['unit', ({ unit }) => unit && UNIT_LABELS[unit]],
  ['vatRate', ({ vatRate }) => vatRate && formatVatRate(vatRate)],
  ...OPTION_NUMBERS.flatMap((number): ExportColumn[] => [
    [`optionName${number}`, (_product, { attrs }) => Object.keys(attrs)[number - 1]],
    [`optionValue${number}`, (_product, { attrs }) => Object.values(attrs)[number - 1]],
  ]),
  ['isStoreVisible', ({ isStoreVisible = false }) => formatFlag(isStoreVisible)],
  ['isWholesaleVisible', ({ isWholesaleVisible = false }) => formatFlag(isWholesaleVisible)],
  ['description', ({ description }) => description],
  ['handle', ({ id }) => id],
];

const TEMPLATE_FIELDS: ProductField[] = [
  'name',
  'price',
  'barcode',
  'sku',
  'stock',
  'cost',
  'category',
  'brand',
  'size',
  'color',
];

const EXPORT_HEADERS = EXPORT_COLUMNS.map(([field]) => getFieldLabel(field));

/** One row for each variant, under `EXPORT_HEADERS`, which the import maps back by itself. */
export function buildExportRows(product: CatalogProduct): CsvCell[][] {
  return product.variants.map((variant) =>
    EXPORT_COLUMNS.map(([, getCell]) => getCell(product, variant) ?? null),
  );
}

/** Joins the pages of an export into one file. */
export async function buildExportFile(
  fetchPage: (cursor?: string) => Promise<{ csvRows: string; nextCursor: string | null }>,
) {
  const file = buildCsvFile(`productos-${getBusinessDate()}`, [EXPORT_HEADERS]);
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    file.content += page.csvRows;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return file;
}

/** An empty file with the usual columns, for a shop that has no list yet. */
export function buildTemplateFile() {
  return buildCsvFile('planilla-modelo', [TEMPLATE_FIELDS.map(getFieldLabel)]);
}
