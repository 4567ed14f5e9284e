import { formatQuantity, ONE_UNIT } from '@persiana/domain/numbers/quantity';

/** Translation options for a count: `count` picks the plural, and `total` has its thousands grouped. */
export function buildCountOptions(count: number) {
  return { count, total: formatQuantity(count * ONE_UNIT) };
}
