import type { DevServer } from '../startDevServer';
import { createDemoShop } from './createDemoShop';
import { DEMO_LOGINS } from './logins';
import { seedCatalog } from './seedCatalog';
import { seedTodaysSales } from './seedTodaysSales';

/** Loads the demo business through the API, unless this database already has it. */
export async function seedDemo(server: DevServer): Promise<void> {
  const { rowCount } = await server.pool.query('SELECT 1 FROM users WHERE email = $1', [
    DEMO_LOGINS.admin.email,
  ]);
  if (rowCount) return;

  const shop = await createDemoShop(server);
  await seedCatalog(shop);
  await seedTodaysSales(shop);
}
