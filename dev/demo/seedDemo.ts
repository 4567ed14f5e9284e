import type { DevServer } from '../startDevServer';
import { createDemoShop } from './createDemoShop';
import { DEMO_LOGINS } from './logins';
import { seedCatalog } from './seedCatalog';
import { seedCounter } from './seedCounter';
import { seedCrm } from './seedCrm';
import { seedCustomers } from './seedCustomers';
import { seedDocuments } from './seedDocuments';
import { seedFinance } from './seedFinance';
import { seedHistory } from './seedHistory';
import { seedPrices } from './seedPrices';
import { seedPromotions } from './seedPromotions';
import { seedRegisters } from './seedRegisters';
import { seedStock } from './seedStock';
import { seedStore } from './seedStore';
import { seedTaxSettings } from './seedTaxSettings';
import { seedTodaysSales } from './seedTodaysSales';
import { seedWholesale } from './seedWholesale';

/** Loads the demo business through the API, unless this database already has it. */
export async function seedDemo(server: DevServer): Promise<void> {
  const { rowCount } = await server.pool.query('SELECT 1 FROM users WHERE email = $1', [
    DEMO_LOGINS.admin.email,
  ]);
  if (rowCount) return;

  const shop = await createDemoShop(server);
  // First, because an invoice records the fiscal data of the moment it is authorized.
  await seedTaxSettings(shop);
  await seedCatalog(shop);
  await seedPrices(shop);
  await seedStock(shop);
  await seedCustomers(shop);
  await seedHistory(shop);
  await seedCounter(shop);
  await seedRegisters(shop);
  await seedTodaysSales(shop);
  await seedDocuments(shop);
  await seedStore(shop);
  await seedCrm(shop);
  await seedFinance(shop);
  await seedWholesale(shop);
  // Last, so that the sales above are made at list price.
  await seedPromotions(shop);
}
