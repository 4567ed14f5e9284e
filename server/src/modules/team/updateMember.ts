import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { teamApi } from '@persiana/contracts/team';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { lockOwnedRow } from '../../db/model';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { assertVersion } from '../../http/errors';
import { recordAudit } from '../audit';
import { revokeUserSessions } from '../auth';
import { lockBusiness, User } from '../business';
import { applyMembership, snapshotMember } from './membership';

/** Signing in while deactivated creates a user with no business, which reactivation deletes. */
async function reclaimIdentity({ transaction }: CommandContext, authId: string): Promise<void> {
  await User.destroy({ where: { authId, businessId: null }, transaction });
  if ((await User.count({ where: { authId, isActive: true }, transaction })) > 0) {
    throw new RuleViolation(
      'address_in_use',
      'Ese correo ahora se usa en otro comercio.',
      'isActive',
    );
  }
}

async function assertAdministratorRemains({ businessId, transaction }: CommandContext) {
  const where = { businessId, role: 'admin', isActive: true };
  if ((await User.count({ where, transaction })) === 0) {
    throw new RuleViolation(
      'last_administrator',
      'El comercio necesita un administrador. Nombrá a otro antes de hacer este cambio.',
    );
  }
}

export async function updateMember(
  context: CommandContext,
  input: ParsedInputOf<typeof teamApi.updateMember>,
) {
  for (const { branchId } of input.assignments) assertBranchAccess(context, branchId);
  // Serializes team changes, so that two administrators cannot remove each other at once.
  await lockBusiness(context);
  const user = await lockOwnedRow(context, User, input.userId);
  assertVersion(user.version, input.version);
  const before = await snapshotMember(context, user);

  if (input.isActive && !user.isActive) await reclaimIdentity(context, user.authId);
  if (!input.isActive) await revokeUserSessions(context, user.id);
  user.isActive = input.isActive;
  await applyMembership(context, user, input);
  await assertAdministratorRemains(context);

  const after = await snapshotMember(context, user);
  await recordAudit(context, [
    { action: 'update', entity: 'user', entityId: user.id, label: user.name, before, after },
  ]);
  return {};
}
