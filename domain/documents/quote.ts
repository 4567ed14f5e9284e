import { getBusinessDate, type IsoDate } from '../time';

export const DEFAULT_QUOTE_VALIDITY_DAYS = 7;

export type QuoteStatus = 'open' | 'expired' | 'converted';

/** A quote is valid through the whole of its last day. */
export function getQuoteStatus(
  { saleId, validUntil }: { saleId: string | null; validUntil: IsoDate | null },
  today = getBusinessDate(),
): QuoteStatus {
  if (saleId !== null) return 'converted';
  return validUntil !== null && validUntil < today ? 'expired' : 'open';
}
