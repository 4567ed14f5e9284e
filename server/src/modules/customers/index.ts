import { customersApi } from '@persiana/contracts/customers';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { ACCOUNT_CHECKS } from './accounts/checks';
import { createCustomer } from './createCustomer';
import { getCustomerProfile } from './getCustomerProfile';
import { listCustomerPurchases } from './listCustomerPurchases';
import { listCustomerChanges, listCustomers, listCustomerTags } from './listCustomers';
import { listDuplicateCustomers } from './listDuplicateCustomers';
import { setCustomerArchived } from './setCustomerArchived';
import { updateCustomer } from './updateCustomer';

export { postAccountEntry } from './accounts/postAccountEntry';
export { toBuyer } from './customerRows';
export { findOrCreateCustomer } from './findOrCreateCustomer';
export { getCustomer } from './getCustomer';

export const customersModule: ServerModule = {
  routes: [
    defineRoute(customersApi.listCustomers, listCustomers),
    defineRoute(customersApi.listCustomerChanges, listCustomerChanges),
    defineRoute(customersApi.listCustomerTags, listCustomerTags),
    defineRoute(customersApi.listDuplicateCustomers, listDuplicateCustomers),
    defineRoute(customersApi.getCustomer, getCustomerProfile),
    defineRoute(customersApi.listCustomerPurchases, listCustomerPurchases),
    defineCommand(customersApi.createCustomer, createCustomer),
    defineCommand(customersApi.updateCustomer, updateCustomer),
    defineCommand(customersApi.setCustomerArchived, setCustomerArchived),
  ],
  checks: ACCOUNT_CHECKS,
};
