import { read, SSF, type CellObject, type WorkSheet } from 'xlsx';
import { RuleViolation } from '../RuleViolation';
import { cleanCellText } from './cells';
import { decodeText, readCsvRows } from './readCsvRows';
import { assertFileSize, type Cell, type Worksheet } from './worksheet';

/** The first bytes of XLSX and ODS (ZIP), of XLS (compound file), and of bare BIFF2 to BIFF8. */
const BINARY_SIGNATURE = /^(PK\x03\x04|\xd0\xcf\x11\xe0|\t[\0\x02\x04\b][\x04-\x10]\0)/;
/** Many management systems export an HTML or XML table with the extension .xls. */
const MARKUP_START = /^\s*<[a-z!?]/i;
/** A PDF, or the NUL bytes at the start of an image or another binary file. */
const OTHER_FILE_START = /^%PDF|^([^\0]{0,50}\0){3}/;
const FOREIGN_CURRENCY_FORMAT = /usd|u\$[sd]|us\$|€|eur/i;
const ZERO_PADDED_FORMAT = /^0{2,}$/;

/** Numbers stay raw, unless their format makes them dollars, a date, a percentage or a code. */
function readCell(cell: CellObject | undefined): Cell {
  if (cell?.v === undefined) return '';
  if (cell.t === 'e') return '#N/A';
  if (typeof cell.v !== 'number') return cleanCellText(String(cell.v));
  const format = String(cell.z ?? 'General');
  if (format === 'General') return cell.v;
  const currency = FOREIGN_CURRENCY_FORMAT.exec(format.replaceAll('\\', ''));
  if (currency) return `${currency[0]} ${cell.v}`;
  if (SSF.is_date(format)) return SSF.format('dd/mm/yyyy', cell.v);
  if (format.endsWith('%')) return SSF.format('0.00%', cell.v);
  const isPadded = ZERO_PADDED_FORMAT.test(format) && Number.isInteger(cell.v) && cell.v >= 0;
  return isPadded ? String(cell.v).padStart(format.length, '0') : cell.v;
}

function readSheetCells(sheet: WorkSheet): Cell[][] {
  // With the `dense` option a sheet is a sparse array of rows, which xlsx's types do not express.
  const sourceRows = sheet as (CellObject[] | undefined)[];
  const rows = Array.from(sourceRows, (row) => Array.from(row ?? [], readCell));
  // A cell merged over several rows applies to each of them.
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const value = rows[start.r]?.[start.c] ?? '';
    for (const row of rows.slice(start.r + 1, end.r + 1)) if (row.length > 0) row[start.c] = value;
  }
  return rows;
}

function buildWorksheet(name: string, cellRows: Cell[][]): Worksheet {
  const rows = cellRows.map((cells, index) => ({ rowNumber: index + 1, cells }));
  return { name, rows: rows.filter(({ cells }) => cells.some((cell) => cell !== '')) };
}

function createUnreadableFileError(): RuleViolation {
  return new RuleViolation(
    'unreadable_file',
    'No pudimos abrir el archivo: está dañado, tiene contraseña o no es una planilla. Guardalo como XLSX o CSV y probá de nuevo.',
  );
}

function readVisibleSheets(content: Uint8Array | string): Worksheet[] {
  try {
    const workbook = read(content, {
      type: typeof content === 'string' ? 'string' : 'array',
      dense: true,
      raw: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
    return workbook.SheetNames.flatMap((name, index) => {
      const sheet = workbook.Sheets[name];
      const isHidden = Boolean(workbook.Workbook?.Sheets?.[index]?.Hidden);
      return sheet && !isHidden ? buildWorksheet(name, readSheetCells(sheet)) : [];
    });
  } catch {
    throw createUnreadableFileError();
  }
}

function readSheets(bytes: Uint8Array): Worksheet[] {
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (BINARY_SIGNATURE.test(signature)) return readVisibleSheets(bytes);
  const text = decodeText(bytes);
  if (OTHER_FILE_START.test(text)) throw createUnreadableFileError();
  if (MARKUP_START.test(text)) return readVisibleSheets(text.trimStart());
  const cellRows = readCsvRows(text).map((row) => row.map(cleanCellText));
  return [buildWorksheet('CSV', cellRows)];
}

/** The sheets with data of an XLSX, XLS or CSV file. The content decides the format, not the name. */
export function readWorkbook(bytes: Uint8Array): Worksheet[] {
  assertFileSize(bytes.length);
  const sheets = readSheets(bytes).filter((sheet) => sheet.rows.length > 0);
  if (sheets.length === 0) throw new RuleViolation('empty_file', 'El archivo está vacío.');
  return sheets;
}
