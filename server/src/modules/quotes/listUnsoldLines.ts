import type { QuoteTerms } from '@persiana/contracts/quotes';
import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';

/** The caller must have checked that `quoteId` belongs to the business. */
export function listUnsoldLines(scope: Scope, quoteId: string) {
  return scope.query<QuoteTerms['unsoldLines'][number]>(sql`
    SELECT variant_id, name, unit, unit_price, quantity FROM unsold_quote_lines
    WHERE quote_id = ${quoteId} ORDER BY position`);
}
