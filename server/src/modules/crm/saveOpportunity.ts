import { omit, pick } from 'es-toolkit';
import type { Attributes } from 'sequelize';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { crmApi } from '@persiana/contracts/crm';
import { STAGE_LABELS, STAGE_TRANSITIONS } from '@persiana/domain/crm/stages';
import { assertTransition } from '@persiana/domain/transitions';
import { lockOwnedRow } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { assertVersion } from '../../http/errors';
import { recordAudit } from '../audit';
import { assertAssignable } from './assignees';
import { Opportunity, Task } from './models';
import { destroyTask } from './saveTask';

const AUDITED_FIELDS = ['title', 'value', 'stage'] as const;

function recordChange(scope: TransactionScope, opportunity: Opportunity, before: object | null) {
  scope.publish('crm');
  return recordAudit(scope, [
    {
      action: before ? 'update' : 'create',
      entity: 'opportunity',
      entityId: opportunity.id,
      label: opportunity.title,
      before,
      after: pick(opportunity.get(), AUDITED_FIELDS),
    },
  ]);
}

/** Applies `changes` to a locked opportunity. */
export async function saveOpportunityChanges(
  scope: TransactionScope,
  opportunity: Opportunity,
  changes: Partial<Attributes<Opportunity>>,
): Promise<void> {
  const before = pick(opportunity.get(), AUDITED_FIELDS);
  if (changes.stage && changes.stage !== before.stage) {
    assertTransition(STAGE_TRANSITIONS, STAGE_LABELS, before.stage, changes.stage);
    opportunity.stageChangedAt = new Date();
  }
  opportunity.set({ ...changes, version: opportunity.version + 1 });
  await opportunity.save({ transaction: scope.transaction });
  await recordChange(scope, opportunity, before);
}

export async function createOpportunity(
  context: CommandContext,
  input: ParsedInputOf<typeof crmApi.createOpportunity>,
) {
  const { businessId, transaction } = context;
  await assertAssignable(context, input.ownerId, 'ownerId');
  const opportunity = await Opportunity.create(
    { ...omit(input, ['commandId']), businessId, stage: 'lead' },
    { transaction },
  );
  await recordChange(context, opportunity, null);
  return { id: opportunity.id };
}

export async function updateOpportunity(
  context: CommandContext,
  { opportunityId, version, ...fields }: ParsedInputOf<typeof crmApi.updateOpportunity>,
) {
  const opportunity = await lockOwnedRow(context, Opportunity, opportunityId);
  assertVersion(opportunity.version, version);
  await assertAssignable(context, fields.ownerId, 'ownerId');
  await saveOpportunityChanges(context, opportunity, fields);
  await Task.update(
    { customerId: fields.customerId },
    { where: { opportunityId }, transaction: context.transaction },
  );
  return {};
}

export async function moveOpportunity(
  context: CommandContext,
  { opportunityId, stage }: ParsedInputOf<typeof crmApi.moveOpportunity>,
) {
  const opportunity = await lockOwnedRow(context, Opportunity, opportunityId);
  if (opportunity.stage !== stage) await saveOpportunityChanges(context, opportunity, { stage });
  return {};
}

export async function deleteOpportunity(
  context: CommandContext,
  { opportunityId }: { opportunityId: string },
) {
  const { transaction } = context;
  const opportunity = await lockOwnedRow(context, Opportunity, opportunityId);
  const tasks = await Task.findAll({ where: { opportunityId }, transaction, lock: true });
  for (const task of tasks) await destroyTask(context, task);
  await context.execute(
    sql`DELETE FROM opportunity_quotes WHERE opportunity_id = ${opportunityId}`,
  );
  await opportunity.destroy({ transaction });
  await recordAudit(context, [
    {
      action: 'delete',
      entity: 'opportunity',
      entityId: opportunityId,
      label: opportunity.title,
      before: pick(opportunity.get(), AUDITED_FIELDS),
    },
  ]);
  context.publish('crm');
  return {};
}
