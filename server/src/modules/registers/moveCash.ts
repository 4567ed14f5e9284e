import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { registersApi } from '@persiana/contracts/registers';
import { formatMoney } from '@persiana/domain/numbers/money';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { CommandContext } from '../../http/context';
import { recordAudit } from '../audit';
import { assertRegisterAccess } from './assertRegisterAccess';
import { assertDrawerCovers } from './expectedAmounts';
import { lockRegister } from './lockRegister';
import { moveMoney } from './moveMoney';

export async function moveCash(
  context: CommandContext,
  { commandId, registerId, kind, amount, reason }: ParsedInputOf<typeof registersApi.moveCash>,
) {
  const register = await lockRegister(context, registerId);
  assertRegisterAccess(context, register);
  if (register.status !== 'open') {
    throw new RuleViolation('register_closed', 'Esa caja ya no está abierta.');
  }
  const isWithdrawal = kind === 'cashOut';
  if (isWithdrawal) await assertDrawerCovers(context, registerId, amount);

  const { branchId } = register;
  await Promise.all([
    moveMoney(context, { kind, referenceId: commandId, branchId, registerId, note: reason }, [
      { method: 'cash', amount: isWithdrawal ? -amount : amount },
    ]),
    recordAudit(context, [
      {
        action: 'update',
        entity: 'register',
        entityId: registerId,
        branchId,
        label: `${isWithdrawal ? 'Retiro' : 'Ingreso'} de ${formatMoney(amount)}`,
        after: { amount, note: reason },
      },
    ]),
  ]);
  return {};
}
