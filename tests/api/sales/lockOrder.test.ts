import assert from 'node:assert/strict';
import { test } from 'node:test';
import { posApi } from '@persiana/contracts/pos';
import { refundsApi } from '@persiana/contracts/refunds';
import { buildReturn, buildSwap, createShirts } from '../../support/refunds';
import { buildSaleCommand, confirmSale } from '../../support/sales';
import { createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();

/** A sale of `sold`, whose lot comes after that of `replacement` in the lock order. */
async function recordTestSale() {
  const shop = await createShop(server);
  const { small } = await createShirts(shop);
  const { rows } = await server.pool.query(
    'SELECT id, variant_id FROM stock_lots WHERE business_id = $1 ORDER BY id',
    [shop.businessId],
  );
  const [replacement, sold] = rows.map((lot) => ({
    lotId: lot.id,
    variantId: lot.variant_id,
    price: small.price,
  }));
  return { shop, replacement, sold, saleId: await confirmSale(shop, [sold]) };
}

/** Whether a sale that holds the first lot, and blocks the request, can still lock the second. */
async function canLockSecondLot({ replacement, sold }, sendRequest) {
  const lockStatement = 'SELECT FROM stock_lots WHERE id = $1 FOR NO KEY UPDATE SKIP LOCKED';
  const client = await server.pool.connect();
  await client.query('BEGIN');
  await client.query(lockStatement, [replacement.lotId]);
  const reply = sendRequest();
  try {
    await waitUntil(async () => {
      const { rowCount } = await client.query(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
      );
      return rowCount > 0;
    });
    return (await client.query(lockStatement, [sold.lotId])).rowCount === 1;
  } finally {
    await client.query('ROLLBACK');
    client.release();
    await reply;
  }
}

test('a swap locks its returned and its new lots in the order that a sale does', async () => {
  const sale = await recordTestSale();
  const { shop, saleId, replacement } = sale;
  const command = await buildSwap(shop, saleId, replacement);
  assert.ok(await canLockSecondLot(sale, () => shop.admin.call(refundsApi.swapVariants, command)));
});

test('an exchange locks its returned and its new lots in the order that a sale does', async () => {
  const sale = await recordTestSale();
  const { shop, saleId, replacement } = sale;
  const command = await buildSaleCommand(shop, [replacement], {
    exchange: await buildReturn(shop, saleId, { credit: replacement.price }),
    payments: [],
  });
  assert.ok(await canLockSecondLot(sale, () => shop.admin.call(posApi.confirmSale, command)));
});
