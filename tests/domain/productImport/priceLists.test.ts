/** Columns with the prices of lists other than retail. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planImport } from '@persiana/domain/productImport/planImport';
import { readFileProducts, readFileTable } from '../../support/productImport';

function readPrices(headers, cells, choices = {}) {
  const { products } = readFileProducts([`Nombre;${headers}`, `Yerba;${cells}`], choices);
  const [{ price, listPrices }] = products[0].variants;
  return { price, ...listPrices };
}

const LIST_NAMES_BY_HEADER = {
  'Precio mayorista': 'Mayorista',
  'P. por mayor c/IVA': 'Mayorista',
  'Wholesale price': 'Mayorista',
  GREMIO: 'Gremio',
  'Lista 2': 'Lista 2',
  precio3: 'Lista 3',
};

for (const [header, listName] of Object.entries(LIST_NAMES_BY_HEADER)) {
  test(`"${header}" is the list ${listName}`, () => {
    assert.deepEqual(readPrices(`Precio;${header}`, '100;80'), { price: 10_000, [listName]: 8000 });
  });
}

for (const header of [
  '2',
  '% Mayorista',
  'Cantidad mayorista',
  'Costo',
  'Lista 1 sin IVA',
  'Precio 25',
  'Precio oferta',
  'Mayorista anterior',
]) {
  test(`"${header}" is no list`, () => {
    const choices = { priceListNames: ['Costo', 'Mayorista'] };
    assert.deepEqual(readPrices(`Precio;${header}`, '100;80', choices), { price: 10_000 });
  });
}

const QUESTION_IDS_BY_HEADERS = {
  'Precio anterior;Precio oferta': 'specialPrice',
  'Costo;Precio mayorista': 'specialPrice',
  'Precio de venta;Precio con IVA': 'priceColumn',
  'Precio venta;Precio nuevo': 'priceColumn',
  'Precio;Precio + IVA': 'priceColumn',
  'Precio;Precio venta ML': 'priceColumn',
  'Costo;Precio + IVA': 'netPrice',
};

for (const [headers, questionId] of Object.entries(QUESTION_IDS_BY_HEADERS)) {
  test(`"${headers}" raises the question ${questionId}`, () => {
    const { questions } = readFileTable([`Nombre;${headers}`, 'Yerba;100;80']);
    assert.deepEqual(
      questions.map(({ id }) => id),
      [questionId],
    );
  });
}

test('an only wholesale column is the retail price if the user says so', () => {
  const prices = readPrices('Mayorista', '80', { answers: { specialPrice: 'retail' } });
  assert.deepEqual(prices, { price: 8000 });
});

test('an only wholesale column that is not the retail price is a list', () => {
  const prices = readPrices('Mayorista', '80', { answers: { specialPrice: 'other' } });
  assert.deepEqual(prices, { price: undefined, Mayorista: 8000 });
});

test('a list price of zero is left out', () => {
  const { products } = readFileProducts(['Nombre;Precio;Gremio', 'Mate;9;8', 'Yerba;100;0']);
  assert.equal(products[1].variants[0].listPrices, undefined);
});

test('a stored list is found by its name', () => {
  const prices = readPrices('Precio;Precio albañiles', '100;80', { priceListNames: ['Albañiles'] });
  assert.deepEqual(prices, { price: 10_000, Albañiles: 8000 });
});

test('the numbered column that is not chosen as retail is a list', () => {
  const prices = readPrices('Lista 1;Lista 2', '100;80', { answers: { priceColumn: '2' } });
  assert.deepEqual(prices, { price: 10_000, 'Lista 2': 8000 });
});

test('VAT is added only to the net column', () => {
  const choices = { priceListNames: ['Gremio'], answers: { netPrice: 'addVat' } };
  assert.deepEqual(readPrices('Precio;Gremio s/IVA', '200;100', choices), {
    price: 20_000,
    Gremio: 12_100,
  });
});

test('an exported list with "sin IVA" in its name raises no question', () => {
  const { questions } = readFileTable(['Nombre;Precio;Precio «Sin IVA»', 'Yerba;100;80']);
  assert.deepEqual(questions, []);
});

test('an unreadable list price is left out with a warning', () => {
  const { products, warnings } = readFileProducts([
    'Nombre;Precio;Gremio',
    'Mate;9;8',
    'Yerba;100;consultar',
  ]);
  assert.equal(products[1].variants[0].listPrices, undefined);
  assert.match(warnings[0].reason, /^Precio «Gremio»: «consultar» no se entiende/);
});

test('a new product with no retail price is an error', () => {
  const { products } = readFileProducts(['Nombre;Gremio', 'Yerba;80'], {
    priceListNames: ['Gremio'],
  });
  const state = { fileBarcodeKeys: new Set(), sharedSkuKeys: new Set(), matchedIds: new Set() };
  assert.match(planImport(products, [], state, false).errors[0].reason, /falta el precio de venta/);
});
