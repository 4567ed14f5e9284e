import type { SaleDetail } from '@persiana/contracts/sales';
import type { Centavos } from '@persiana/domain/numbers/money';
import type { RefundableLine } from '@persiana/domain/refunds/refundLines';
import type { LotAllocation } from '@persiana/domain/stock/lots';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { createNotFoundError } from '../../http/errors';
import { SALE_LINE_COLUMNS } from './saleColumns';

export interface StoredSaleLine extends RefundableLine {
  net: Centavos;
  cost: Centavos | null;
  commission: Centavos;
  lots: LotAllocation[];
}

type SaleRow = Pick<
  SaleDetail,
  'id' | 'branchId' | 'customerId' | 'status' | 'isHeld' | 'payments'
>;

export interface LockedSale extends SaleRow {
  lines: StoredSaleLine[];
}

/** No other refund or change of this sale can start until the transaction ends. */
export async function lockSale(scope: TransactionScope, saleId: string): Promise<LockedSale> {
  const [sale] = await scope.query<SaleRow>(sql`
    SELECT id, branch_id, customer_id, status, is_held, payments FROM sales
    WHERE business_id = ${scope.businessId} AND id = ${saleId} FOR NO KEY UPDATE`);
  if (!sale) throw createNotFoundError('No encontramos esa venta.');
  const lines = await scope.query<StoredSaleLine>(sql`
    SELECT ${SALE_LINE_COLUMNS}, l.sku, l.net, l.cost, l.commission, l.lots
    FROM sale_lines l WHERE l.sale_id = ${saleId} ORDER BY l.id`);
  return { ...sale, lines };
}
