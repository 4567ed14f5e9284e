import { chunk } from 'es-toolkit';
import { posApi } from '@persiana/contracts/pos';
import { syncApi } from '@persiana/contracts/sync';
import type { ContractClient } from '../apiClient';
import type { DemoShop } from './createDemoShop';
import { buildSale, openTill, type Basket, type Till } from './tills';

const METHOD_ROTATION = ['cash', 'terminal', 'cash', 'transfer'] as const;
const UNAUTHORIZED_DISCOUNT = 30_000;

async function runShift(user: ContractClient, branchId: string, baskets: Basket[]): Promise<Till> {
  const till = await openTill(user, branchId);
  for (const [index, basket] of baskets.entries()) {
    const method = METHOD_ROTATION[index % METHOD_ROTATION.length];
    await user.call(posApi.confirmSale, buildSale(till, basket, method));
  }
  return till;
}

export async function seedTodaysSales(shop: DemoShop): Promise<void> {
  const { items } = await shop.admin.call(syncApi.listCatalogChanges);
  await runShift(shop.salesperson, shop.mainBranchId, chunk(items.slice(0, 21), 3));
  const till = await runShift(shop.cashier, shop.secondBranchId, chunk(items.slice(4, 14), 2));

  // Held, so that the manager has a sale to review.
  await shop.cashier.call(posApi.confirmSale, {
    ...buildSale(till, items.slice(0, 2), 'cash', UNAUTHORIZED_DISCOUNT),
    manualDiscount: { type: 'fixed', amount: UNAUTHORIZED_DISCOUNT },
    isHandedOver: true,
  });
}
