import type { SaleCommand } from '@persiana/contracts/pos';
import { FINAL_CONSUMER } from '@persiana/domain/documents/document';
import { formatMoney } from '@persiana/domain/numbers/money';
import { priceCart } from '@persiana/domain/pricing/priceCart';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { assertLineIsSellable } from '@persiana/domain/sales/assertLineIsSellable';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { attachCatalogData } from '../catalog';
import { lockOpenRegister } from '../registers';
import { recordSale } from '../sales';

export async function confirmSale(context: CommandContext, command: SaleCommand) {
  const branch = assertBranchAccess(context, command.branchId);
  const registerId = await lockOpenRegister(context, branch.id);
  if (registerId !== command.registerId) {
    throw new RuleViolation('register_closed', 'Esa caja ya no está abierta.');
  }

  const lines = await attachCatalogData(context, command.lines);
  for (const line of lines) {
    assertLineIsSellable(line);
    if (line.unitPrice !== line.price) {
      const message = `El precio de ${line.name} cambió a ${formatMoney(line.price)}.`;
      throw new RuleViolation('price_changed', message);
    }
  }

  const soldAt = new Date(command.soldAt);
  await recordSale(context, {
    id: command.commandId,
    business: context.business,
    branch,
    registerId,
    channel: 'pos',
    customerId: null,
    buyer: FINAL_CONSUMER,
    seller: context.user,
    soldAt,
    cart: priceCart({ lines, soldAt }),
    payments: command.payments,
    issuesInvoice: command.issuesInvoice,
    allowsShortage: context.business.allowsNegativeStock,
  });
  return { saleId: command.commandId };
}
