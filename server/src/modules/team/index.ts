import { teamApi } from '@persiana/contracts/team';
import { defineCommand, defineRoute, defineSignedInRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { cancelInvitation } from './cancelInvitation';
import { getTeam } from './getTeam';
import { inviteMember, sendInvitationJob } from './inviteMember';
import { listColleagues } from './listColleagues';
import { acceptInvitation, declineInvitation, listOwnInvitations } from './ownInvitations';
import { updateMember } from './updateMember';

export const teamModule: ServerModule = {
  routes: [
    defineRoute(teamApi.getTeam, getTeam),
    defineRoute(teamApi.listColleagues, listColleagues),
    defineCommand(teamApi.inviteMember, inviteMember),
    defineCommand(teamApi.cancelInvitation, cancelInvitation),
    defineCommand(teamApi.updateMember, updateMember),
    defineSignedInRoute(teamApi.listOwnInvitations, listOwnInvitations),
    defineSignedInRoute(teamApi.acceptInvitation, acceptInvitation),
    defineSignedInRoute(teamApi.declineInvitation, declineInvitation),
  ],
  jobs: [sendInvitationJob],
};
