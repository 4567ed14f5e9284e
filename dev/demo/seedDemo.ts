import { ConfigurationError } from '@persiana/server/settings';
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

async function loadDemo(server: DevServer): Promise<void> {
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

/** Loads the demo business through the API, unless this database already has it. */
export async function seedDemo(server: DevServer): Promise<void> {
  // The promotions are loaded last, and the app never deletes one.
  const { rows } = await server.pool.query<{ isComplete: boolean }>(
    `SELECT EXISTS (SELECT FROM promotions WHERE business_id = users.business_id) AS "isComplete"
     FROM users WHERE email = $1`,
    [DEMO_LOGINS.admin.email],
  );
  if (rows.length === 0) return loadDemo(server);
  if (!rows.some((row) => row.isComplete)) {
    throw new ConfigurationError(
      'The demo was interrupted while it loaded. Drop the database of DATABASE_URL (by default, `dropdb persiana`) and start again.',
    );
  }
}
