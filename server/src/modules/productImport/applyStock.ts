import type { Quantity } from '@persiana/domain/numbers/quantity';
import { planStockChange } from '@persiana/domain/productImport/planStockChange';
import type { TransactionScope } from '../../db/scope';
import { lockLots, moveStock, setMinimums } from '../stock';
import type { ProductImport } from './findImport';

interface VariantStock {
  id: string;
  name: string;
  stock?: Quantity;
  minimum?: Quantity;
}

/** Sets the minimums, and adjusts each quantity on hand to the file's figure. */
export async function applyStock(
  scope: TransactionScope,
  { id: importId, branchId }: ProductImport,
  { newVariants, changedVariants }: Record<'newVariants' | 'changedVariants', VariantStock[]>,
): Promise<void> {
  const variants = [...newVariants, ...changedVariants];
  const adjustedIds = changedVariants.flatMap(({ id, stock }) => (stock === undefined ? [] : id));
  const lotsByVariant = adjustedIds.length > 0 ? await lockLots(scope, branchId, adjustedIds) : {};
  const lotChanges = variants.flatMap(({ id, name, stock }) => {
    if (stock === undefined) return [];
    const changes = planStockChange(lotsByVariant[id] ?? [], stock);
    return changes.map((change) => ({ branchId, variantId: id, name, ...change }));
  });
  await moveStock(scope, { reason: 'import', referenceId: importId }, lotChanges);
  await setMinimums(
    scope,
    variants.flatMap(({ id, minimum }) =>
      minimum === undefined ? [] : { branchId, variantId: id, minimum },
    ),
  );
}
