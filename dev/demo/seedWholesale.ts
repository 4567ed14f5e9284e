import { sumBy } from 'es-toolkit';
import type { InputOf } from '@persiana/contracts/core/endpoint';
import { ordersApi } from '@persiana/contracts/orders';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import type { SupplierItem } from '@persiana/contracts/wholesaleSchemas';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { DEFAULT_MARKUP_RATE } from '@persiana/domain/wholesale/resalePricing';
import type { DemoShop } from './createDemoShop';
import { createDemoSupplier, type DemoSupplier } from './createDemoSupplier';
import { applyRepricing } from './seedPrices';

type Destination = InputOf<typeof wholesaleApi.placeSupplierOrder>['destination'];

async function shipNewOrder({ admin }: DemoSupplier, trackingCode: string): Promise<void> {
  const [order] = (await admin.call(ordersApi.listOrders, { status: 'new' })).items;
  if (!order) throw new Error('The demo supplier has no new order');
  await admin.call(ordersApi.acceptOrder, { orderId: order.id });
  await admin.call(ordersApi.fulfilOrder, {
    orderId: order.id,
    status: 'shipped',
    issuesDeliveryNote: true,
    trackingCode,
  });
}

/** The demo shop also sells wholesale, and has one request to answer. */
async function seedRequest(shop: DemoShop, supplier: DemoSupplier): Promise<void> {
  const { code } = await shop.admin.call(wholesaleApi.saveSupplierProfile, {
    version: 0,
    name: 'Almacén El Ceibo',
    description: 'Yerbas, almacén y regalos del Litoral.',
    branchId: shop.mainBranchId,
    minimumOrder: 3_000_000,
    isListed: true,
  });
  await supplier.admin.call(wholesaleApi.requestAffiliation, {
    code,
    message: 'Queremos sumar sus yerbas a nuestro local de Maipú.',
  });
}

export async function seedWholesale(shop: DemoShop): Promise<void> {
  const { admin, mainBranchId: branchId } = shop;
  const markupRate = DEFAULT_MARKUP_RATE;
  const supplier = await createDemoSupplier(shop.server);
  const { affiliationId } = await admin.call(wholesaleApi.requestAffiliation, {
    code: supplier.code,
  });
  await supplier.admin.call(wholesaleApi.acceptAffiliation, {
    affiliationId,
    version: 0,
    priceListId: supplier.priceListId,
    creditLimit: 150_000_000,
  });
  const { items } = await admin.call(wholesaleApi.listSupplierCatalog, { affiliationId });
  await admin.call(wholesaleApi.linkProducts, {
    affiliationId,
    markupRate,
    productIds: items.slice(0, 4).map(({ productId }) => productId),
  });

  function placeOrder(orderedItems: SupplierItem[], unitCount: number, destination: Destination) {
    return admin.call(wholesaleApi.placeSupplierOrder, {
      affiliationId,
      branchId,
      destination,
      lines: orderedItems.map(({ variantId }) => ({ variantId, quantity: unitCount * ONE_UNIT })),
      expectedTotal: sumBy(orderedItems, ({ unitPrice }) => unitPrice * unitCount),
    });
  }

  const received = await placeOrder(items.slice(0, 2), 12, { kind: 'branch' });
  await shipNewOrder(supplier, 'CUY-48213');
  await admin.call(wholesaleApi.receiveSupplierOrder, { ...received, markupRate });
  await placeOrder(items.slice(4, 7), 10, { kind: 'branch' });
  await shipNewOrder(supplier, 'CUY-48377');
  await placeOrder(items.slice(2, 4), 2, {
    kind: 'customer',
    name: 'Elena Ríos',
    phone: '261 555-0142',
    address: 'Belgrano 730, Godoy Cruz',
    postalCode: '5501',
  });
  await applyRepricing(supplier.admin, {
    rule: { method: 'raise', rate: 500, roundingStep: 10_000 },
  });
  await seedRequest(shop, supplier);
}
