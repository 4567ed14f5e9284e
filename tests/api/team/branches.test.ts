import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { businessApi } from '@persiana/contracts/business';
import { dashboardApi } from '@persiana/contracts/dashboard';
import { ordersApi } from '@persiana/contracts/orders';
import { purchasingApi } from '@persiana/contracts/purchasing';
import { refundsApi } from '@persiana/contracts/refunds';
import { registersApi } from '@persiana/contracts/registers';
import { storeApi } from '@persiana/contracts/store';
import { transfersApi } from '@persiana/contracts/transfers';
import { vatBookApi } from '@persiana/contracts/vatBook';
import { pasteMessage } from '../../support/orders';
import { createProduct } from '../../support/products';
import { returnGoods } from '../../support/refunds';
import { closeRegister } from '../../support/registers';
import { confirmSale, ensureRegister, waitForInvoice } from '../../support/sales';
import { addMember, createShop } from '../../support/shop';
import {
  buildTransferDraft,
  countProduct,
  createTwoBranchShop,
  getBranchStock,
  sendTransfer,
} from '../../support/stock';
import { publishStore, saveDraft, sendInboundMessage } from '../../support/store';
import { setUpTestServer } from '../../support/testServer';
import {
  createAffiliation,
  createSupplier,
  placeSupplierOrder,
  saveProfile,
} from '../../support/wholesale';

const server = setUpTestServer();

function requestArchiving(shop, branchId = shop.branchId) {
  return shop.admin.request(businessApi.setBranchArchived, { branchId, isArchived: true });
}

test('of two concurrent branches with one name, one is refused', async () => {
  const { admin } = await createShop(server);
  const replies = await Promise.all(
    ['Funes', 'FUNES'].map((name) =>
      admin.request(businessApi.createBranch, { name, address: 'Ruta 9' }),
    ),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422]);
});

describe('archiving a branch', () => {
  const CAUSES_BY_REMEDY = {
    'cerrar sus cajas': (shop) => ensureRegister(shop.admin, shop.branchId),
    'cancelar sus pedidos': (shop) => pasteMessage(shop, 'Hola'),
    'terminar sus transferencias': async (shop) =>
      sendTransfer(shop, await createProduct(shop), 1000),
    'terminar su recuento': async (shop) => countProduct(shop, await createProduct(shop), 1000),
    'ajustar su stock': (shop) => createProduct(shop),
    'quitarla de la tienda online': (shop) => publishStore(shop),
    'otra sucursal para la venta mayorista': (shop) => saveProfile(shop),
    'sus pedidos a mayoristas': async (shop) =>
      placeSupplierOrder(await createAffiliation(shop, await createSupplier(server))),
    'quienes solo trabajan ahí': (shop) => addMember(shop, 'cashier'),
  };

  for (const [remedy, createCause] of Object.entries(CAUSES_BY_REMEDY)) {
    test(`is refused with the remedy "${remedy}"`, async () => {
      const shop = await createTwoBranchShop(server);
      await createCause(shop);
      assert.match((await requestArchiving(shop)).body.error.message, new RegExp(remedy));
    });
  }

  test('is refused while shoppers can pick up there', async () => {
    const shop = await createTwoBranchShop(server);
    await publishStore(shop, { pickupBranchIds: [shop.secondBranchId] });
    assert.equal((await requestArchiving(shop, shop.secondBranchId)).status, 422);
  });

  test('leaves one active when the last two are archived at once', async () => {
    const shop = await createTwoBranchShop(server);
    const replies = await Promise.all(
      [shop.branchId, shop.secondBranchId].map((branchId) => requestArchiving(shop, branchId)),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422]);
  });

  test('is allowed when its members also work at another branch', async () => {
    const shop = await createTwoBranchShop(server);
    await addMember(shop, 'cashier', { branchIds: [shop.branchId, shop.secondBranchId] });
    assert.equal((await requestArchiving(shop)).status, 200);
  });

  test('leaves its sales returnable at another branch', async () => {
    const shop = await createTwoBranchShop(server);
    const product = await createProduct(shop, { stock: 1000 });
    const saleId = await confirmSale(shop, [product]);
    await closeRegister(shop.admin, shop.branchId);
    assert.equal((await requestArchiving(shop)).status, 200);
    await ensureRegister(shop.admin, shop.secondBranchId, product.price);
    await returnGoods(shop, saleId, { branchId: shop.secondBranchId });
    assert.equal((await getBranchStock(shop, product, shop.secondBranchId)).available, 1000);
  });

  test('is undone by restoring it', async () => {
    const shop = await createTwoBranchShop(server);
    const { admin, branchId } = shop;
    await requestArchiving(shop);
    await admin.call(businessApi.setBranchArchived, { branchId, isArchived: false });
    const reply = await admin.request(registersApi.openRegister, { branchId, openingFloat: 0 });
    assert.equal(reply.status, 200);
  });

  test('removes it from the dashboard', async () => {
    const shop = await createTwoBranchShop(server);
    await requestArchiving(shop);
    const { branches } = await shop.admin.call(dashboardApi.getDashboard);
    assert.deepEqual(
      branches.map(({ id }) => id),
      [shop.secondBranchId],
    );
  });
});

describe('a branch archived after selling its last unit', () => {
  let shop, product, saleId, invoice;

  before(async () => {
    shop = await createTwoBranchShop(server);
    product = await createProduct(shop, { price: 121_000, stock: 1000, minimum: 0 });
    saleId = await confirmSale(shop, [product]);
    invoice = await waitForInvoice(shop, saleId);
    await closeRegister(shop.admin, shop.branchId);
    await saveDraft(shop);
    await shop.admin.call(businessApi.setBranchArchived, {
      branchId: shop.branchId,
      isArchived: true,
    });
  });

  test('keeps its invoices in the VAT book', async () => {
    const month = invoice.issueDate.slice(0, 7);
    assert.equal((await shop.admin.call(vatBookApi.getVatBookTotals, { month })).total, 121_000);
  });

  test('opens no register', async () => {
    const input = { branchId: shop.branchId, openingFloat: 0 };
    const { code } = await shop.admin.expectRefusal(registersApi.openRegister, input);
    assert.equal(code, 'branch_archived');
  });

  test('receives no goods', async () => {
    const input = {
      branchId: shop.branchId,
      lines: [{ variantId: product.variantId, quantity: 1000 }],
    };
    const { code } = await shop.admin.expectRefusal(purchasingApi.receiveGoods, input);
    assert.equal(code, 'branch_archived');
  });

  test('is not restocked by a cancellation', async () => {
    const input = { saleId, reason: 'Error de carga' };
    const { code } = await shop.admin.expectRefusal(refundsApi.cancelSale, input);
    assert.equal(code, 'branch_archived');
  });

  test('takes no pasted order', async () => {
    const input = { branchId: shop.branchId, text: 'Hola', contact: { name: 'Sofía Ruiz' } };
    const { code } = await shop.admin.expectRefusal(ordersApi.pasteOrderMessage, input);
    assert.equal(code, 'branch_archived');
  });

  test('takes part in no transfer', async () => {
    const draft = buildTransferDraft(shop, product, 1000);
    const { fields } = await shop.admin.expectRefusal(transfersApi.createTransfer, draft);
    assert.deepEqual(Object.keys(fields), ['fromBranchId']);
  });

  test('cannot serve the store', async () => {
    const { version } = await shop.admin.call(storeApi.getStore);
    const { code } = await shop.admin.expectRefusal(storeApi.publishStore, { version });
    assert.equal(code, 'branch_archived');
  });

  test('receives no inbound message', async () => {
    await sendInboundMessage(shop, { id: 'm1', phone: '341 555-0199', text: 'Hola' });
    const [{ id: orderId }] = (await shop.admin.call(ordersApi.listOrders)).items;
    const { branchId } = await shop.admin.call(ordersApi.getOrder, { orderId });
    assert.equal(branchId, shop.secondBranchId);
  });

  test("is left out of a product's stock", async () => {
    assert.equal(await getBranchStock(shop, product), undefined);
  });

  test('has no low-stock alert', async () => {
    const { rowCount } = await server.pool.query(
      'SELECT FROM low_stock_alerts WHERE branch_id = $1',
      [shop.branchId],
    );
    assert.equal(rowCount, 0);
  });
});
