import { businessApi } from '@persiana/contracts/business';
import { defineCommand } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { createBranch } from './createBranch';
import { setNegativeStockPolicy } from './setNegativeStockPolicy';

export { createBranch };
export { getBusinessProfile, parseBusinessRow } from './getBusinessProfile';
export { Branch, Business, User } from './models';

export const businessModule: ServerModule = {
  routes: [
    defineCommand(businessApi.setNegativeStockPolicy, setNegativeStockPolicy),
    defineCommand(businessApi.createBranch, createBranch),
  ],
};
