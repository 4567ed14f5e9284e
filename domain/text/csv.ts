import { toDecimalString } from '../numbers/fixedPoint';
import { MONEY_SCALE, type Centavos } from '../numbers/money';
import { formatQuantityInput, type Quantity } from '../numbers/quantity';

export type CsvCell = string | number | null | { money: Centavos } | { quantity: Quantity };

const BYTE_ORDER_MARK = '\ufeff';

/** A spreadsheet would run text that starts like this. Exports put an apostrophe before it. */
export const FORMULA_START = /^'*[=+\-@\t\r]/;

function formatCell(cell: CsvCell): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return String(cell).replace('.', ',');
  if (typeof cell === 'object') {
    return 'money' in cell
      ? toDecimalString(cell.money, MONEY_SCALE).replace('.', ',')
      : formatQuantityInput(cell.quantity);
  }
  const text = FORMULA_START.test(cell) ? `'${cell}` : cell;
  return /[;,"\r\n\t]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

export function formatCsvRows(rows: readonly (readonly CsvCell[])[]): string {
  return rows.map((row) => `${row.map(formatCell).join(';')}\r\n`).join('');
}

/** CSV as an Argentine Excel opens it: UTF-8 with a mark, semicolons, and decimal commas. */
export function buildCsvFile(baseName: string, rows: readonly (readonly CsvCell[])[]) {
  const content = BYTE_ORDER_MARK + formatCsvRows(rows);
  return { name: `${baseName}.csv`, mimeType: 'text/csv', content };
}
