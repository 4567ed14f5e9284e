/** Someone who created a business by mistake may abandon it, as long as it was never used. */
import type { Scope, TransactionScope } from '../../db/scope';
import { join, sql, type Sql } from '../../db/sql';
import { createConflictError } from '../../http/errors';
import { recordAudit } from '../audit';
import { reassignSession, revokeUserSessions } from '../auth';
import { getBusinessProfile, User } from '../business';
import { notifyInvitees } from './notifyInvitees';

const OTHER_ADDRESS_REMEDY = 'que te inviten con otro correo';

async function hasRecords(scope: Scope, records: Sql): Promise<boolean> {
  return (await scope.query(sql`SELECT 1 FROM ${records} LIMIT 1`)).length > 0;
}

/** What the business has that others may rely on, in the user's words. */
async function listBusinessActivity(scope: Scope): Promise<string[]> {
  const isOwned = sql`business_id = ${scope.businessId}`;
  const recordsByLabel = {
    ventas: sql`sales WHERE ${isOwned}`,
    comprobantes: sql`documents WHERE ${isOwned}`,
    pedidos: sql`orders WHERE ${isOwned}`,
    'cuentas corrientes': sql`account_entries WHERE ${isOwned}`,
    'una tienda publicada': sql`stores WHERE ${isOwned} AND published IS NOT NULL`,
    'un perfil mayorista': sql`supplier_profiles WHERE ${isOwned}`,
    'proveedores afiliados': sql`affiliations WHERE reseller_id = ${scope.businessId}`,
  };
  const queries = Object.entries(recordsByLabel).map(
    ([label, records]) => sql`SELECT ${label}::text AS label WHERE EXISTS (SELECT FROM ${records})`,
  );
  const rows = await scope.query<{ label: string }>(join(queries, ' UNION ALL '));
  return rows.map(({ label }) => label);
}

/** Why `scope.userId` cannot leave the business and what to do about it. Null when they can. */
export async function findLeaveRefusal(scope: Scope): Promise<string | null> {
  const isOwned = sql`business_id = ${scope.businessId}`;
  const { name } = await getBusinessProfile(scope);
  if (
    await hasRecords(scope, sql`users WHERE ${isOwned} AND is_active AND id <> ${scope.userId}`)
  ) {
    return `Tu correo ya es parte del equipo de «${name}». Pedí que un administrador desactive tu usuario, o ${OTHER_ADDRESS_REMEDY}.`;
  }
  const activity = await listBusinessActivity(scope);
  if (activity.length > 0) {
    return `No podés dejar «${name}» porque tiene ${new Intl.ListFormat('es').format(activity)}. Pedí ${OTHER_ADDRESS_REMEDY}.`;
  }
  // A device may hold unsent sales of an open register.
  if (await hasRecords(scope, sql`registers WHERE ${isOwned} AND status = 'open'`)) {
    return `Tenés una caja abierta en «${name}». Cerrala para poder aceptar la invitación.`;
  }
  return null;
}

/** Deactivates the locked `user`, and moves `sessionId` to a new user that has no business. */
export async function leaveBusiness(
  scope: TransactionScope,
  user: User,
  sessionId: string,
): Promise<User> {
  const { businessId, transaction } = scope;
  // Before the check, so that nobody can join between the check and the commit.
  const withdrawnInvitations = await scope.query<{ email: string }>(
    sql`DELETE FROM invitations WHERE business_id = ${businessId} RETURNING email`,
  );
  await notifyInvitees(
    scope,
    withdrawnInvitations.map(({ email }) => email),
  );
  const refusal = await findLeaveRefusal(scope);
  if (refusal) throw createConflictError('business_in_use', refusal);

  const { id, authId, email, name, role, version } = user;
  await user.update({ isActive: false, version: version + 1 }, { transaction });
  await recordAudit(scope, [
    {
      action: 'update',
      entity: 'user',
      entityId: id,
      label: name,
      before: { isActive: true },
      after: { isActive: false },
    },
  ]);
  scope.publish('team');

  const newUser = await User.create(
    { authId, email, name, role, businessId: null },
    { transaction },
  );
  await reassignSession(scope, sessionId, newUser.id);
  await revokeUserSessions(scope, id);
  return newUser;
}
