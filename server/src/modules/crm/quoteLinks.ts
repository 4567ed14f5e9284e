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
): Promise<void> {
  const [link] = await scope.query<{ opportunityId: string; total: Centavos }>(sql`
    SELECT q.opportunity_id, d.total FROM opportunity_quotes q JOIN documents d USING (id)
    WHERE q.business_id = ${scope.businessId} AND q.id = ${quoteId}`);
  if (!link) return;
  const opportunity = await lockOwnedRow(scope, Opportunity, link.opportunityId);
  await saveOpportunityChanges(scope, opportunity, { stage: 'won', quoteId, value: link.total });
}
