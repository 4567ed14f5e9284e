import { connectDatabase, LOCAL_DATABASE_URL } from './db/connectDatabase';
import { assertDatabaseIsMigrated } from './db/migrateDatabase';
import { findIntegrityFaults } from './findIntegrityFaults';
import { INTEGRITY_CHECKS } from './moduleRegistry';
import { runEntryPoint } from './runEntryPoint';
import { parseSettings } from './settings';

runEntryPoint(async () => {
  const settings = parseSettings({ DATABASE_URL: LOCAL_DATABASE_URL, ...process.env });
  const sequelize = await connectDatabase(settings);
  await assertDatabaseIsMigrated(sequelize);
  const faults = await findIntegrityFaults(sequelize);
  await sequelize.close();
  for (const { check, row } of faults) console.error(`${check}: ${JSON.stringify(row)}`);
  console.log(`${INTEGRITY_CHECKS.length} checks, ${faults.length} differences`);
  process.exitCode = faults.length === 0 ? 0 : 1;
});
