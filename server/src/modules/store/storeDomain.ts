import { isIPv4 } from 'node:net';
import { Op } from 'sequelize';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { runTransaction } from '../../db/runTransaction';
import type { Scope } from '../../db/scope';
import type { CommandContext, RequestContext } from '../../http/context';
import { createConflictError, HttpError } from '../../http/errors';
import type { OwnershipRecord } from '../../integrations/domainVerifier';
import { Store } from './models';
import { ensureStore, recordStoreChange } from './storeRow';

function getServerHost({ runtime }: Scope): string {
  return new URL(runtime.publicUrl).hostname;
}

/** Its value names the store, so one business's record proves nothing for another. */
function getOwnershipRecord(store: Store, domain: string): OwnershipRecord {
  return { name: `_persiana.${domain}`, value: `persiana-store=${store.id}` };
}

export function listDnsRecords(scope: Scope, store: Store, domain: string) {
  const serverHost = getServerHost(scope);
  return [
    { type: 'TXT', ...getOwnershipRecord(store, domain) } as const,
    { type: isIPv4(serverHost) ? 'A' : 'CNAME', name: domain, value: serverHost } as const,
  ];
}

async function assertDomainIsFree(scope: Scope, domain: string): Promise<void> {
  const { businessId, transaction } = scope;
  const where = { domain, isDomainVerified: true, businessId: { [Op.ne]: businessId } };
  if (domain === getServerHost(scope) || (await Store.findOne({ where, transaction }))) {
    throw new RuleViolation('domain_taken', 'Ese dominio ya está en uso.', 'domain');
  }
}

export async function setStoreDomain(
  context: CommandContext,
  { domain }: { domain: string | null },
) {
  const store = await ensureStore(context);
  if (domain === store.domain) return {};
  if (domain) await assertDomainIsFree(context, domain);
  const label = domain ? `Dominio ${domain} agregado` : `Dominio ${store.domain} quitado`;
  await store.update({ domain, isDomainVerified: false }, { transaction: context.transaction });
  await recordStoreChange(context, store, label);
  return {};
}

async function assertOwnership({ runtime }: Scope, record: OwnershipRecord): Promise<void> {
  const isOwned = await runtime.services.domain.verifyOwnership(record).catch((err: unknown) => {
    runtime.logger.warn({ err }, 'DNS lookup failed');
    throw new HttpError(
      422,
      'dns_unavailable',
      'No pudimos consultar el DNS. Probá de nuevo en un momento.',
    );
  });
  if (isOwned) return;
  const message =
    'Todavía no vemos el registro TXT. Revisalo: un cambio de DNS puede tardar unas horas.';
  throw new RuleViolation('record_missing', message);
}

export async function verifyStoreDomain(request: RequestContext) {
  const claim = await ensureStore(request);
  const { domain } = claim;
  if (!domain) throw new RuleViolation('no_domain', 'Primero escribí tu dominio.');
  await assertOwnership(request, getOwnershipRecord(claim, domain));

  return runTransaction(request, async (context) => {
    const store = await ensureStore(context);
    if (store.domain !== domain) {
      throw createConflictError(
        'domain_changed',
        'Alguien cambió el dominio mientras lo verificabas.',
      );
    }
    await assertDomainIsFree(context, domain);
    await store.update({ isDomainVerified: true }, { transaction: context.transaction });
    await recordStoreChange(context, store, `Dominio ${domain} verificado`);
    return {};
  });
}
