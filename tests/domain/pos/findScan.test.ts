import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findScan, type ScanFieldKind, type TextEdit } from '@persiana/domain/pos/findScan';
import { assertProperty } from '../../support/assertProperty';

const BARCODE = '7790336060924';
const UNKNOWN_BARCODE = '7791234567898';
const SKU = 'AB-120';
const SCANNER_INTERVAL_MS = 15;
const TYPING_INTERVAL_MS = 200;

/** As in the catalog, leading zeros are ignored. */
const isProductCode = (code: string) => [BARCODE, SKU].includes(code.replace(/^0+/, ''));

/** Adds one edit for each key, typed between `prefix` and `suffix`. */
function typeKeys(edits: TextEdit[], keys: string, intervalMs: number, options = {}): TextEdit[] {
  const { text = '', time = 0 } = edits.at(-1) ?? {};
  const { textBefore = text, prefix = textBefore, suffix = '', pauseMs = intervalMs } = options;
  const getText = (keyCount: number) => prefix + keys.slice(0, keyCount) + suffix;
  const added = Array.from(keys, (_, index) => ({
    time: time + pauseMs + index * intervalMs,
    textBefore: index === 0 ? textBefore : getText(index),
    text: getText(index + 1),
  }));
  return [...edits, ...added];
}

function readScan(edits: TextEdit[], kind: ScanFieldKind) {
  const scan = findScan(edits, { kind, isProductCode });
  return scan && { code: scan.code, keptText: scan.firstEdit.textBefore };
}

const kinds = fc.constantFrom<ScanFieldKind>('cartQuantity', 'number', 'text', 'code');
const typedNumbers = fc.stringMatching(/^[1-9]\d{0,3}(,\d{0,3})?$/);

test("a product's barcode is separated from what was typed just before it", () => {
  const pauses = fc.integer({ min: 100, max: 2000 });
  assertProperty(
    fc.property(kinds, typedNumbers, pauses, (kind, typed, pauseMs) => {
      const typing = typeKeys([], typed, TYPING_INTERVAL_MS);
      const edits = typeKeys(typing, BARCODE, SCANNER_INTERVAL_MS, { pauseMs });
      assert.deepEqual(readScan(edits, kind), { code: BARCODE, keptText: typed });
    }),
  );
});

test("a product's barcode is found at any caret position", () => {
  assertProperty(
    fc.property(kinds, typedNumbers, fc.nat(8), (kind, textBefore, caret) => {
      const position = { prefix: textBefore.slice(0, caret), suffix: textBefore.slice(caret) };
      const edits = typeKeys([], BARCODE, SCANNER_INTERVAL_MS, { textBefore, ...position });
      assert.deepEqual(readScan(edits, kind), { code: BARCODE, keptText: textBefore });
    }),
  );
});

test('a typed zero is not taken for the start of the barcode', () => {
  const edits = typeKeys(typeKeys([], '10', 400), BARCODE, SCANNER_INTERVAL_MS, { pauseMs: 150 });
  assert.deepEqual(readScan(edits, 'number'), { code: BARCODE, keptText: '10' });
});

test('a scanned leading zero does not stay in the field', () => {
  const edits = typeKeys(typeKeys([], '10', 400), `0${BARCODE}`, SCANNER_INTERVAL_MS, {
    pauseMs: 150,
  });
  assert.deepEqual(readScan(edits, 'number'), { code: `0${BARCODE}`, keptText: '10' });
});

test('a number typed by hand is never a scan', () => {
  const amounts = fc.stringMatching(/^[1-9]\d{0,8}(,\d\d)?$/);
  assertProperty(
    fc.property(amounts, fc.integer({ min: 100, max: 900 }), (amount, intervalMs) => {
      assert.equal(readScan(typeKeys([], amount, intervalMs), 'number'), null);
    }),
  );
});

test('a round amount typed as fast as a scanner is not a scan', () => {
  assert.equal(readScan(typeKeys([], '200000', SCANNER_INTERVAL_MS), 'number'), null);
});

test("a fast typist's voucher number, CUIT or amount is never a scan", () => {
  const fieldKinds = fc.constantFrom<ScanFieldKind>('text', 'number');
  const numbers = fc.stringMatching(/^\d{8,11}$/);
  const intervals = fc.integer({ min: 40, max: 100 });
  assertProperty(
    fc.property(fieldKinds, numbers, intervals, (kind, number, intervalMs) => {
      assert.equal(readScan(typeKeys([], number, intervalMs), kind), null);
    }),
  );
});

test('an unknown eight-digit barcode is taken out of a voucher number', () => {
  assert.equal(readScan(typeKeys([], '77912342', SCANNER_INTERVAL_MS), 'text')?.code, '77912342');
});

test('an unknown barcode from a slow scanner is taken out of a voucher number', () => {
  assert.equal(readScan(typeKeys([], UNKNOWN_BARCODE, 70), 'text')?.code, UNKNOWN_BARCODE);
});

test('a scan that replaces the selected text keeps that text', () => {
  const edits = typeKeys([], BARCODE, SCANNER_INTERVAL_MS, { textBefore: '24', prefix: '' });
  assert.deepEqual(readScan(edits, 'number'), { code: BARCODE, keptText: '24' });
});

test('a scan whose first key equals the selected text is read whole', () => {
  const edits = typeKeys([], BARCODE.slice(1), SCANNER_INTERVAL_MS, { textBefore: '7' });
  assert.deepEqual(readScan(edits, 'cartQuantity'), { code: BARCODE, keptText: '7' });
});

test('a slow render after the first key does not split the barcode', () => {
  const firstKey = typeKeys([], BARCODE[0], SCANNER_INTERVAL_MS, { textBefore: '1,5' });
  const edits = typeKeys(firstKey, BARCODE.slice(1), SCANNER_INTERVAL_MS, { pauseMs: 900 });
  assert.deepEqual(readScan(edits, 'cartQuantity'), { code: BARCODE, keptText: '1,5' });
});

test('a barcode committed in one edit is a scan', () => {
  const edits = [{ time: 0, textBefore: '10', text: `10${BARCODE}` }];
  assert.deepEqual(readScan(edits, 'number'), { code: BARCODE, keptText: '10' });
});

test("a product's short code is a scan at a scanner's pace", () => {
  assert.equal(readScan(typeKeys([], SKU, SCANNER_INTERVAL_MS), 'number')?.code, SKU);
});

test('an unknown barcode is taken out of an amount', () => {
  const typing = typeKeys([], '1500', TYPING_INTERVAL_MS);
  const edits = typeKeys(typing, UNKNOWN_BARCODE, SCANNER_INTERVAL_MS, { pauseMs: 700 });
  assert.deepEqual(readScan(edits, 'number'), { code: UNKNOWN_BARCODE, keptText: '1500' });
});

test('a pasted transfer number is not a scan', () => {
  assert.equal(readScan([{ time: 0, textBefore: '', text: UNKNOWN_BARCODE }], 'text'), null);
});

test('a scanned coupon stays in its field', () => {
  assert.equal(readScan(typeKeys([], UNKNOWN_BARCODE, SCANNER_INTERVAL_MS), 'code'), null);
});
