/** File formats, headers and number notations. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { utils, write } from 'xlsx';
import { formatAmount } from '@persiana/domain/numbers/money';
import { parseNumberCell } from '@persiana/domain/spreadsheets/numberFormat';
import { assertProperty } from '../../support/assertProperty';
import { readFileProducts, readFileTable } from '../../support/productImport';

const ROWS = [
  ['Descripción', 'Precio'],
  ['Ñoquis de papa', 1234.5],
  ['Café', 20646],
];
const LINES = ['Descripción;Precio', 'Ñoquis de papa;1234,50', 'Café;20646'];
const TEXT = LINES.join('\r\n');
const EXPECTED_PRODUCTS = [
  ['Ñoquis de papa', 123_450],
  ['Café', 2_064_600],
];

function buildWorkbook(sheets, bookType = 'xlsx') {
  const workbook = utils.book_new();
  for (const sheet of sheets) {
    utils.book_append_sheet(workbook, Array.isArray(sheet) ? utils.aoa_to_sheet(sheet) : sheet);
  }
  return write(workbook, { type: 'buffer', bookType });
}

function readNamesAndPrices(content, choices?) {
  return readFileProducts(content, choices).products.map(({ name, variants }) => [
    name,
    variants[0].price,
  ]);
}

function readPrices(cells, choices?) {
  const lines = ['Nombre;Precio', ...cells.map((cell) => `Yerba;${cell}`)];
  assert.deepEqual(listOpenQuestions(lines, choices), []);
  return readNamesAndPrices(lines, choices).map(([, price]) => price);
}

function listOpenQuestions(content, choices?) {
  return readFileTable(content, choices).questions.flatMap(({ id, answer }) => (answer ? [] : id));
}

function getMappedHeader(lines, field) {
  const { columns, mapping } = readFileTable(lines);
  return columns.find(({ index }) => index === mapping[field])?.header;
}

const EQUIVALENT_FILES = {
  XLSX: buildWorkbook([ROWS]),
  XLS: buildWorkbook([ROWS], 'biff8'),
  'an HTML table': buildWorkbook([ROWS], 'html'),
  'a workbook with a cover sheet': buildWorkbook([[['Distribuidora Sur']], ROWS]),
  'UTF-8': Buffer.from(TEXT),
  'UTF-8 with a byte-order mark': Buffer.from(`\ufeff${TEXT}`),
  'Windows-1252': iconv.encode(TEXT, 'cp1252'),
  'UTF-16 with tabs': iconv.encode(TEXT.replaceAll(';', '\t'), 'utf16le', { addBOM: true }),
  'decomposed accents': Buffer.from(TEXT.normalize('NFD')),
  'carriage returns alone': Buffer.from(LINES.join('\r')),
  'commas and quotes': ['Name,Price', '"Ñoquis de papa","1,234.50"', 'Café,20646'],
  'title rows': ['Lista de precios, enero', '', 'Vigencia;01/01/2027', ...LINES],
  'empty rows and columns': LINES.flatMap((line) => [`;${line};`, ';;;', '']),
  'a repeated header': [LINES[0], LINES[1], LINES[0], LINES[2]],
  'a totals row': [...LINES, 'TOTAL;21880,50'],
  'a header of two rows': [
    'Producto;Precio;',
    ';Costo;Venta',
    'Ñoquis de papa;900;1234,5',
    'Café;9000;20646',
  ],
};

for (const [description, content] of Object.entries(EQUIVALENT_FILES)) {
  test(`${description} gives the same products as a clean file`, () => {
    assert.deepEqual(readNamesAndPrices(content), EXPECTED_PRODUCTS);
    assert.deepEqual(readFileProducts(content).errors, []);
  });
}

const REFUSED_FILES = {
  empty_file: () => [''],
  unreadable_file: () => buildWorkbook([ROWS]).subarray(0, 200),
  unbalanced_quotes: () => ['Nombre;Precio', '"Yerba;100', 'Mate;200'],
  file_too_large: () => Buffer.alloc(20 * 1024 * 1024 + 1),
  too_many_rows: () => ['Nombre;Precio', ...Array(100_001).fill('Yerba;1')],
};

for (const [code, buildContent] of Object.entries(REFUSED_FILES)) {
  test(`a file is refused as ${code}`, () => {
    assert.throws(() => readFileTable(buildContent()), { code });
  });
}

test('Argentine prices with and without decimals share a column', () => {
  assert.deepEqual(readPrices(['$ 1.234,50', '$ 1.800']), [123_450, 180_000]);
});

test('English prices with and without separators share a column', () => {
  assert.deepEqual(readPrices(['822,271.00', '20646']), [82_227_100, 2_064_600]);
});

test('another cell of the column proves that a price has three decimals', () => {
  assert.deepEqual(readPrices(['397.945', '1397.949']), [39_795, 139_795]);
});

test('a column that reads both ways raises a question', () => {
  assert.deepEqual(listOpenQuestions(['Nombre;Precio', 'Yerba;1.234']), ['priceDecimal']);
});

test('the answer decides how an ambiguous column is read', () => {
  assert.deepEqual(readPrices(['1.234'], { answers: { priceDecimal: 'comma' } }), [123_400]);
  assert.deepEqual(readPrices(['1.234'], { answers: { priceDecimal: 'point' } }), [123]);
});

test('a decimal point in the stock does not turn a price of 1.800 into 1,80', () => {
  assert.deepEqual(listOpenQuestions(['Nombre;Precio;Stock', 'Nuez;1.800;4.5']), ['priceDecimal']);
});

test('a stored number is rounded half up in decimal, not in binary', () => {
  assert.equal(parseNumberCell(1.005, 2), 101);
});

test('every spelling of an amount reads back as that amount', () => {
  assertProperty(
    fc.property(fc.integer({ min: 1, max: 2_000_000_000 }), (amount) => {
      const argentine = formatAmount(amount);
      const english = argentine.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
      const spellings = [
        `$ ${argentine}`,
        `ARS ${english}`,
        argentine.replaceAll('.', '\u00a0'),
        amount / 100,
      ];
      return spellings.every((cell) => parseNumberCell(cell, 2) === amount);
    }),
  );
});

for (const [format, description] of [
  ['dd/mm/yyyy', 'a date'],
  ['"U$S" 0.00', 'dollars'],
]) {
  test(`a cell formatted as ${description} is not a price`, () => {
    const content = buildWorkbook([[ROWS[0], ['Yerba', { t: 'n', v: 46_000, z: format }]]]);
    assert.match(readFileProducts(content).errors[0].reason, /no es un importe en pesos/);
  });
}

test('a code keeps the leading zeros of its number format', () => {
  const content = buildWorkbook([
    [
      ['Nombre', 'Precio', 'EAN'],
      ['Queso', 1, { t: 'n', v: 123, z: '00000' }],
    ],
  ]);
  assert.equal(readFileProducts(content).products[0].variants[0].barcode, '00123');
});

test('a name merged over several rows applies to each', () => {
  const sheet = utils.aoa_to_sheet([
    ['Nombre', 'Talle', 'Precio'],
    ['Remera', 'S', 1],
    [null, 'M', 2],
  ]);
  sheet['!merges'] = [utils.decode_range('A2:A3')];
  assert.equal(readFileProducts(buildWorkbook([sheet])).products[0].variants.length, 2);
});

const PRICE_HEADERS = {
  'P. Costo;% Gan.;P. Venta': 'P. Venta',
  'PRECIO S/IVA;IVA;PRECIO C/IVA': 'PRECIO C/IVA',
  'Precio mayorista;Precio minorista;Precio de compra': 'Precio minorista',
  'Precio promocional;Precio;Precio USD': 'Precio',
  'Efectivo;Publico;Rollo o Caja': 'Publico',
  'Variant Compare At Price;Variant Price;Cost per item': 'Variant Price',
  'precio_costo;precioVenta;stock': 'precioVenta',
  '$ x bulto;$ x unidad;Total': '$ x unidad',
  'Neto;P.V.P.;Costo': 'P.V.P.',
  'Precio de venta ant.;Precio;Precio de reventa': 'Precio',
  'Precio final con tarjeta;Precio;Precio venta previo': 'Precio',
  'Precio mínimo de venta;Precio de venta;Precio venta ML': 'Precio de venta',
  'Precio;Precio con IVA 21%;Costo': 'Precio con IVA 21%',
  'Precio antes;Precio ahora;Precio liquidación': 'Precio ahora',
  'Precio;Nuevo precio;Precio oferta': 'Nuevo precio',
};

for (const [headers, expected] of Object.entries(PRICE_HEADERS)) {
  test(`the selling price among "${headers}" is "${expected}"`, () => {
    assert.equal(getMappedHeader([`Producto;${headers}`, 'Yerba;10;21;30'], 'price'), expected);
  });
}

test('equally likely price columns raise a question', () => {
  assert.deepEqual(listOpenQuestions(['Detalle;Lista 1;Lista 2', 'Yerba;10;12']), ['priceColumn']);
});

test('a price without VAT raises a question', () => {
  assert.deepEqual(listOpenQuestions(['Nombre;Precio sin IVA', 'Yerba;100']), ['netPrice']);
});

test('VAT is added to a net price at the rate of each row', () => {
  const lines = ['Nombre;Precio neto;IVA', 'Yerba;100;', 'Pan;100;10,5%'];
  assert.deepEqual(readNamesAndPrices(lines, { answers: { netPrice: 'addVat' } }), [
    ['Yerba', 12_100],
    ['Pan', 11_050],
  ]);
});

test('a cost is never taken for the missing selling price', () => {
  const { missingFields } = readFileTable(['Producto;Precio de costo', 'Yerba;100']);
  assert.deepEqual(
    missingFields.map(({ field }) => field),
    ['price'],
  );
});

test('an "Artículo" column of codes is the SKU, not the name', () => {
  assert.equal(
    getMappedHeader(['Artículo;Descripción;Precio', 'A-17;Tornillo;10'], 'sku'),
    'Artículo',
  );
});

test('a "Código" column of EANs is also the barcode', () => {
  assert.equal(
    getMappedHeader(['Código;Nombre;Precio', '7790336060924;Yerba;10'], 'barcode'),
    'Código',
  );
});

test('a sheet with no header is read with the mapping that the user gives', () => {
  assert.deepEqual(
    readNamesAndPrices(LINES.slice(1), { mapping: { name: 0, price: 1 } }),
    EXPECTED_PRODUCTS,
  );
});

test('the user can choose another sheet', () => {
  const content = buildWorkbook([[ROWS[0], ['Mate', 1]], ROWS]);
  assert.deepEqual(readNamesAndPrices(content, { sheetIndex: 1 }), EXPECTED_PRODUCTS);
});
