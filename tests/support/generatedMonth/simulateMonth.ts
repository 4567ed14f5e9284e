import { mock } from 'node:test';
import { range } from 'es-toolkit';
import { foldPendingTotals } from '@persiana/server/modules/reports/index';
import { CORRECTIONS } from './corrections';
import { createMonthShop } from './createMonthShop';
import { OCCASIONAL_OPERATIONS, simulateSale } from './operations';

export const MONTH = { from: '2025-03-01', to: '2025-03-31' };
export const PREVIOUS_PERIOD = { from: '2025-01-29', to: '2025-02-28' };

// From four days before the month to one day after it.
const START_TIME = Date.parse('2025-02-25T00:00:00-03:00');
const DAY_COUNT = 36;
const COST_CHANGE_DAY = 18;
// The last days stay pending, and late sales reach days that were already folded.
const FOLD_INTERVAL_DAYS = 10;

/** Around midnight, in the morning and in the evening, when UTC is already on the next day. */
const HOUR_RANGES = [
  [0, 1],
  [9, 13],
  [20, 23],
];

async function raiseCost(shop, product) {
  product.cost += 12_345;
  await shop.server.pool.query('UPDATE products SET cost = $1 WHERE id = $2', [
    product.cost,
    product.id,
  ]);
}

async function simulateDay(shop, dayIndex) {
  for (const [slotIndex, [firstHour, lastHour]] of HOUR_RANGES.entries()) {
    const minute = shop.random.pickInteger(60 * firstHour, 60 * lastHour + 59);
    mock.timers.setTime(START_TIME + (dayIndex * 24 * 60 + minute) * 60_000);
    await simulateSale(shop);
    const operationIndex = dayIndex * HOUR_RANGES.length + slotIndex;
    await OCCASIONAL_OPERATIONS[operationIndex % OCCASIONAL_OPERATIONS.length](shop);
  }
  await CORRECTIONS[dayIndex % CORRECTIONS.length](shop);
}

/** Simulates the month with a mocked clock, and resolves with the shop and its journal. */
export async function simulateMonth(server) {
  const shop = await createMonthShop(server);
  mock.timers.enable({ apis: ['Date'], now: START_TIME });
  try {
    for (const dayIndex of range(DAY_COUNT)) {
      if (dayIndex === COST_CHANGE_DAY) await raiseCost(shop, shop.products[0]);
      await simulateDay(shop, dayIndex);
      if (dayIndex % FOLD_INTERVAL_DAYS === 0) await foldPendingTotals(server.runtime);
    }
  } finally {
    mock.timers.reset();
  }
  return shop;
}
