import { pick, zipWith } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { refundsApi } from '@persiana/contracts/refunds';
import { sumPricedLines } from '@persiana/domain/pricing/sumPricedLines';
import {
  prorateSettledAmounts,
  selectRequestedParts,
  toPaidAmounts,
  type ReturnedPart,
} from '@persiana/domain/refunds/refundLines';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { generateId } from '../../db/model';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { attachCatalogData, type CatalogLine } from '../catalog';
import { getBuyer, issueSwapInvoice } from '../documents';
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

/** The new variant at the amounts of the one that comes back. */
function buildSaleLine(replacement: Replacement, part: ReturnedPart<StoredSaleLine>) {
  return {
    ...replacement,
    ...pick(part.line, ['unitPrice', 'vatRate']),
    ...toPaidAmounts(part),
    promotionId: null,
    inheritedAmounts: prorateSettledAmounts(part),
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
  const { refundedAt, creditNote } = await refundSale(context, {
    id: generateId(),
    kind: 'swap',
    saleId,
    lines: command.lines,
    reason: null,
    branchId,
    registerId: null,
    exchangeSale: { id: newSaleId, total: cart.total, lines: cart.lines },
  });

  const { business } = context;
  const branch = assertBranchAccess(context, branchId);
  const commissionRate = sale.lines[0]?.commissionRate ?? 0;
  await recordSale(context, {
    id: newSaleId,
    business,
    branch,
    registerId: null,
    channel: sale.channel,
    customerId: sale.customerId,
    buyer: await getBuyer(context, sale.customerId),
    seller: sale.sellerId === null ? null : { id: sale.sellerId, commissionRate },
    soldAt: refundedAt,
    cart,
    payments: [],
    exchangeCredit: cart.total,
    issuesInvoice: false,
    allowsShortage: business.allowsNegativeStock,
  });
  if (creditNote) {
    await issueSwapInvoice(context, creditNote, {
      business,
      branch,
      saleId: newSaleId,
      replacements,
    });
  }
  return { saleId: newSaleId };
}
