import { format, parseISO } from 'date-fns';
import { es } from 'date-fns/locale/es';
import { upperFirst } from 'es-toolkit';
import type { IsoDate } from '../time';
import type { DateRange, Interval } from './intervals';

function formatPattern(date: IsoDate, pattern: string): string {
  return format(parseISO(date), pattern, { locale: es });
}

export function formatWeekday(date: IsoDate): string {
  return formatPattern(date, 'EEEE');
}

/** "Vie 08/01", "04/01 al 10/01" or "Enero 2027". */
export function formatIntervalLabel({ from, to }: DateRange, interval: Interval): string {
  if (interval === 'week')
    return `${formatPattern(from, 'dd/MM')} al ${formatPattern(to, 'dd/MM')}`;
  return upperFirst(formatPattern(from, interval === 'day' ? 'EEE dd/MM' : 'MMMM yyyy'));
}

/** "8/1" or "ene". */
export function formatAxisLabel(date: IsoDate, interval: Interval): string {
  return formatPattern(date, interval === 'month' ? 'MMM' : 'd/M');
}
