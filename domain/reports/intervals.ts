import { groupBy, range } from 'es-toolkit';
import { getMonthStart } from '../periods';
import { formatDate, getWeekday, shiftDate, type IsoDate } from '../time';
import { countDaysBetween } from './dateSpans';

export const INTERVALS = ['day', 'week', 'month'] as const;
export type Interval = (typeof INTERVALS)[number];

export const INTERVAL_LABELS: Record<Interval, string> = {
  day: 'Día',
  week: 'Semana',
  month: 'Mes',
};

export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export function countDays({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

export function shiftRange({ from, to }: DateRange, dayCount: number): DateRange {
  return { from: shiftDate(from, dayCount), to: shiftDate(to, dayCount) };
}

export function includesDate({ from, to }: DateRange, date: IsoDate): boolean {
  return from <= date && date <= to;
}

export function listDates(period: DateRange): IsoDate[] {
  return range(countDays(period)).map((offset) => shiftDate(period.from, offset));
}

function getIntervalStart(date: IsoDate, interval: Interval): IsoDate {
  if (interval === 'day') return date;
  if (interval === 'month') return getMonthStart(date);
  const daysSinceMonday = (getWeekday(date) + 6) % 7;
  return shiftDate(date, -daysSinceMonday);
}

/** Calendar days, weeks or months. The first and the last are cut to the period. */
export function splitPeriod(period: DateRange, interval: Interval): DateRange[] {
  const datesByStart = groupBy(listDates(period), (date) => getIntervalStart(date, interval));
  return Object.entries(datesByStart).map(([start, dates]) => {
    const from = start < period.from ? period.from : start;
    return { from, to: shiftDate(from, dates.length - 1) };
  });
}

/** The finest interval whose chart still fits a phone. */
export function suggestInterval(period: DateRange): Interval {
  const dayCount = countDays(period);
  if (dayCount <= 31) return 'day';
  return dayCount <= 140 ? 'week' : 'month';
}

export function formatRange({ from, to }: DateRange): string {
  return from === to ? formatDate(from) : `${formatDate(from)} al ${formatDate(to)}`;
}
