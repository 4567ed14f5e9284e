import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { partition, range } from 'es-toolkit';
import { campaignsApi } from '@persiana/contracts/campaigns';
import { customerImportApi } from '@persiana/contracts/customerImport';
import { customersApi } from '@persiana/contracts/customers';
import {
  resumeCampaignsJob,
  sendCampaignJob,
} from '@persiana/server/modules/campaigns/delivery/jobs';
import {
  blockCampaignMail,
  createCampaign,
  createSubscriber,
  startCampaign,
  waitForCampaign,
} from '../../support/campaigns';
import { getProfile } from '../../support/customers';
import { createProduct } from '../../support/products';
import { createPromotion } from '../../support/promotions';
import { confirmSale, waitForInvoice } from '../../support/sales';
import { createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';
import { signIn } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();

const listMessages = ({ email }) => server.standIns.mailbox.listMessages(email);
const getUnsubscribeUrl = (customer) =>
  listMessages(customer)[0].headers['List-Unsubscribe'].slice(1, -1);
const deliverCampaign = async (shop, overrides?) =>
  waitForCampaign(shop, await startCampaign(shop, overrides));

async function createAudience(subscriberCount = 1) {
  const shop = await createShop(server);
  return {
    shop,
    subscribers: await Promise.all(range(subscriberCount).map(() => createSubscriber(shop))),
  };
}

describe('a campaign', () => {
  test("carries the customer's name and the coupon", async () => {
    const { shop, subscribers } = await createAudience();
    await createPromotion(shop, { code: 'HOLA10' });
    await deliverCampaign(shop, { couponCode: 'hola10' });
    assert.match(
      listMessages(subscribers[0])[0].text,
      /^Hola, Lucía Fernández\s+Cupón HOLA10: 10\s?% de descuento/,
    );
  });

  test('with an expired coupon is refused', async () => {
    const { shop } = await createAudience();
    await createPromotion(shop, { code: 'VIEJO', endsAt: '2020-01-01T03:00:00.000Z' });
    const key = await createCampaign(shop, { couponCode: 'VIEJO' });
    assert.equal(
      (await shop.admin.expectRefusal(campaignsApi.sendCampaign, key)).code,
      'coupon_refused',
    );
  });

  test("is tested at the user's own address", async () => {
    const shop = await createShop(server);
    await shop.admin.call(campaignsApi.sendTestMessage, await createCampaign(shop));
    assert.equal(listMessages(shop.admin)[0].subject, '[Prueba] Novedades');
  });

  test('skips customers with no consent, no address or a repeated address', async () => {
    const { shop, subscribers } = await createAudience();
    await createSubscriber(shop, { hasOptedIn: false });
    await createSubscriber(shop, { email: null });
    await createSubscriber(shop, { email: subscribers[0].email });
    assert.deepEqual(await deliverCampaign(shop), {
      sentCount: 1,
      failedCount: 0,
      skippedCount: 3,
    });
  });

  test('skips a customer who opts out while it is being sent', async (testContext) => {
    const { shop, subscribers } = await createAudience(2);
    const mail = blockCampaignMail(server, testContext);
    const key = await startCampaign(shop);
    const firstAddress = await mail.waitForFirstAddress();
    const waiting = subscribers.find(({ email }) => email !== firstAddress);
    await shop.admin.call(customersApi.updateCustomer, {
      ...waiting,
      customerId: waiting.id,
      version: 0,
      hasOptedIn: false,
    });
    mail.release();
    assert.deepEqual(await waitForCampaign(shop, key), {
      sentCount: 1,
      failedCount: 0,
      skippedCount: 1,
    });
  });

  test('mails nobody twice, however often Send is pressed', async () => {
    const { shop, subscribers } = await createAudience(3);
    const key = await createCampaign(shop);
    await Promise.all(range(3).map(() => shop.admin.call(campaignsApi.sendCampaign, key)));
    await waitForCampaign(shop, key);
    await shop.admin.call(campaignsApi.sendCampaign, key);
    await waitForCampaign(shop, key);
    assert.deepEqual(
      subscribers.map((customer) => listMessages(customer).length),
      [1, 1, 1],
    );
  });

  test('left by a killed worker resumes without repeating the message in doubt', async () => {
    const { shop, subscribers } = await createAudience(2);
    const key = await createCampaign(shop);
    await server.pool.query(
      `WITH started AS (UPDATE campaigns SET status = 'sending', recipient_count = 2 WHERE id = $2)
       INSERT INTO campaign_recipients (business_id, campaign_id, customer_id, status, claimed_at)
       VALUES ($1, $2, $3, 'claimed', now() - interval '1 hour'), ($1, $2, $4, 'pending', NULL)`,
      [shop.businessId, key.campaignId, ...subscribers.map(({ id }) => id)],
    );
    await resumeCampaignsJob.run(server.runtime);
    assert.deepEqual(await waitForCampaign(shop, key), {
      sentCount: 1,
      failedCount: 1,
      skippedCount: 0,
    });
    assert.deepEqual(listMessages(subscribers[0]), []);
  });

  test('retries only its failed messages', async (testContext) => {
    const { shop, subscribers } = await createAudience(2);
    const { mock } = testContext.mock.method(server.standIns.mailbox, 'send');
    mock.mockImplementationOnce(() => Promise.reject(new Error('Mailbox unavailable')));
    const key = await startCampaign(shop);
    assert.equal((await waitForCampaign(shop, key)).failedCount, 1);
    await shop.admin.call(campaignsApi.retryCampaign, key);
    await waitForCampaign(shop, key);
    assert.deepEqual(
      subscribers.map((customer) => listMessages(customer).length),
      [1, 1],
    );
  });
});

describe('stopping a campaign', () => {
  /** Stops a campaign for three customers while its first message is at the mail server. */
  async function stopAfterFirstMessage(testContext, couponCode?) {
    const { shop, subscribers } = await createAudience(3);
    if (couponCode) await createPromotion(shop, { code: couponCode });
    const mail = blockCampaignMail(server, testContext);
    const key = await startCampaign(shop, { couponCode });
    await mail.waitForFirstAddress();
    await shop.admin.call(campaignsApi.stopCampaign, key);
    mail.release();
    await waitForFirstBatch(key);
    return { shop, subscribers, key };
  }

  function waitForFirstBatch({ campaignId }) {
    const statement = 'SELECT FROM campaigns WHERE id = $1 AND last_batch_at IS NOT NULL';
    return waitUntil(async () => (await server.pool.query(statement, [campaignId])).rowCount > 0);
  }

  test('mails nobody else, even if its job runs again', async (testContext) => {
    const { shop, subscribers, key } = await stopAfterFirstMessage(testContext);
    await sendCampaignJob.run(server.runtime, { ...key, businessId: shop.businessId });
    assert.equal(subscribers.flatMap(listMessages).length, 1);
  });

  test('is not undone by a repeated Send', async (testContext) => {
    const { shop, key } = await stopAfterFirstMessage(testContext);
    await shop.admin.call(campaignsApi.sendCampaign, key);
    assert.equal((await shop.admin.call(campaignsApi.getCampaign, key)).status, 'stopped');
  });

  async function resumeCampaign(shop, key) {
    await shop.admin.call(campaignsApi.resumeCampaign, key);
    return waitForCampaign(shop, key);
  }

  const hasMessage = (customer) => listMessages(customer).length > 0;

  function updateCustomer({ id }, column, value) {
    return server.pool.query(`UPDATE customers SET ${column} = $1 WHERE id = $2`, [value, id]);
  }

  test('and resuming it mails everyone once', async (testContext) => {
    const { shop, subscribers, key } = await stopAfterFirstMessage(testContext);
    await resumeCampaign(shop, key);
    assert.deepEqual(
      subscribers.map((customer) => listMessages(customer).length),
      [1, 1, 1],
    );
  });

  test('and resuming it skips a customer who opted out meanwhile', async (testContext) => {
    const { shop, subscribers, key } = await stopAfterFirstMessage(testContext);
    const pendingCustomer = subscribers.find((customer) => !hasMessage(customer));
    await updateCustomer(pendingCustomer, 'has_opted_in', false);
    await resumeCampaign(shop, key);
    assert.deepEqual(listMessages(pendingCustomer), []);
  });

  test('and resuming it skips a customer who took an address already mailed', async (testContext) => {
    const { shop, subscribers, key } = await stopAfterFirstMessage(testContext);
    const [[mailedCustomer], [pendingCustomer]] = partition(subscribers, hasMessage);
    await updateCustomer(pendingCustomer, 'email', mailedCustomer.email);
    await resumeCampaign(shop, key);
    assert.equal(listMessages(mailedCustomer).length, 1);
  });

  test('and resuming it is refused once its coupon has ended', async (testContext) => {
    const { shop, key } = await stopAfterFirstMessage(testContext, 'OTONO');
    await server.pool.query(
      "UPDATE promotions SET ends_at = now() - interval '1 day' WHERE business_id = $1",
      [shop.businessId],
    );
    const refusal = await shop.admin.expectRefusal(campaignsApi.resumeCampaign, key);
    assert.equal(refusal.code, 'coupon_refused');
  });

  test('is not undone by a retry of its failed messages', async (testContext) => {
    const { shop } = await createAudience(2);
    const mail = blockCampaignMail(server, testContext);
    const key = await startCampaign(shop);
    await mail.waitForFirstAddress();
    await shop.admin.call(campaignsApi.stopCampaign, key);
    server.standIns.switches.mail.mode = 'fail';
    mail.release();
    await waitForFirstBatch(key);
    const refusal = await shop.admin.expectRefusal(campaignsApi.retryCampaign, key);
    assert.equal(refusal.code, 'campaign_not_finished');
  });

  test('is the only state that can be resumed', async () => {
    const { shop } = await createAudience();
    const key = await createCampaign(shop);
    const refusal = await shop.admin.expectRefusal(campaignsApi.resumeCampaign, key);
    assert.equal(refusal.code, 'campaign_not_stopped');
  });

  test('is refused once it has finished', async () => {
    const { shop } = await createAudience();
    const key = await startCampaign(shop);
    await waitForCampaign(shop, key);
    const refusal = await shop.admin.expectRefusal(campaignsApi.stopCampaign, key);
    assert.equal(refusal.code, 'campaign_finished');
  });
});

test('more blocked campaigns than workers delay no sign-in code or invoice', async (testContext) => {
  const { shop } = await createAudience();
  const mail = blockCampaignMail(server, testContext);
  const keys = await Promise.all(range(8).map(() => startCampaign(shop)));
  await mail.waitForFirstAddress();

  await signIn(server);
  await waitForInvoice(shop, await confirmSale(shop, [await createProduct(shop)]));

  mail.release();
  await Promise.all(keys.map((key) => waitForCampaign(shop, key)));
});

describe('the unsubscribe link', () => {
  async function receiveCampaign() {
    const {
      shop,
      subscribers: [customer],
    } = await createAudience();
    await deliverCampaign(shop);
    const url = getUnsubscribeUrl(customer);
    const body = listMessages(customer)[0].headers['List-Unsubscribe-Post'];
    return { shop, customer, url, postOneClick: () => fetch(url, { method: 'POST', body }) };
  }

  test('changes nothing on a GET', async () => {
    const { shop, customer, url } = await receiveCampaign();
    assert.equal((await fetch(url)).status, 200);
    assert.equal((await getProfile(shop, customer)).hasOptedIn, true);
  });

  test('opts out every profile of that address on the one-click POST', async () => {
    const { shop, customer, postOneClick } = await receiveCampaign();
    await createSubscriber(shop, { email: customer.email });
    await postOneClick();
    assert.equal(
      (await shop.admin.call(campaignsApi.countSegment, { rules: {} })).reachableCount,
      0,
    );
  });

  test('is not reversed by an import', async () => {
    const { shop, customer, postOneClick } = await receiveCampaign();
    await postOneClick();
    await shop.admin.call(customerImportApi.importCustomers, {
      customers: [{ row: 2, name: customer.name, hasOptedIn: true }],
    });
    assert.equal((await getProfile(shop, customer)).hasOptedIn, false);
  });

  test('also holds for a new profile imported with that address', async () => {
    const { shop, customer, postOneClick } = await receiveCampaign();
    await postOneClick();
    await shop.admin.call(customerImportApi.importCustomers, {
      customers: [{ row: 2, name: 'Otro nombre', email: customer.email, hasOptedIn: true }],
    });
    assert.deepEqual(await shop.admin.call(campaignsApi.countSegment, { rules: {} }), {
      customerCount: 2,
      reachableCount: 0,
    });
  });

  test('is a 404 when its token is truncated', async () => {
    assert.equal((await fetch(`${server.url}/baja/0a1b2c`, { method: 'POST' })).status, 404);
  });
});
