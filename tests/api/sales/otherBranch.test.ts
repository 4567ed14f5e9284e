import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { posApi } from '@persiana/contracts/pos';
import { refundsApi } from '@persiana/contracts/refunds';
import { reportsApi } from '@persiana/contracts/reports';
import { salesApi } from '@persiana/contracts/sales';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { foldPendingTotals } from '@persiana/server/modules/reports/index';
import { getSurroundingDays } from '../../support/finance';
import { changePrice } from '../../support/prices';
import { createProduct, getAvailableStock } from '../../support/products';
import { buildReturn, buildSwap, createShirts, getSale } from '../../support/refunds';
import {
  buildSaleCommand,
  confirmSale,
  ensureRegister,
  getExpectedCash,
  waitForInvoice,
} from '../../support/sales';
import { addMember, createShop } from '../../support/shop';
import { createTwoBranchShop } from '../../support/stock';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

/** Branch 1 sold a $1000 shirt in size S for $900. `manager` works only at branch 2, `branchId`. */
async function recordTestSale() {
  const shop = await createTwoBranchShop(server);
  const branchId = shop.secondBranchId;
  const { small, medium } = await createShirts(shop, [shop.branchId, branchId]);
  const seller = await addMember(shop, 'salesperson', { commissionRate: 1000 });
  const manager = await addMember(shop, 'manager', { branchIds: [branchId] });
  await ensureRegister(manager, branchId, 500_000);
  const saleId = await confirmSale(shop, [small], {
    sellerId: seller.id,
    manualDiscount: { type: 'percent', rate: 1000 },
    payments: [{ method: 'cash', amount: 90_000 }],
  });
  return { shop, branchId, small, medium, manager, saleId };
}

function listBranchStocks({ shop }, variant) {
  return Promise.all(
    [shop.branchId, shop.secondBranchId].map((id) => getAvailableStock(shop, variant, id)),
  );
}

function readReport({ shop }, endpoint, filters = {}) {
  return shop.admin.call(endpoint, { ...getSurroundingDays(), groupBy: 'day', ...filters });
}

describe("finding another branch's sale", () => {
  test("the receipt's code finds it", async () => {
    const { manager, branchId, saleId } = await recordTestSale();
    const sale = await manager.call(refundsApi.getReturnableSale, {
      branchId,
      code: formatSaleCode(saleId),
    });
    assert.equal(sale.id, saleId);
  });

  test('part of the code does not', async () => {
    const { manager, branchId, saleId } = await recordTestSale();
    const lookup = { branchId, code: formatSaleCode(saleId).slice(1) };
    assert.equal((await manager.expectRefusal(refundsApi.getReturnableSale, lookup)).status, 404);
  });

  test('the code finds nothing in another business', async () => {
    const { saleId } = await recordTestSale();
    const { admin, branchId } = await createShop(server);
    const lookup = { branchId, code: formatSaleCode(saleId) };
    assert.equal((await admin.expectRefusal(refundsApi.getReturnableSale, lookup)).status, 404);
  });

  test('the history does not list it, even by its code', async () => {
    const { manager, saleId } = await recordTestSale();
    assert.deepEqual(
      (await manager.call(salesApi.listSales, { search: formatSaleCode(saleId) })).items,
      [],
    );
  });
});

describe('a return at another branch', () => {
  async function createReturn() {
    const sale = await recordTestSale();
    const { shop, manager, saleId, branchId } = sale;
    await manager.call(refundsApi.returnGoods, await buildReturn(shop, saleId, { branchId }));
    return sale;
  }

  test('restocks that branch', async () => {
    const sale = await createReturn();
    assert.deepEqual(await listBranchStocks(sale, sale.small), [4000, 6000]);
  });

  test("takes its cash from that branch's register", async () => {
    const { manager, branchId } = await createReturn();
    assert.equal(await getExpectedCash(manager, branchId), 410_000);
  });

  test('subtracts from the sales of the branch that sold, pending or folded', async () => {
    const sale = await createReturn();
    const readRefunded = async () =>
      (await readReport(sale, reportsApi.getSalesReport, { branchId: sale.shop.branchId })).totals
        .refunded;
    assert.equal(await readRefunded(), 90_000);
    await foldPendingTotals(server.runtime);
    assert.equal(await readRefunded(), 90_000);
  });

  test('pays for other goods there', async () => {
    const { shop, manager, saleId, branchId } = await recordTestSale();
    const jacket = await createProduct(shop, { name: 'Campera', price: 150_000, branchId });
    const command = await buildSaleCommand(shop, [jacket], {
      user: manager,
      branchId,
      exchange: await buildReturn(shop, saleId, { credit: 90_000 }),
      payments: [{ method: 'cash', amount: 60_000 }],
    });
    await manager.call(posApi.confirmSale, command);
    assert.equal(await getExpectedCash(manager, branchId), 560_000);
  });
});

describe('a swap of size at another branch', () => {
  async function requestSwap({ shop, manager, saleId, branchId }, replacement) {
    return manager.request(
      refundsApi.swapVariants,
      await buildSwap(shop, saleId, replacement, { branchId }),
    );
  }

  /** Raises both sizes to $1300, and then swaps S for M. Resolves with the new sale's id. */
  async function swapAfterPriceRise(sale) {
    for (const variant of [sale.small, sale.medium]) await changePrice(sale.shop, variant, 130_000);
    return (await requestSwap(sale, sale.medium)).body.saleId;
  }

  test('costs what was paid, with no payment', async () => {
    const sale = await recordTestSale();
    const { total, payments } = await getSale(sale.shop, await swapAfterPriceRise(sale));
    assert.deepEqual({ total, payments }, { total: 90_000, payments: [] });
  });

  test("moves that branch's stock of both sizes", async () => {
    const sale = await recordTestSale();
    await swapAfterPriceRise(sale);
    assert.deepEqual(await listBranchStocks(sale, sale.small), [4000, 6000]);
    assert.deepEqual(await listBranchStocks(sale, sale.medium), [5000, 4000]);
  });

  test('invoices the new size at the price paid', async () => {
    const sale = await recordTestSale();
    assert.equal((await waitForInvoice(sale.shop, await swapAfterPriceRise(sale))).total, 90_000);
  });

  for (const name of ['getSalesReport', 'listCommissions']) {
    test(`changes nothing in ${name}`, async () => {
      const sale = await recordTestSale();
      const expected = await readReport(sale, reportsApi[name]);
      assert.ok(await swapAfterPriceRise(sale));
      assert.deepEqual(await readReport(sale, reportsApi[name]), expected);
    });
  }

  test('does not show the new sale to the branch that sold', async () => {
    const sale = await recordTestSale();
    await swapAfterPriceRise(sale);
    const cashier = await addMember(sale.shop, 'cashier');
    const { refunds } = await cashier.call(salesApi.getSale, { saleId: sale.saleId });
    assert.equal(refunds[0].exchangeSaleId, null);
  });

  test('is listed as paid with returned goods', async () => {
    const sale = await recordTestSale();
    await swapAfterPriceRise(sale);
    const [{ methods }] = (await sale.manager.call(salesApi.listSales)).items;
    assert.deepEqual(methods, ['exchange']);
  });

  test('cannot be cancelled', async () => {
    const sale = await recordTestSale();
    const cancellation = { saleId: await swapAfterPriceRise(sale), reason: 'Error de carga' };
    assert.equal(
      (await sale.manager.expectRefusal(refundsApi.cancelSale, cancellation)).code,
      'swap_sale',
    );
  });

  test('is refused for a dearer size', async () => {
    const sale = await recordTestSale();
    await changePrice(sale.shop, sale.medium, 100_001);
    assert.equal((await requestSwap(sale, sale.medium)).body.error.code, 'uneven_swap');
  });

  test('is refused for another product', async () => {
    const sale = await recordTestSale();
    assert.equal(
      (await requestSwap(sale, await createProduct(sale.shop))).body.error.code,
      'uneven_swap',
    );
  });

  test("is refused to a cashier without a manager's authorization", async () => {
    const { shop, saleId, branchId, medium } = await recordTestSale();
    const cashier = await addMember(shop, 'cashier', { branchIds: [branchId] });
    const swap = await buildSwap(shop, saleId, medium, { branchId });
    assert.equal(
      (await cashier.expectRefusal(refundsApi.swapVariants, swap)).code,
      'override_required',
    );
  });
});
