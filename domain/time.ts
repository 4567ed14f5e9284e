import { addDays, format, parseISO } from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { memoize } from 'es-toolkit';

const HOUR_MS = 60 * 60 * 1000;

export const BUSINESS_TIME_ZONE = 'America/Argentina/Buenos_Aires';

/** A calendar day as "YYYY-MM-DD". These sort and compare as strings. */
export type IsoDate = string;

type Instant = Date | string | number;

/** A zone conversion is slow, and Argentina's offset is a whole number of hours. */
const getDateOfEpochHour = memoize((epochHour: number) =>
  formatInTimeZone(epochHour * HOUR_MS, BUSINESS_TIME_ZONE, 'yyyy-MM-dd'),
);

/** The Argentine calendar day of `instant`, whatever zone this process runs in. */
export function getBusinessDate(instant: Instant = Date.now()): IsoDate {
  return getDateOfEpochHour(Math.floor(new Date(instant).getTime() / HOUR_MS));
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** 0 is Sunday. */
export function getWeekday(date: IsoDate): number {
  return parseISO(date).getDay();
}

/** The half-open interval `[start, end)` that covers the days `from` to `to`, both included. */
export function getDateInterval(from: IsoDate, to: IsoDate = from): { start: Date; end: Date } {
  return {
    start: fromZonedTime(`${from}T00:00:00`, BUSINESS_TIME_ZONE),
    end: fromZonedTime(`${shiftDate(to, 1)}T00:00:00`, BUSINESS_TIME_ZONE),
  };
}

export function formatDate(date: IsoDate): string {
  return date.split('-').reverse().join('/');
}

export function formatTime(instant: Instant): string {
  return formatInTimeZone(instant, BUSINESS_TIME_ZONE, 'HH:mm');
}

export function formatDateTime(instant: Instant): string {
  return formatInTimeZone(instant, BUSINESS_TIME_ZONE, 'dd/MM/yyyy HH:mm');
}

/** Adds the slashes that a numeric keypad lacks to a date being typed: "07012" becomes "07/01/2". */
export function insertDateSeparators(text: string): string {
  return text.replace(/^(\d{2})(\d+)$/, '$1/$2').replace(/^(\d{2}\/\d{2})(\d+)$/, '$1/$2');
}

const SEPARATED_DATE = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{2}|[12]\d{3})$/;
const DIGITS_ONLY_DATE = /^(\d{2})(\d{2})(\d{2}|[12]\d{3})$/;

/** Parses a typed day-first date: "7/1/27", "07-01-2027" or, from a numeric keypad, "07012027". */
export function parseDate(text: string): IsoDate | null {
  const compact = text.replace(/\s/g, '');
  const [, day, month, year] = SEPARATED_DATE.exec(compact) ?? DIGITS_ONLY_DATE.exec(compact) ?? [];
  if (!day || !month || !year) return null;
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return Number.isNaN(parseISO(date).getTime()) ? null : date;
}
