import { decodeHTML } from 'entities';
import { isUndefined, omitBy } from 'es-toolkit';
import type { ImportedProduct } from './importedProduct';
import {
  readCost,
  readFlag,
  readSku,
  readText,
  readUnit,
  readVatRate,
  type ProductRecord,
} from './readOptionalCells';

const UUID = /^[0-9a-f]{8}-[0-9a-f]{4}-[1-8][0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;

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
  const handle = record.getText('handle');
  const exportedId = UUID.test(handle) ? handle : undefined;
  // Online stores export HTML and category paths. Persiana's own export is taken literally.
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
    cost: readCost(record),
    vatRate: readVatRate(record),
    isStoreVisible: readFlag(record, 'isStoreVisible'),
    isWholesaleVisible: readFlag(record, 'isWholesaleVisible'),
  };
  return omitBy(details, isUndefined);
}
