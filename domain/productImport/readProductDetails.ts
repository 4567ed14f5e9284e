import { decodeHTML } from 'entities';
import { isUndefined, omitBy } from 'es-toolkit';
import type { ImportedProduct } from './importedProduct';
import {
  readAmount,
  readExportedId,
  readFlag,
  readSku,
  readText,
  readUnit,
  readVatRate,
  type ProductRecord,
} from './readOptionalCells';

function convertHtmlToText(markup: string): string {
  const text = markup
    .replace(/<(style|script)\b[^]*?<\/\1>|<!--[^]*?-->/gi, '')
    .replace(/<(br|\/p|\/div|\/li|\/tr|\/h\d)\b[^<>]*>/gi, '\n')
    .replace(/<\/?[a-z][^<>]*>/gi, '');
  const lines = decodeHTML(text).split('\n');
  return lines
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n');
}

/** The most specific name of a path such as "Ropa > Remeras". */
function getLeafCategory(path: string): string {
  return path.split(' > ').at(-1)?.trim() ?? '';
}

/** The values of a row that belong to the product and not to one variant. Blank ones are absent. */
export function readProductDetails(
  record: ProductRecord,
): Omit<ImportedProduct, 'name' | 'variants'> {
  const exportedId = readExportedId(record);
  // Online stores export HTML descriptions and category paths.
  const description = record.getText('description');
  const category = record.getText('category');
  const details = {
    exportedId,
    sku: readSku(record),
    description: readText(
      record,
      'description',
      exportedId ? description : convertHtmlToText(description),
    ),
    category: readText(record, 'category', exportedId ? category : getLeafCategory(category)),
    brand: readText(record, 'brand'),
    supplier: readText(record, 'supplier'),
    unit: readUnit(record),
    cost: readAmount(record, 'cost'),
    vatRate: readVatRate(record),
    isStoreVisible: readFlag(record, 'isStoreVisible'),
    isWholesaleVisible: readFlag(record, 'isWholesaleVisible'),
  };
  return omitBy(details, isUndefined);
}
