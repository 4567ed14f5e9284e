import { teamApi } from '@persiana/contracts/team';
import { generateEmail } from './users';

export function buildInvitation(shop, overrides = {}) {
  const assignments = [{ branchId: shop.branchId }];
  return {
    email: generateEmail(),
    name: 'Luz Invitada',
    role: 'cashier',
    assignments,
    ...overrides,
  };
}

/** The input of `updateMember` for a user's present state with `changes` applied. */
export async function buildMemberUpdate(shop, user, changes = {}) {
  const { members } = await shop.admin.call(teamApi.getTeam);
  const { id: userId, ...member } = members.find(({ id }) => id === user.id);
  return { ...member, userId, ...changes };
}

export async function updateMember(shop, user, changes) {
  await shop.admin.call(teamApi.updateMember, await buildMemberUpdate(shop, user, changes));
}
