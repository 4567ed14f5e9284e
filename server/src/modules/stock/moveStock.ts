import { compact, sortBy } from 'es-toolkit';
import { v5 as uuidv5 } from 'uuid';
import type { Quantity } from '@persiana/domain/numbers/quantity';
import type { LotKey } from '@persiana/domain/stock/lots';
import type { StockMovementReason } from '@persiana/domain/stock/movementReasons';
import { generateId } from '../../db/model';
import { markPrepared } from '../../db/preparedStatements';
import type { TransactionScope } from '../../db/scope';
import { buildInsert, sql, type Sql } from '../../db/sql';
import { buildAuditInsert } from '../audit';
import { assertBranchIsActive } from '../business';
import { refreshLowStockAlerts } from './refreshLowStockAlerts';

export interface LotChange extends LotKey {
  branchId: string;
  variantId: string;
  /** The variant's name, for the audit log. */
  name: string;
  /** Signed change of the quantity on hand. */
  quantity: Quantity;
  /** Signed change of the reserved quantity. */
  reserved?: Quantity;
}

interface MovementCause {
  reason: StockMovementReason;
  referenceId: string;
  note?: string | null;
  /** When the goods moved, if that was before this transaction. */
  occurredAt?: Date;
}

type NetChange = Required<LotChange> & { lotId: string };

interface LotTotals {
  id: string;
  quantity: Quantity;
  minimumId: string | null;
}

function getLotId({ branchId, variantId, batchCode, expiry }: LotChange): string {
  return uuidv5(Buffer.from(JSON.stringify([variantId, batchCode, expiry])), branchId);
}

/** One change per lot, in the order in which lots are locked. */
function mergeByLot(changes: readonly LotChange[]): NetChange[] {
  const changesByLot = new Map<string, NetChange>();
  for (const change of changes) {
    const lotId = getLotId(change);
    const earlier = changesByLot.get(lotId);
    changesByLot.set(lotId, {
      ...change,
      lotId,
      quantity: change.quantity + (earlier?.quantity ?? 0),
      reserved: (change.reserved ?? 0) + (earlier?.reserved ?? 0),
    });
  }
  const netChanges = [...changesByLot.values()];
  return sortBy(
    netChanges.filter((change) => change.quantity !== 0 || change.reserved !== 0),
    ['lotId'],
  );
}

/** Selects an audit event for each of `upsertedLots`, with its totals before and after its change. */
function buildAuditEvents(upsertedLots: Sql, cause: MovementCause, changes: NetChange[]): Sql {
  const records = changes.map(({ lotId, name, batchCode, quantity, reserved }) => {
    const label = batchCode ? `${name} · ${batchCode}` : name;
    return { id: generateId(), lot: lotId, label, quantity, reserved };
  });
  return sql`
    SELECT c.id, c.label, 'stockLot' AS entity, l.id AS entity_id, l.branch_id,
      CASE WHEN l.is_new THEN 'create' ELSE 'update' END AS action,
      CASE WHEN NOT l.is_new THEN json_build_object(
        'quantity', l.quantity - c.quantity, 'reserved', l.reserved - c.reserved) END AS before,
      json_build_object(
        'quantity', l.quantity, 'reserved', l.reserved, 'reason', ${cause.reason}::text) AS after
    FROM json_to_recordset(${JSON.stringify(records)})
      AS c (id uuid, lot uuid, label text, quantity bigint, reserved bigint)
    JOIN ${upsertedLots} l ON l.id = c.lot`;
}

/** Also locks each lot's minimum, so that variants with none cost no further statement. */
async function upsertLots(scope: TransactionScope, cause: MovementCause, changes: NetChange[]) {
  const rows = changes.map((change) => {
    const { lotId, branchId, variantId, batchCode, expiry, quantity, reserved } = change;
    return { id: lotId, branchId, variantId, batchCode, expiry, quantity, reserved };
  });
  const totals = await scope.queryInBatch<LotTotals>(
    markPrepared(sql`
    ${buildInsert('stock_lots', scope.businessId, rows)}
    ON CONFLICT (id) DO UPDATE SET
      quantity = stock_lots.quantity + excluded.quantity,
      reserved = stock_lots.reserved + excluded.reserved
    RETURNING id, branch_id, quantity, reserved, xmax = 0 AS is_new, (
      SELECT m.id FROM stock_minimums m
      WHERE m.branch_id = stock_lots.branch_id AND m.variant_id = stock_lots.variant_id
      FOR NO KEY UPDATE
    ) AS minimum_id`),
    (upsertedLots) => buildAuditInsert(scope, buildAuditEvents(upsertedLots, cause, changes)),
  );
  return new Map(totals.map((lot) => [lot.id, lot]));
}

/** No screen shows an archived branch's stock, so a lot there may only rise from negative to zero. */
async function assertRestockedBranchesAreActive(
  scope: TransactionScope,
  changes: NetChange[],
  totalsByLot: Map<string, LotTotals>,
): Promise<void> {
  const additions = changes.filter(
    ({ lotId, quantity }) => quantity > 0 && (totalsByLot.get(lotId)?.quantity ?? 0) > 0,
  );
  for (const branchId of new Set(additions.map((change) => change.branchId))) {
    await assertBranchIsActive(scope, branchId);
  }
}

/** The only writer of lots: applies the changes, appends their movements and audits them. */
export async function moveStock(
  scope: TransactionScope,
  cause: MovementCause,
  lotChanges: readonly LotChange[],
): Promise<void> {
  const changes = mergeByLot(lotChanges);
  if (changes.length === 0) return;
  const movements = changes.map(({ lotId, quantity, reserved }) => ({
    id: generateId(),
    lotId,
    quantity,
    reserved,
    reason: cause.reason,
    referenceId: cause.referenceId,
    note: cause.note,
    userId: scope.userId,
    ...(cause.occurredAt && { occurredAt: cause.occurredAt }),
  }));
  const [totalsByLot] = await Promise.all([
    upsertLots(scope, cause, changes),
    scope.insert('stock_movements', movements),
  ]);
  await assertRestockedBranchesAreActive(scope, changes, totalsByLot);
  const minimumIds = compact([...totalsByLot.values()].map((lot) => lot.minimumId));
  await refreshLowStockAlerts(scope, minimumIds);

  for (const branchId of new Set(changes.map((change) => change.branchId))) {
    scope.publish('stock', branchId);
  }
}
