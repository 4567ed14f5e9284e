import { omit, sumBy } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { BranchStock, stockApi, StockLot } from '@persiana/contracts/stock';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { buildLotFiguresSql, FIGURE_SUMS } from './buildLotFiguresSql';
import { getStockItem } from './getStockItem';
import { buildAnyBranchSql } from './stockSql';

type BranchRow = Pick<BranchStock, 'branchId' | 'branchName' | 'minimum' | 'isLow'>;

export async function getVariantStock(
  context: RequestContext,
  { variantId }: ParsedInputOf<typeof stockApi.getVariantStock>,
) {
  const anyBranch = buildAnyBranchSql(context);
  const [item, branchRows, lotRows] = await Promise.all([
    getStockItem(context, variantId),
    context.query<BranchRow>(sql`
      SELECT b.id AS branch_id, b.name AS branch_name, m.minimum, m.alerted_at IS NOT NULL AS is_low
      FROM branches b
      LEFT JOIN stock_minimums m ON m.branch_id = b.id AND m.variant_id = ${variantId}
      WHERE b.id = ${anyBranch} AND (NOT b.is_archived OR EXISTS (
        SELECT FROM stock_lots WHERE branch_id = b.id AND variant_id = ${variantId} AND quantity <> 0))
      ORDER BY b.id`),
    context.query<StockLot & { branchId: string }>(sql`
      SELECT max(id::text) AS id, branch_id, batch_code, expiry, ${FIGURE_SUMS}
      FROM ${buildLotFiguresSql(sql`${variantId}`, anyBranch)}
      WHERE on_hand <> 0 OR reserved <> 0 OR in_transit <> 0
      GROUP BY branch_id, batch_code, expiry ORDER BY expiry, batch_code`),
  ]);

  const branches = branchRows.map((branch) => {
    const lots = lotRows.filter((lot) => lot.branchId === branch.branchId);
    return {
      ...branch,
      onHand: sumBy(lots, (lot) => lot.onHand),
      reserved: sumBy(lots, (lot) => lot.reserved),
      available: sumBy(lots, (lot) => lot.available),
      inTransit: sumBy(lots, (lot) => lot.inTransit),
      lots: lots.map((lot) => omit(lot, ['branchId'])),
    };
  });
  return { ...item, branches };
}
