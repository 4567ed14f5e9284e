import { groupBy } from 'es-toolkit';
import type { Quantity } from '@persiana/domain/numbers/quantity';
import { planStockChange } from '@persiana/domain/productImport/planStockChange';
import type { LotBalance } from '@persiana/domain/stock/lots';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { moveStock, setMinimums } from '../stock';
import type { ProductImport } from './findImport';

interface VariantStock {
  id: string;
  name: string;
  stock?: Quantity;
  minimum?: Quantity;
}

async function lockLots(scope: TransactionScope, branchId: string, variants: VariantStock[]) {
  const variantIds = variants.flatMap(({ id, stock }) => (stock === undefined ? [] : id));
  const lots = await scope.query<LotBalance & { variantId: string; quantity: Quantity }>(sql`
    SELECT variant_id, batch_code, expiry, quantity, quantity - reserved AS available
    FROM stock_lots WHERE branch_id = ${branchId} AND variant_id = ANY (${variantIds}::uuid[])
    ORDER BY id FOR NO KEY UPDATE`);
  return groupBy(lots, (lot) => lot.variantId);
}

/** Sets the minimums, and adjusts each quantity on hand to the file's figure. */
export async function applyStock(
  scope: TransactionScope,
  { id: importId, branchId }: ProductImport,
  { newVariants, changedVariants }: Record<'newVariants' | 'changedVariants', VariantStock[]>,
): Promise<void> {
  const variants = [...newVariants, ...changedVariants];
  const lotsByVariant = await lockLots(scope, branchId, changedVariants);
  const lotChanges = variants.flatMap(({ id, name, stock }) => {
    if (stock === undefined) return [];
    const changes = planStockChange(lotsByVariant[id] ?? [], stock);
    return changes.map((change) => ({ ...change, branchId, variantId: id, name }));
  });
  await moveStock(scope, { reason: 'import', referenceId: importId }, lotChanges);
  await setMinimums(
    scope,
    variants.flatMap(({ id, minimum }) =>
      minimum === undefined ? [] : { branchId, variantId: id, minimum },
    ),
  );
}
