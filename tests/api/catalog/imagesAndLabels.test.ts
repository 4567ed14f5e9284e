import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { getImagePath, imagesApi } from '@persiana/contracts/images';
import { labelsApi } from '@persiana/contracts/labels';
import { purgeUnusedPhotosJob } from '@persiana/server/modules/images/purgeUnusedPhotos';
import { uploadPicture } from '../../support/images';
import { createPriceList, repriceProducts } from '../../support/prices';
import { createProduct } from '../../support/products';
import { createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

function fetchImage(imageId) {
  return fetch(server.url + getImagePath(imageId, 'small'));
}

async function renderLabels(shop, { variantId }, { copyCount = 1, ...settings }) {
  const { html } = await shop.admin.call(labelsApi.renderLabels, {
    ...settings,
    items: [{ variantId, copyCount }],
  });
  return html;
}

test('a picture is served resized, with no sign-in', async () => {
  const imageId = await uploadPicture(await createShop(server), { width: 800, height: 400 });
  const response = await fetchImage(imageId);
  const { format, width, height } = await sharp(await response.arrayBuffer()).metadata();
  assert.deepEqual({ format, width, height }, { format: 'webp', width: 160, height: 80 });
});

test('an unknown or malformed image id is a 404', async () => {
  assert.deepEqual(
    [(await fetchImage(randomUUID())).status, (await fetchImage('foto')).status],
    [404, 404],
  );
});

for (const [kind, file] of [
  ['a text file', 'not a picture'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
]) {
  test(`${kind} is refused as a picture`, async () => {
    const shop = await createShop(server);
    const { code } = await shop.admin.expectRefusal(imagesApi.uploadImage, { content: btoa(file) });
    assert.equal(code, 'unreadable_image');
  });
}

test('the purge deletes only old photos that no product shows', async () => {
  const shop = await createShop(server);
  const [shownId, abandonedId] = [await uploadPicture(shop), await uploadPicture(shop)];
  await createProduct(shop, { imageIds: [shownId] });
  await server.pool.query(
    `UPDATE images SET created_at = now() - interval '8 days' WHERE business_id = $1`,
    [shop.businessId],
  );
  const recentId = await uploadPicture(shop);
  await purgeUnusedPhotosJob.run(server.runtime);
  const responses = await Promise.all([shownId, abandonedId, recentId].map(fetchImage));
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 404, 200],
  );
});

test('generating barcodes keeps those that exist', async () => {
  const shop = await createShop(server);
  const labelled = await createProduct(shop, { barcode: '7790336060924' });
  const unlabelled = await createProduct(shop);
  const { barcodes } = await shop.admin.call(labelsApi.generateBarcodes, {
    variantIds: [labelled.variantId, unlabelled.variantId],
  });
  assert.equal(barcodes[labelled.variantId], '7790336060924');
  assert.match(barcodes[unlabelled.variantId], /^299\d{10}$/);
});

test('25 barcode labels take two A4 pages', async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { barcode: 'ABC-1' });
  const html = await renderLabels(shop, product, { format: 'barcodeSheet', copyCount: 25 });
  assert.equal(html.match(/<section>/g).length, 2);
});

test("a shelf label shows the chosen list's price, with and without VAT", async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { price: 121_000 });
  const list = await createPriceList(shop);
  const html = await renderLabels(shop, product, { format: 'shelf', priceListId: list.id });
  assert.match(html, /1\.089,00.*sin IVA: \$\s900,00/s);
});

test("a label escapes markup in the product's name", async () => {
  const shop = await createShop(server);
  const product = await createProduct(shop, { name: 'Caño <b> 1/2' });
  assert.match(await renderLabels(shop, product, { format: 'shelf' }), /Caño &lt;b&gt; 1\/2/);
});

test("a repricing's labels are those of the prices that it changed", async () => {
  const shop = await createShop(server);
  await createProduct(shop, { name: 'Con costo', cost: 10_000 });
  await createProduct(shop, { name: 'Sin costo' });
  const { id } = await repriceProducts(shop, { rule: { method: 'markup', rate: 5000 } });
  const { items } = await shop.admin.call(labelsApi.listLabelVariants, {
    branchId: shop.branchId,
    repricingId: id,
  });
  assert.deepEqual(
    items.map(({ name }) => name),
    ['Con costo'],
  );
});

test("a variant to label carries the branch's available stock", async () => {
  const shop = await createShop(server);
  await createProduct(shop, { stock: 7000 });
  const { items } = await shop.admin.call(labelsApi.listLabelVariants, { branchId: shop.branchId });
  assert.equal(items[0].available, 7000);
});
