import { registersApi } from '@persiana/contracts/registers';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { approveRegister } from './approveRegister';
import { REGISTER_CHECKS } from './checks';
import { closeRegister } from './closeRegister';
import { getCurrentRegister } from './getCurrentRegister';
import { getRegister } from './getRegister';
import { listRegisters } from './listRegisters';
import { moveCash } from './moveCash';
import { openRegister } from './openRegister';

export { buildDrawerCheck } from './buildDrawerCheck';
export { assertDrawerCovers, getExpectedAmounts } from './expectedAmounts';
export { findOpenRegisterId, lockOpenRegister } from './lockOpenRegister';
export { lockRegister } from './lockRegister';
export { moveMoney } from './moveMoney';
export { recomputeClosedRegister } from './recomputeClosedRegister';

export const registersModule: ServerModule = {
  routes: [
    defineRoute(registersApi.getCurrentRegister, getCurrentRegister),
    defineRoute(registersApi.listRegisters, listRegisters),
    defineRoute(registersApi.getRegister, getRegister),
    defineCommand(registersApi.openRegister, openRegister),
    defineCommand(registersApi.moveCash, moveCash),
    defineCommand(registersApi.closeRegister, closeRegister),
    defineCommand(registersApi.approveRegister, approveRegister),
  ],
  checks: REGISTER_CHECKS,
};
