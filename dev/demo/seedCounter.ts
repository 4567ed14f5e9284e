import { posApi } from '@persiana/contracts/pos';
import { DECLINING_TERMINAL_ID, WAITING_TERMINAL_ID } from '../standIns/cardTerminal';
import type { DemoShop } from './createDemoShop';

export async function seedCounter({
  admin,
  mainBranchId,
  secondBranchId,
}: DemoShop): Promise<void> {
  await admin.call(posApi.saveCounterSettings, {
    ...(await admin.call(posApi.getCounterSettings)),
    installmentPlans: [
      { count: 3, surchargeRate: 0 },
      { count: 6, surchargeRate: 1500 },
    ],
    terminals: [
      { id: 'CENTRO-1', name: 'Mostrador', branchId: mainBranchId },
      { id: DECLINING_TERMINAL_ID, name: 'Prueba: rechaza', branchId: mainBranchId },
      { id: WAITING_TERMINAL_ID, name: 'Prueba: espera', branchId: mainBranchId },
      { id: 'PICHINCHA-1', name: 'Mostrador', branchId: secondBranchId },
    ],
  });
}
