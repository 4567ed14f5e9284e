import { normalizeHeader } from '../spreadsheets/headers';
import { readTable } from '../spreadsheets/readTable';
import { createQuestion, type Table, type TableChoices } from '../spreadsheets/table';
import type { Worksheet } from '../spreadsheets/worksheet';
import { NET_PRICE_HEADER, PRODUCT_FIELDS, type ProductField } from './productFields';

export type ProductTable = Table<ProductField>;

const NET_PRICE_QUESTION_ID = 'netPrice';
const ADD_VAT_ANSWER = 'addVat';

function findColumn({ columns, mapping }: ProductTable, field: ProductField) {
  return columns.find(({ index }) => index === mapping[field]);
}

/** Many shops have a single "Código" column, which holds the barcode. */
function hasBarcodesAsSkus(table: ProductTable): boolean {
  const samples = findColumn(table, 'sku')?.samples ?? [];
  return samples.filter((cell) => /^\d{12,13}$/.test(String(cell))).length * 2 > samples.length;
}

export function readProductTable(
  sheets: readonly Worksheet[],
  choices: TableChoices<ProductField> = {},
): ProductTable {
  const table = readTable<ProductField>(sheets, PRODUCT_FIELDS, choices);
  if (choices.mapping?.barcode === undefined && hasBarcodesAsSkus(table)) {
    table.mapping.barcode ??= table.mapping.sku;
  }
  const priceHeader = findColumn(table, 'price')?.header ?? '';
  if (NET_PRICE_HEADER.test(normalizeHeader(priceHeader))) {
    const text = `La columna «${priceHeader}» parece no incluir el IVA, y los precios de venta lo incluyen. ¿Se lo sumamos?`;
    const options = [
      { value: ADD_VAT_ANSWER, label: 'Sumar el IVA' },
      { value: 'keep', label: 'Dejar los precios como están' },
    ];
    table.questions.push(
      createQuestion({ id: NET_PRICE_QUESTION_ID, text, options }, choices.answers),
    );
  }
  return table;
}

export function shouldAddVat({ questions }: ProductTable): boolean {
  return questions.some(
    ({ id, answer }) => id === NET_PRICE_QUESTION_ID && answer === ADD_VAT_ANSWER,
  );
}
