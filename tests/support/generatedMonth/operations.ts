/** Each operation goes through the API, and then adds what it should have caused to the journal. */
import { pull, range, sumBy, uniq } from 'es-toolkit';
import { collectPayment } from '../accounts';
import { createExpense } from '../finance';
import { createAcceptedOrder, deliverOrder } from '../orders';
import { cancelSale, returnGoods } from '../refunds';
import { confirmSale } from '../sales';
import { COUPON } from './createMonthShop';
import { computeLine, toArgentineTime } from './journal';

const OFFLINE_DELAY_MS = 50 * 3_600_000;
const PAYMENT_METHODS = ['cash', 'terminal', 'transfer', 'account'];

function pickLines({ random, products }, seller, coupon) {
  const candidates = products.filter((product) => !product.isUnsold);
  const basket = uniq(range(coupon ? 1 : 3).map(() => random.pickItem(candidates)));
  return basket.map((product) =>
    computeLine(product, random.pickInteger(1, 4), seller, coupon?.percent),
  );
}

function toItems(lines) {
  return lines.map(({ product, unitCount }) => ({ ...product, quantity: unitCount * 1000 }));
}

export function pickCounter({ random, sellers }) {
  const seller = random.pickItem(sellers);
  return { seller, branchId: random.pickItem(seller.branchIds) };
}

/** Sells `lines` at the counter. Other options go to the command. */
export async function sellLines(shop, { seller, branchId }, lines, options = {}) {
  const { delayMs = 0, method = shop.random.pickItem(PAYMENT_METHODS), ...overrides } = options;
  const soldAt = new Date(Date.now() - delayMs);
  const id = await confirmSale(shop, toItems(lines), {
    user: seller,
    branchId,
    customerId: shop.customer.id,
    payments: [{ method, amount: sumBy(lines, (line) => line.total) }],
    soldAt: soldAt.toISOString(),
    isHandedOver: delayMs > 0,
    issuesInvoice: false,
    ...overrides,
  });
  const sale = { id, ...toArgentineTime(soldAt), branchId, seller, method, channel: 'pos', lines };
  shop.journal.addSale(sale);
  return sale;
}

export async function simulateSale(shop, { coupon = null, delayMs = 0 } = {}) {
  const counter = pickCounter(shop);
  const lines = pickLines(shop, counter.seller, coupon);
  const sale = await sellLines(shop, counter, lines, { couponCode: coupon?.code, delayMs });
  shop.refundableSales.push(sale);
  return sale;
}

function simulateCouponSale(shop) {
  return simulateSale(shop, { coupon: COUPON });
}

function simulateLateOfflineSale(shop) {
  return simulateSale(shop, { delayMs: OFFLINE_DELAY_MS });
}

async function simulateOrder(shop) {
  const { branchId, admin } = shop;
  const seller = { id: admin.id, name: 'Ana Prueba', commissionRate: 0 };
  const lines = pickLines(shop, seller, null);
  await deliverOrder(shop, await createAcceptedOrder(shop, toItems(lines)), {
    issuesInvoice: false,
  });
  const origin = { branchId, seller, method: 'transfer', channel: 'messaging' };
  shop.journal.addSale({ ...toArgentineTime(Date.now()), ...origin, lines });
}

async function simulateReturn(shop) {
  const sale = shop.random.pickItem(shop.refundableSales);
  pull(shop.refundableSales, [sale]);
  await returnGoods(shop, sale.id);
  shop.journal.addReturn(sale);
}

async function simulateCancellation(shop, sale = shop.random.pickItem(shop.refundableSales)) {
  pull(shop.refundableSales, [sale]);
  await cancelSale(shop, sale.id);
  shop.journal.addCancellation(sale);
}

async function simulateSameDayCancellation(shop) {
  await simulateCancellation(shop, await simulateSale(shop));
}

function pickMovement({ random, branchIds }) {
  const method = random.pickItem(['cash', 'transfer']);
  return { branchId: random.pickItem(branchIds), method, amount: random.pickInteger(1, 2_000_000) };
}

async function simulateCollection(shop) {
  const movement = pickMovement(shop);
  await collectPayment(shop, shop.customer, movement);
  shop.journal.addMoney({ ...movement, concept: 'Cobranzas' });
}

async function simulateExpense(shop) {
  const movement = pickMovement(shop);
  await createExpense(shop, { ...movement, category: 'rent' });
  shop.journal.addMoney({ ...movement, amount: -movement.amount, concept: 'Alquiler' });
}

async function simulateIncome(shop) {
  const movement = pickMovement(shop);
  await createExpense(shop, { ...movement, kind: 'income', category: 'loan' });
  shop.journal.addMoney({ ...movement, concept: 'Préstamos' });
}

export const OCCASIONAL_OPERATIONS = [
  simulateCouponSale,
  simulateReturn,
  simulateCollection,
  simulateLateOfflineSale,
  simulateExpense,
  simulateCancellation,
  simulateOrder,
  simulateSameDayCancellation,
  simulateIncome,
];
