import { analyse } from 'chardet';
import { countBy, maxBy } from 'es-toolkit';
// Stay on 0.7: 1.x needs a TextDecoder with UTF-16 and Latin-1, and Expo's has only UTF-8.
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { RuleViolation } from '../RuleViolation';

/** In order of preference: a comma is also a decimal separator, so it loses a tie. */
const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 100_000;
const ENCODING_SAMPLE_BYTES = 16_384;

/** A Spanish Windows saves CSV as Windows-1252. The sample starts at the first non-ASCII byte. */
export function decodeText(bytes: Uint8Array): string {
  const sampleStart = bytes.findIndex((byte) => byte > 0x7f);
  const matches = analyse(bytes.subarray(sampleStart, sampleStart + ENCODING_SAMPLE_BYTES));
  return iconv.decode(bytes, matches.find(({ name }) => name.startsWith('UTF'))?.name ?? 'cp1252');
}

/** Papa's own guess counts title rows and decimal commas, so it often picks the wrong delimiter. */
function countAlignedRows(sample: string, delimiter: string): number {
  const rows = Papa.parse<string[]>(sample, { delimiter }).data.filter((row) => row.length > 1);
  return Math.max(0, ...Object.values(countBy(rows, (row) => row.length)));
}

export function readCsvRows(fileText: string): string[][] {
  const text = fileText.replace(/\r+\n|\r/g, '\n');
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const delimiter = maxBy(DELIMITERS, (candidate) => countAlignedRows(sample, candidate));
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    throw new RuleViolation(
      'unbalanced_quotes',
      `La fila ${(quoteError.row ?? 0) + 1} tiene comillas mal cerradas. Corregila y volvé a elegir el archivo.`,
    );
  }
  return data;
}
