import { lockOwnedRow } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { recordAudit } from '../audit';
import { Invitation } from './models';
import { notifyInvitees } from './notifyInvitees';

export async function cancelInvitation(
  scope: TransactionScope,
  { invitationId }: { invitationId: string },
) {
  const invitation = await lockOwnedRow(scope, Invitation, invitationId);
  await invitation.destroy({ transaction: scope.transaction });
  const { email, membership } = invitation;
  await recordAudit(scope, [
    {
      action: 'delete',
      entity: 'invitation',
      entityId: invitationId,
      label: membership.name,
      before: { email },
    },
  ]);
  scope.publish('team');
  await notifyInvitees(scope, [email]);
  return {};
}
