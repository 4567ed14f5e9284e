/** The invitations sent to the signed-in user's address, whichever business sent them. */
import { Op } from 'sequelize';
import type { OwnInvitation } from '@persiana/contracts/team';
import { runTransaction } from '../../db/runTransaction';
import { createScope, queryRows, type TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { createConflictError, createNotFoundError } from '../../http/errors';
import type { Reply, SignedInContext } from '../../http/route';
import { recordAudit } from '../audit';
import { User } from '../business';
import { cancelInvitation } from './cancelInvitation';
import { findLeaveRefusal, leaveBusiness } from './leaveBusiness';
import { applyMembership, snapshotMember } from './membership';
import { Invitation } from './models';

const WITHDRAWN_MESSAGE = 'Esa invitación venció o fue cancelada.';

async function getOwnInvitation({ session }: SignedInContext, id: string): Promise<Invitation> {
  const invitation = await Invitation.findOne({
    where: { id, email: session.user.email, expiresAt: { [Op.gt]: new Date() } },
  });
  if (!invitation) throw createNotFoundError(WITHDRAWN_MESSAGE);
  return invitation;
}

/** The session's user, or the one that replaces it when it has to leave a business first. */
async function resolveJoiningUser(scope: TransactionScope, { session }: SignedInContext) {
  const user = await User.findOne({
    where: { id: session.user.id, isActive: true },
    transaction: scope.transaction,
    lock: true,
  });
  if (!user) throw createConflictError('user_replaced', 'Ya aceptaste una invitación.');
  if (!user.businessId) return user;
  const formerScope = { ...scope.enterBusiness(user.businessId), userId: user.id };
  return leaveBusiness(formerScope, user, session.sessionId);
}

export async function listOwnInvitations({ runtime, session }: SignedInContext) {
  const items = await queryRows<Reply<OwnInvitation>>(
    runtime.sequelize,
    sql`
      SELECT i.id, i.membership ->> 'role' AS role, i.expires_at, b.name AS business_name
      FROM invitations i JOIN businesses b ON b.id = i.business_id
      WHERE i.email = ${session.user.email} AND i.expires_at > now()
      ORDER BY i.id DESC LIMIT 20`,
  );
  if (items.length === 0 || !session.business) return { items, refusal: null };
  const scope = createScope(runtime, session.business.id, session.user.id);
  return { items, refusal: await findLeaveRefusal(scope) };
}

export async function acceptInvitation(
  context: SignedInContext,
  { invitationId }: { invitationId: string },
) {
  const { businessId, membership } = await getOwnInvitation(context, invitationId);
  return runTransaction(createScope(context.runtime, businessId), async (scope) => {
    const { transaction } = scope;
    if ((await Invitation.destroy({ where: { id: invitationId }, transaction })) === 0)
      throw createNotFoundError(WITHDRAWN_MESSAGE);

    const user = await resolveJoiningUser(scope, context);
    await applyMembership(scope, user, membership);
    const after = await snapshotMember(scope, user);
    await recordAudit({ ...scope, userId: user.id }, [
      { action: 'create', entity: 'user', entityId: user.id, label: user.name, after },
    ]);
    return {};
  });
}

export async function declineInvitation(
  context: SignedInContext,
  { invitationId }: { invitationId: string },
) {
  const { businessId } = await getOwnInvitation(context, invitationId);
  return runTransaction(createScope(context.runtime, businessId), (scope) =>
    cancelInvitation(scope, { invitationId }),
  );
}
