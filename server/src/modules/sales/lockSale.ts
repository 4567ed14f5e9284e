import type { SaleDetail } from '@persiana/contracts/sales';
import type { Rate } from '@persiana/domain/numbers/rate';
import type { RefundableLine } from '@persiana/domain/refunds/refundLines';
import type { SettledAmounts } from '@persiana/domain/sales/settleLines';
import type { LotAllocation } from '@persiana/domain/stock/lots';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { createNotFoundError } from '../../http/errors';
import { SALE_LINE_COLUMNS } from './saleSql';

export interface StoredSaleLine extends RefundableLine, SettledAmounts {
  commissionRate: Rate;
  lots: LotAllocation[];
}

type SaleRow = Pick<
  SaleDetail,
  'id' | 'branchId' | 'channel' | 'customerId' | 'sellerId' | 'status' | 'isHeld' | 'payments'
> & {
  /** The sale that has this one's revenue: itself, unless it is the new sale of a swap. */
  origin: { id: string; branchId: string };
};

export interface LockedSale extends SaleRow {
  lines: StoredSaleLine[];
}

/** No other refund or change of this sale can start until the transaction ends. */
export async function lockSale(scope: TransactionScope, saleId: string): Promise<LockedSale> {
  const [sale] = await scope.query<SaleRow>(sql`
    SELECT id, branch_id, channel, customer_id, seller_id, status, is_held, payments,
      (SELECT json_build_object('id', id, 'branchId', branch_id) FROM sales
        WHERE id = get_origin_sale_id(${saleId})) AS origin
    FROM sales
    WHERE business_id = ${scope.businessId} AND id = ${saleId} FOR NO KEY UPDATE`);
  if (!sale) throw createNotFoundError('No encontramos esa venta.');
  const lines = await scope.query<StoredSaleLine>(sql`
    SELECT ${SALE_LINE_COLUMNS}, l.sku, l.net, l.charges_net, l.cost, l.commission_rate, l.commission, l.lots
    FROM sale_lines l WHERE l.sale_id = ${saleId} ORDER BY l.id`);
  return { ...sale, lines };
}
