import type { Centavos } from '@persiana/domain/numbers/money';
import { lockOwnedRow } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { Opportunity } from './models';
import { saveOpportunityChanges } from './saveOpportunity';

/** A new quote makes its opportunity a proposal worth the quoted total, unless it is already won. */
export async function linkQuote(
  scope: TransactionScope,
  opportunityId: string,
  quote: { id: string; total: Centavos },
): Promise<void> {
  const opportunity = await lockOwnedRow(scope, Opportunity, opportunityId);
  await scope.insert('opportunity_quotes', [{ id: quote.id, opportunityId }]);
  if (opportunity.stage === 'won') return;
  await saveOpportunityChanges(scope, opportunity, {
    stage: 'proposal',
    quoteId: quote.id,
    value: quote.total,
  });
}

/** Converting any quote of an opportunity wins it. Does nothing for a quote with no opportunity. */
export async function winQuotedOpportunity(
  scope: TransactionScope,
  quoteId: string,
  saleTotal: Centavos,
): Promise<void> {
  // Locked here, so that an opportunity that is being deleted cannot fail the sale.
  const [link] = await scope.query<{ opportunityId: string }>(sql`
    SELECT q.opportunity_id FROM opportunity_quotes q JOIN opportunities o ON o.id = q.opportunity_id
    WHERE q.business_id = ${scope.businessId} AND q.id = ${quoteId} FOR NO KEY UPDATE OF o`);
  if (!link) return;
  const opportunity = await lockOwnedRow(scope, Opportunity, link.opportunityId);
  await saveOpportunityChanges(scope, opportunity, { stage: 'won', quoteId, value: saleTotal });
}
