import { overridesApi } from '@persiana/contracts/overrides';
import { posApi } from '@persiana/contracts/pos';
import { refundsApi } from '@persiana/contracts/refunds';
import { registersApi } from '@persiana/contracts/registers';
import { salesApi } from '@persiana/contracts/sales';
import { syncApi, type CatalogEntry } from '@persiana/contracts/sync';
import type { ContractClient } from '../apiClient';
import type { DemoShop } from './createDemoShop';
import { DEMO_PIN } from './logins';
import { buildSale, openTill, type Basket, type DemoPaymentMethod } from './tills';

async function openShift(user: ContractClient, branchId: string) {
  const till = await openTill(user, branchId);
  const { registerId } = till;

  async function confirmSale(basket: Basket, method: DemoPaymentMethod) {
    const { saleId } = await user.call(posApi.confirmSale, buildSale(till, basket, method));
    return saleId;
  }

  async function closeRegister(missingCash: number, note: string | null) {
    const { expected } = await user.call(registersApi.getRegister, { registerId });
    const counted = { ...expected, cash: (expected.cash ?? 0) - missingCash };
    await user.call(registersApi.closeRegister, { registerId, counted, note });
  }

  return { registerId, confirmSale, closeRegister };
}

async function seedApprovedShift(
  { manager, admin, mainBranchId }: DemoShop,
  catalog: CatalogEntry[],
) {
  const { registerId, confirmSale, closeRegister } = await openShift(manager, mainBranchId);
  const saleId = await confirmSale(catalog.slice(0, 3), 'cash');
  const { lines } = await manager.call(salesApi.getSale, { saleId });
  await manager.call(refundsApi.returnGoods, {
    saleId,
    lines: lines.slice(0, 1).map(({ id, quantity }) => ({ saleLineId: id, quantity })),
    reason: 'Quería otra marca',
  });
  await manager.call(refundsApi.cancelSale, {
    saleId: await confirmSale(catalog.slice(1, 2), 'cash'),
    reason: 'Se cobró dos veces',
  });
  await confirmSale(catalog.slice(2, 4), 'transfer');
  await closeRegister(0, null);
  const { version } = await admin.call(registersApi.getRegister, { registerId });
  await admin.call(registersApi.approveRegister, { registerId, version });
}

async function seedShiftWithShortage(
  { cashier, secondBranchId }: DemoShop,
  catalog: CatalogEntry[],
) {
  const { registerId, confirmSale, closeRegister } = await openShift(cashier, secondBranchId);
  await confirmSale(catalog.slice(0, 2), 'cash');
  await confirmSale(catalog.slice(2, 4), 'terminal');
  await cashier.call(registersApi.moveCash, {
    registerId,
    kind: 'cashOut',
    amount: 1_000_000,
    reason: 'A la caja fuerte',
  });
  await closeRegister(50_000, 'Di mal un vuelto a la mañana.');
}

export async function seedRegisters(shop: DemoShop): Promise<void> {
  for (const manager of [shop.admin, shop.manager]) {
    await manager.call(overridesApi.setPin, { pin: DEMO_PIN, repeatedPin: DEMO_PIN });
  }
  const { items } = await shop.admin.call(syncApi.listCatalogChanges);
  await seedApprovedShift(shop, items);
  await seedShiftWithShortage(shop, items);
}
