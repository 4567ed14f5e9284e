import { createCustomer } from '../../../support/customers';
import { grantOverride } from '../../../support/overrides';
import { defineBranchSample, defineBusinessSample } from '../sample';

function defineCustomerSample(fields = {}) {
  return defineBusinessSample(async ({ shop }) => ({
    customerId: (await createCustomer(shop)).id,
    ...fields,
  }));
}

const createCustomerSample = defineBusinessSample(() => ({ name: 'Rosa Díaz' }));
export { createCustomerSample as createCustomer };

export const listCustomers = defineBusinessSample();
export const listCustomerChanges = defineBusinessSample();
export const listCustomerTags = defineBusinessSample();
export const listDuplicateCustomers = defineBusinessSample(() => ({ name: 'Rosa Díaz' }));
export const getCustomer = defineCustomerSample();
export const listCustomerPurchases = defineCustomerSample();
export const updateCustomer = defineCustomerSample({ version: 0, name: 'Rosa Díaz' });
export const setCustomerArchived = defineCustomerSample({ isArchived: true });

export const findReturnablePurchases = defineBranchSample(async ({ shop, user }) => ({
  customerId: (await createCustomer(shop)).id,
  branchId: shop.branchId,
  overrideId: user === shop.admin ? null : await grantOverride(shop, user, ['purchaseLookup']),
}));

export const mergeCustomers = defineBusinessSample(async ({ shop }) => ({
  customerId: (await createCustomer(shop)).id,
  duplicateId: (await createCustomer(shop)).id,
}));
