import type { TransferLine } from '@persiana/contracts/transfers';
import type { Quantity } from '@persiana/domain/numbers/quantity';
import type { LotKey } from '@persiana/domain/stock/lots';
import { generateId } from '../../db/model';
import type { Scope, TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { queryVariantRows } from '../stock';

interface NewTransferLine extends Partial<LotKey> {
  variantId: string;
  quantity: Quantity;
}

export function listTransferLines(scope: Scope, transferId: string): Promise<TransferLine[]> {
  return queryVariantRows<TransferLine>(
    scope,
    sql`
    SELECT l.id, l.variant_id, p.name, v.attrs, p.unit, l.batch_code, l.expiry, l.quantity,
      l.received, l.resolved
    FROM transfer_lines l
    JOIN variants v ON v.id = l.variant_id
    JOIN products p ON p.id = v.product_id
    WHERE l.business_id = ${scope.businessId} AND l.transfer_id = ${transferId}
    ORDER BY l.id`,
  );
}

export async function replaceTransferLines(
  scope: TransactionScope,
  transferId: string,
  lines: NewTransferLine[],
) {
  await scope.execute(sql`DELETE FROM transfer_lines WHERE transfer_id = ${transferId}`);
  await scope.insert(
    'transfer_lines',
    lines.map(({ variantId, quantity, batchCode = null, expiry = null }) => {
      return { id: generateId(), transferId, variantId, quantity, batchCode, expiry };
    }),
  );
}
