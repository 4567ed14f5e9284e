import { compact, sortBy } from 'es-toolkit';
import { v5 as uuidv5 } from 'uuid';
import type { Quantity } from '@persiana/domain/numbers/quantity';
import type { LotKey } from '@persiana/domain/stock/lots';
import type { StockMovementReason } from '@persiana/domain/stock/movementReasons';
import { generateId } from '../../db/model';
import { markPrepared } from '../../db/preparedStatements';
import type { TransactionScope } from '../../db/scope';
import { buildInsert, sql } from '../../db/sql';
import { recordAudit, type AuditEvent } from '../audit';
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
  reserved: Quantity;
  isNew: boolean;
  minimumId: string | null;
}

function getLotId({ branchId, variantId, batchCode, expiry }: LotChange): string {
  return uuidv5(JSON.stringify([variantId, batchCode, expiry]), branchId);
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

/** Also locks each lot's minimum, so that variants with none cost no further statement. */
async function upsertLots(scope: TransactionScope, changes: NetChange[]) {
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
    RETURNING id, quantity, reserved, xmax = 0 AS is_new, (
      SELECT m.id FROM stock_minimums m
      WHERE m.branch_id = stock_lots.branch_id AND m.variant_id = stock_lots.variant_id
      FOR NO KEY UPDATE
    ) AS minimum_id`),
  );
  return new Map(totals.map((lot) => [lot.id, lot]));
}

function describeChange(change: NetChange, lot: LotTotals, cause: MovementCause): AuditEvent {
  const { quantity, reserved, isNew } = lot;
  return {
    action: isNew ? 'create' : 'update',
    entity: 'stockLot',
    entityId: lot.id,
    branchId: change.branchId,
    label: change.batchCode ? `${change.name} · ${change.batchCode}` : change.name,
    before: isNew
      ? null
      : { quantity: quantity - change.quantity, reserved: reserved - change.reserved },
    after: { quantity, reserved, reason: cause.reason },
  };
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
    upsertLots(scope, changes),
    scope.insert('stock_movements', movements),
  ]);
  await assertRestockedBranchesAreActive(scope, changes, totalsByLot);
  const auditEvents = changes.flatMap((change) => {
    const lot = totalsByLot.get(change.lotId);
    return lot ? [describeChange(change, lot, cause)] : [];
  });
  await recordAudit(scope, auditEvents);
  const minimumIds = compact([...totalsByLot.values()].map((lot) => lot.minimumId));
  await refreshLowStockAlerts(scope, minimumIds);

  for (const branchId of new Set(changes.map((change) => change.branchId))) {
    scope.publish('stock', branchId);
  }
}
