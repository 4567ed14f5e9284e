import { ordersApi } from '@persiana/contracts/orders';

export function getOrder(shop, orderId) {
  return shop.admin.call(ordersApi.getOrder, { orderId });
}

/** A messaging order whose lines are not confirmed yet. Resolves with its id. */
export async function pasteMessage(shop, text, contact = {}) {
  const input = { branchId: shop.branchId, text, contact: { name: 'Sofía Ruiz', ...contact } };
  return (await shop.admin.call(ordersApi.pasteOrderMessage, input)).orderId;
}

/** `items` are products from `createProduct`, each with an optional `quantity`. */
export function buildLineConfirmation(orderId, items, overrides = {}) {
  return {
    orderId,
    version: 0,
    lines: items.map(({ variantId, quantity = 1000 }) => ({ variantId, quantity })),
    deliveryMethod: 'pickup',
    paymentOption: 'onDelivery',
    ...overrides,
  };
}

/** A new order of `items`, to be picked up and paid at the branch. Resolves with its id. */
export async function createOrder(shop, items, { contact = {}, ...overrides } = {}) {
  const orderId = await pasteMessage(shop, 'Lo de siempre', contact);
  await shop.admin.call(
    ordersApi.confirmOrderLines,
    buildLineConfirmation(orderId, items, overrides),
  );
  return orderId;
}

export async function createAcceptedOrder(shop, items, options = {}) {
  const orderId = await createOrder(shop, items, options);
  await shop.admin.call(ordersApi.acceptOrder, { orderId });
  return orderId;
}

/** Delivers an accepted order, which is paid by transfer unless `overrides` say otherwise. */
export function deliverOrder(shop, orderId, overrides = {}) {
  const fulfilment = { orderId, status: 'delivered', payment: { method: 'transfer' } };
  return shop.admin.call(ordersApi.fulfilOrder, { ...fulfilment, ...overrides });
}

export async function getStockTotals(shop, { variantId }) {
  const { rows } = await shop.server.pool.query(
    'SELECT sum(quantity)::int AS quantity, sum(reserved)::int AS reserved FROM stock_lots WHERE variant_id = $1',
    [variantId],
  );
  return rows[0];
}

/** The signed amounts in the business's money ledger, oldest first. */
export async function listMoneyMovements(shop) {
  const { rows } = await shop.server.pool.query(
    'SELECT amount::int FROM money_movements WHERE business_id = $1 ORDER BY id',
    [shop.businessId],
  );
  return rows.map((row) => row.amount);
}
