import { terminalApi } from '@persiana/contracts/terminal';
import { WAITING_TERMINAL_ID } from '../../../../dev/standIns/cardTerminal';
import { createProduct } from '../../../support/products';
import { buildChargeCommand } from '../../../support/terminal';
import { defineBranchSample } from '../sample';

export const chargeSale = defineBranchSample(async ({ shop, user }) =>
  buildChargeCommand(shop, [await createProduct(shop)], { user, terminalId: WAITING_TERMINAL_ID }),
);

export const cancelCharge = defineBranchSample(async ({ shop, user }) => {
  const command = await chargeSale.buildInput({ shop, user });
  await user.call(terminalApi.chargeSale, command);
  return { chargeId: command.commandId, branchId: shop.branchId };
});
