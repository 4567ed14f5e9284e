/** The columns that hold prices of a list other than retail. They differ for each business and file. */
import { capitalize, compact, partition, uniqBy } from 'es-toolkit';
import { MAX_PRICE_LIST_NAME_LENGTH, WHOLESALE_LIST_NAME } from '../pricing/priceLists';
import { listMatchedFields, normalizeHeader } from '../spreadsheets/headers';
import type { FieldDefinition, TableColumn } from '../spreadsheets/table';
import { normalizeText } from '../text/search';
import { isNetPriceColumn, isPrice, PRODUCT_FIELDS, type PriceListField } from './productFields';

const EXPORTED_HEADER = new RegExp(`^Precio «(.{1,${MAX_PRICE_LIST_NAME_LENGTH}})»$`);
const WHOLESALE_KEY = /^(mayorista|(por |x )?mayor|wholesale)$/;
const TRADE_KEY = /^(gremio|reventa|revendedor(es)?|distribuidor(es)?)$/;
/** One digit, because "Precio 12" and "Precio 25" are as likely instalments, a pack or a year. */
const NUMBER_KEY = /^0?[1-9]$/;

/** The field is also its label, and the header of its column in an export. */
export function getPriceListField(listName: string): PriceListField {
  return `Precio «${listName}»`;
}

/** The inverse of `getPriceListField`. Undefined for any other field or header. */
export function parsePriceListName(field: string): string | undefined {
  return EXPORTED_HEADER.exec(field)?.[1];
}

/** "Lista 2", "Precio 2" and "P. lista 2 c/IVA" all give "2". */
function getListKey(text: string): string {
  return normalizeHeader(text)
    .replace(/^(precios?|prec|pcio|pr?|price)( venta)? /, '')
    .replace(/^lista /, '')
    .replace(/ ((sin|s|con|c|mas) iva|neto|final|price)$/, '');
}

function suggestListName(key: string): string | undefined {
  if (WHOLESALE_KEY.test(key)) return WHOLESALE_LIST_NAME;
  if (TRADE_KEY.test(key)) return capitalize(key);
  return NUMBER_KEY.test(key) ? `Lista ${key}` : undefined;
}

/** Rules out a size ("2"), a percentage, a column of text, and "Costo" when a list has that name. */
function canHoldListPrices({ header, samples }: TableColumn): boolean {
  const matchedFields = listMatchedFields([header], PRODUCT_FIELDS);
  return (
    !/^\d+$|%/.test(header) &&
    samples.some(isPrice) &&
    matchedFields.every(({ field }) => field === 'price')
  );
}

function findListName(column: TableColumn, storedNames: readonly string[]): string | undefined {
  const exportedName = parsePriceListName(column.header);
  if (exportedName) {
    return (
      storedNames.find((name) => normalizeText(name) === normalizeText(exportedName)) ??
      exportedName
    );
  }
  if (!canHoldListPrices(column)) return undefined;
  const key = getListKey(column.header);
  return storedNames.find((name) => getListKey(name) === key) ?? suggestListName(key);
}

function defineListField(
  listName: string,
  columns: TableColumn[],
): FieldDefinition<PriceListField> {
  const field = getPriceListField(listName);
  const columnIndexes = columns.map(({ index }) => index);
  return { field, label: field, headers: [], columnIndexes, numberKind: 'money' };
}

/** A field for each list in `storedNames`, and for each other list that a column names. */
export function definePriceListFields(columns: TableColumn[], storedNames: readonly string[]) {
  const exportedColumns = columns.filter(({ header }) => parsePriceListName(header));
  const isExport = exportedColumns.length > 0;
  const namedColumns = (isExport ? exportedColumns : columns).map((column) => ({
    ...column,
    listName: findListName(column, storedNames),
  }));
  const listNames = compact([...namedColumns.map(({ listName }) => listName), ...storedNames]);

  const knownFields: FieldDefinition<PriceListField>[] = [];
  const suggestedFields: FieldDefinition<PriceListField>[] = [];
  for (const name of uniqBy(listNames, normalizeText)) {
    const listColumns = namedColumns.filter(({ listName }) => listName === name);
    const [netColumns, grossColumns] = partition(listColumns, isNetPriceColumn);
    if (isExport || storedNames.includes(name)) {
      knownFields.push(defineListField(name, [...grossColumns, ...netColumns]));
    } else {
      // A net column often repeats the retail column without VAT, so it never creates a list by itself.
      suggestedFields.push(defineListField(name, grossColumns));
    }
  }
  return { knownFields, suggestedFields };
}
