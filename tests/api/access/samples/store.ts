import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { storeApi } from '@persiana/contracts/store';
import { uploadPicture } from '../../../support/images';
import { claimDomain, saveDraft } from '../../../support/store';
import { defineBusinessSample } from '../sample';

const generateDomain = () => `${randomUUID()}.localhost`;

export const getStore = defineBusinessSample();
export const previewStore = defineBusinessSample();
export const unpublishStore = defineBusinessSample();
export const setStoreDomain = defineBusinessSample(() => ({ domain: generateDomain() }));
export const publishStore = defineBusinessSample(({ shop }) =>
  saveDraft(shop, { slug: shop.cuit }),
);

export const saveStoreDraft = defineBusinessSample(async ({ shop }) => {
  const store = await shop.admin.call(storeApi.getStore);
  store.draft.logoImageId = await uploadPicture(shop);
  return pick(store, ['version', 'draft']);
});

export const verifyStoreDomain = defineBusinessSample(async ({ shop }) => {
  await shop.server.standIns.domain.createTxtRecord(await claimDomain(shop, generateDomain()));
  return {};
});
