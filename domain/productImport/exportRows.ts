import { isEqual } from 'es-toolkit';
import { UNIT_LABELS } from '../catalog/units';
import type { Centavos } from '../numbers/money';
import { RuleViolation } from '../RuleViolation';
import { formatVatRate } from '../tax/vat';
import { buildCsvFile, type CsvCell } from '../text/csv';
import { getBusinessDate } from '../time';
import type { CatalogProduct, CatalogVariant } from './catalogProduct';
import { getPriceListField } from './priceListFields';
import { formatFlag, getFieldLabel, OPTION_NUMBERS, type ProductField } from './productFields';

type ExportColumn = [
  ProductField,
  (product: CatalogProduct, variant: CatalogVariant) => CsvCell | undefined,
];

function toMoneyCell(money: Centavos | undefined): CsvCell {
  return money === undefined ? null : { money };
}

const LEADING_COLUMNS: ExportColumn[] = [
  ['name', ({ name }) => name],
  ['sku', ({ sku }) => sku],
  ['barcode', (_product, { barcode }) => barcode],
  ['price', (_product, { price }) => ({ money: price })],
];

const TRAILING_COLUMNS: ExportColumn[] = [
  ['cost', ({ cost }) => toMoneyCell(cost)],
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

interface ExportPage {
  csvRows: string;
  priceListNames: string[];
  nextCursor: string | null;
}

/** A list's cell is empty when the variant has no price of its own in it. */
function listExportColumns(priceListNames: string[]): ExportColumn[] {
  const listColumns = priceListNames.map((name): ExportColumn => [
    getPriceListField(name),
    (_product, { listPrices }) => toMoneyCell(listPrices?.[name]),
  ]);
  return [...LEADING_COLUMNS, ...listColumns, ...TRAILING_COLUMNS];
}

/** One row for each variant, under headers that the import maps back by itself. */
export function buildExportRows(products: CatalogProduct[], priceListNames: string[]): CsvCell[][] {
  const columns = listExportColumns(priceListNames);
  return products.flatMap((product) =>
    product.variants.map((variant) =>
      columns.map(([, getCell]) => getCell(product, variant) ?? null),
    ),
  );
}

/** Joins the pages of an export into one file. */
export async function buildExportFile(fetchPage: (cursor?: string) => Promise<ExportPage>) {
  let page = await fetchPage();
  const { priceListNames } = page;
  const headers = listExportColumns(priceListNames).map(([field]) => getFieldLabel(field));
  const file = buildCsvFile(`productos-${getBusinessDate()}`, [headers]);
  file.content += page.csvRows;
  while (page.nextCursor) {
    page = await fetchPage(page.nextCursor);
    if (!isEqual(page.priceListNames, priceListNames)) {
      const message = 'Las listas de precios cambiaron mientras exportabas. Probá de nuevo.';
      throw new RuleViolation('price_lists_changed', message);
    }
    file.content += page.csvRows;
  }
  return file;
}

/** An empty file with the usual columns, for a shop that has no list yet. */
export function buildTemplateFile() {
  return buildCsvFile('planilla-modelo', [TEMPLATE_FIELDS.map(getFieldLabel)]);
}
