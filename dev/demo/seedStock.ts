import { purchasingApi } from '@persiana/contracts/purchasing';
import { stockApi } from '@persiana/contracts/stock';
import { stockCountsApi } from '@persiana/contracts/stockCounts';
import { transfersApi } from '@persiana/contracts/transfers';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import type { DemoShop } from './createDemoShop';

const SUPPLIERS = {
  dairy: {
    name: 'Lácteos La Pampa',
    phone: '341 555-0142',
    email: 'pedidos@lapampa.test',
    note: 'Reparte lunes y jueves',
  },
  groceries: {
    name: 'Distribuidora Litoral',
    phone: '341 555-0118',
    email: 'ventas@litoral.test',
    note: 'Pago a 15 días',
  },
};

async function buildLine(shop: DemoShop, search: string, unitCount: number) {
  const [variant] = (await shop.admin.call(stockApi.listStock, { search })).items;
  if (!variant) throw new Error(`No demo product matches "${search}"`);
  return { variantId: variant.id, quantity: unitCount * ONE_UNIT };
}

async function updateSupplier({ admin }: DemoShop, fields: { name: string }): Promise<string> {
  const [supplier] = (await admin.call(purchasingApi.listSuppliers, { search: fields.name })).items;
  if (!supplier) throw new Error(`No demo supplier matches "${fields.name}"`);
  const { id: supplierId, version } = supplier;
  await admin.call(purchasingApi.updateSupplier, { ...fields, supplierId, version });
  return supplierId;
}

async function seedReceipts(shop: DemoShop): Promise<void> {
  const expiry = shiftDate(getBusinessDate(), 120);
  await shop.manager.call(purchasingApi.receiveGoods, {
    branchId: shop.mainBranchId,
    supplierId: await updateSupplier(shop, SUPPLIERS.groceries),
    reference: 'R 0002-00018834',
    lines: [
      { ...(await buildLine(shop, 'Yerba mate suave', 24)), unitCost: 286_000 },
      { ...(await buildLine(shop, 'Fideos', 40)), unitCost: 81_400 },
    ],
  });
  await shop.manager.call(purchasingApi.receiveGoods, {
    branchId: shop.mainBranchId,
    supplierId: await updateSupplier(shop, SUPPLIERS.dairy),
    reference: 'A 0005-00007712',
    lines: [
      {
        ...(await buildLine(shop, 'Dulce de leche', 24)),
        unitCost: 196_500,
        batchCode: 'L-520',
        expiry,
      },
    ],
  });
}

async function sendTransfer(shop: DemoShop, unitCounts: Record<string, number>) {
  const { id: transferId } = await shop.manager.call(transfersApi.createTransfer, {
    fromBranchId: shop.mainBranchId,
    toBranchId: shop.secondBranchId,
    lines: await Promise.all(
      Object.entries(unitCounts).map(([name, count]) => buildLine(shop, name, count)),
    ),
  });
  await shop.manager.call(transfersApi.sendTransfer, { transferId, version: 0 });
  return shop.manager.call(transfersApi.getTransfer, { transferId });
}

async function seedTransfers(shop: DemoShop): Promise<void> {
  for (const missing of [0, ONE_UNIT]) {
    const { id, lines } = await sendTransfer(shop, { 'Dulce de leche': 6, Fideos: 12 });
    await shop.manager.call(transfersApi.receiveTransfer, {
      transferId: id,
      lines: lines.map((line, index) => ({
        lineId: line.id,
        received: line.quantity - (index === 0 ? missing : 0),
      })),
    });
  }
  await sendTransfer(shop, { 'Yerba mate suave': 10, Alfajor: 24 });
}

async function seedAlerts(shop: DemoShop): Promise<void> {
  const branchId = shop.mainBranchId;
  await shop.manager.call(stockApi.adjustStock, {
    ...(await buildLine(shop, 'Yogur', 3)),
    branchId,
    batchCode: 'L-398',
    expiry: shiftDate(getBusinessDate(), -2),
    direction: 'add',
    reason: 'correction',
    note: 'Estaban al fondo de la heladera',
  });
  const { variantId, quantity } = await buildLine(shop, 'Cerveza', 150);
  await shop.manager.call(stockApi.setStockMinimum, { branchId, variantId, minimum: quantity });
}

async function seedCount(shop: DemoShop): Promise<void> {
  const { salesperson, mainBranchId: branchId } = shop;
  const { id: countId } = await salesperson.call(stockCountsApi.startStockCount, { branchId });
  const { items } = await salesperson.call(stockApi.listStock, { branchId });
  for (const [index, difference] of [0, 1, -3, 0].entries()) {
    const item = items[index];
    if (!item) break;
    const quantity = item.onHand + difference * ONE_UNIT;
    await salesperson.call(stockCountsApi.recordCountedQuantity, {
      countId,
      variantId: item.id,
      mode: 'add',
      quantity,
    });
  }
  await salesperson.call(stockCountsApi.submitStockCount, { countId });
}

export async function seedStock(shop: DemoShop): Promise<void> {
  await seedReceipts(shop);
  await seedTransfers(shop);
  await seedAlerts(shop);
  await seedCount(shop);
}
