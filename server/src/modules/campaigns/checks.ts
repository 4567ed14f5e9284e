import { sql } from '../../db/sql';
import type { IntegrityCheck } from '../../serverModule';

export const CAMPAIGN_CHECKS: IntegrityCheck[] = [
  {
    name: 'campaign counts equal the outcomes of their recipients',
    mismatches: sql`
      SELECT * FROM (
        SELECT c.id,
          ARRAY[c.recipient_count, c.sent_count, c.failed_count, c.skipped_count] AS counts,
          ARRAY[count(r.id), count(*) FILTER (WHERE r.status = 'sent'),
            count(*) FILTER (WHERE r.status = 'failed'),
            count(*) FILTER (WHERE r.status = 'skipped')]::integer[] AS expected
        FROM campaigns c LEFT JOIN campaign_recipients r ON r.campaign_id = c.id GROUP BY c.id
      ) totals WHERE counts <> expected`,
  },
];
