import { lockOwnedRow } from '../../db/model';
import type { CommandContext } from '../../http/context';
import { recordAudit } from '../audit';
import { Invitation } from './models';

export async function cancelInvitation(
  context: CommandContext,
  { invitationId }: { invitationId: string },
) {
  const invitation = await lockOwnedRow(context, Invitation, invitationId);
  await invitation.destroy({ transaction: context.transaction });
  const { email, membership } = invitation;
  await recordAudit(context, [
    {
      action: 'delete',
      entity: 'invitation',
      entityId: invitationId,
      label: membership.name,
      before: { email },
    },
  ]);
  context.publish('team');
  return {};
}
