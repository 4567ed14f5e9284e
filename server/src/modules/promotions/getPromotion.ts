import type { Promotion } from '@persiana/domain/pricing/promotions';
import { getOwnedRow } from '../../db/model';
import type { Scope } from '../../db/scope';
import { raw, sql } from '../../db/sql';
import { PromotionRow, toPromotionRecord } from './models';

export async function listCoveredRecords(
  scope: Scope,
  { productIds, categoryIds }: Pick<Promotion, 'productIds' | 'categoryIds'>,
) {
  const listNames = (table: 'products' | 'categories', ids: string[]) =>
    scope.query<{ id: string; name: string }>(sql`
      SELECT id, name FROM ${raw(table)}
      WHERE business_id = ${scope.businessId} AND id = ANY (${ids}::uuid[]) ORDER BY name`);
  return {
    products: await listNames('products', productIds),
    categories: await listNames('categories', categoryIds),
  };
}

export async function getPromotion(scope: Scope, { promotionId }: { promotionId: string }) {
  const row = await getOwnedRow(scope, PromotionRow, promotionId);
  return { ...toPromotionRecord(row), ...(await listCoveredRecords(scope, row)) };
}
