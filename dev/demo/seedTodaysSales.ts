import { chunk, sumBy } from 'es-toolkit';
import { posApi } from '@persiana/contracts/pos';
import { registersApi } from '@persiana/contracts/registers';
import { syncApi, type CatalogEntry } from '@persiana/contracts/sync';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import type { ApiClient } from '../apiClient';
import type { DemoShop } from './createDemoShop';

const OPENING_FLOAT = 2_000_000;
const METHOD_ROTATION = ['cash', 'terminal', 'cash', 'transfer'] as const;
const UNAUTHORIZED_DISCOUNT = 30_000;

interface Till {
  branchId: string;
  registerId: string;
}

function buildSale(
  till: Till,
  basket: CatalogEntry[],
  method: (typeof METHOD_ROTATION)[number] = 'cash',
  discount = 0,
) {
  return {
    ...till,
    soldAt: new Date().toISOString(),
    lines: basket.map(({ variantId, price }) => ({
      variantId,
      quantity: ONE_UNIT,
      unitPrice: price,
    })),
    payments: [{ method, amount: sumBy(basket, (entry) => entry.price) - discount }],
  };
}

async function runShift(
  user: ApiClient,
  branchId: string,
  baskets: CatalogEntry[][],
): Promise<Till> {
  const register = await user.call(registersApi.openRegister, {
    branchId,
    openingFloat: OPENING_FLOAT,
  });
  const till = { branchId, registerId: register.id };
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
