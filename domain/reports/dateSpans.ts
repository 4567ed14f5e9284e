import { differenceInCalendarDays, parseISO } from 'date-fns';
import { shiftDate, type IsoDate } from '../time';

/** Product totals are stored per span of each of these lengths, longest first. */
export const SPAN_DAY_COUNTS = [64, 8, 1];
/** Spans of every length start here. No supported date is earlier. */
export const SPAN_ORIGIN: IsoDate = '1900-01-01';

interface DateSpan {
  firstDate: IsoDate;
  dayCount: number;
}

export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** The fewest stored spans that cover `from` to `to` exactly: about 20 for a year. */
export function splitIntoSpans(from: IsoDate, to: IsoDate): DateSpan[] {
  const startIndex = countDaysBetween(SPAN_ORIGIN, from);
  const endIndex = countDaysBetween(SPAN_ORIGIN, to) + 1;
  const spans: DateSpan[] = [];
  for (let index = startIndex; index < endIndex;) {
    const dayCount =
      SPAN_DAY_COUNTS.find((count) => index % count === 0 && index + count <= endIndex) ?? 1;
    spans.push({ firstDate: shiftDate(from, index - startIndex), dayCount });
    index += dayCount;
  }
  return spans;
}
