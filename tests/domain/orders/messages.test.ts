import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isSellableQuantity } from '@persiana/domain/catalog/units';
import { parseMessage } from '@persiana/domain/orders/parseMessage';
import { rankCandidates } from '@persiana/domain/orders/rankCandidates';
import { assertProperty } from '../../support/assertProperty';

const CATALOG = [
  { name: 'Yerba Playadito 500 g' },
  { name: 'Yerba Playadito 1 kg' },
  { name: 'Yerba Taragüí 1 kg' },
  { name: 'Coca-Cola 500 ml' },
  { name: 'Coca-Cola 2,25 l' },
  { name: 'Coca-Cola 1.5L' },
  { name: 'Dulce de leche 400 g' },
  { name: 'Leche entera larga vida 1 l' },
  { name: 'Alfajor de chocolate' },
  { name: 'Huevo blanco' },
  { name: 'Harina 000 1 kg' },
  { name: 'Harina 0000 1 kg' },
  { name: 'Fideos tirabuzón 500 g' },
  { name: 'Alpargatas (38)' },
  { name: 'Alpargatas (40)' },
  { name: 'Queso cremoso', unit: 'kg' },
  { name: 'Buzo (L / Blanco)' },
  { name: 'Remera lisa (M / Blanco)', productId: 'shirt' },
  { name: 'Remera lisa (M / Negro)', productId: 'shirt' },
  { name: 'Remera lisa (L / Negro)', productId: 'shirt' },
  { name: 'Remera lisa (L / Blanco)', productId: 'shirt' },
  { name: 'Remera lisa (L / Gris)', productId: 'shirt' },
].map((variant) => ({
  productId: variant.name,
  unit: 'unit',
  brand: null,
  available: 10_000,
  ...variant,
}));

function proposeLines(message) {
  const lines = [];
  for (const item of parseMessage(message)) {
    lines.push(...rankCandidates(item, CATALOG, lines.at(-1)?.productId).slice(0, 1));
  }
  return lines;
}

const EXAMPLES = {
  '2 yerba playadito 1kg y una coca grande': ['2 Yerba Playadito 1 kg', '1 Coca-Cola 2,25 l'],
  'Hola, buenas tardes! Me mandás tres alfajores? Gracias': ['3 Alfajor de chocolate'],
  'una coca chica': ['1 Coca-Cola 500 ml'],
  '2 cocas de litro y medio': ['2 Coca-Cola 1.5L'],
  'coca 2,25 lts x3': ['3 Coca-Cola 2,25 l'],
  'una playadito de medio kilo': ['1 Yerba Playadito 500 g'],
  TARAGUI: ['1 Yerba Taragüí 1 kg'],
  'medio kilo de queso': ['0.5 Queso cremoso'],
  'un kilo y medio de queso': ['1.5 Queso cremoso'],
  'una leche y medio kilo de queso': ['1 Leche entera larga vida 1 l', '0.5 Queso cremoso'],
  'un cuarto de cremoso': ['0.25 Queso cremoso'],
  '300 de queso': ['0.3 Queso cremoso'],
  'media docena de huevos': ['6 Huevo blanco'],
  'dos docenas de huevos': ['24 Huevo blanco'],
  '2 kilos de fideos': ['4 Fideos tirabuzón 500 g'],
  '- 1 harina 0000\n- 2 dulces de leche': ['1 Harina 0000 1 kg', '2 Dulce de leche 400 g'],
  'alpargatas talle 40': ['1 Alpargatas (40)'],
  'una remera negra M': ['1 Remera lisa (M / Negro)'],
  '2 remeras grises': ['2 Remera lisa (L / Gris)'],
  'una remera, talle L, en color blanco': ['1 Remera lisa (L / Blanco)'],
  '2 remeras negras M y una blanca L': ['2 Remera lisa (M / Negro)', '1 Remera lisa (L / Blanco)'],
  'un kilo de clavos': [],
};

for (const [message, expected] of Object.entries(EXAMPLES)) {
  test(`proposes lines for ${JSON.stringify(message)}`, () => {
    const lines = proposeLines(message).map(({ quantity, name }) => `${quantity / 1000} ${name}`);
    assert.deepEqual(lines, expected);
  });
}

test('every proposed quantity can be sold', () => {
  const words = [
    '0',
    '2',
    '0,3',
    '1/2',
    'medio',
    'kilo',
    'g',
    'x',
    'y',
    'de',
    'queso',
    'yerba',
    ',',
  ];
  assertProperty(
    fc.property(fc.array(fc.constantFrom(...words), { maxLength: 8 }), (message) =>
      proposeLines(message.join(' ')).every(
        ({ quantity, unit }) => Number.isInteger(quantity) && isSellableQuantity(quantity, unit),
      ),
    ),
  );
});
