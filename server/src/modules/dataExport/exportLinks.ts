/** A link lets the browser or the phone stream the archive to disk, which a bearer header would not. */
import { hash, randomBytes } from 'node:crypto';
import { queryRows } from '../../db/scope';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { createNotFoundError } from '../../http/errors';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit';
import type { Runtime } from '../../runtime';
import { recordAudit } from '../audit';

export const EXPORT_PATH = '/business/exports';

const EXPORTS_PER_BUSINESS: RateLimit = { name: 'export', maxAttempts: 3, windowSeconds: 3600 };

export async function createExportLink(context: CommandContext) {
  const { business } = context;
  await consumeRateLimit(context.runtime, EXPORTS_PER_BUSINESS, business.id);
  const token = randomBytes(32).toString('base64url');
  await context.execute(sql`
    INSERT INTO export_links (business_id, token_hash, expires_at)
    VALUES (${business.id}, ${hash('sha256', token)}, now() + interval '1 minute')
    ON CONFLICT (business_id)
      DO UPDATE SET token_hash = excluded.token_hash, expires_at = excluded.expires_at`);
  await recordAudit(context, [
    { action: 'export', entity: 'business', entityId: business.id, label: business.name },
  ]);
  return { path: `${EXPORT_PATH}/${token}` };
}

/** Resolves with the id of the link's business. */
export async function consumeExportLink(runtime: Runtime, token: string): Promise<string> {
  const [link] = await queryRows<{ businessId: string }>(
    runtime.sequelize,
    sql`
      DELETE FROM export_links WHERE token_hash = ${hash('sha256', token)} AND expires_at > now()
      RETURNING business_id`,
  );
  if (!link)
    throw createNotFoundError('El enlace venció. Pedí la descarga de nuevo desde Ajustes.');
  return link.businessId;
}
