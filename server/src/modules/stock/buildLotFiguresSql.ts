import { getBusinessDate } from '@persiana/domain/time';
import { sql, type Sql } from '../../db/sql';

/** The columns of `StockFigures`, added up over the rows of `buildLotFiguresSql`. */
export const FIGURE_SUMS = sql`
  coalesce(sum(on_hand), 0) AS on_hand, coalesce(sum(reserved), 0) AS reserved,
  coalesce(sum(available), 0) AS available, coalesce(sum(in_transit), 0) AS in_transit`;

/** A subquery with a row for each lot of a variant, and for each shipment of it in transit. */
export function buildLotFiguresSql(variantId: Sql, anyBranch: Sql): Sql {
  return sql`(
    SELECT id, branch_id, batch_code, expiry, quantity AS on_hand, reserved, 0 AS in_transit,
      CASE WHEN expiry < ${getBusinessDate()} THEN 0 ELSE quantity - reserved END AS available
    FROM stock_lots WHERE variant_id = ${variantId} AND branch_id = ${anyBranch}
    UNION ALL
    SELECT NULL, branch_id, batch_code, expiry, 0, 0, quantity, 0
    FROM stock_in_transit WHERE variant_id = ${variantId} AND branch_id = ${anyBranch}
  ) lot_figures`;
}
