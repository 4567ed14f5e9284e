import { chunk, sumBy } from 'es-toolkit';
import { posApi } from '@persiana/contracts/pos';
import { registersApi } from '@persiana/contracts/registers';
import { syncApi, type CatalogEntry } from '@persiana/contracts/sync';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import type { ApiClient } from '../apiClient';
import type { DemoShop } from './createDemoShop';

const OPENING_FLOAT = 2_000_000;

async function runShift(user: ApiClient, branchId: string, baskets: CatalogEntry[][]) {
  const register = await user.call(registersApi.openRegister, {
    branchId,
    openingFloat: OPENING_FLOAT,
  });
  for (const basket of baskets) {
    await user.call(posApi.confirmSale, {
      branchId,
      registerId: register.id,
      soldAt: new Date().toISOString(),
      lines: basket.map(({ variantId, price }) => ({
        variantId,
        quantity: ONE_UNIT,
        unitPrice: price,
      })),
      payments: [{ method: 'cash', amount: sumBy(basket, (entry) => entry.price) }],
    });
  }
}

export async function seedTodaysSales(shop: DemoShop): Promise<void> {
  const { items } = await shop.admin.call(syncApi.listCatalogChanges);
  await runShift(shop.salesperson, shop.mainBranchId, chunk(items.slice(0, 21), 3));
  await runShift(shop.cashier, shop.secondBranchId, chunk(items.slice(4, 14), 2));
}
