import type { BusinessProfile } from '@persiana/contracts/business';
import { CONNECTION_ROLE_LABELS } from '@persiana/contracts/connections';
import { REGULATION_SWITCHES } from '@persiana/contracts/taxSettings';
import type { AuditAction } from '@persiana/domain/audit/auditEvents';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { CommandContext } from '../../http/context';
import type { IntegrationRole } from '../../integrations/services';
import { recordAudit } from '../audit';
import { deriveKey, encryptCredential } from './credentialCipher';
import { Credential } from './models';

function assertRegulationIsAnswered(business: BusinessProfile): void {
  if (
    business.vatCondition === 'RI' &&
    REGULATION_SWITCHES.some((name) => business[name] === null)
  ) {
    const message =
      'Antes de conectarte, respondé y guardá las dos preguntas de normativa en Facturación.';
    throw new RuleViolation('regulation_unanswered', message);
  }
}

async function recordChange(context: CommandContext, action: AuditAction, role: IntegrationRole) {
  const label = CONNECTION_ROLE_LABELS[role];
  await recordAudit(context, [
    { action, entity: 'connection', entityId: context.businessId, label },
  ]);
  context.publish('business');
}

export async function saveCredential(
  context: CommandContext,
  { role, credential }: { role: IntegrationRole; credential: string },
) {
  const { businessId, transaction } = context;
  const key = deriveKey(context, role);
  if (!key)
    throw new RuleViolation('no_gateway', 'Este servidor no tiene habilitado ese servicio.');
  if (role === 'tax') assertRegulationIsAnswered(context.business);

  const replacedCount = await Credential.destroy({ where: { businessId, role }, transaction });
  const ciphertext = encryptCredential(key, credential);
  await Credential.create({ businessId, role, ciphertext }, { transaction });
  await recordChange(context, replacedCount > 0 ? 'update' : 'create', role);
  return {};
}

export async function removeCredential(
  context: CommandContext,
  { role }: { role: IntegrationRole },
) {
  const { businessId, transaction } = context;
  const removedCount = await Credential.destroy({ where: { businessId, role }, transaction });
  if (removedCount > 0) await recordChange(context, 'delete', role);
  return {};
}
