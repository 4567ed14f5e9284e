import { getBusinessDate } from '@persiana/domain/time';
import { defineBusinessSample } from '../sample';

const monthSample = defineBusinessSample(() => ({ month: getBusinessDate().slice(0, 7) }));

export const getVatBookTotals = monthSample;
export const listVatBookEntries = monthSample;
export const exportVatBook = monthSample;
