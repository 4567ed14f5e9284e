import type { CounterSetup } from '@persiana/contracts/pos';
import type { Scope } from '../../db/scope';
import { connectIntegration } from '../connections';
import { getCounterSettings } from './counterSettings';
import { listStaff } from './listStaff';

const toOption = ({ id, name }: { id: string; name: string }) => ({ id, name });

export async function getCounterSetup(
  scope: Scope,
  { branchId }: { branchId: string },
): Promise<CounterSetup> {
  const { installmentPlans, scaleFormat, cashRoundingStep, terminals } =
    await getCounterSettings(scope);
  const staff = await listStaff(scope, branchId);
  const isConnected = (await connectIntegration(scope, 'terminal')) !== null;
  const branchTerminals = terminals.filter((terminal) => terminal.branchId === branchId);
  return {
    sellers: staff.filter((member) => member.hasAccess).map(toOption),
    terminals: isConnected ? branchTerminals.map(toOption) : [],
    installmentPlans,
    scaleFormat,
    cashRoundingStep,
  };
}
