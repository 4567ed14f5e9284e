/** A recipient is claimed before its message is sent, so no restart can mail it twice. */
import { subSeconds } from 'date-fns';
import type { DeliveryOutcome } from '@persiana/domain/campaigns/campaign';
import type { Scope } from '../../../db/scope';
import { raw, sql, type Sql } from '../../../db/sql';
import { IS_REACHABLE } from '../segmentQuery';

/** Longer than an SMTP exchange can last, so only a killed worker's claim expires. */
const CLAIM_TIMEOUT_SECONDS = 120;

/** A customer can take, after the campaign started, an address that it has already mailed. */
const IS_NEW_ADDRESS = sql`NOT EXISTS (
  SELECT FROM campaign_recipients earlier
  WHERE earlier.campaign_id = r.campaign_id AND earlier.email = c.email AND earlier.status <> 'pending')`;

export interface ClaimedRecipient {
  id: string;
  name: string;
  /** Null when the customer may no longer be mailed. */
  email: string | null;
  unsubscribeToken: string;
}

/** Takes the next pending recipient, with their current consent and address. None once stopped. */
export async function claimRecipient(scope: Scope, campaignId: string) {
  const [recipient] = await scope.query<ClaimedRecipient>(sql`
    UPDATE campaign_recipients r
    SET status = 'claimed', claimed_at = now(),
      email = CASE WHEN ${IS_REACHABLE} AND ${IS_NEW_ADDRESS} THEN c.email END,
      unsubscribe_token = coalesce(r.unsubscribe_token, gen_random_uuid())
    FROM customers c
    WHERE c.id = r.customer_id AND r.id = (
      SELECT id FROM campaign_recipients WHERE campaign_id = ${campaignId} AND status = 'pending'
      ORDER BY id LIMIT 1 FOR UPDATE SKIP LOCKED)
      AND EXISTS (SELECT FROM campaigns WHERE id = ${campaignId} AND status = 'sending')
    RETURNING r.id, c.name, r.email, r.unsubscribe_token`);
  return recipient;
}

async function settleClaims(
  scope: Scope,
  campaignId: string,
  outcome: DeliveryOutcome,
  condition: Sql,
): Promise<void> {
  const counter = raw(`${outcome}_count`);
  await scope.query(sql`
    WITH settled AS (
      UPDATE campaign_recipients SET status = ${outcome}
      WHERE campaign_id = ${campaignId} AND status = 'claimed' AND ${condition} RETURNING id
    )
    UPDATE campaigns SET ${counter} = ${counter} + (SELECT count(*) FROM settled) WHERE id = ${campaignId}`);
}

export function recordOutcome(
  scope: Scope,
  campaignId: string,
  recipientId: string,
  outcome: DeliveryOutcome,
) {
  return settleClaims(scope, campaignId, outcome, sql`id = ${recipientId}`);
}

/** Whether a killed worker's message left is unknown. It counts as failed, for the user to retry. */
export function failExpiredClaims(scope: Scope, campaignId: string) {
  const cutoff = subSeconds(new Date(), CLAIM_TIMEOUT_SECONDS);
  return settleClaims(scope, campaignId, 'failed', sql`claimed_at < ${cutoff}`);
}
