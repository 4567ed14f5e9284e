/** A user's own sign-ins. */
import Bowser from 'bowser';
import { compact } from 'es-toolkit';
import { Op } from 'sequelize';
import type { TransactionScope } from '../../db/scope';
import type { CommandContext, RequestContext } from '../../http/context';
import { createNotFoundError } from '../../http/errors';
import { UserSession } from './models';

function describeDevice(userAgent: string): string {
  // React Native sends the user agent of the platform's HTTP library.
  if (userAgent.includes('okhttp')) return 'App en Android';
  if (userAgent.includes('CFNetwork')) return 'App en iPhone o iPad';
  const parsed = userAgent ? Bowser.parse(userAgent) : null;
  return compact([parsed?.browser.name, parsed?.os.name]).join(' en ') || 'Otro dispositivo';
}

export async function listSessions({ userId, sessionId }: RequestContext) {
  const sessions = await UserSession.findAll({
    where: { userId, expiresAt: { [Op.gt]: new Date() } },
    order: [['id', 'DESC']],
  });
  return {
    items: sessions.map(({ id, userAgent, createdAt }) => ({
      id,
      createdAt,
      device: describeDevice(userAgent),
      isCurrent: id === sessionId,
    })),
  };
}

export async function revokeSession(context: CommandContext, { sessionId }: { sessionId: string }) {
  const { userId, transaction } = context;
  const deletedCount = await UserSession.destroy({ where: { id: sessionId, userId }, transaction });
  if (deletedCount === 0) throw createNotFoundError('Esa sesión ya estaba cerrada.');
  context.publish('team');
  return {};
}

export async function reassignSession(
  { transaction }: TransactionScope,
  sessionId: string,
  userId: string,
) {
  await UserSession.update({ userId }, { where: { id: sessionId }, transaction });
}

export async function revokeUserSessions({ transaction }: TransactionScope, userId: string) {
  await UserSession.destroy({ where: { userId }, transaction });
}
