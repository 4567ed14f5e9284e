import { overridesApi } from '@persiana/contracts/overrides';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { grantOverride } from './grantOverride';
import { listManagers } from './listManagers';
import { resetPin } from './resetPin';
import { setPin } from './setPin';

export { verifyOverride } from './verifyOverride';

export const overridesModule: ServerModule = {
  routes: [
    defineRoute(overridesApi.listManagers, listManagers),
    defineRoute(overridesApi.grantOverride, grantOverride),
    defineCommand(overridesApi.setPin, setPin),
    defineCommand(overridesApi.resetPin, resetPin),
  ],
};
