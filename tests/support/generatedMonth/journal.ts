/** The test's own record of what happened. It uses none of the app's rules, so that it can check them. */
import { sumBy } from 'es-toolkit';

const ARGENTINA_OFFSET_MS = -3 * 3_600_000;

export const CUSTOM_ITEM = {
  name: 'Arreglo',
  category: 'Envíos y varios',
  vatRate: '21',
  price: 350_011,
  cost: null,
};

export function toArgentineTime(instant) {
  const wallClock = new Date(Number(instant) + ARGENTINA_OFFSET_MS);
  return { date: wallClock.toISOString().slice(0, 10), hour: wallClock.getUTCHours() };
}

/** Exact only while no two lines of a sale share a VAT rate, and a discounted sale has one line. */
export function computeLine(product, unitCount, seller, discountPercent = 0) {
  const subtotal = product.price * unitCount;
  const total = subtotal - Math.round((subtotal * discountPercent) / 100);
  const net = Math.round((total * 1000) / (1000 + 10 * Number(product.vatRate)));
  const cost = product.cost === null ? null : product.cost * unitCount;
  const commission = Math.round((net * seller.commissionRate) / 10_000);
  return { product, unitCount, total, net, cost, commission };
}

function computeRefundedLine(line, unitCount) {
  const prorate = (amount) => 0 - Math.round((amount * unitCount) / line.unitCount);
  return {
    product: line.product,
    unitCount: -unitCount,
    total: prorate(line.total),
    net: prorate(line.net),
    cost: line.cost === null ? null : prorate(line.cost),
    commission: prorate(line.commission),
  };
}

/** `lines`, `notes` and `money` are signed: a refund, a credit and an expense are negative. */
export function createJournal() {
  const journal = {
    lines: [],
    notes: [],
    money: [],
    addMoney,
    addSale,
    addReturn,
    addCancellation,
    addPayout,
    addNote,
  };

  function addMoney(movement) {
    journal.money.push({ date: toArgentineTime(Date.now()).date, ...movement });
  }

  function addLines(sale, lines, { date, saleCount, concept, branchId = sale.branchId }) {
    const { method } = sale;
    journal.lines.push(
      ...lines.map((line, index) => ({
        ...sale,
        ...line,
        date,
        saleCount: index === 0 ? saleCount : 0,
      })),
    );
    const amount = sumBy(lines, (line) => line.total);
    if (method !== 'account' && amount !== 0) addMoney({ date, branchId, method, concept, amount });
  }

  function addSale(sale) {
    addLines(sale, sale.lines, { date: sale.date, saleCount: 1, concept: 'Ventas' });
  }

  /** One unit of the first line. Its money leaves `branchId`. */
  function addReturn(sale, branchId = sale.branchId) {
    const { date } = toArgentineTime(Date.now());
    const lines = [computeRefundedLine(sale.lines[0], 1)];
    addLines(sale, lines, { date, saleCount: 0, concept: 'Devoluciones', branchId });
  }

  function addCancellation(sale) {
    const { date } = toArgentineTime(Date.now());
    const lines = sale.lines.map((line) => computeRefundedLine(line, line.unitCount));
    addLines(sale, lines, {
      date,
      saleCount: date === sale.date ? -1 : 0,
      concept: 'Devoluciones',
    });
  }

  /** Money given back with no goods returned and no credit note. */
  function addPayout(sale, payout) {
    const line = { product: CUSTOM_ITEM, total: -payout, net: 0, cost: 0, commission: 0, payout };
    addLines(sale, [line], { date: sale.date, saleCount: 0, concept: 'Devoluciones' });
  }

  /** A note on a sale of one line. It is profit only if that line had a cost. */
  function addNote({ branchId, lines: [{ cost }] }, kind, net) {
    const { date } = toArgentineTime(Date.now());
    journal.notes.push({ date, branchId, kind, net, cost: cost === null ? null : 0 });
  }

  return journal;
}
