import { sortBy } from 'es-toolkit';
import type { SaleCommand } from '@persiana/contracts/pos';
import { expandCustomLine } from '@persiana/domain/pos/customLine';
import type { Promotion } from '@persiana/domain/pricing/promotions';
import type { Scope, TransactionScope } from '../../../db/scope';
import { attachCatalogData } from '../../catalog';
import { listActivePromotions } from '../../promotions';
import { lockRegister } from '../../registers';
import { lockLots, type LotsByVariant } from '../../stock';
import type { Register } from './saleScope';

export type CommandLine = Awaited<ReturnType<typeof loadSaleLines>>[number];

export interface SaleInputs {
  register: Register;
  lines: CommandLine[];
  currentPromotions: Promotion[];
  lockedLots: LotsByVariant | undefined;
}

/** The command's lines with their product data, in the order in which the device priced them. */
async function loadSaleLines(scope: Scope, command: SaleCommand) {
  const lines = command.lines.map((line, index) => ({ index, ...line }));
  const customLines = lines.filter((line) => line.variantId === null).map(expandCustomLine);
  const catalogLines = await attachCatalogData(
    scope,
    lines.filter((line) => line.variantId !== null),
  );
  return sortBy([...catalogLines, ...customLines], ['index']);
}

/**
 * Saves `recordSale` the round trip that locks the lots. Not for a coupon or a quote, whose rows come
 * before lots in the lock order, nor for an exchange or a handed-over sale, which may move stock first.
 */
function lockLotsEarly(scope: TransactionScope, command: SaleCommand) {
  const { couponCode, quoteId, exchange, isHandedOver } = command;
  if (couponCode || quoteId || exchange || isHandedOver) return undefined;
  const variantIds = command.lines.flatMap((line) => line.variantId ?? []);
  return lockLots(scope, command.branchId, variantIds);
}

/** Locks the register and reads what every sale is priced from, in one round trip. */
export async function loadSaleInputs(
  scope: TransactionScope,
  command: SaleCommand,
): Promise<SaleInputs> {
  const [register, lines, currentPromotions, lockedLots] = await Promise.all([
    lockRegister(scope, command.registerId),
    loadSaleLines(scope, command),
    listActivePromotions(scope),
    lockLotsEarly(scope, command),
  ]);
  return { register, lines, currentPromotions, lockedLots };
}
