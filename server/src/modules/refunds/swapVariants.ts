import { pick, zipWith } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { refundsApi } from '@persiana/contracts/refunds';
import { divideRounded } from '@persiana/domain/numbers/fixedPoint';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { sumPricedLines } from '@persiana/domain/pricing/sumPricedLines';
import {
  selectRequestedParts,
  toPaidAmounts,
  type ReturnedPart,
} from '@persiana/domain/refunds/refundLines';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { generateId } from '../../db/model';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { attachCatalogData, type CatalogLine } from '../catalog';
import { getBuyer } from '../documents';
import { verifyOverride } from '../overrides';
import { lockSale, recordSale, type StoredSaleLine } from '../sales';
import { listSwapOptions } from './listSwapOptions';
import { refundSale } from './refundSale';

type SwapCommand = ParsedInputOf<typeof refundsApi.swapVariants>;
type Replacement = CatalogLine<SwapCommand['lines'][number]>;

async function listReplacements(context: CommandContext, { saleId, branchId, lines }: SwapCommand) {
  const options = await listSwapOptions(context, saleId, branchId);
  const replacements = await attachCatalogData(context, lines);
  for (const { saleLineId, variantId, name } of replacements) {
    if (
      !options.some((option) => option.saleLineId === saleLineId && option.variantId === variantId)
    ) {
      const message = `${name} es otro producto o vale más. Hacé un cambio de producto.`;
      throw new RuleViolation('uneven_swap', message);
    }
  }
  return replacements;
}

/** The new variant at the price, discount, surcharge and cost of the one that comes back. */
function buildSaleLine(replacement: Replacement, part: ReturnedPart<StoredSaleLine>) {
  const { cost, quantity } = part.line;
  return {
    ...replacement,
    ...pick(part.line, ['unitPrice', 'vatRate']),
    ...toPaidAmounts(part),
    promotionId: null,
    unitCost: cost === null ? null : divideRounded([cost, ONE_UNIT], quantity),
  };
}

/** A return and a new sale of the same total, so it moves no money and needs no register. */
export async function swapVariants(context: CommandContext, command: SwapCommand) {
  const { commandId: newSaleId, saleId, branchId, overrideId } = command;
  const sale = await lockSale(context, saleId);
  await verifyOverride(context, { overrideId, branchId, actions: ['return'], referenceId: saleId });

  const parts = selectRequestedParts(sale.lines, command.lines);
  const replacements = await listReplacements(context, command);
  const cart = sumPricedLines(zipWith(replacements, parts, buildSaleLine));
  const { refundedAt, hasCreditNote } = await refundSale(context, {
    id: generateId(),
    kind: 'swap',
    saleId,
    lines: command.lines,
    reason: null,
    branchId,
    registerId: null,
    exchangeSale: { id: newSaleId, total: cart.total },
  });

  const commissionRate = sale.lines[0]?.commissionRate ?? 0;
  await recordSale(context, {
    id: newSaleId,
    business: context.business,
    branch: assertBranchAccess(context, branchId),
    registerId: null,
    channel: sale.channel,
    customerId: sale.customerId,
    buyer: await getBuyer(context, sale.customerId),
    seller: sale.sellerId === null ? null : { id: sale.sellerId, commissionRate },
    soldAt: refundedAt,
    cart,
    payments: [],
    exchangeCredit: cart.total,
    issuesInvoice: hasCreditNote,
    allowsShortage: context.business.allowsNegativeStock,
  });
  return { saleId: newSaleId };
}
