import assert from 'node:assert/strict';
import { test } from 'node:test';
import { authApi } from '@persiana/contracts/auth';
import { createDatabaseIfMissing, dropDatabase } from '../../../dev/database';
import { startServerProcess } from '../../support/serverProcess';
import { createTestDatabaseUrl } from '../../support/testServer';
import { createCheckedClient, generateEmail } from '../../support/users';

test('two processes that start at once migrate one database and share its rate limits', async (testContext) => {
  const DATABASE_URL = createTestDatabaseUrl();
  await createDatabaseIfMissing(DATABASE_URL);
  const startups = [1, 2].map(() => startServerProcess({ DATABASE_URL }));
  testContext.after(async () => {
    await Promise.allSettled(startups.map(async (startup) => (await startup).stop()));
    await dropDatabase(DATABASE_URL);
  });
  const servers = await Promise.all(startups);

  const email = generateEmail();
  const statuses = [];
  for (const server of [...servers, ...servers, ...servers]) {
    statuses.push(
      (await createCheckedClient(server).request(authApi.requestSignInCode, { email })).status,
    );
  }
  assert.deepEqual(statuses, [200, 200, 200, 200, 200, 429]);
});
