import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { stockCountsApi } from '@persiana/contracts/stockCounts';
import type { StockItem } from '@persiana/contracts/stock';
import { getBarcodeKey } from '@persiana/domain/catalog/barcode';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { queryVariantRows } from '../stock';
import { lockOpenCount } from './countLifecycle';
import { recordCountedQuantity } from './recordCountedQuantity';

export async function recordCountScan(
  context: CommandContext,
  { barcode, scannedAt, ...command }: ParsedInputOf<typeof stockCountsApi.recordCountScan>,
) {
  await lockOpenCount(context, command.countId);
  const [item] = await queryVariantRows<StockItem>(
    context,
    sql`
    SELECT v.id AS variant_id, p.name, v.attrs, p.unit
    FROM variants v JOIN products p ON p.id = v.product_id
    WHERE v.business_id = ${context.businessId} AND v.barcode_key = ${getBarcodeKey(barcode)}
      AND NOT v.is_archived`,
  );
  if (!item) {
    throw new RuleViolation(
      'unknown_barcode',
      `Ningún producto tiene el código ${barcode}.`,
      'barcode',
    );
  }

  const isCounted = item.unit === 'unit';
  if (isCounted) {
    await recordCountedQuantity(
      context,
      { ...command, variantId: item.variantId, mode: 'add', quantity: ONE_UNIT },
      scannedAt,
    );
  }
  return { item, isCounted };
}
