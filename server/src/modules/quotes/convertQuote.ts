import { getQuoteStatus, toManualDiscount } from '@persiana/domain/documents/quote';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { getBusinessDate } from '@persiana/domain/time';
import { getOwnedRow } from '../../db/model';
import type { CommandContext } from '../../http/context';
import { linkDocumentToSale, lockDocument } from '../documents';
import { Quote } from './models';

const REFUSALS = {
  converted: 'Este presupuesto ya se convirtió en una venta.',
  expired: 'Este presupuesto está vencido. Hacé uno nuevo con los precios de hoy.',
};

interface Conversion {
  quoteId: string;
  saleId: string;
  soldAt?: Date;
}

/** Marks a quote as sold, once only, and resolves with the terms that its sale must honour. */
export async function convertQuote(
  context: CommandContext,
  { quoteId, saleId, soldAt }: Conversion,
) {
  const { sellerId, priceListId, discountRate } = await getOwnedRow(context, Quote, quoteId);
  const document = await lockDocument(context, quoteId);
  const status = getQuoteStatus(document, getBusinessDate(soldAt));
  if (status !== 'open') throw new RuleViolation('quote_unavailable', REFUSALS[status]);

  await linkDocumentToSale(context, document, saleId);
  const { customerId, lines } = document;
  return {
    id: quoteId,
    customerId,
    sellerId,
    priceListId,
    manualDiscount: toManualDiscount(discountRate),
    lines,
  };
}
