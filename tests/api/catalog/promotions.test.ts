import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { promotionsApi } from '@persiana/contracts/promotions';
import { runTransaction } from '@persiana/server/db/runTransaction';
import { createScope } from '@persiana/server/db/scope';
import {
  listActivePromotions,
  redeemCoupon,
  releaseCoupon,
} from '@persiana/server/modules/promotions/index';
import { createPromotion } from '../../support/promotions';
import { createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

function runInShop(shop, work) {
  return runTransaction(createScope(server.runtime, shop.businessId), work);
}

function redeemOnce(shop, coupon, options = {}) {
  return runInShop(shop, (scope) =>
    redeemCoupon(scope, { couponId: coupon.id, referenceId: randomUUID(), ...options }),
  );
}

function updatePromotion(shop, promotion, changes) {
  return shop.admin.call(promotionsApi.updatePromotion, {
    ...promotion,
    promotionId: promotion.id,
    version: 0,
    ...changes,
  });
}

test('a coupon is found whatever its case, accents or spaces', async () => {
  const shop = await createShop(server);
  const { id } = await createPromotion(shop, { code: 'mamá10' });
  assert.equal(
    (await shop.admin.call(promotionsApi.checkCoupon, { couponCode: ' Mama 10' })).id,
    id,
  );
});

test('a coupon of another business is unknown', async () => {
  await createPromotion(await createShop(server), { code: 'HOLA' });
  const shop = await createShop(server);
  const { message } = await shop.admin.expectRefusal(promotionsApi.checkCoupon, {
    couponCode: 'HOLA',
  });
  assert.equal(message, 'No existe un cupón con ese código.');
});

test('twelve concurrent redemptions respect a limit of three', async () => {
  const shop = await createShop(server);
  const coupon = await createPromotion(shop, { code: 'HOLA', maxUses: 3 });
  const results = await Promise.allSettled(
    Array.from({ length: 12 }, () => redeemOnce(shop, coupon)),
  );
  assert.equal(results.filter(({ status }) => status === 'fulfilled').length, 3);
});

test('a handed-over sale may pass the limit', async () => {
  const shop = await createShop(server);
  const coupon = await createPromotion(shop, { code: 'HOLA', maxUses: 1 });
  await redeemOnce(shop, coupon);
  await assert.doesNotReject(redeemOnce(shop, coupon, { allowsOveruse: true }));
});

test('releasing a use twice gives back one use', async () => {
  const shop = await createShop(server);
  const coupon = await createPromotion(shop, { code: 'HOLA' });
  const referenceId = randomUUID();
  await redeemOnce(shop, coupon);
  await redeemOnce(shop, coupon, { referenceId });
  await runInShop(shop, (scope) => releaseCoupon(scope, referenceId));
  await runInShop(shop, (scope) => releaseCoupon(scope, referenceId));
  assert.equal(
    (await shop.admin.call(promotionsApi.checkCoupon, { couponCode: 'HOLA' })).useCount,
    1,
  );
});

test('a till caches no paused, expired or limited promotion', async () => {
  const shop = await createShop(server);
  await createPromotion(shop, { name: 'Automática' });
  await createPromotion(shop, { name: 'Cupón libre', code: 'LIBRE' });
  await createPromotion(shop, { code: 'LIMITADO', maxUses: 5 });
  await createPromotion(shop, { endsAt: '2020-01-01T03:00:00.000Z' });
  await updatePromotion(shop, await createPromotion(shop), { isActive: false });
  const { promotions, coupons } = await shop.admin.call(promotionsApi.listCounterPromotions);
  assert.deepEqual(
    [...promotions, ...coupons].map(({ name }) => name),
    ['Automática', 'Cupón libre'],
  );
});

test('the server recalls what a till cached before a promotion was edited', async () => {
  const shop = await createShop(server);
  const promotion = await createPromotion(shop);
  const cache = await shop.admin.call(promotionsApi.listCounterPromotions);
  await updatePromotion(shop, promotion, { benefit: { type: 'percent', rate: 5000 } });
  const recalled = await runInShop(shop, (scope) =>
    listActivePromotions(scope, new Date(cache.listedAt)),
  );
  assert.deepEqual(recalled, cache.promotions);
});

test('a code in use is refused with the name of its promotion', async () => {
  const shop = await createShop(server);
  const coupon = await createPromotion(shop, { name: 'Bienvenida', code: 'HOLA' });
  const { fields } = await shop.admin.expectRefusal(promotionsApi.createPromotion, {
    ...coupon,
    code: 'hola',
  });
  assert.deepEqual(fields, { code: 'Ese código ya es de «Bienvenida».' });
});

test('archiving a coupon frees its code', async () => {
  const shop = await createShop(server);
  const archived = await createPromotion(shop, { code: 'HOLA' });
  await shop.admin.call(promotionsApi.archivePromotion, { promotionId: archived.id });
  const { id } = await createPromotion(shop, { code: 'HOLA' });
  assert.equal((await shop.admin.call(promotionsApi.checkCoupon, { couponCode: 'HOLA' })).id, id);
});

test('an n×m that gives nothing away is refused', async () => {
  const shop = await createShop(server);
  const { fields } = await shop.admin.expectRefusal(promotionsApi.createPromotion, {
    name: '2×2',
    benefit: { type: 'nXm', takeCount: 2, payCount: 2 },
  });
  assert.deepEqual(Object.keys(fields), ['benefit.payCount']);
});
