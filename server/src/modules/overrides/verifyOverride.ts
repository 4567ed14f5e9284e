import {
  formatOverrideActions,
  type OverrideAction,
} from '@persiana/domain/overrides/overrideActions';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { isPermitted, type RequestContext } from '../../http/context';
import { recordAudit } from '../audit';

interface OverrideUse {
  overrideId: string | null;
  branchId: string;
  actions: readonly OverrideAction[];
  /** The record that the actions apply to: a sale, unless `entity` says otherwise. */
  referenceId: string;
  entity?: 'sale' | 'customer';
  /** When the actions took place, for a sale that waited in a device's queue. */
  at?: Date;
}

async function consumeOverride(context: TransactionScope, use: OverrideUse) {
  const { overrideId, branchId, actions, at = new Date() } = use;
  const [override] = await context.query<{ managerName: string; detail: string | null }>(sql`
    UPDATE overrides o SET used_at = now() FROM users manager
    WHERE o.id = ${overrideId} AND o.user_id = ${context.userId} AND o.branch_id = ${branchId}
      AND o.actions @> ${actions}::text[] AND o.expires_at > ${at} AND o.used_at IS NULL
      AND manager.id = o.manager_id
    RETURNING manager.name AS manager_name, o.detail`);
  if (!override) {
    const message = `Falta la autorización de un encargado: ${formatOverrideActions(actions)}.`;
    throw new RuleViolation('override_required', message);
  }
  return override;
}

/** Audits `actions` if the user is a manager or holds an unused override for them; throws otherwise. */
export async function verifyOverride(
  context: TransactionScope & Pick<RequestContext, 'branches'>,
  use: OverrideUse,
): Promise<void> {
  const { branchId, actions, referenceId, entity = 'sale' } = use;
  if (actions.length === 0) return;
  const isManager = isPermitted(context, 'sales.override', branchId);
  const override = isManager ? null : await consumeOverride(context, use);
  const actionNames = formatOverrideActions(actions);
  await recordAudit(context, [
    {
      action: 'override',
      entity,
      entityId: referenceId,
      branchId,
      label: override ? `${actionNames}: autorizó ${override.managerName}` : actionNames,
      after: override,
    },
  ]);
}
