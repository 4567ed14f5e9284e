import { groupBy, sortBy } from 'es-toolkit';
import type { RestockItem } from '@persiana/contracts/purchasing';
import type { Quantity } from '@persiana/domain/numbers/quantity';
import { normalizeText } from '@persiana/domain/text/search';

const NO_SUPPLIER_KEY = 'none';

export type RestockLine = RestockItem & { quantity: Quantity };

/** What to buy from each supplier, by supplier id, in alphabetical order. */
export function groupPurchases(items: RestockItem[]): Record<string, RestockLine[]> {
  const lines = items
    .filter((item) => item.purchase > 0)
    .map((item) => ({ ...item, quantity: item.purchase }));
  return groupBy(
    sortBy(lines, [(line) => normalizeText(line.name)]),
    (line) => line.supplierId ?? NO_SUPPLIER_KEY,
  );
}
