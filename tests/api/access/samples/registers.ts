import { defineBranchSample } from '../sample';

export const getCurrentRegister = defineBranchSample();

export const openRegister = defineBranchSample(async ({ shop, user }) => {
  await shop.server.pool.query("UPDATE registers SET status = 'closed' WHERE user_id = $1", [
    user.id,
  ]);
  return { branchId: shop.branchId, openingFloat: 0 };
});
