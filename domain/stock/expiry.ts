import { differenceInCalendarDays, parseISO } from 'date-fns';
import type { IsoDate } from '../time';

/** A lot raises an expiry alert this many days before its date. */
export const EXPIRY_WARNING_DAYS = 30;

/** Zero on the last day that the lot can be sold, and negative after it. */
export function countDaysToExpiry(expiry: IsoDate, today: IsoDate): number {
  return differenceInCalendarDays(parseISO(expiry), parseISO(today));
}
