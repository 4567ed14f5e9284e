import { compact } from 'es-toolkit';
import { findTableLayout, mapTable } from '../spreadsheets/readTable';
import { findColumn, type Table, type TableChoices } from '../spreadsheets/table';
import type { Worksheet } from '../spreadsheets/worksheet';
import { definePriceListFields } from './priceListFields';
import { PRODUCT_FIELDS, type ProductField } from './productFields';
import { askAboutSpecialPrice, listProductQuestions } from './productQuestions';

export type ProductTable = Table<ProductField>;

/** Many shops have a single "Código" column, which holds the barcode. */
function hasBarcodesAsSkus(table: ProductTable): boolean {
  const samples = findColumn(table, 'sku')?.samples ?? [];
  return samples.filter((cell) => /^\d{12,13}$/.test(String(cell))).length * 2 > samples.length;
}

/** `priceListNames` are the business's lists other than retail. */
export function readProductTable(
  sheets: readonly Worksheet[],
  choices: TableChoices<ProductField> = {},
  priceListNames: readonly string[] = [],
): ProductTable {
  const layout = findTableLayout(sheets, PRODUCT_FIELDS, choices);
  const { knownFields, suggestedFields } = definePriceListFields(layout.columns, priceListNames);
  // Earlier fields choose first, so the column of a known list is never taken for the retail price.
  const fields: ProductTable['fields'] = [...knownFields, ...PRODUCT_FIELDS, ...suggestedFields];
  const proposedTable = mapTable(layout, fields, choices);
  const specialPriceQuestion = askAboutSpecialPrice(proposedTable, choices);
  const table =
    specialPriceQuestion?.answer === 'other'
      ? mapTable(layout, fields, { ...choices, mapping: { ...choices.mapping, price: null } })
      : proposedTable;
  if (choices.mapping?.barcode === undefined && hasBarcodesAsSkus(table)) {
    table.mapping.barcode ??= table.mapping.sku;
  }

  const listFields = [...knownFields, ...suggestedFields];
  const hasListPrices = listFields.some(({ field }) => findColumn(table, field));
  return {
    ...table,
    fields: PRODUCT_FIELDS.flatMap((definition): ProductTable['fields'] =>
      definition.field === 'price' ? [definition, ...listFields] : [definition],
    ),
    missingFields: table.missingFields.filter(({ field }) => !(field === 'price' && hasListPrices)),
    questions: compact([
      specialPriceQuestion,
      ...table.questions,
      ...listProductQuestions(table, choices.answers),
    ]),
  };
}
