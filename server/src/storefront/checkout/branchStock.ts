/** A cart can hold the stock of several branches, but one branch must fulfil its order. */
import { minBy } from 'es-toolkit';
import type { Quantity } from '@persiana/domain/numbers/quantity';
import type { StoreVariant } from '../catalog';
import { offersShipping, type Storefront } from '../storefront';

export interface Selection {
  variant: StoreVariant;
  name: string;
  quantity: Quantity;
}

/** Where the goods would come from in an order at `branchId`. Null when nobody has them. */
export function findSource(branchId: string, { variant, quantity }: Selection) {
  if (quantity <= (variant.stockByBranch[branchId] ?? 0)) return 'branch';
  if (quantity <= variant.supplierStock) return 'supplier';
  return variant.allowsShortage ? 'branch' : null;
}

function listMissingForPickup(branchId: string, items: Selection[]) {
  return items.filter((item) => findSource(branchId, item) !== 'branch');
}

function listMissingForShipping(storefront: Storefront, items: Selection[]) {
  return items.filter((item) => findSource(storefront.branch.id, item) === null);
}

/** Each refusal is in the shopper's words, and is null when there is no cause for one. */
export function findPickupRefusal(branchId: string, items: Selection[]) {
  const [item] = listMissingForPickup(branchId, items);
  return item ? `${item.name} no tiene stock suficiente en este local.` : null;
}

export function findShippingRefusal(storefront: Storefront, items: Selection[]) {
  const [item] = listMissingForShipping(storefront, items);
  return item ? `${item.name} no tiene stock para envío.` : null;
}

/** When no branch has every item, names the fewest that must go in another order. */
export function findSplitRefusal(storefront: Storefront, items: Selection[]) {
  const { config } = storefront;
  const missingLists = config.pickupBranchIds.map((id) => listMissingForPickup(id, items));
  if (offersShipping(config)) missingLists.push(listMissingForShipping(storefront, items));
  const missingItems = minBy(missingLists, (list) => list.length) ?? [];
  if (missingItems.length === 0) return null;
  const names = missingItems.map(({ name }) => name).join(', ');
  return `Estos productos están en locales distintos. Quitá y comprá en otro pedido: ${names}.`;
}
