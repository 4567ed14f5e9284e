import assert from 'node:assert/strict';
import { test } from 'node:test';
import { priceListsApi } from '@persiana/contracts/priceLists';
import { productImportApi } from '@persiana/contracts/productImport';
import { buildExportFile } from '@persiana/domain/productImport/exportRows';
import { purgeAbandonedImportsJob } from '@persiana/server/modules/productImport/purgeAbandonedImports';
import { createPriceList, repriceProducts } from '../../support/prices';
import { generatePriceList, importFile, stageFile } from '../../support/productImport';
import { createProduct, getLots, getProduct } from '../../support/products';
import { addBranch, createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

/** One more than fits in a batch. */
const TWO_BATCH_PRODUCT_COUNT = 1001;

const FULL_CATALOG = [
  'Nombre;Código;EAN;Talle;Precio;Costo;Stock;Stock mínimo;Rubro;Marca;Proveedor;Unidad;IVA;Descripción;Precio mayorista;Lista 2',
  'Queso;007;00123;;12.500,50;8000;1,125;0,5;Fiambres;La Pampa;Lácteos Sur;kg;10,5;"De campo; ""suave""";11000,25;11900',
  'Remera;R1;0711719814153;S;100;;1',
  'Remera;R1;;M;110;;2',
  '=Oferta;;;;99',
];

async function listVariants(shop) {
  const { rows } = await server.pool.query(
    `SELECT p.name, p.cost::int, v.barcode, v.price::int,
       (SELECT coalesce(sum(quantity), 0)::int FROM stock_lots
        WHERE variant_id = v.id AND branch_id = $2) AS stock
     FROM variants v JOIN products p ON p.id = v.product_id WHERE v.business_id = $1 ORDER BY v.id`,
    [shop.businessId, shop.branchId],
  );
  return rows;
}

async function previewFile(shop, lines) {
  return shop.admin.call(productImportApi.previewProductImport, {
    importId: await stageFile(shop, lines),
  });
}

function commitImport(shop, importId) {
  return shop.admin.call(productImportApi.commitProductImport, { importId });
}

async function exportCatalog(shop) {
  const { content } = await buildExportFile((cursor) =>
    shop.admin.call(productImportApi.exportProducts, { branchId: shop.branchId, cursor }),
  );
  return content;
}

test('rows that share a handle become one product with three variants and stock 6', async () => {
  const shop = await createShop(server);
  const { createdCount } = await importFile(shop, [
    'Handle,Title,Option1 Name,Option1 Value,Variant Price,Variant Inventory Qty',
    'remera,Remera,Talle,S,100,1',
    'remera,,,M,110,2',
    'remera,,,L,120,3',
  ]);
  assert.equal(createdCount, 1);
  assert.deepEqual(
    (await listVariants(shop)).map(({ stock }) => stock),
    [1000, 2000, 3000],
  );
});

test('a re-import with no stock column and a 15% raise keep the stock and audit each price', async () => {
  const shop = await createShop(server);
  const lines = generatePriceList(100);
  await importFile(shop, lines);
  const linesWithoutStock = lines.map((line) => line.replace(/;[^;]*$/, ''));
  linesWithoutStock[1] = linesWithoutStock[1].replace(/1000$/, '1200');
  await importFile(shop, linesWithoutStock);
  await repriceProducts(shop, { rule: { method: 'raise', rate: 1500 } });

  const variants = await listVariants(shop);
  assert.equal(variants.length, 100);
  assert.deepEqual([variants[0].price, variants[0].stock], [138_000, 5000]);
  const { rows: auditEvents } = await server.pool.query(
    `SELECT after FROM audit_events
     WHERE business_id = $1 AND entity = 'price' AND label = $2 ORDER BY occurred_at`,
    [shop.businessId, variants[0].name],
  );
  assert.deepEqual(
    auditEvents.map(({ after }) => after.price),
    [100_000, 120_000, 138_000],
  );
});

test('the preview says what would be created and changed, and writes nothing', async () => {
  const shop = await createShop(server);
  await importFile(shop, ['Nombre;Precio', 'Yerba;1000', 'Mate;500']);
  const variantsBefore = await listVariants(shop);

  const preview = await previewFile(shop, [
    'Nombre;Precio',
    'Yerba;1200',
    'Mate;500',
    'Termo;9000',
  ]);

  assert.deepEqual(preview.creations, [{ name: 'Termo', variantCount: 1, lowestPrice: 900_000 }]);
  assert.deepEqual(preview.updates, [
    { name: 'Yerba', changes: ['Precio de venta: de $\u00a01.000,00 a $\u00a01.200,00'] },
  ]);
  assert.equal(preview.unchangedCount, 1);
  assert.deepEqual(await listVariants(shop), variantsBefore);
});

test('a second file adds a cost, a barcode and a size to a product', async () => {
  const shop = await createShop(server);
  await importFile(shop, ['Nombre;SKU;Talle;Precio', 'Remera;R1;S;100']);
  await importFile(shop, [
    'Nombre;SKU;Talle;Precio;Costo;EAN;Stock',
    'Remera;R1;S;100;60;77900001;',
    'Remera;R1;M;110;60;;2',
  ]);
  assert.deepEqual(await listVariants(shop), [
    { name: 'Remera', cost: 6000, barcode: '77900001', price: 10_000, stock: 0 },
    { name: 'Remera', cost: 6000, barcode: null, price: 11_000, stock: 2000 },
  ]);
});

test('a wholesale column creates one list for all batches', async () => {
  const shop = await createShop(server);
  const [header, ...rows] = generatePriceList(TWO_BATCH_PRODUCT_COUNT);
  await importFile(shop, [`${header};Precio mayorista`, ...rows.map((row) => `${row};800`)]);

  const { items } = await shop.admin.call(priceListsApi.listPriceLists);
  assert.deepEqual(
    items.map(({ kind }) => kind),
    ['retail', 'wholesale'],
  );
});

test("a file with only a list's column leaves the retail price alone", async () => {
  const shop = await createShop(server);
  const priceList = await createPriceList(shop, { name: 'Gremio' });
  const product = await createProduct(shop, { name: 'Yerba', price: 100_000 });
  await importFile(shop, ['Nombre;Precio gremio', 'Yerba;800']);

  const [{ price, listPrices }] = (await getProduct(shop, product)).variants;
  assert.deepEqual([price, listPrices], [100_000, { [priceList.id]: 80_000 }]);
});

test('a SKU that two batches share matches nothing on its own', async () => {
  const shop = await createShop(server);
  await createProduct(shop, { name: 'Termo', sku: 'SKU1' });
  const lines = [...generatePriceList(TWO_BATCH_PRODUCT_COUNT), 'Bombilla;sku1;;50;1'];
  assert.equal((await previewFile(shop, lines)).renameCount, 0);
});

test('a stock figure sets the quantity, taking from the earliest lot first', async () => {
  const shop = await createShop(server);
  const lots = [
    { batchCode: 'L1', expiry: '2190-01-01', quantity: 2000 },
    { batchCode: 'L2', expiry: '2191-01-01', quantity: 5000 },
  ];
  const product = await createProduct(shop, { name: 'Yogur', lots });
  await importFile(shop, ['Nombre;Precio;Stock', 'Yogur;1000;4']);
  const remainingLots = (await getLots(shop, product)).filter(({ available }) => available !== 0);
  assert.deepEqual(
    remainingLots.map(({ batchCode, available }) => [batchCode, available]),
    [['L2', 4000]],
  );
});

test('a stock figure leaves the other branches alone', async () => {
  const shop = await createShop(server);
  const secondBranchShop = { ...shop, branchId: await addBranch(shop) };
  await importFile(shop, ['Nombre;Precio;Stock', 'Yerba;100;5']);
  await importFile(secondBranchShop, ['Nombre;Precio;Stock', 'Yerba;100;2']);
  assert.equal((await listVariants(shop))[0].stock, 5000);
  assert.equal((await listVariants(secondBranchShop))[0].stock, 2000);
});

test('a repeated commit returns the first totals', async () => {
  const shop = await createShop(server);
  const importId = await stageFile(shop, generatePriceList(3));
  const results = await Promise.all([commitImport(shop, importId), commitImport(shop, importId)]);
  assert.deepEqual(
    results.map(({ createdCount }) => createdCount),
    [3, 3],
  );
  assert.equal((await listVariants(shop)).length, 3);
});

test('two concurrent imports of one file create its products once', async () => {
  const shop = await createShop(server);
  const lines = ['Nombre;Precio', 'Yerba;100'];
  await Promise.all([importFile(shop, lines), importFile(shop, lines)]);
  assert.equal((await listVariants(shop)).length, 1);
});

test('a failure in the last batch saves nothing, and the retry saves everything', async () => {
  const shop = await createShop(server);
  const importId = await stageFile(shop, generatePriceList(TWO_BATCH_PRODUCT_COUNT));
  await server.pool.query(
    `ALTER TABLE products ADD CONSTRAINT injected_fault CHECK (sku <> 'SKU${TWO_BATCH_PRODUCT_COUNT}') NOT VALID`,
  );
  const logLineCount = server.logLines.length;
  await shop.admin.expectRefusal(productImportApi.commitProductImport, { importId });
  // The injected fault is logged as an error, which would otherwise fail this file.
  server.logLines.splice(logLineCount);
  await server.pool.query('ALTER TABLE products DROP CONSTRAINT injected_fault');
  assert.deepEqual(await listVariants(shop), []);

  assert.equal((await commitImport(shop, importId)).createdCount, TWO_BATCH_PRODUCT_COUNT);
});

test('an import with a missing batch cannot be committed', async () => {
  const shop = await createShop(server);
  const { id: importId } = await shop.admin.call(productImportApi.startProductImport, {
    branchId: shop.branchId,
    batchCount: 1,
  });
  const { code } = await shop.admin.expectRefusal(productImportApi.commitProductImport, {
    importId,
  });
  assert.equal(code, 'incomplete_import');
});

test('an import that is never committed is purged', async () => {
  const shop = await createShop(server);
  const importId = await stageFile(shop, generatePriceList(1));
  await server.pool.query(
    `UPDATE product_imports SET created_at = now() - interval '2 days' WHERE id = $1`,
    [importId],
  );
  await purgeAbandonedImportsJob.run(server.runtime);
  const { status } = await shop.admin.expectRefusal(productImportApi.commitProductImport, {
    importId,
  });
  assert.equal(status, 404);
});

test('an export imports back with no change', async () => {
  const shop = await createShop(server);
  await importFile(shop, FULL_CATALOG);
  const totals = await importFile(shop, [await exportCatalog(shop)]);
  assert.deepEqual(totals, { createdCount: 0, updatedCount: 0, unchangedCount: 3, errors: [] });
});

test('an export recreates the catalog in another business', async () => {
  const [shop, otherShop] = await Promise.all([createShop(server), createShop(server)]);
  await importFile(shop, FULL_CATALOG);
  const content = await exportCatalog(shop);
  await importFile(otherShop, [content]);
  const removeIds = (text) => text.replace(/[0-9a-f-]{36}/g, '');
  assert.equal(removeIds(await exportCatalog(otherShop)), removeIds(content));
});

test('an export of several pages has every product', async () => {
  const shop = await createShop(server);
  await importFile(shop, generatePriceList(TWO_BATCH_PRODUCT_COUNT));
  const { unchangedCount } = await previewFile(shop, [await exportCatalog(shop)]);
  assert.equal(unchangedCount, TWO_BATCH_PRODUCT_COUNT);
});
