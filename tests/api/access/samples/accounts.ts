import { getPresetPeriod } from '@persiana/domain/periods';
import * as accounts from '../../../support/accounts';
import { createCustomer } from '../../../support/customers';
import { createPriceList } from '../../../support/prices';
import { generateEmail } from '../../../support/users';
import { defineBranchSample, defineBusinessSample } from '../sample';

function buildCustomerInput(buildFields = () => ({})) {
  return async ({ shop }) => ({
    customerId: (await createCustomer(shop)).id,
    ...(await buildFields(shop)),
  });
}

async function buildCollectionKey({ shop }) {
  return { collectionId: await accounts.collectPayment(shop, await createCustomer(shop)) };
}

export const listAccountEntries = defineBusinessSample(buildCustomerInput());
export const setAccountTerms = defineBusinessSample(
  buildCustomerInput(async (shop) => {
    shop.customerPriceList ??= await createPriceList(shop);
    return { version: 0, creditLimit: 100_000, priceListId: shop.customerPriceList.id };
  }),
);
export const adjustAccount = defineBusinessSample(
  buildCustomerInput(() => ({ kind: 'charge', amount: 100_000, note: 'Cuaderno' })),
);
export const collectPayment = defineBranchSample(async ({ shop }) =>
  accounts.buildPayment(shop, await createCustomer(shop)),
);
export const getCollection = defineBranchSample(buildCollectionKey);
export const voidCollection = defineBranchSample(buildCollectionKey);
export const getStatement = defineBusinessSample(
  buildCustomerInput(() => getPresetPeriod('today')),
);
export const emailStatement = defineBranchSample(
  buildCustomerInput(({ branchId }) => ({
    branchId,
    email: generateEmail(),
    ...getPresetPeriod('today'),
  })),
);
export const getDebtSummary = defineBusinessSample();
export const listDebtors = defineBusinessSample();
