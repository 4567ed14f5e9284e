import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, before } from 'node:test';
import { omit } from 'es-toolkit';
import { findIntegrityFaults } from '@persiana/server/findIntegrityFaults';
import { JOB_HANDLERS } from '@persiana/server/moduleRegistry';
import { dropDatabase, getDatabaseUrl } from '../../dev/database';
import { startDevServer, type DevServer } from '../../dev/startDevServer';
import { listUntranslatedAuditFields } from './auditCoverage';

const PINO_ERROR_LEVEL = 50;

export function createTestDatabaseUrl() {
  return getDatabaseUrl(`persiana_test_${randomUUID().replaceAll('-', '')}`);
}

/**
 * Starts a server with its own database for the tests of this file. The returned object is filled in
 * before the first test. Afterwards, the ledgers must agree and no error may have been logged.
 */
export function setUpTestServer(environment = {}) {
  const databaseUrl = createTestDatabaseUrl();
  const server = { databaseUrl, logLines: [] } as DevServer & {
    databaseUrl: string;
    logLines: string[];
    started: Promise<unknown>;
  };

  server.started = startDevServer({
    environment: { DATABASE_URL: databaseUrl, PORT: '0', TRUSTED_PROXY_COUNT: '1', ...environment },
    standInTimeoutMs: 200,
    // A schedule would fire at a random point of a test. Tests run those jobs themselves.
    jobHandlers: JOB_HANDLERS.map((job) => omit(job, ['schedule'])),
    logDestination: { write: (line) => server.logLines.push(line) },
  }).then((running) => Object.assign(server, running));

  before(() => server.started);

  afterEach(() => {
    for (const control of Object.values(server.standIns.switches)) control.mode = 'succeed';
  });

  after(async () => {
    try {
      assert.deepEqual(await findIntegrityFaults(server.runtime.sequelize), []);
      assert.deepEqual(await listUntranslatedAuditFields(server.pool), []);
      assert.deepEqual(
        server.logLines.filter((line) => JSON.parse(line).level >= PINO_ERROR_LEVEL),
        [],
      );
    } finally {
      await server.stop();
      await dropDatabase(databaseUrl);
    }
  });

  return server;
}
