import { posApi } from '@persiana/contracts/pos';
import { buildSaleCommand } from './sales';

export async function saveCounterSettings(shop, changes) {
  const settings = await shop.admin.call(posApi.getCounterSettings);
  await shop.admin.call(posApi.saveCounterSettings, { ...settings, ...changes });
}

/** Makes `id` the only terminal of the shop. */
export function setTerminal(shop, id = 'T1') {
  return saveCounterSettings(shop, {
    terminals: [{ id, name: 'Mostrador', branchId: shop.branchId }],
  });
}

/** A sale of `items` that is paid in full through a terminal. */
export async function buildChargeCommand(shop, items, { terminalId = 'T1', ...options } = {}) {
  await setTerminal(shop, terminalId);
  const command = await buildSaleCommand(shop, items, options);
  const payments = [{ ...command.payments[0], method: 'terminal' }];
  return { ...command, payments, terminalId, paymentIndex: 0 };
}
