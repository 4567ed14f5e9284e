import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import { MAX_LABEL_COUNT, type labelsApi, type LabelVariant } from '@persiana/contracts/labels';
import { formatVariantName, type VariantAttributes } from '@persiana/domain/catalog/variantName';
import type { Scope } from '../../../db/scope';
import { buildFilter, sql } from '../../../db/sql';
import { buildAvailableSql } from '../../stock';
import { buildSelectionCondition } from '../productFilters';
import { PRODUCT_SORT_KEY } from '../productQueries';

export async function listLabelVariants(
  scope: Scope,
  { branchId, repricingId, ...selection }: ParsedInputOf<typeof labelsApi.listLabelVariants>,
) {
  const wasRepriced = sql`
    v.id IN (SELECT variant_id FROM price_changes WHERE repricing_id = ${repricingId})`;
  const rows = await scope.query<LabelVariant & { attrs: VariantAttributes }>(sql`
    SELECT v.id, p.name, v.attrs, v.barcode,
      ${buildAvailableSql(sql`${branchId}::uuid`, sql`v.id`)} AS available
    FROM products p JOIN variants v ON v.product_id = p.id AND NOT v.is_archived
    WHERE ${buildSelectionCondition(scope, selection)} ${buildFilter(repricingId, wasRepriced)}
    ORDER BY ${PRODUCT_SORT_KEY}, v.id LIMIT ${MAX_LABEL_COUNT + 1}`);
  return {
    items: rows.slice(0, MAX_LABEL_COUNT).map(({ attrs, ...variant }) => ({
      ...variant,
      name: formatVariantName(variant.name, attrs),
    })),
    isTruncated: rows.length > MAX_LABEL_COUNT,
  };
}
