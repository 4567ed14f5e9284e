import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { quotesApi } from '@persiana/contracts/quotes';
import { priceQuote } from '@persiana/domain/documents/quote';
import { formatRate } from '@persiana/domain/numbers/rate';
import { sumDiscounts } from '@persiana/domain/pricing/cart';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { assertLineIsSellable } from '@persiana/domain/sales/assertLineIsSellable';
import { getBusinessDate } from '@persiana/domain/time';
import { isPermitted, type CommandContext } from '../../http/context';
import { attachCatalogData, listPriceListRules } from '../catalog';
import { linkQuote } from '../crm';
import { getBuyer, issueNumberedDocument } from '../documents';
import { Quote } from './models';

type NewQuote = ParsedInputOf<typeof quotesApi.createQuote>;

function assertTermsAreAllowed(
  context: CommandContext,
  { branchId, discountRate, validUntil }: NewQuote,
): void {
  if (validUntil < getBusinessDate()) {
    throw new RuleViolation('past_date', 'La fecha no puede ser anterior a hoy.', 'validUntil');
  }
  const { maxDiscountRate } = context.business;
  if ((discountRate ?? 0) > maxDiscountRate && !isPermitted(context, 'sales.override', branchId)) {
    const message = `Podés descontar hasta ${formatRate(maxDiscountRate)}.`;
    throw new RuleViolation('discount_above_cap', message, 'discountRate');
  }
}

export async function createQuote(context: CommandContext, quote: NewQuote) {
  const { businessId, userId: sellerId, transaction } = context;
  const { branchId, customerId, opportunityId, priceListId, discountRate, validUntil, note } =
    quote;
  assertTermsAreAllowed(context, quote);
  const catalogLines = await attachCatalogData(context, quote.lines);
  catalogLines.forEach(assertLineIsSellable);
  const { lines, total } = priceQuote(catalogLines, quote, await listPriceListRules(context));

  const id = await issueNumberedDocument(context, {
    kind: 'quote',
    branchId,
    customerId,
    buyer: await getBuyer(context, customerId),
    lines: lines.map((line) => ({ ...line, discount: sumDiscounts(line) })),
    validUntil,
    note,
  });
  await Quote.create({ id, businessId, sellerId, priceListId, discountRate }, { transaction });
  if (opportunityId) await linkQuote(context, opportunityId, { id, total });
  return { documentId: id };
}
