/** Expo replaces TextDecoder with one that has only UTF-8, which some decoding libraries cannot load with. */
import { expect, test } from '@jest/globals';
import { readWorkbook } from '@persiana/domain/spreadsheets/readWorkbook';

test.each([
  ['UTF-8', Buffer.from('Ñoquis;100')],
  ['UTF-16', Buffer.from('\ufeffÑoquis;100', 'utf16le')],
  ['Windows-1252', Buffer.from('Ñoquis;100', 'latin1')],
])('a CSV file in %s is decoded', (_encoding, bytes) => {
  expect(readWorkbook(Uint8Array.from(bytes))[0].rows[0].cells).toEqual(['Ñoquis', '100']);
});
