/** Row errors, optional cells, variants and the export's round trip. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipObject } from 'es-toolkit';
import fc from 'fast-check';
import { buildExportFile, buildExportRows } from '@persiana/domain/productImport/exportRows';
import { planStockChange } from '@persiana/domain/productImport/planStockChange';
import { VAT_RATES } from '@persiana/domain/tax/vat';
import { formatCsvRows } from '@persiana/domain/text/csv';
import { assertProperty } from '../../support/assertProperty';
import { readFileProducts, readFileTable } from '../../support/productImport';

function readRow(header, cell) {
  const { products, warnings } = readFileProducts([`Nombre;Precio;${header}`, `Yerba;100;${cell}`]);
  return { ...products[0], ...products[0].variants[0], warning: warnings[0]?.reason };
}

for (const heading of ['BULONERÍA;;', ';;** PINTURAS **', 'Pinturas:;;', 'Rubro 12;;']) {
  test(`the section heading "${heading}" is a warning and not an error`, () => {
    const { errors, warnings } = readFileProducts(['Nombre;Precio;Código', heading, 'Mate;100;A1']);
    assert.deepEqual(errors, []);
    assert.match(warnings[0].reason, /título de sección/);
  });
}

test('a skipped row with no name is listed by its other cells', () => {
  const { errors } = readFileProducts(['Nombre;Precio;Código', 'Mate;100;A1', ';250;B2']);
  assert.equal(errors[0].name, '250 · B2');
});

const INVALID_ROWS = {
  ';100;': /Falta el nombre/,
  'Mate;;': /Falta el precio/,
  'MATE;;7790336060931': /Falta el precio/,
  'Mate;consultar;': /«consultar» no es un importe/,
  'Mate;U$S 20;': /no es un importe en pesos/,
  'Mate;0;': /mayor que cero/,
  'Mate;-5;': /mayor que cero/,
  'Mate;7790336060924;': /demasiado grande/,
  'Mate;100;07790336060924': /repetido: ya figura en la fila 2/,
};

for (const [line, reason] of Object.entries(INVALID_ROWS)) {
  test(`the row "${line}" is listed and skipped`, () => {
    const { products, errors } = readFileProducts([
      'Nombre;Precio;EAN',
      'Yerba;100;7790336060924',
      '',
      line,
    ]);
    assert.equal(products.length, 1);
    assert.equal(errors[0].row, 4);
    assert.match(errors[0].reason, reason);
  });
}

test('placeholder barcodes mean none, and are not duplicates', () => {
  const rows = ['0', '0', '0000000000000', '-', 'S/C'].map((barcode) => `Yerba;100;${barcode}`);
  const { products } = readFileProducts(['Nombre;Precio;EAN', ...rows]);
  assert.deepEqual(
    products.map(({ variants }) => variants[0].barcode),
    rows.map(() => undefined),
  );
});

for (const cell of ["'0711719814153", '="0711719814153"', '0711719814153.0', '0 711719 814153']) {
  test(`the barcode ${cell} is stored as its digits`, () => {
    assert.equal(readRow('EAN', cell).barcode, '0711719814153');
  });
}

test('a barcode in scientific notation is left out with a warning', () => {
  const { barcode, warning } = readRow('EAN', '7,79034E+12');
  assert.equal(barcode, undefined);
  assert.match(warning, /perdió dígitos/);
});

test('a negative stock comes in as 0 with a warning', () => {
  const { stock, warning } = readRow('Stock', '-3');
  assert.equal(stock, 0);
  assert.match(warning, /negativo/);
});

test('a fractional stock keeps its decimals', () => {
  assert.equal(readRow('Stock', '4,5').stock, 4500);
});

test('an HTML description becomes plain text', () => {
  assert.equal(
    readRow('Descripción', '"<p>Algod&oacute;n</p><p><b>Suave</b></p>"').description,
    'Algodón\nSuave',
  );
});

test('rows that share a handle are one product, although only the first is named', () => {
  const { products, errors } = readFileProducts([
    'Identificador de URL;Nombre;Nombre de propiedad 1;Valor de propiedad 1;Precio;Stock',
    'remera;Remera;Talle;S;100;1',
    'remera;;;M;110;2',
    'remera;;;L;120;3',
  ]);
  assert.deepEqual(errors, []);
  assert.deepEqual(
    products.map(({ variants }) =>
      variants.map(({ attrs, price, stock }) => [attrs.Talle, price, stock]),
    ),
    [
      [
        ['S', 10_000, 1000],
        ['M', 11_000, 2000],
        ['L', 12_000, 3000],
      ],
    ],
  );
});

const SHOPIFY_HEADER = 'Handle,Title,Option1 Name,Option1 Value,Variant Price,Image Src';

test("Shopify's default option is no option", () => {
  const { products } = readFileProducts([SHOPIFY_HEADER, 'mate,Mate,Title,Default Title,10,a.jpg']);
  assert.deepEqual(products[0].variants[0].attrs, {});
});

test("Shopify's image rows are not errors", () => {
  assert.deepEqual(
    readFileProducts([SHOPIFY_HEADER, 'mate,Mate,,,10,a.jpg', 'mate,,,,,b.jpg']).errors,
    [],
  );
});

test('an invalid first row still names the other variants', () => {
  const { products } = readFileProducts([SHOPIFY_HEADER, 'top,Top,Talle,S,0,', 'top,,,M,10,']);
  assert.deepEqual([products[0].name, products[0].variants[0].attrs], ['Top', { Talle: 'M' }]);
});

test('a repeated variant is an error', () => {
  const { errors } = readFileProducts([SHOPIFY_HEADER, 'top,Top,Talle,S,10,', 'top,,,s,12,']);
  assert.match(errors[0].reason, /Repite la variante de la fila 2/);
});

function buildSizeListFile(stock) {
  return ['name,size,stock,price', `Ojota,38.0; 39.5; 40/41,${stock},100`];
}

test('sizes listed in one cell become variants', () => {
  const [{ variants }] = readFileProducts(buildSizeListFile('')).products;
  assert.deepEqual(
    variants.map(({ attrs }) => attrs.Talle),
    ['38', '39.5', '40/41'],
  );
});

test('one stock figure for several sizes raises a question', () => {
  const { questions } = readFileTable(buildSizeListFile(4));
  assert.deepEqual(
    questions.map(({ id }) => id),
    ['sizeStock'],
  );
});

for (const [stock, sizeStock, expected] of [
  [4, 'perSize', 4000],
  [3, 'total', 1000],
  [4, 'total', undefined],
  [3, 'omit', undefined],
  [0, 'omit', 0],
]) {
  test(`a stock of ${stock} answered as ${sizeStock} gives each of three sizes ${expected}`, () => {
    const [{ variants }] = readFileProducts(buildSizeListFile(stock), {
      answers: { sizeStock },
    }).products;
    assert.deepEqual(
      variants.map((variant) => variant.stock),
      [expected, expected, expected],
    );
  });
}

test('a lower stock figure reduces the earliest lots first and spares reserved units', () => {
  const lots = [
    { batchCode: 'L2', expiry: '2031-01-01', quantity: 5000, available: 5000 },
    { batchCode: 'L1', expiry: '2001-01-01', quantity: 3000, available: 2000 },
  ];
  assert.deepEqual(
    planStockChange(lots, 4000).map(({ batchCode, quantity }) => [batchCode, quantity]),
    [
      ['L1', -2000],
      ['L2', -2000],
    ],
  );
});

test('an exported product reads back with the same values', async () => {
  const text = fc.stringMatching(/^[=+@'"<a-zñÁ0-9-][ ;,"'<>&a-zñ0-9.]{0,12}Z$/);
  const amount = fc.integer({ min: 1, max: 2_000_000_000 });
  const arbitraryDetails = fc.record({
    name: text,
    sku: text,
    description: fc.tuple(text, text).map((lines) => lines.join('\n')),
    category: text,
    brand: text,
    supplier: text,
    unit: fc.constantFrom('unit', 'kg', 'm', 'l'),
    cost: amount,
    vatRate: fc.constantFrom(...VAT_RATES),
    isStoreVisible: fc.boolean(),
    isWholesaleVisible: fc.boolean(),
  });
  const priceListNames = ['Costo +5', 'Costo -5', 'Venta'];
  const arbitraryVariant = fc.record({
    attrs: text.map((value) => ({ Talle: value })),
    barcode: fc.stringMatching(/^0{0,2}[1-9][0-9-]{2,12}$/),
    price: amount,
    listPrices: fc.tuple(amount, amount, amount).map((prices) => zipObject(priceListNames, prices)),
    stock: fc.nat(2_000_000),
    minimum: fc.nat(2_000_000),
  });
  await assertProperty(
    fc.asyncProperty(
      fc.uuid({ version: 7 }),
      arbitraryDetails,
      arbitraryVariant,
      async (id, details, variant) => {
        const rows = buildExportRows([{ ...details, id, variants: [variant] }], priceListNames);
        const page = { csvRows: formatCsvRows(rows), priceListNames, nextCursor: null };
        const { content } = await buildExportFile(async () => page);
        assert.deepEqual(readFileTable([content]).questions, []);
        assert.deepEqual(readFileProducts([content]).products, [
          { ...details, exportedId: id, variants: [{ ...variant, row: 2 }] },
        ]);
      },
    ),
    100,
  );
});
