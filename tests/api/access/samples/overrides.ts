import { setPin as storePin, TEST_PIN } from '../../../support/overrides';
import { defineBranchSample, defineBusinessSample } from '../sample';

export const listManagers = defineBranchSample();

export const grantOverride = defineBranchSample(async ({ shop }) => {
  await storePin(shop.admin);
  return { branchId: shop.branchId, managerId: shop.admin.id, pin: TEST_PIN, actions: ['return'] };
});

export const setPin = defineBusinessSample(() => ({ pin: TEST_PIN, repeatedPin: TEST_PIN }));

export const resetPin = defineBusinessSample(({ shop }) => ({ managerId: shop.admin.id }));
