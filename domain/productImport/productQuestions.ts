/** What a product sheet can leave ambiguous, beyond its columns and number formats. */
import { compact } from 'es-toolkit';
import { QUANTITY_SCALE } from '../numbers/quantity';
import { quoteValue } from '../spreadsheets/rowIssues';
import {
  createQuestion,
  createRecord,
  findColumn,
  type Answers,
  type Question,
  type Table,
  type TableChoices,
} from '../spreadsheets/table';
import { parsePriceListName } from './priceListFields';
import { isNetPriceColumn, isSpecialPriceColumn, type ProductField } from './productFields';
import { parseSizes } from './sizes';

function getAnswer({ questions }: Table<ProductField>, id: 'netPrice' | 'sizeStock') {
  return questions.find((question) => question.id === id)?.answer;
}

function listPriceColumns(table: Table<ProductField>) {
  return table.fields.flatMap(({ field }) => {
    const column = findColumn(table, field);
    const listName = parsePriceListName(field);
    if (!column || (field !== 'price' && !listName)) return [];
    // An export always includes VAT, whatever a list is named.
    const isNet = isNetPriceColumn(column) && !parsePriceListName(column.header);
    return { field, listName, isNet, header: column.header };
  });
}

/** Null unless the retail price would come from a special price's column that the user did not choose. */
export function askAboutSpecialPrice(
  table: Table<ProductField>,
  { mapping, answers }: TableChoices<ProductField>,
): Question | null {
  const column = findColumn(table, 'price');
  const isChosen =
    mapping?.price !== undefined || table.questions.some(({ id }) => id === 'priceColumn');
  if (!column || isChosen || !isSpecialPriceColumn(column)) return null;
  const question = {
    id: 'specialPrice',
    text: `${quoteValue(column.header)} no parece el precio habitual del mostrador. ¿Lo usamos como precio de venta?`,
    options: [
      { value: 'retail', label: 'Sí, es mi precio de venta' },
      { value: 'other', label: 'No, es otro precio' },
    ],
  };
  return createQuestion(question, answers);
}

function askAboutNetPrices(table: Table<ProductField>) {
  const headers = listPriceColumns(table)
    .filter(({ isNet }) => isNet)
    .map(({ header }) => quoteValue(header));
  if (headers.length === 0) return null;
  return {
    id: 'netPrice',
    text: `Los precios de ${headers.join(' y ')} parecen no incluir el IVA, y los de venta lo incluyen. ¿Se lo sumamos?`,
    options: [
      { value: 'addVat', label: 'Sumar el IVA' },
      { value: 'keep', label: 'Dejar los precios como están' },
    ],
  };
}

function askAboutSizeStock(table: Table<ProductField>) {
  if (!findColumn(table, 'size')) return null;
  const record = table.rows
    .map((row) => createRecord(table, row))
    .find(
      (candidate) =>
        parseSizes(candidate.getText('size')).length > 1 &&
        candidate.getNumber('stock', QUANTITY_SCALE),
    );
  if (!record) return null;
  return {
    id: 'sizeStock',
    text: `La fila ${record.rowNumber} tiene varios talles (${parseSizes(record.getText('size')).join(', ')}) y un solo stock (${record.getText('stock')}). ¿Qué es ese número?`,
    options: [
      { value: 'total', label: 'El total, sin talles agotados' },
      { value: 'perSize', label: 'El stock de cada talle' },
      { value: 'omit', label: 'No sé: no cargarlo' },
    ],
  };
}

export function listProductQuestions(table: Table<ProductField>, answers?: Answers): Question[] {
  const questions = compact([askAboutNetPrices(table), askAboutSizeStock(table)]);
  return questions.map((question) => createQuestion(question, answers));
}

export type ReadingRules = ReturnType<typeof getReadingRules>;

/** How the mapping and the answers say that each row is read. */
export function getReadingRules(table: Table<ProductField>) {
  const addsVat = getAnswer(table, 'netPrice') === 'addVat';
  return {
    priceColumns: listPriceColumns(table).map((column) => ({
      ...column,
      addsVat: addsVat && column.isNet,
    })),
    sizeStock: getAnswer(table, 'sizeStock'),
  };
}
