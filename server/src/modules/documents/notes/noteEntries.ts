/** The dated history of what manual notes add to revenue. The view `note_balances` defines it. */
import type { TransactionScope } from '../../../db/scope';
import { sql, type Sql } from '../../../db/sql';

/** What the entries of the sale `saleId` lack in order to equal its balances, per kind of note. */
export function selectUnpostedAmounts(saleId: Sql): Sql {
  return sql`(
    SELECT kind, sum(total) AS total, sum(net) AS net, sum(uncosted_net) AS uncosted_net FROM (
      SELECT kind, total, net, uncosted_net FROM note_balances WHERE sale_id = ${saleId}
      UNION ALL SELECT kind, -total, -net, -uncosted_net FROM note_entries WHERE sale_id = ${saleId}
    ) amounts
    GROUP BY kind HAVING (sum(total), sum(net), sum(uncosted_net)) <> (0, 0, 0))`;
}

/** Call with the sale's invoice locked, after writing a note, a refund or a new invoice of it. */
export async function postNoteEntries(
  scope: TransactionScope,
  saleId: string | null,
): Promise<void> {
  const [entry] = await scope.query<{ branchId: string }>(sql`
    INSERT INTO note_entries (business_id, branch_id, sale_id, occurred_at, kind, total, net, uncosted_net)
    SELECT origin.business_id, origin.branch_id, ${saleId}::uuid, ${new Date()}::timestamptz, unposted.*
    FROM sales origin, ${selectUnpostedAmounts(sql`${saleId}::uuid`)} unposted
    WHERE origin.business_id = ${scope.businessId} AND origin.id = get_origin_sale_id(${saleId})
    RETURNING branch_id`);
  if (entry) scope.publish('sales', entry.branchId);
}
