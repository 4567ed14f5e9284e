import { customersApi } from '@persiana/contracts/customers';
import { defineCommand } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { MERGE_CHECKS } from './checks';
import { mergeCustomers } from './mergeCustomers';

/** Apart from `customers`, because it calls modules that depend on that one. */
export const customerMergeModule: ServerModule = {
  routes: [defineCommand(customersApi.mergeCustomers, mergeCustomers)],
  checks: MERGE_CHECKS,
};
