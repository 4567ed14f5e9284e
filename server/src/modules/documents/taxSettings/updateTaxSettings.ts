import { Op } from 'sequelize';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { taxSettingsApi } from '@persiana/contracts/taxSettings';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { lockOwnedRow } from '../../../db/model';
import type { CommandContext } from '../../../http/context';
import { Branch, saveBranchChanges, updateBusiness } from '../../business';
import { Document } from '../models';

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

export async function updateTaxSettings(
  context: CommandContext,
  { branches, ...settings }: ParsedInputOf<typeof taxSettingsApi.updateTaxSettings>,
) {
  if (settings.cuit !== context.business.cuit) await assertCuitCanChange(context);
  await updateBusiness(context, settings);
  for (const { id, posNumber } of branches) {
    await saveBranchChanges(context, await lockOwnedRow(context, Branch, id), { posNumber });
  }
  return {};
}
