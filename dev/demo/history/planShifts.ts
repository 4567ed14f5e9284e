import { addMinutes } from 'date-fns';
import { range, sortBy, uniq } from 'es-toolkit';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { applyRate, FULL_RATE } from '@persiana/domain/numbers/rate';
import { priceCart } from '@persiana/domain/pricing/priceCart';
import { settleLines } from '@persiana/domain/sales/settleLines';
import { getBusinessDate, getDateInterval, getWeekday, shiftDate } from '@persiana/domain/time';
import { generateId } from '@persiana/server/db/model';
import type { CatalogLine } from '@persiana/server/modules/catalog/index';
import { createRandom, type Random } from '../../createRandom';

export const HISTORY_DAY_COUNT = 90;

/** Per shift, from Sunday. */
const SALE_COUNTS_BY_WEEKDAY = [7, 11, 12, 12, 13, 15, 17];
const SELLING_HOURS = [
  9, 10, 10, 11, 11, 11, 12, 12, 12, 13, 14, 15, 16, 17, 17, 18, 18, 18, 19, 19, 19, 20,
];
const COUNTER_METHODS = ['cash', 'cash', 'terminal', 'terminal', 'transfer'] as const;
/** Prices and costs were lower by this rate for each 30 days back. */
const MONTHLY_INFLATION = 200;

interface ShiftAssignment {
  branchId: string;
  userId: string;
  commissionRate: number;
  takesOrders: boolean;
}

export type Goods = CatalogLine<object>;
export type PastShift = ReturnType<typeof planShift>;
export type PastSale = PastShift['sales'][number];

function planLines(random: Random, catalog: Goods[], daysAgo: number) {
  const priceLevel = FULL_RATE - MONTHLY_INFLATION * Math.floor(daysAgo / 30);
  const basket = uniq(range(random.pickInteger(1, 4)).map(() => random.pickItem(catalog)));
  return basket.map((goods) => ({
    ...goods,
    quantity:
      goods.unit === 'unit'
        ? random.pickItem([1, 1, 1, 2]) * ONE_UNIT
        : random.pickInteger(4, 12) * 50,
    unitPrice: applyRate(goods.price, priceLevel),
    unitCost: goods.unitCost && applyRate(goods.unitCost, priceLevel),
  }));
}

function pickOrigin(random: Random, assignment: ShiftAssignment) {
  const draw = assignment.takesOrders ? random.pickInteger(1, 12) : null;
  if (draw === 1 || draw === 2) return { channel: 'web', method: 'transfer' } as const;
  if (draw === 3) return { channel: 'messaging', method: 'transfer' } as const;
  return { channel: 'pos', method: random.pickItem(COUNTER_METHODS) } as const;
}

function planShift(random: Random, catalog: Goods[], assignment: ShiftAssignment, daysAgo: number) {
  const date = shiftDate(getBusinessDate(), -daysAgo);
  const { start } = getDateInterval(date);
  const getTime = (hour: number, minute: number) => addMinutes(start, 60 * hour + minute);
  const saleCount = (SALE_COUNTS_BY_WEEKDAY[getWeekday(date)] ?? 0) + random.pickInteger(0, 2);
  const registerId = generateId();

  const sales = range(saleCount).map(() => {
    const soldAt = getTime(random.pickItem(SELLING_HOURS), random.pickInteger(0, 59));
    const { lines, total } = priceCart({ lines: planLines(random, catalog, daysAgo), soldAt });
    const origin = pickOrigin(random, assignment);
    return {
      ...assignment,
      ...origin,
      id: generateId(),
      registerId,
      soldAt,
      total,
      lines: settleLines(lines, 'RI', assignment.commissionRate),
    };
  });
  const times = { openedAt: getTime(8, 45), closedAt: getTime(21, 10) };
  return { ...assignment, ...times, id: registerId, sales: sortBy(sales, ['soldAt']) };
}

/** One shift per assignment on each of the past days, oldest first. */
export function planShifts(catalog: Goods[], assignments: ShiftAssignment[]): PastShift[] {
  const random = createRandom('history');
  return range(HISTORY_DAY_COUNT, 0, -1).flatMap((daysAgo) =>
    assignments.map((assignment) => planShift(random, catalog, assignment, daysAgo)),
  );
}
