import { sortBy } from 'es-toolkit';
import type { CounterSettings } from '@persiana/contracts/pos';
import { DEFAULT_SCALE_FORMAT } from '@persiana/domain/pos/scaleLabel';
import type { Scope } from '../../db/scope';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { assertVersion } from '../../http/errors';
import { recordAudit } from '../audit';
import { CounterSettingsRow } from './models';

/** The business's row, or an unsaved one with the defaults. */
export async function loadSettingsRow({ businessId, transaction }: Scope, { lock = false } = {}) {
  const row = await CounterSettingsRow.findByPk(businessId, { transaction, lock });
  return (
    row ??
    CounterSettingsRow.build({
      id: businessId,
      businessId,
      installmentPlans: [],
      terminals: [],
      scaleFormat: DEFAULT_SCALE_FORMAT,
      cashRoundingStep: 0,
      version: 0,
      changedAt: new Date(0),
    })
  );
}

function pickEditableFields(settings: CounterSettings) {
  const { installmentPlans, terminals, scaleFormat, cashRoundingStep } = settings;
  return { installmentPlans, terminals, scaleFormat, cashRoundingStep };
}

export async function getCounterSettings(scope: Scope): Promise<CounterSettings> {
  const row = await loadSettingsRow(scope);
  return { ...pickEditableFields(row), version: row.version };
}

export async function saveCounterSettings(context: CommandContext, input: CounterSettings) {
  for (const { branchId } of input.terminals) assertBranchAccess(context, branchId);
  const row = await loadSettingsRow(context, { lock: true });
  assertVersion(row.version, input.version);

  const before = pickEditableFields(row);
  row.set({
    ...pickEditableFields(input),
    installmentPlans: sortBy(input.installmentPlans, ['count']),
    version: row.version + 1,
    changedAt: new Date(),
  });
  await row.save({ transaction: context.transaction });
  await recordAudit(context, [
    {
      action: 'update',
      entity: 'business',
      entityId: context.businessId,
      label: 'Ajustes del mostrador',
      before,
      after: pickEditableFields(row),
    },
  ]);
  context.publish('counterSettings');
  return {};
}
