import { omit } from 'es-toolkit';
import { getOwnedRow } from '../../db/model';
import type { RequestContext } from '../../http/context';
import { attachCatalogData } from '../catalog';
import { getDocument } from '../documents';
import { listUnsoldLines } from './listUnsoldLines';
import { Quote } from './models';

export async function getQuoteTerms(context: RequestContext, { quoteId }: { quoteId: string }) {
  const { customerId, note, lines } = await getDocument(context, { documentId: quoteId });
  const { priceListId, discountRate } = await getOwnedRow(context, Quote, quoteId);
  const catalogLines = await attachCatalogData(
    context,
    lines.flatMap(({ variantId, quantity }) => (variantId ? [{ variantId, quantity }] : [])),
  );
  return {
    customerId,
    priceListId,
    discountRate,
    note,
    lines: catalogLines.map((line) => omit(line, ['unitCost', 'businessId'])),
    unsoldLines: await listUnsoldLines(context, quoteId),
  };
}
