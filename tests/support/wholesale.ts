import { pick } from 'es-toolkit';
import { ordersApi } from '@persiana/contracts/orders';
import { productsApi } from '@persiana/contracts/products';
import { reportsApi } from '@persiana/contracts/reports';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import { createOrder, getOrder } from './orders';
import { createPriceList } from './prices';
import { createProduct } from './products';
import { createShop } from './shop';
import { waitUntil } from './waitUntil';

/** Half of the supplier's retail price: $1,000 plus VAT. */
export const WHOLESALE_PRICE = 121_000;
export const SUPPLIER_COST = 61_234;
export const SHOPPER = { name: 'Sofía Ruiz', phone: '341 555-0199' };

export function saveProfile(shop, overrides = {}) {
  const profile = { version: 0, name: 'Distribuidora Sur', branchId: shop.branchId, ...overrides };
  return shop.admin.call(wholesaleApi.saveSupplierProfile, profile);
}

export function createOfferedProduct(shop, overrides = {}) {
  return createProduct(shop, {
    name: 'Termo 1 l',
    price: 2 * WHOLESALE_PRICE,
    cost: SUPPLIER_COST,
    isWholesaleVisible: true,
    ...overrides,
  });
}

/** A shop that offers 10 units of one product, with a wholesale list at half price. */
export async function createSupplier(server, { profile = {}, product = {} } = {}) {
  const shop = await createShop(server, { name: 'Distribuidora Sur' });
  return {
    ...shop,
    ...(await saveProfile(shop, profile)),
    priceList: await createPriceList(shop, { kind: 'wholesale', adjustmentRate: -5000 }),
    product: await createOfferedProduct(shop, product),
  };
}

export async function requestAffiliation(reseller, { code }) {
  return (await reseller.admin.call(wholesaleApi.requestAffiliation, { code })).affiliationId;
}

export async function createAffiliation(reseller, supplier) {
  const affiliationId = await requestAffiliation(reseller, supplier);
  const terms = { priceListId: supplier.priceList.id, creditLimit: 100_000_000 };
  await supplier.admin.call(wholesaleApi.acceptAffiliation, {
    affiliationId,
    version: 0,
    ...terms,
  });
  return { supplier, reseller, affiliationId };
}

/** A supplier and its active reseller. */
export async function createNetwork(server, supplierOptions = {}) {
  return createAffiliation(await createShop(server), await createSupplier(server, supplierOptions));
}

/** An order of two units of the supplier's product. */
export function buildSupplierOrder({ supplier, reseller, affiliationId }, overrides = {}) {
  return {
    affiliationId,
    branchId: reseller.branchId,
    lines: [{ variantId: supplier.product.variantId, quantity: 2000 }],
    expectedTotal: 2 * WHOLESALE_PRICE,
    destination: { kind: 'branch' },
    ...overrides,
  };
}

export async function placeSupplierOrder(network, overrides = {}) {
  const order = buildSupplierOrder(network, overrides);
  return (await network.reseller.admin.call(wholesaleApi.placeSupplierOrder, order))
    .supplierOrderId;
}

/** The newest order in the supplier's inbox. */
export async function getRemoteOrder({ supplier }) {
  const { rows } = await supplier.server.pool.query(
    'SELECT id FROM orders WHERE business_id = $1 ORDER BY number DESC LIMIT 1',
    [supplier.businessId],
  );
  return getOrder(supplier, rows[0].id);
}

export async function shipRemoteOrder(network) {
  const { admin } = network.supplier;
  const { id: orderId } = await getRemoteOrder(network);
  await admin.call(ordersApi.acceptOrder, { orderId });
  await admin.call(ordersApi.fulfilOrder, { orderId, status: 'shipped', trackingCode: 'TRK-1' });
  return orderId;
}

export async function getResellerBalance({ reseller, affiliationId }) {
  return (await reseller.admin.call(wholesaleApi.getAffiliatedSupplier, { affiliationId })).terms
    .balance;
}

export async function findVariants({ admin, branchId }, search) {
  return (await admin.call(productsApi.searchVariants, { branchId, search })).items;
}

/** Links the supplier's product with a 50% markup, and resolves with the reseller's variant. */
export async function linkProduct(
  { supplier, reseller, affiliationId },
  { id, name } = supplier.product,
) {
  await reseller.admin.call(wholesaleApi.linkProducts, {
    affiliationId,
    productIds: [id],
    markupRate: 5000,
  });
  return (await findVariants(reseller, name))[0];
}

/** A paid order in the shop's inbox for one unit of each of `items`, to be sent to the shopper. */
export async function createPaidOrder(shop, items, contact = {}) {
  const delivery = { deliveryMethod: 'own', address: 'Mitre 120, Rosario' };
  const orderId = await createOrder(shop, items, {
    ...delivery,
    paymentOption: 'transfer',
    contact: { ...SHOPPER, ...contact },
  });
  await shop.admin.call(ordersApi.recordOrderPayment, { orderId, payment: { method: 'transfer' } });
  return orderId;
}

export function buildForwarding({ affiliationId }, orderId, { variantId }) {
  return { affiliationId, orderId, variantIds: [variantId], expectedTotal: WHOLESALE_PRICE };
}

export function waitForOrder(shop, orderId, predicate) {
  return waitUntil(async () => {
    const order = await getOrder(shop, orderId);
    return predicate(order) && order;
  });
}

/** The net revenue and the cost of the shop's one sold product, from the profitability report. */
export async function getSoldFigures({ admin }) {
  const today = getBusinessDate();
  const period = { from: shiftDate(today, -1), to: today };
  const { items } = await admin.call(reportsApi.listProductProfits, period);
  return pick(items[0], ['net', 'cost']);
}
