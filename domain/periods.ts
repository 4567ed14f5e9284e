import { getBusinessDate, shiftDate, type IsoDate } from './time';

export const PERIOD_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'last365Days',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}

export function getPresetPeriod(preset: PeriodPreset, today = getBusinessDate()) {
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return { from: shiftDate(today, -1), to: shiftDate(today, -1) };
    case 'last7Days':
      return { from: shiftDate(today, -6), to: today };
    case 'last30Days':
      return { from: shiftDate(today, -29), to: today };
    case 'last365Days':
      return { from: shiftDate(today, -364), to: today };
    case 'thisMonth':
      return { from: getMonthStart(today), to: today };
    case 'lastMonth': {
      const lastDay = shiftDate(getMonthStart(today), -1);
      return { from: getMonthStart(lastDay), to: lastDay };
    }
  }
}
