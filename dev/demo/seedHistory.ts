import { range } from 'es-toolkit';
import { authApi } from '@persiana/contracts/auth';
import { syncApi } from '@persiana/contracts/sync';
import { runTransaction } from '@persiana/server/db/runTransaction';
import { createScope } from '@persiana/server/db/scope';
import { attachCatalogData } from '@persiana/server/modules/catalog/index';
import { foldPendingTotals } from '@persiana/server/modules/reports/index';
import type { DemoShop } from './createDemoShop';
import { insertShifts } from './history/insertShifts';
import { planShifts, type Goods } from './history/planShifts';

/** Dearer goods sell less often, and those above this price never, so that some stock is idle. */
const MAX_SELLING_PRICE = 1_400_000;

function repeatByPopularity(goods: Goods): Goods[] {
  return range(Math.floor(Math.sqrt(MAX_SELLING_PRICE / goods.price))).map(() => goods);
}

export async function seedHistory(shop: DemoShop): Promise<void> {
  const { server, admin, manager, salesperson, cashier } = shop;
  const scope = createScope(server.runtime, shop.businessId);
  const { items } = await admin.call(syncApi.listCatalogChanges);
  const catalog = await attachCatalogData(scope, items);
  const { commissionRate } = (await salesperson.call(authApi.getSession)).user;
  const shifts = planShifts(catalog.flatMap(repeatByPopularity), [
    { branchId: shop.mainBranchId, userId: salesperson.id, commissionRate, takesOrders: true },
    { branchId: shop.secondBranchId, userId: cashier.id, commissionRate: 0, takesOrders: false },
  ]);
  await runTransaction(scope, (transaction) => insertShifts(transaction, shifts, manager.id));
  await foldPendingTotals(server.runtime);
}
