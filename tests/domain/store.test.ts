import assert from 'node:assert/strict';
import { test } from 'node:test';
import { colord } from 'colord';
import fc from 'fast-check';
import { buildSlug, normalizeDomain } from '@persiana/domain/store/addresses';
import { isValidBankAccount } from '@persiana/domain/store/bankAccount';
import { findOwnShippingCost, normalizePostalCode } from '@persiana/domain/store/shippingZones';
import { buildTheme } from '@persiana/server/storefront/theme';
import { assertProperty } from '../support/assertProperty';

const OWN_SHIPPING = {
  zones: [
    { firstPostalCode: '1000', lastPostalCode: '2999', cost: 900 },
    { firstPostalCode: '2000', lastPostalCode: '2009', cost: 300 },
  ],
  freeThreshold: 5000,
};

test('the narrowest zone that covers a postal code sets its cost', () => {
  assert.equal(findOwnShippingCost(OWN_SHIPPING, '2009', 100), 300);
  assert.equal(findOwnShippingCost(OWN_SHIPPING, '2010', 100), 900);
});

test('shipping is free from the threshold on', () => {
  assert.equal(findOwnShippingCost(OWN_SHIPPING, '2000', 4999), 300);
  assert.equal(findOwnShippingCost(OWN_SHIPPING, '2000', 5000), 0);
});

test('the threshold does not extend shipping beyond the zones', () => {
  assert.equal(findOwnShippingCost(OWN_SHIPPING, '9410', 5000), null);
});

test('an eight-character postal code is read as its four digits', () => {
  assert.equal(normalizePostalCode(' s2000 abc'), '2000');
});

test('a CBU is checked by its check digits', () => {
  assert.equal(isValidBankAccount('2850590940090418135201'), true);
  assert.equal(isValidBankAccount('2850590940090418135202'), false);
});

test('a CBU with missing digits is not taken for an alias', () => {
  assert.equal(isValidBankAccount('28505909400904181352'), false);
});

test('a name becomes a slug', () => {
  assert.equal(buildSlug('¡Almacén "El Ñandú" & Cía.!'), 'almacen-el-nandu-cia');
});

test('a pasted address becomes a domain', () => {
  assert.equal(normalizeDomain(' https://WWW.ElCeibo.com.ar/ '), 'www.elceibo.com.ar');
});

test('store text has a contrast of 4.5 whatever two colours the owner picks', () => {
  const color = fc
    .integer({ min: 0, max: 0xffffff })
    .map((value) => `#${value.toString(16).padStart(6, '0')}`);
  const pairs = [
    ['onBrand', 'brand'],
    ['onTint', 'tint'],
    ...['ink', 'muted', 'accent', 'good', 'bad'].flatMap((text) => [
      [text, 'page'],
      [text, 'surface'],
    ]),
  ];
  assertProperty(
    fc.property(fc.noBias(color), fc.noBias(color), (brandColor, backgroundColor) => {
      const theme = buildTheme({ brandColor, backgroundColor });
      return pairs.every(
        ([text, background]) => colord(theme[text]).contrast(theme[background]) >= 4.5,
      );
    }),
  );
});
