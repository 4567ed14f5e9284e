import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { range } from 'es-toolkit';
import { Pool } from 'pg';
import { authApi } from '@persiana/contracts/auth';
import { posApi } from '@persiana/contracts/pos';
import { taxSettingsApi } from '@persiana/contracts/taxSettings';
import { CHECKS_PER_IP } from '@persiana/server/modules/auth/credentials';
import { createContractClient } from '../../dev/apiClient';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/database';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { getField, setUpBrowser, signInThroughScreens } from '../support/browser';
import { openEventStream } from '../support/eventStream';
import { BUILT_SERVER_PATH, startProductionServer } from '../support/productionServer';
import { createProduct } from '../support/products';
import { buildSaleCommand, confirmSale, waitForInvoice } from '../support/sales';
import { createShop } from '../support/shop';
import { startSmtpServer } from '../support/smtpServer';
import { createStore } from '../support/store';
import { createTestDatabaseUrl } from '../support/testServer';
import { generateEmail, signIn } from '../support/users';
import { waitUntil } from '../support/waitUntil';

const databaseUrl = createTestDatabaseUrl();
const pool = new Pool({ connectionString: databaseUrl });
const smtpStartup = startSmtpServer({ after });
const server = {};
const { openPage } = setUpBrowser(server);

before(async () => {
  await createDatabaseIfMissing(databaseUrl);
  Object.assign(server, await startProductionServer(databaseUrl, await smtpStartup));
});

after(async () => {
  await pool.end();
  await server.stop();
  await dropDatabase(databaseUrl);
});

async function startSecondServer(testContext, settings = {}) {
  const secondServer = await startProductionServer(databaseUrl, await smtpStartup, settings);
  testContext.after(secondServer.stop);
  return secondServer;
}

/** Sends a sale, runs `interrupt(backendPid)` while it waits for a lock, and resolves with its status. */
async function interruptSale(shop, interrupt) {
  const command = await buildSaleCommand(shop, [await createProduct(shop)]);
  const lockHolder = await pool.connect();
  await lockHolder.query('BEGIN; LOCK TABLE commands');
  const reply = shop.admin.request(posApi.confirmSale, command);
  try {
    const { pid } = await waitUntil(async () => {
      const { rows } = await pool.query(`
        SELECT pid FROM pg_stat_activity WHERE datname = current_database()
          AND wait_event = 'relation' AND query LIKE '%INSERT INTO commands%'`);
      return rows[0];
    });
    await interrupt(pid);
  } finally {
    lockHolder.release(true);
  }
  return (await reply).status;
}

async function isRateLimited({ url }, forwardedFor) {
  const client = createContractClient(url, { 'X-Forwarded-For': forwardedFor });
  const input = { email: generateEmail(), code: '000000' };
  return (await client.request(authApi.verifySignInCode, input)).status === 429;
}

async function exhaustRateLimit(testContext, target, getForwardedFor) {
  testContext.after(() => pool.query('DELETE FROM rate_limits'));
  await Promise.all(
    range(CHECKS_PER_IP.maxAttempts).map((index) => isRateLimited(target, getForwardedFor(index))),
  );
}

test('a missing setting is named at start, with no stack trace', () => {
  const env = { DATABASE_URL: databaseUrl, SMTP_URL: '', MAIL_FROM: 'persiana@example.test' };
  const { status, stderr } = spawnSync(process.execPath, [BUILT_SERVER_PATH], { env });
  assert.equal(status, 1);
  assert.match(String(stderr), /^SMTP_URL must be .*\n$/);
});

test('the build holds no development code', () => {
  const { sources } = JSON.parse(readFileSync(`${BUILT_SERVER_PATH}.map`, 'utf8'));
  assert.deepEqual(
    sources.filter((source) => /^\.\.\/\.\.\/(dev|tests|bench)\//.test(source)),
    [],
  );
});

test('a test login is a new account like any other', async () => {
  const user = await signIn(server, DEMO_LOGINS.admin.email);
  assert.equal((await user.call(authApi.getSession)).business, null);
});

test('the web app signs in with a code sent by SMTP', async () => {
  const page = await openPage();
  await page.goto(server.url);
  await signInThroughScreens(server, page, generateEmail());
  await getField(page, 'CUIT').waitFor();
});

test('a person who opens an unknown address reads a sentence instead of JSON', async () => {
  const reply = await fetch(`${server.url}/unknown`, { headers: { Accept: 'text/html' } });
  assert.equal(await reply.text(), 'No encontramos lo que buscás.');
});

test('a published store is served', async () => {
  const withoutGateways = { acceptsOnlinePayment: false, offersCarrier: false };
  const { shopper, product } = await createStore(server, withoutGateways);
  assert.ok((await shopper.request('/')).body.includes(product.name));
});

test('a sale goes through, and its invoice stays pending with the reason', async () => {
  const shop = await createShop(server);
  const saleId = await confirmSale(shop, [await createProduct(shop)]);
  const invoice = await waitForInvoice(shop, saleId, ({ statusMessage }) => statusMessage);
  assert.equal(invoice.status, 'pending');
  assert.match(invoice.statusMessage, /no está conectado con ARCA/);
});

test('no stand-in answers a tax lookup', async () => {
  const { admin, cuit } = await createShop(server);
  assert.equal((await admin.call(taxSettingsApi.lookupTaxId, { cuit })).status, 'notConnected');
});

test('shutdown ends event streams and finishes a sale in progress', async (testContext) => {
  const secondServer = await startSecondServer(testContext);
  const shop = await createShop(secondServer);
  const stream = await openEventStream(secondServer, shop.admin);
  let shutdown;
  const status = await interruptSale(shop, () => {
    shutdown = secondServer.stop();
    return waitUntil(() => stream.isClosed);
  });
  assert.deepEqual({ status, exitCode: await shutdown }, { status: 200, exitCode: 0 });
});

test('a request that loses its database connection gets a 503', async () => {
  const cutConnection = (pid) => pool.query('SELECT pg_terminate_backend($1)', [pid]);
  assert.equal(await interruptSale(await createShop(server), cutConnection), 503);
});

test('a job whose outcome is lost with its connection is run again', async () => {
  await pool.query(`
    CREATE FUNCTION cut_connection() RETURNS trigger LANGUAGE plpgsql AS
      'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()), pg_sleep(60); END';
    CREATE TRIGGER cut_connection BEFORE DELETE ON graphile_worker._private_jobs
      FOR EACH ROW WHEN (OLD.key = 'lost') EXECUTE FUNCTION cut_connection();
    SELECT graphile_worker.add_job('sweepCharges', job_key => 'lost')`);
  await server.waitForLogEntry('job outcome was not saved');

  await pool.query(`
    DROP FUNCTION cut_connection CASCADE;
    UPDATE graphile_worker._private_jobs SET locked_at = now() - interval '11 minutes' WHERE key = 'lost';
    SELECT graphile_worker.add_job('unlockAbandonedJobs')`);
  const selectJob = `SELECT FROM graphile_worker.jobs WHERE key = 'lost'`;
  await waitUntil(async () => (await pool.query(selectJob)).rowCount === 0);
});

test('with no trusted proxy, X-Forwarded-For does not escape a rate limit', async (testContext) => {
  await exhaustRateLimit(testContext, server, (index) => `192.0.2.${index}`);
  assert.ok(await isRateLimited(server, '198.51.100.1'));
});

test('behind a proxy', async (parentContext) => {
  const proxied = await startSecondServer(parentContext, { TRUSTED_PROXY_COUNT: '1' });

  await parentContext.test(
    'a rate limit follows the address that the proxy adds',
    async (testContext) => {
      await exhaustRateLimit(testContext, proxied, (index) => `192.0.2.${index}, 198.51.100.1`);
      assert.ok(await isRateLimited(proxied, '::ffff:198.51.100.1'));
      assert.ok(!(await isRateLimited(proxied, '198.51.100.2')));
    },
  );

  await parentContext.test(
    'the addresses of one IPv6 /64 share a rate limit',
    async (testContext) => {
      await exhaustRateLimit(testContext, proxied, (index) => `2001:db8:0:1::${index}`);
      assert.ok(await isRateLimited(proxied, '2001:db8:0:1:ffff::1'));
      assert.ok(!(await isRateLimited(proxied, '2001:db8:0:2::1')));
    },
  );
});
