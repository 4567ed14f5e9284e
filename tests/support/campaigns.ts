import { EventEmitter, once } from 'node:events';
import { campaignsApi } from '@persiana/contracts/campaigns';
import { createCustomer } from './customers';
import { generateEmail } from './users';
import { waitUntil } from './waitUntil';

export const CAMPAIGN_INPUT = { subject: 'Novedades', body: 'Hola, {nombre}', rules: {} };

export function createSubscriber(shop, overrides = {}) {
  return createCustomer(shop, { email: generateEmail(), hasOptedIn: true, ...overrides });
}

/** Resolves with `{ campaignId }`. */
export async function createCampaign(shop, overrides = {}) {
  const { id } = await shop.admin.call(campaignsApi.createCampaign, {
    ...CAMPAIGN_INPUT,
    ...overrides,
  });
  return { campaignId: id };
}

/** Resolves with the counts of the campaign once it has finished. */
export async function waitForCampaign(shop, key) {
  const { sentCount, failedCount, skippedCount } = await waitUntil(async () => {
    const campaign = await shop.admin.call(campaignsApi.getCampaign, key);
    return campaign.status === 'sent' && campaign;
  });
  return { sentCount, failedCount, skippedCount };
}

export async function startCampaign(shop, overrides = {}) {
  const key = await createCampaign(shop, overrides);
  await shop.admin.call(campaignsApi.sendCampaign, key);
  return key;
}

/** Blocks campaign messages at the mail server until `release` is called or the test ends. */
export function blockCampaignMail(server, testContext) {
  const { mailbox } = server.standIns;
  const { send } = mailbox;
  const emitter = new EventEmitter();
  const released = once(emitter, 'release');
  const blockedAddresses = [];
  const release = () => void emitter.emit('release');
  testContext.after(release);
  testContext.mock.method(mailbox, 'send', async (message) => {
    if (message.headers?.['List-Unsubscribe']) {
      blockedAddresses.push(message.to);
      await released;
    }
    await send(message);
  });
  return { release, waitForFirstAddress: () => waitUntil(() => blockedAddresses[0]) };
}
