import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatVariantName } from '@persiana/domain/catalog/variantName';
import { parseProductQuery } from '@persiana/domain/pos/parseProductQuery';
import { DEFAULT_SCALE_FORMAT } from '@persiana/domain/pos/scaleLabel';
import { createCatalogIndex, toLocalVariant } from '../../../src/services/pos/catalogIndex';

const ENTRIES = [
  { productName: 'Joystick', barcode: '0711719814153' },
  { productName: 'Café molido', barcode: '7790336060924' },
  { productName: 'Alfajor de café' },
  { productName: 'Queso', barcode: '00123', unit: 'kg', price: 250_000 },
  { productName: 'Remera', sku: 'REM-1', attrs: { Color: 'Azul' } },
  { productName: 'Remera', sku: 'REM-1', attrs: { Color: 'Verde' } },
  { productName: 'Gomitas', sku: '45', unit: 'kg' },
  { productName: 'Sidra', sku: '45' },
];

const catalog = createCatalogIndex(
  ENTRIES.map((entry, index) =>
    toLocalVariant({
      variantId: String(index),
      productId: entry.productName,
      attrs: {},
      unit: 'unit',
      ...entry,
    }),
  ),
);

const listNames = (variants) =>
  variants.map(({ productName, attrs }) => formatVariantName(productName, attrs));
const scanCode = (code, format = {}) =>
  catalog.findByCode(code, { ...DEFAULT_SCALE_FORMAT, ...format });

test('search ignores accents, case and word order', () => {
  assert.deepEqual(listNames(catalog.search('MOLI cafe').flat()), ['Café molido']);
});

test('search puts names that start with a word first', () => {
  assert.deepEqual(listNames(catalog.search('café').flat()), ['Café molido', 'Alfajor de café']);
});

test('search narrows a product to its matching variants', () => {
  assert.deepEqual(catalog.search('verde remera').map(listNames), [['Remera (Verde)']]);
});

test('search does not combine the words of two variants or two products', () => {
  assert.deepEqual([catalog.search('azul verde'), catalog.search('queso remera')], [[], []]);
});

test('search finds the first and the last product of the catalog', () => {
  const matches = ['alfa', 'sidra'].flatMap((word) => catalog.search(word).flat());
  assert.deepEqual(listNames(matches), ['Alfajor de café', 'Sidra']);
});

test('a scan finds a barcode with more or fewer leading zeros, which it keeps', () => {
  assert.equal(scanCode('711719814153').variants[0].barcode, '0711719814153');
  assert.equal(scanCode('07790336060924').variants[0].barcode, '7790336060924');
});

test('an SKU offers all the variants of its product', () => {
  assert.deepEqual(listNames(scanCode('rem-1').variants), ['Remera (Azul)', 'Remera (Verde)']);
});

test('a scale label gives its item and weight', () => {
  const { variants, quantity } = scanCode('2000123012001');
  assert.deepEqual([listNames(variants), quantity], [['Queso'], 1200]);
});

test('a scale label ignores a product sold by the unit that has the same SKU', () => {
  assert.deepEqual(listNames(scanCode('2000045002500').variants), ['Gomitas']);
});

test('a scale label in pesos gives its amount and the weight that costs that much', () => {
  const { requestedAmount, quantity } = scanCode('2000123012001', { valueKind: 'pesos' });
  assert.deepEqual([requestedAmount, quantity], [120_000, 480]);
});

test('a scale label with a wrong check digit finds nothing', () => {
  assert.equal(scanCode('2000123012002'), null);
});

test('a multiplier is split off the search', () => {
  assert.deepEqual(parseProductQuery('1,5 * queso'), { term: 'queso', quantity: 1500 });
  assert.deepEqual(parseProductQuery('tornillo 3*20'), { term: 'tornillo 3*20' });
});

test('an SKU that two products share selects neither', () => {
  assert.deepEqual([scanCode('45'), catalog.isSharedSku('45')], [null, true]);
});
