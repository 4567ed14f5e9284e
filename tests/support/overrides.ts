import { overridesApi } from '@persiana/contracts/overrides';

export const TEST_PIN = '482915';

export function setPin(manager, pin = TEST_PIN) {
  return manager.call(overridesApi.setPin, { pin, repeatedPin: pin });
}

/** The id of an override for `actions`, granted to `user` by the shop's administrator. */
export async function grantOverride(shop, user, actions, branchId = shop.branchId) {
  shop.pinSetup ??= setPin(shop.admin);
  await shop.pinSetup;
  const request = { branchId, managerId: shop.admin.id, pin: TEST_PIN, actions };
  return (await user.call(overridesApi.grantOverride, request)).overrideId;
}
