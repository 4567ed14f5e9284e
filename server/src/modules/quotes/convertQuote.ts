import { isQuoteExpired, toManualDiscount } from '@persiana/domain/documents/quote';
import type { Centavos } from '@persiana/domain/numbers/money';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { getBusinessDate } from '@persiana/domain/time';
import { getOwnedRow, lockOwnedRow } from '../../db/model';
import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { Document, linkDocumentToSale } from '../documents';
import { listUnsoldLines } from './listUnsoldLines';
import { Quote } from './models';

interface Conversion {
  quoteId: string;
  saleId: string;
  soldAt?: Date;
}

async function sumQuoteSales(scope: Scope, quoteId: string): Promise<Centavos> {
  const [sales] = await scope.query<{ total: Centavos | null }>(sql`
    SELECT sum(s.total) AS total FROM quote_sales q JOIN sales s ON s.id = q.id
    WHERE q.quote_id = ${quoteId} AND s.status <> 'cancelled'`);
  return sales?.total ?? 0;
}

/**
 * Records a sale of a quote, and resolves with the terms and the unsold lines that it must honour.
 * The caller checks access to the quote's branch.
 */
export async function convertQuote(
  context: CommandContext,
  { quoteId, saleId, soldAt }: Conversion,
) {
  const { sellerId, priceListId, discountRate } = await getOwnedRow(context, Quote, quoteId);
  const document = await lockOwnedRow(context, Document, quoteId);
  const lines = await listUnsoldLines(context, quoteId);
  if (lines.length === 0) {
    throw new RuleViolation('quote_unavailable', 'Este presupuesto ya se vendió entero.');
  }
  if (isQuoteExpired(document, getBusinessDate(soldAt))) {
    const message = 'Este presupuesto está vencido. Hacé uno nuevo con los precios de hoy.';
    throw new RuleViolation('quote_unavailable', message);
  }

  const earlierSalesTotal = await sumQuoteSales(context, quoteId);
  await context.insert('quote_sales', [{ id: saleId, quoteId }]);
  if (!document.saleId) await linkDocumentToSale(context, document, saleId);
  context.publish('documents', document.branchId);
  return {
    id: quoteId,
    sellerId,
    priceListId,
    manualDiscount: toManualDiscount(discountRate),
    lines,
    earlierSalesTotal,
  };
}
