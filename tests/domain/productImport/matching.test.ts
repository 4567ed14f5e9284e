import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listBarcodeKeys } from '@persiana/domain/productImport/matchProduct';
import { planImport } from '@persiana/domain/productImport/planImport';
import { readFileProducts } from '../../support/productImport';

function readRows(rows) {
  return readFileProducts(['Nombre;Precio;SKU;EAN;Talle;Stock', ...rows]).products;
}

/** Stored products have their index in `storedRows` as their id. */
function planRows(
  storedRows,
  fileRows,
  { acceptsRenames = false, isArchived = false, reserved = 0 } = {},
) {
  const catalog = readRows(storedRows).map((product, index) => ({
    ...product,
    id: String(index),
    isArchived,
    variants: product.variants.map((variant) => ({
      ...variant,
      id: `variant ${variant.row}`,
      stock: variant.stock ?? 0,
      reserved,
    })),
  }));
  const products = readRows(fileRows);
  const fileBarcodeKeys = new Set(products.flatMap(listBarcodeKeys));
  const state = { fileBarcodeKeys, sharedSkuKeys: new Set(), matchedIds: new Set() };
  const plan = planImport(products, catalog, state, acceptsRenames);
  return { ...plan, updatedIds: plan.updates.map(({ current }) => current.id) };
}

test('a barcode outranks the SKU and the name', () => {
  const { updatedIds } = planRows(
    ['Yerba;10;A', 'Mate;10;B;0711719814153'],
    ['Yerba;12;A;711719814153'],
  );
  assert.deepEqual(updatedIds, ['1']);
});

test('a product that another row matches by barcode is not matched by name', () => {
  const plan = planRows(['Yerba;10;;77900001'], ['Yerba;11', 'Yerba;12;;77900001']);
  assert.deepEqual(plan.updates[0].variantUpdates[0].values, { price: 1200 });
});

test('products that share a SKU are told apart by name', () => {
  assert.deepEqual(planRows(['Yerba;10;A', 'Mate;10;A'], ['Mate;12;A']).updatedIds, ['1']);
});

test('a shared SKU alone matches nothing, even when renames are accepted', () => {
  const plan = planRows(['Yerba;10;A', 'Mate;10;A'], ['Termo;12;A'], { acceptsRenames: true });
  assert.deepEqual([plan.creations.length, plan.updatedIds], [1, []]);
});

test('a unique SKU under another name is reported for the user to decide', () => {
  const plan = planRows(['Yerba;10;A'], ['Termo;12;A']);
  assert.deepEqual(plan.renames, [{ name: 'Termo', currentName: 'Yerba' }]);
  assert.deepEqual(plan.updatedIds, []);
});

test('an accepted rename updates the product', () => {
  const plan = planRows(['Yerba;10;A'], ['Yerba 1 kg;10;A'], { acceptsRenames: true });
  assert.deepEqual(plan.updates[0].values, { name: 'Yerba 1 kg' });
});

test('a list with no codes matches by name', () => {
  assert.deepEqual(planRows(['Yerba;10;A'], ['Yerba;12']).updatedIds, ['0']);
});

test('an equal name with another SKU or barcode is another product', () => {
  const plan = planRows(['Yerba;10;A', 'Mate;10;;77900001'], ['Yerba;12;B', 'Mate;12;;77900002']);
  assert.equal(plan.creations.length, 2);
});

test('a name that fits several products is an error', () => {
  assert.match(
    planRows(['Yerba;10;A', 'Yerba;10;B'], ['Yerba;12']).errors[0].reason,
    /varios productos/,
  );
});

test('identical rows match their stored copies in order', () => {
  const rows = ['Boquilla;10;A', 'Boquilla;12;A'];
  assert.equal(planRows(rows, rows).unchangedCount, 2);
});

test('a new size is added to its product', () => {
  const { updates } = planRows(['Remera;10;;;S'], ['Remera;10;;;S', 'Remera;12;;;M']);
  assert.deepEqual(
    updates[0].newVariants.map(({ attrs }) => attrs),
    [{ Talle: 'M' }],
  );
});

test('a row with no size reprices every size', () => {
  assert.equal(
    planRows(['Remera;10;;;S', 'Remera;10;;;M'], ['Remera;12']).updates[0].variantUpdates.length,
    2,
  );
});

test('a stock with no size cannot be assigned to one of several sizes', () => {
  assert.match(
    planRows(['Remera;10;;;S', 'Remera;10;;;M'], ['Remera;12;;;;5']).errors[0].reason,
    /tiene variantes/,
  );
});

test('the barcode of an archived product is an error', () => {
  const { errors } = planRows(['Yerba;10;;77900001'], ['Yerba;12;;77900001'], { isArchived: true });
  assert.match(errors[0].reason, /archivado/);
});

test('a stock below the reserved quantity is an error', () => {
  const { errors } = planRows(['Yerba;10;;;;5'], ['Yerba;10;;;;2'], { reserved: 3000 });
  assert.match(errors[0].reason, /reservado para pedidos/);
});
