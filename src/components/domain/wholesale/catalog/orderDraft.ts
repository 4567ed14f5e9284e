import { keyBy, sumBy } from 'es-toolkit';
import type { SupplierItem } from '@persiana/contracts/wholesaleSchemas';
import type { Centavos } from '@persiana/domain/numbers/money';
import { multiplyByQuantity, type Quantity } from '@persiana/domain/numbers/quantity';

export type OrderDraftLine = SupplierItem & { quantity: Quantity };

/** The quantities of `lines` at the prices of `items`. What is no longer offered is left out. */
export function repriceDraft(
  lines: readonly Pick<OrderDraftLine, 'variantId' | 'quantity'>[],
  items: readonly SupplierItem[],
): OrderDraftLine[] {
  const itemsById = keyBy(items, (item) => item.variantId);
  return lines.flatMap(({ variantId, quantity }) => {
    const item = itemsById[variantId];
    return item ? { ...item, quantity } : [];
  });
}

export function sumLines(
  lines: readonly Pick<OrderDraftLine, 'unitPrice' | 'quantity'>[],
): Centavos {
  return sumBy(lines, (line) => multiplyByQuantity(line.unitPrice, line.quantity));
}
