import { UniqueConstraintError } from 'sequelize';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { registersApi } from '@persiana/contracts/registers';
import type { CommandContext } from '../../http/context';
import { createConflictError } from '../../http/errors';
import { recordAudit } from '../audit';
import { assertBranchIsActive } from '../business';
import { Register } from './models';
import { moveMoney } from './moveMoney';

export async function openRegister(
  context: CommandContext,
  { branchId, openingFloat }: ParsedInputOf<typeof registersApi.openRegister>,
) {
  const { businessId, userId, transaction } = context;
  await assertBranchIsActive(context, branchId);
  const { id } = await Register.create(
    { businessId, branchId, userId, openingFloat, status: 'open' },
    { transaction },
  ).catch((error: unknown) => {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw createConflictError('register_open', 'Ya tenés una caja abierta en esta sucursal.');
  });

  await Promise.all([
    moveMoney(context, { kind: 'float', referenceId: id, branchId, registerId: id }, [
      { method: 'cash', amount: openingFloat },
    ]),
    recordAudit(context, [
      {
        action: 'create',
        entity: 'register',
        entityId: id,
        branchId,
        label: `Caja de ${context.user.name}`,
        after: { openingFloat },
      },
    ]),
  ]);
  return { id };
}
