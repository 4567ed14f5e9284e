/** A cart can hold the stock of several branches, but one branch must fulfil its order. */
import type { Quantity } from '@persiana/domain/numbers/quantity';
import type { StoreVariant } from '../catalog';
import type { Storefront } from '../storefront';

interface Selection {
  variant: StoreVariant;
  quantity: Quantity;
}

/** Where the goods would come from in an order at `branchId`. Null when nobody has them. */
export function findSource(
  { business }: Storefront,
  branchId: string,
  { variant, quantity }: Selection,
) {
  if (quantity <= (variant.stockByBranch[branchId] ?? 0)) return 'branch';
  if (quantity <= variant.supplierStock) return 'supplier';
  return business.allowsNegativeStock ? 'branch' : null;
}

/** Why the items cannot be picked up at `branchId`, in the shopper's words, or null when they can. */
export function findPickupRefusal(
  storefront: Storefront,
  branchId: string,
  items: (Selection & { name: string })[],
): string | null {
  const missingItem = items.find((item) => findSource(storefront, branchId, item) !== 'branch');
  return missingItem ? `${missingItem.name} no tiene stock suficiente en este local.` : null;
}
