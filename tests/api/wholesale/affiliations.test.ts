import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { flattenObject, intersection } from 'es-toolkit';
import { expect } from 'playwright/test';
import { customersApi } from '@persiana/contracts/customers';
import { ordersApi } from '@persiana/contracts/orders';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import { formatSupplierCode } from '@persiana/domain/wholesale/supplierCode';
import { createCustomer } from '../../support/customers';
import { changePrice, createPriceList } from '../../support/prices';
import { createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';
import {
  buildSupplierOrder,
  createNetwork,
  createOfferedProduct,
  createSupplier,
  linkProduct,
  placeSupplierOrder,
  requestAffiliation,
  shipRemoteOrder,
  SUPPLIER_COST,
  WHOLESALE_PRICE,
} from '../../support/wholesale';

const server = setUpTestServer();

async function createRequest() {
  const [supplier, reseller] = await Promise.all([createSupplier(server), createShop(server)]);
  return { supplier, reseller, affiliationId: await requestAffiliation(reseller, supplier) };
}

async function getStatus({ reseller, affiliationId }) {
  return (await reseller.admin.call(wholesaleApi.getAffiliatedSupplier, { affiliationId })).status;
}

async function assertHasNoAccess(network) {
  const { supplier, reseller, affiliationId } = network;
  const { id, variantId } = supplier.product;
  const replies = [
    await reseller.admin.request(wholesaleApi.listSupplierCatalog, { affiliationId }),
    await reseller.admin.request(wholesaleApi.quoteSupplierItems, {
      affiliationId,
      variantIds: [variantId],
    }),
    await reseller.admin.request(wholesaleApi.linkProducts, {
      affiliationId,
      productIds: [id],
      markupRate: 0,
    }),
    await reseller.admin.request(wholesaleApi.placeSupplierOrder, buildSupplierOrder(network)),
  ];
  assert.deepEqual(
    replies.filter(({ status }) => status !== 403 && status !== 404),
    [],
  );
}

describe('affiliation', () => {
  test('the directory shows only suppliers that chose to be listed', async () => {
    const listed = await createSupplier(server, {
      profile: { name: 'Ferretera Ñandú', isListed: true },
    });
    await createSupplier(server, { profile: { name: 'Ferretera Oculta' } });
    const { items } = await (
      await createShop(server)
    ).admin.call(wholesaleApi.searchListedSuppliers, { search: 'ferretera' });
    assert.deepEqual(
      items.map(({ code }) => code),
      [listed.code],
    );
  });

  test('a code is read in any case, with its hyphen', async () => {
    const [{ code }, reseller] = await Promise.all([createSupplier(server), createShop(server)]);
    const affiliationId = await requestAffiliation(reseller, {
      code: ` ${formatSupplierCode(code).toLowerCase()}`,
    });
    assert.equal(await getStatus({ reseller, affiliationId }), 'pending');
  });

  test('acceptance makes the reseller a customer with the list and a credit limit', async () => {
    const { supplier, reseller } = await createNetwork(server);
    const [customer] = (await supplier.admin.call(customersApi.listCustomers)).items;
    expect(customer).toMatchObject({
      cuit: reseller.cuit,
      vatCondition: 'RI',
      priceListId: supplier.priceList.id,
      creditLimit: 100_000_000,
    });
  });

  test('a reseller cannot accept its own request', async () => {
    const { reseller, affiliationId } = await createRequest();
    const reply = await reseller.admin.request(wholesaleApi.acceptAffiliation, {
      affiliationId,
      version: 0,
      priceListId: null,
    });
    assert.equal(reply.status, 404);
  });

  test('a declined business may ask again', async () => {
    const network = await createRequest();
    await network.supplier.admin.call(wholesaleApi.endAffiliation, {
      affiliationId: network.affiliationId,
    });
    assert.equal(await getStatus(network), 'declined');
    await requestAffiliation(network.reseller, network.supplier);
    assert.equal(await getStatus(network), 'pending');
  });

  test('an order outlives its affiliation', async () => {
    const network = await createNetwork(server);
    const { reseller, affiliationId } = network;
    const supplierOrderId = await placeSupplierOrder(network);
    await reseller.admin.call(wholesaleApi.endAffiliation, { affiliationId });
    await shipRemoteOrder(network);
    const order = await reseller.admin.call(wholesaleApi.getSupplierOrder, { supplierOrderId });
    expect(order).toMatchObject({
      status: 'shipped',
      trackingCode: 'TRK-1',
      isAffiliationActive: false,
    });
  });
});

describe('privacy', () => {
  test('a pending business sees nothing', async () => {
    await assertHasNoAccess(await createRequest());
  });

  test('an unrelated business sees nothing', async () => {
    const network = await createNetwork(server);
    await assertHasNoAccess({ ...network, reseller: await createShop(server) });
  });

  for (const side of ['supplier', 'reseller']) {
    test(`a reseller sees nothing once the ${side} ends the affiliation`, async () => {
      const network = await createNetwork(server);
      await network[side].admin.call(wholesaleApi.endAffiliation, {
        affiliationId: network.affiliationId,
      });
      await assertHasNoAccess(network);
    });
  }

  test('a former reseller learns no later prices through its links', async () => {
    const network = await createNetwork(server);
    const { supplier, reseller, affiliationId } = network;
    await linkProduct(network);
    await supplier.admin.call(wholesaleApi.endAffiliation, { affiliationId });
    await changePrice(supplier, supplier.product, 500_000);
    assert.equal((await reseller.admin.call(wholesaleApi.listSupplierPriceChanges)).changeCount, 0);
  });

  test("the catalog holds only offered products, at the reseller's price", async () => {
    const { supplier, reseller, affiliationId } = await createNetwork(server);
    await createOfferedProduct(supplier, { name: 'Reservado', isWholesaleVisible: false });
    const { items } = await reseller.admin.call(wholesaleApi.listSupplierCatalog, {
      affiliationId,
    });
    assert.deepEqual(
      items.map(({ name, unitPrice, available }) => [name, unitPrice, available]),
      [['Termo 1 l', WHOLESALE_PRICE, 10_000]],
    );
  });

  test("no reply to a reseller holds the supplier's costs, other lists or customers", async () => {
    const network = await createNetwork(server);
    const { supplier, reseller, affiliationId } = network;
    const otherList = await createPriceList(supplier);
    await changePrice(supplier, supplier.product, 77_777, otherList.id);
    const customer = await createCustomer(supplier, { name: 'Cliente Reservado' });
    const ownVariant = await linkProduct(network);
    const supplierOrderId = await placeSupplierOrder(network);
    await shipRemoteOrder(network);

    const { call } = reseller.admin;
    const replies = await Promise.all([
      call(wholesaleApi.listAffiliatedSuppliers),
      call(wholesaleApi.listSupplierCatalog, { affiliationId }),
      call(wholesaleApi.quoteSupplierItems, {
        affiliationId,
        variantIds: [supplier.product.variantId],
      }),
      call(wholesaleApi.listLinkedVariants),
      call(wholesaleApi.listSupplierOrders),
      call(wholesaleApi.getSupplierOrder, { supplierOrderId }),
    ]);
    const secrets = [
      SUPPLIER_COST,
      77_777,
      otherList.id,
      otherList.name,
      supplier.priceList.id,
      customer.id,
      customer.name,
    ];
    assert.deepEqual(
      intersection(Object.values(flattenObject({ replies, ownVariant })), secrets),
      [],
    );
  });

  test("a reseller cannot open its order in the supplier's inbox", async () => {
    const network = await createNetwork(server);
    await placeSupplierOrder(network);
    const orderId = await shipRemoteOrder(network);
    assert.equal(
      (await network.reseller.admin.request(ordersApi.getOrder, { orderId })).status,
      404,
    );
  });
});
