import { storeApi } from '@persiana/contracts/store';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { getStore, previewStore } from './getStore';
import { publishStore, unpublishStore } from './publishStore';
import { saveStoreDraft } from './saveStoreDraft';
import { setStoreDomain, verifyStoreDomain } from './storeDomain';

export const storeModule: ServerModule = {
  routes: [
    defineRoute(storeApi.getStore, getStore),
    defineRoute(storeApi.previewStore, previewStore),
    defineCommand(storeApi.saveStoreDraft, saveStoreDraft),
    defineCommand(storeApi.publishStore, publishStore),
    defineCommand(storeApi.unpublishStore, unpublishStore),
    defineCommand(storeApi.setStoreDomain, setStoreDomain),
    defineRoute(storeApi.verifyStoreDomain, verifyStoreDomain),
  ],
};
