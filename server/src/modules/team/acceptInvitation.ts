import { Op } from 'sequelize';
import type { teamApi } from '@persiana/contracts/team';
import { runTransaction } from '../../db/runTransaction';
import { createScope, queryRows } from '../../db/scope';
import { sql } from '../../db/sql';
import { createConflictError, createNotFoundError } from '../../http/errors';
import type { ReplyOf, SignedInContext } from '../../http/route';
import { recordAudit } from '../audit';
import { User } from '../business';
import { applyMembership, snapshotMember } from './membership';
import { Invitation } from './models';

const WITHDRAWN_MESSAGE = 'Esa invitación venció o fue cancelada.';

export async function listOwnInvitations({ runtime, session }: SignedInContext) {
  const items = await queryRows<ReplyOf<typeof teamApi.listOwnInvitations>['items'][number]>(
    runtime.sequelize,
    sql`
      SELECT i.id, i.membership ->> 'role' AS role, i.expires_at, b.name AS business_name
      FROM invitations i JOIN businesses b ON b.id = i.business_id
      WHERE i.email = ${session.user.email} AND i.expires_at > now()
      ORDER BY i.id DESC LIMIT 20`,
  );
  return { items };
}

export async function acceptInvitation(
  { runtime, session }: SignedInContext,
  { invitationId }: { invitationId: string },
) {
  const where = { id: invitationId, email: session.user.email, expiresAt: { [Op.gt]: new Date() } };
  const invitation = await Invitation.findOne({ where });
  if (!invitation) throw createNotFoundError(WITHDRAWN_MESSAGE);

  return runTransaction(
    createScope(runtime, invitation.businessId, session.user.id),
    async (scope) => {
      const { transaction } = scope;
      const user = await User.findByPk(session.user.id, {
        transaction,
        lock: true,
        rejectOnEmpty: true,
      });
      if (user.businessId)
        throw createConflictError('business_exists', 'Tu cuenta ya pertenece a un comercio.');
      if ((await Invitation.destroy({ where, transaction })) === 0)
        throw createNotFoundError(WITHDRAWN_MESSAGE);

      await applyMembership(scope, user, invitation.membership);
      const after = await snapshotMember(scope, user);
      await recordAudit(scope, [
        { action: 'create', entity: 'user', entityId: user.id, label: user.name, after },
      ]);
      return {};
    },
  );
}
