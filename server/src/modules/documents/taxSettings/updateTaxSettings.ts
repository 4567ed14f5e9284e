import { Op } from 'sequelize';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { taxSettingsApi } from '@persiana/contracts/taxSettings';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { lockOwnedRow } from '../../../db/model';
import type { CommandContext } from '../../../http/context';
import { recordAudit } from '../../audit';
import { Branch, updateBusiness } from '../../business';
import { Document } from '../models';

type TaxSettings = ParsedInputOf<typeof taxSettingsApi.updateTaxSettings>;

async function assertCuitCanChange({ businessId, transaction }: CommandContext): Promise<void> {
  const sentDocument = await Document.findOne({
    where: { businessId, status: ['authorized', 'pending'], number: { [Op.ne]: null } },
    transaction,
  });
  if (sentDocument) {
    const message = 'Ya emitiste comprobantes con el CUIT actual, así que no se puede cambiar.';
    throw new RuleViolation('cuit_in_use', message, 'cuit');
  }
}

async function setBranchPosNumber(
  context: CommandContext,
  { id, posNumber }: TaxSettings['branches'][number],
): Promise<void> {
  const branch = await lockOwnedRow(context, Branch, id);
  if (branch.posNumber === posNumber) return;
  const change = { before: { posNumber: branch.posNumber }, after: { posNumber } };
  await branch.update(
    { posNumber, version: branch.version + 1 },
    { transaction: context.transaction },
  );
  await recordAudit(context, [
    {
      action: 'update',
      entity: 'branch',
      entityId: id,
      branchId: id,
      label: branch.name,
      ...change,
    },
  ]);
}

export async function updateTaxSettings(
  context: CommandContext,
  { branches, ...settings }: TaxSettings,
) {
  if (settings.cuit !== context.business.cuit) await assertCuitCanChange(context);
  await updateBusiness(context, settings);
  for (const branch of branches) await setBranchPosNumber(context, branch);
  return {};
}
