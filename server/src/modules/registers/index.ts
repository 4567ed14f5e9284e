import { registersApi } from '@persiana/contracts/registers';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { getCurrentRegister } from './getCurrentRegister';
import { openRegister } from './openRegister';

export { lockOpenRegister } from './lockOpenRegister';
export { moveMoney } from './moveMoney';

export const registersModule: ServerModule = {
  routes: [
    defineRoute(registersApi.getCurrentRegister, getCurrentRegister),
    defineCommand(registersApi.openRegister, openRegister),
  ],
};
