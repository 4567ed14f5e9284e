/** A reservation is the sum of the `reserved` movements that share a reference id. */
import type { AllocatedLine, StockDemand } from '@persiana/domain/stock/allocateLines';
import { getBusinessDate } from '@persiana/domain/time';
import type { Scope, TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { allocateStock } from './allocateStock';
import { moveStock, type LotChange } from './moveStock';
import { queryVariantRows } from './queryVariantRows';

interface Reservation {
  referenceId: string;
  branchId: string;
  allowsShortage: boolean;
}

/** Sets the lines' stock aside, earliest expiry first. A line with no variant reserves nothing. */
export async function reserveStock<Line extends StockDemand>(
  scope: TransactionScope,
  { referenceId, branchId, allowsShortage }: Reservation,
  lines: readonly Line[],
): Promise<AllocatedLine<Line>[]> {
  const date = getBusinessDate();
  const allocatedLines = await allocateStock(scope, lines, { branchId, date, allowsShortage });
  const changes = allocatedLines.flatMap(({ variantId, name, lots }) =>
    variantId === null
      ? []
      : lots.map((lot) => ({
          ...lot,
          branchId,
          variantId,
          name,
          quantity: 0,
          reserved: lot.quantity,
        })),
  );
  await moveStock(scope, { reason: 'reservation', referenceId }, changes);
  return allocatedLines;
}

/** The lots that a reservation holds, with the reserved `quantity` of each: its picking list. */
export function listReservedLots(scope: Scope, referenceId: string) {
  return queryVariantRows<Omit<LotChange, 'reserved'>>(
    scope,
    sql`
    SELECT l.branch_id, l.variant_id, p.name, v.attrs, l.batch_code, l.expiry, held.quantity
    FROM (
      SELECT lot_id, sum(reserved) AS quantity FROM stock_movements
      WHERE business_id = ${scope.businessId} AND reference_id = ${referenceId} AND reserved <> 0
      GROUP BY lot_id HAVING sum(reserved) > 0
    ) held
    JOIN stock_lots l ON l.id = held.lot_id
    JOIN variants v ON v.id = l.variant_id
    JOIN products p ON p.id = v.product_id
    ORDER BY p.name, v.id, l.expiry`,
  );
}

/** Frees what is left of a reservation. The caller holds the lock of the referenced record. */
export async function releaseReservation(scope: TransactionScope, referenceId: string) {
  const lots = await listReservedLots(scope, referenceId);
  const changes = lots.map((lot) => ({ ...lot, quantity: 0, reserved: -lot.quantity }));
  await moveStock(scope, { reason: 'release', referenceId }, changes);
}
