import { businessApi } from '@persiana/contracts/business';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { createBranch } from './createBranch';
import { listBranches } from './listBranches';
import { setBranchArchived } from './setBranchArchived';
import { updateBranch } from './updateBranch';
import { lockBusiness, updateBusiness } from './updateBusiness';

export { createBranch, lockBusiness, updateBusiness };
export { assertBranchIsActive } from './assertBranchIsActive';
export { UNRECEIVED_SUPPLIER_ORDERS } from './unreceivedSupplierOrders';
export { getBusinessProfile, parseBusinessRow } from './getBusinessProfile';
export { Branch, Business, User } from './models';
export { saveBranchChanges } from './saveBranchChanges';

export const businessModule: ServerModule = {
  routes: [
    defineCommand(businessApi.setNegativeStockPolicy, updateBusiness),
    defineCommand(businessApi.updateBusinessSettings, updateBusiness),
    defineRoute(businessApi.listBranches, listBranches),
    defineCommand(businessApi.updateBranch, updateBranch),
    defineCommand(businessApi.createBranch, createBranch),
    defineCommand(businessApi.setBranchArchived, setBranchArchived),
  ],
};
