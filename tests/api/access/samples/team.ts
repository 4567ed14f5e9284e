import { teamApi } from '@persiana/contracts/team';
import { addMember } from '../../../support/shop';
import { buildInvitation, buildMemberUpdate } from '../../../support/team';
import { signIn } from '../../../support/users';
import { defineBranchSample, defineBusinessSample } from '../sample';

async function createInvitation(shop, overrides?) {
  const { id } = await shop.admin.call(teamApi.inviteMember, buildInvitation(shop, overrides));
  return { invitationId: id };
}

export const getTeam = defineBusinessSample();

export const listColleagues = defineBranchSample();

export const inviteMember = defineBranchSample(({ shop }) => buildInvitation(shop));

export const cancelInvitation = defineBusinessSample(({ shop }) => createInvitation(shop));

export const updateMember = defineBranchSample(async ({ shop }) =>
  buildMemberUpdate(shop, await addMember(shop, 'cashier')),
);

export const listOwnInvitations = defineBusinessSample();

export const acceptInvitation = defineBusinessSample(
  ({ shop, user }) => createInvitation(shop, { email: user.email }),
  { createUser: (shop) => signIn(shop.server) },
);

export const declineInvitation = acceptInvitation;
