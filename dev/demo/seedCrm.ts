import { campaignsApi } from '@persiana/contracts/campaigns';
import { crmApi } from '@persiana/contracts/crm';
import { posApi } from '@persiana/contracts/pos';
import { productsApi } from '@persiana/contracts/products';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import type { DemoShop } from './createDemoShop';
import { findDemoCustomerId } from './seedCustomers';
import { buildSale, getOpenTill } from './tills';

const OPPORTUNITIES = [
  {
    customer: 'Ferreyra',
    title: 'Cajas de regalo para 40 empleados',
    pesos: 960_000,
    owner: 'salesperson',
    stage: 'proposal',
  },
  {
    customer: 'Arroyito',
    title: 'Bebidas para la peña',
    pesos: 340_000,
    owner: 'admin',
    stage: 'lead',
  },
  {
    customer: 'Aguirre',
    title: 'Picada para un cumpleaños',
    pesos: 85_000,
    owner: 'salesperson',
    stage: 'lead',
  },
  {
    customer: 'Don Pepe',
    title: 'Aceite y harina por mes',
    pesos: 420_000,
    owner: 'manager',
    stage: 'won',
  },
  {
    customer: 'Esquina',
    title: 'Carta de vinos',
    pesos: 275_000,
    owner: 'salesperson',
    stage: 'lost',
  },
] as const;

const TASKS = [
  { customer: 'Arroyito', title: 'Llamar por el saldo vencido', dueInDays: -2, assignee: 'admin' },
  { customer: 'Don Pepe', title: 'Mandar el resumen de cuenta', dueInDays: 0, assignee: 'admin' },
  {
    customer: 'Ferreyra',
    title: 'Llevar una caja de muestra',
    dueInDays: 0,
    assignee: 'salesperson',
  },
  {
    customer: 'Aguirre',
    title: 'Confirmar cuántos invitados son',
    dueInDays: 4,
    assignee: 'salesperson',
  },
] as const;

async function seedAccountSale(shop: DemoShop, customerName: string): Promise<void> {
  const { salesperson, mainBranchId: branchId } = shop;
  const { items } = await salesperson.call(productsApi.searchVariants, { branchId });
  const basket = items.filter(({ available }) => available > 10 * ONE_UNIT).slice(0, 3);
  await salesperson.call(posApi.confirmSale, {
    ...buildSale(await getOpenTill(salesperson, branchId), basket, 'account'),
    customerId: await findDemoCustomerId(shop, customerName),
  });
}

async function seedPipeline(shop: DemoShop): Promise<void> {
  for (const { customer, title, pesos, owner, stage } of OPPORTUNITIES) {
    const customerId = await findDemoCustomerId(shop, customer);
    const { id } = await shop[owner].call(crmApi.createOpportunity, {
      customerId,
      title,
      value: pesos * 100,
      ownerId: shop[owner].id,
    });
    await shop[owner].call(crmApi.moveOpportunity, { opportunityId: id, stage });
  }
  for (const { customer, title, dueInDays, assignee } of TASKS) {
    await shop.admin.call(crmApi.createTask, {
      title,
      customerId: await findDemoCustomerId(shop, customer),
      dueDate: shiftDate(getBusinessDate(), dueInDays),
      assigneeId: shop[assignee].id,
    });
  }
}

async function seedCampaigns({ manager }: DemoShop): Promise<void> {
  const rules = { tag: 'frecuente' };
  await manager.call(campaignsApi.saveSegment, { name: 'Clientes frecuentes', rules });
  await manager.call(campaignsApi.saveSegment, {
    name: 'Hace tiempo que no vienen',
    rules: { inactiveForDays: 60 },
  });
  const { id } = await manager.call(campaignsApi.createCampaign, {
    subject: 'Ahora abrimos los domingos',
    body: 'Hola, {nombre}:\n\nDesde esta semana te esperamos también los domingos, de 9 a 13, en nuestras dos sucursales.',
    rules: {},
  });
  await manager.call(campaignsApi.sendCampaign, { campaignId: id });
  await manager.call(campaignsApi.createCampaign, {
    subject: 'Llegaron los quesos de campo',
    body: 'Hola, {nombre}:\n\nRecibimos quesos y dulces regionales. Pasá a probarlos el sábado a la mañana.',
    rules,
  });
}

export async function seedCrm(shop: DemoShop): Promise<void> {
  await seedAccountSale(shop, 'Don Pepe');
  await seedAccountSale(shop, 'Lucía Fernández');
  await seedPipeline(shop);
  await seedCampaigns(shop);
}
