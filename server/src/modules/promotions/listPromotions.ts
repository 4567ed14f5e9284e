import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { promotionsApi } from '@persiana/contracts/promotions';
import { buildPage, buildPageClause } from '../../db/paging';
import type { Scope } from '../../db/scope';
import { buildFilter, sql } from '../../db/sql';
import { toPromotionRecord, type PromotionRow } from './models';

export async function listPromotions(
  scope: Scope,
  { kind, cursor }: ParsedInputOf<typeof promotionsApi.listPromotions>,
) {
  const rows = await scope.query<PromotionRow & { createdAt: Date }>(sql`
    SELECT * FROM promotions WHERE business_id = ${scope.businessId} AND NOT is_archived
      ${buildFilter(kind, sql`(code IS NOT NULL) = ${kind === 'coupon'}`)}
      ${buildPageClause(cursor, { columns: [sql`created_at`, sql`id`], type: 'timestamptz', direction: 'DESC' })}`);
  const { items, nextCursor } = buildPage(rows, (row) => row.createdAt);
  return { items: items.map(toPromotionRecord), nextCursor };
}
