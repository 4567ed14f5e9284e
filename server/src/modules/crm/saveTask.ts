import { pick } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { crmApi, TaskFields } from '@persiana/contracts/crm';
import { getOwnedRow, lockOwnedRow } from '../../db/model';
import type { CommandContext } from '../../http/context';
import { assertVersion } from '../../http/errors';
import { recordAudit } from '../audit';
import { assertAssignable } from './assignees';
import { Opportunity, Task } from './models';

const AUDITED_FIELDS = ['title', 'dueDate', 'doneAt'] as const;

async function resolveFields(context: CommandContext, fields: TaskFields): Promise<TaskFields> {
  const { title, dueDate, assigneeId, opportunityId } = fields;
  await assertAssignable(context, assigneeId, 'assigneeId');
  const { customerId } = opportunityId
    ? await getOwnedRow(context, Opportunity, opportunityId)
    : fields;
  return { title, dueDate, assigneeId, opportunityId, customerId };
}

function recordChange(context: CommandContext, task: Task, before: object | null) {
  const action = before ? 'update' : 'create';
  const after = pick(task.get(), AUDITED_FIELDS);
  context.publish('crm');
  return recordAudit(context, [
    { action, entity: 'task', entityId: task.id, label: task.title, before, after },
  ]);
}

export async function createTask(
  context: CommandContext,
  input: ParsedInputOf<typeof crmApi.createTask>,
) {
  const { businessId, transaction } = context;
  const fields = await resolveFields(context, input);
  const task = await Task.create({ businessId, ...fields }, { transaction });
  await recordChange(context, task, null);
  return { id: task.id };
}

export async function updateTask(
  context: CommandContext,
  input: ParsedInputOf<typeof crmApi.updateTask>,
) {
  const task = await lockOwnedRow(context, Task, input.taskId);
  assertVersion(task.version, input.version);
  const before = pick(task.get(), AUDITED_FIELDS);
  const fields = await resolveFields(context, input);
  await task.update({ ...fields, version: task.version + 1 }, { transaction: context.transaction });
  await recordChange(context, task, before);
  return {};
}

export async function destroyTask(context: CommandContext, task: Task): Promise<void> {
  await task.destroy({ transaction: context.transaction });
  const before = pick(task.get(), AUDITED_FIELDS);
  await recordAudit(context, [
    { action: 'delete', entity: 'task', entityId: task.id, label: task.title, before },
  ]);
  context.publish('crm');
}

export async function deleteTask(context: CommandContext, { taskId }: { taskId: string }) {
  await destroyTask(context, await lockOwnedRow(context, Task, taskId));
  return {};
}

export async function setTaskDone(
  context: CommandContext,
  { taskId, isDone }: ParsedInputOf<typeof crmApi.setTaskDone>,
) {
  const task = await lockOwnedRow(context, Task, taskId);
  if (isDone === (task.doneAt !== null)) return {};
  const before = pick(task.get(), AUDITED_FIELDS);
  await task.update({ doneAt: isDone ? new Date() : null }, { transaction: context.transaction });
  await recordChange(context, task, before);
  return {};
}
