import { FORMULA_START } from '../text/csv';
import { normalizeText } from '../text/search';
import type { Cell } from './worksheet';

const INVISIBLE_CHARACTERS =
  /[\0-\b\v\f\r\x0e-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
/** `="00123"`, the way some systems stop a spreadsheet from dropping leading zeros. */
const TEXT_FORMULA = /^="(.*)"$/;
const PLACEHOLDER =
  /^([-–—.?*]+|#?n\/[ad]|na|s\/[cdn]|null|none|nan|\\n|sin (codigo|datos?)|no (tiene|aplica))$/;

export function cleanCellText(text: string): string {
  const cleaned = text
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .replace(TEXT_FORMULA, '$1')
    .normalize('NFC');
  return cleaned.startsWith("'") && FORMULA_START.test(cleaned) ? cleaned.slice(1) : cleaned;
}

/** Whether the cell is empty or holds a placeholder for "no value", such as "-" or "N/A". */
export function isBlankCell(cell: Cell): boolean {
  return cell === '' || (typeof cell === 'string' && PLACEHOLDER.test(normalizeText(cell)));
}
