/** Past shifts are inserted in bulk, because the API only records what happens now. */
import { groupBy, mapValues, pick, sumBy } from 'es-toolkit';
import { toDocumentLine } from '@persiana/domain/documents/documentLine';
import type { LotKey } from '@persiana/domain/stock/lots';
import { generateId } from '@persiana/server/db/model';
import type { TransactionScope } from '@persiana/server/db/scope';
import { sql } from '@persiana/server/db/sql';
import { OPENING_FLOAT } from '../tills';
import type { PastSale, PastShift } from './planShifts';

type Lot = LotKey & { id: string; branchId: string; variantId: string };
type GetLot = (branchId: string, variantId: string) => Lot;

function buildRegisterRow(shift: PastShift, approverId: string) {
  const takings = mapValues(
    groupBy(shift.sales, (sale) => sale.method),
    (sales) => sumBy(sales, (sale) => sale.total),
  );
  const expected = { ...takings, cash: OPENING_FLOAT + (takings.cash ?? 0) };
  return {
    ...pick(shift, ['id', 'branchId', 'userId', 'openedAt', 'closedAt']),
    status: 'closed',
    openingFloat: OPENING_FLOAT,
    expected,
    counted: expected,
    approverId,
    approvedAt: shift.closedAt,
  };
}

function buildSaleRow(sale: PastSale) {
  return {
    ...pick(sale, ['id', 'branchId', 'registerId', 'userId', 'channel', 'total', 'soldAt']),
    sellerId: sale.userId,
    status: 'paid',
    payments: [{ method: sale.method, amount: sale.total, tendered: null, reference: null }],
    recordedAt: sale.soldAt,
  };
}

function buildLineRows(sale: PastSale, getLot: GetLot) {
  return sale.lines.map((line) => {
    const { batchCode, expiry } = getLot(sale.branchId, line.variantId);
    return {
      id: generateId(),
      saleId: sale.id,
      ...toDocumentLine(line),
      ...pick(line, ['net', 'cost', 'commissionRate', 'commission']),
      lots: [{ batchCode, expiry, quantity: line.quantity }],
    };
  });
}

function buildMoneyRows({ id: registerId, branchId, userId, openedAt, sales }: PastShift) {
  const movements = [
    {
      kind: 'float',
      method: 'cash',
      amount: OPENING_FLOAT,
      referenceId: registerId,
      occurredAt: openedAt,
    },
    ...sales.map(({ id, method, total, soldAt }) => ({
      kind: 'sale',
      method,
      amount: total,
      referenceId: id,
      occurredAt: soldAt,
    })),
  ];
  return movements.map((movement) => ({
    id: generateId(),
    registerId,
    branchId,
    userId,
    ...movement,
  }));
}

/** Each lot first receives all that it goes on to sell, so today's stock does not change. */
function buildStockRows(shifts: PastShift[], getLot: GetLot) {
  const deductions = shifts
    .flatMap((shift) => shift.sales)
    .flatMap((sale) =>
      sale.lines.map((line) => ({
        lotId: getLot(sale.branchId, line.variantId).id,
        quantity: -line.quantity,
        reason: 'sale',
        referenceId: sale.id,
        occurredAt: sale.soldAt,
      })),
    );
  const receipts = Object.entries(groupBy(deductions, (row) => row.lotId)).map(([lotId, rows]) => ({
    lotId,
    quantity: -sumBy(rows, (row) => row.quantity),
    reason: 'initial',
    referenceId: lotId,
    occurredAt: shifts[0]?.openedAt,
  }));
  return [...receipts, ...deductions].map((row) => ({ id: generateId(), reserved: 0, ...row }));
}

async function loadLots(scope: TransactionScope): Promise<GetLot> {
  const lots = await scope.query<Lot>(sql`
    SELECT id, branch_id, variant_id, batch_code, expiry FROM stock_lots
    WHERE business_id = ${scope.businessId} ORDER BY expiry DESC`);
  return function getLot(branchId, variantId) {
    const lot = lots.find((row) => row.branchId === branchId && row.variantId === variantId);
    if (!lot) throw new Error(`Variant ${variantId} has no lot at branch ${branchId}`);
    return lot;
  };
}

export async function insertShifts(
  scope: TransactionScope,
  shifts: PastShift[],
  approverId: string,
) {
  const getLot = await loadLots(scope);
  const sales = shifts.flatMap((shift) => shift.sales);
  await scope.insert(
    'registers',
    shifts.map((shift) => buildRegisterRow(shift, approverId)),
  );
  await scope.insert('sales', sales.map(buildSaleRow));
  await scope.insert(
    'sale_lines',
    sales.flatMap((sale) => buildLineRows(sale, getLot)),
  );
  await scope.insert('money_movements', shifts.flatMap(buildMoneyRows));
  await scope.insert('stock_movements', buildStockRows(shifts, getLot));
}
