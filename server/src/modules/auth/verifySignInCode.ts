import { addDays } from 'date-fns';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { queryRows } from '../../db/scope';
import { sql } from '../../db/sql';
import { createUnauthorizedError } from '../../http/errors';
import { consumeRateLimit, resetRateLimit } from '../../http/rateLimit';
import type { PublicContext } from '../../http/route';
import type { Runtime } from '../../runtime';
import { User } from '../business';
import {
  CHECKS_PER_IP,
  CODES_PER_ADDRESS,
  generateToken,
  hashSignInCode,
  hashToken,
  MAX_CODE_ATTEMPTS,
  SESSION_LIFETIME_DAYS,
} from './credentials';
import { ensureAuthId } from './ensureAuthId';
import { describeSession, findSessionByToken } from './findSessionByToken';
import { SignInCode, UserSession } from './models';

const MAX_USER_AGENT_LENGTH = 300;

/** Runs outside a transaction, because a wrong attempt must stay counted. */
async function consumeCode(runtime: Runtime, email: string, code: string): Promise<void> {
  const usableCodes = await queryRows(
    runtime.sequelize,
    sql`
      UPDATE sign_in_codes SET attempt_count = attempt_count + 1
      WHERE email = ${email} AND expires_at > now() AND attempt_count < ${MAX_CODE_ATTEMPTS}
      RETURNING email`,
  );
  if (usableCodes.length === 0) {
    throw new RuleViolation('code_expired', 'Ese código ya no sirve. Pedí uno nuevo.', 'code');
  }
  const where = { email, codeHash: hashSignInCode(email, code) };
  if ((await SignInCode.destroy({ where })) === 0) {
    throw new RuleViolation('code_mismatch', 'El código no coincide. Revisá el correo.', 'code');
  }
}

export async function verifySignInCode(
  { runtime, ipAddress, userAgent }: PublicContext,
  { email, code }: { email: string; code: string },
) {
  await consumeRateLimit(runtime, CHECKS_PER_IP, ipAddress);
  await consumeCode(runtime, email, code);
  await resetRateLimit(runtime, CODES_PER_ADDRESS, email);

  const authId = await ensureAuthId(email);
  const [user] = await User.findCreateFind({
    where: { authId, isActive: true },
    defaults: { authId, email, name: email, role: 'admin', businessId: null },
  });
  const token = generateToken();
  await UserSession.create({
    userId: user.id,
    tokenHash: hashToken(token),
    userAgent: userAgent.slice(0, MAX_USER_AGENT_LENGTH),
    expiresAt: addDays(new Date(), SESSION_LIFETIME_DAYS),
  });

  const session = await findSessionByToken(runtime, token);
  if (!session) throw createUnauthorizedError();
  return { token, ...describeSession(session) };
}
