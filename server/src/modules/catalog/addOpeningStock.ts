import type { ProductDefinition } from '@persiana/contracts/products';
import { formatVariantName } from '@persiana/domain/catalog/variantName';
import { assertWholeUnits } from '@persiana/domain/stock/assertWholeUnits';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { moveStock, setMinimums } from '../stock';

export type IdentifiedVariant = ProductDefinition['variants'][number] & { id: string };

/** Records the opening lots and minimums of a product's new variants. */
export async function addOpeningStock(
  context: CommandContext,
  product: Pick<ProductDefinition, 'name' | 'unit'> & { id: string },
  variants: IdentifiedVariant[],
): Promise<void> {
  const entries = variants.flatMap((variant) => {
    const name = formatVariantName(product.name, variant.attrs);
    return variant.stock.map((entry) => ({
      ...entry,
      name,
      variantId: variant.id,
      quantity: entry.quantity ?? 0,
    }));
  });
  for (const { branchId, name, quantity } of entries) {
    assertBranchAccess(context, branchId);
    assertWholeUnits({ name, unit: product.unit }, quantity, 'unit');
  }
  await moveStock(context, { reason: 'initial', referenceId: product.id }, entries);
  await setMinimums(
    context,
    entries.flatMap(({ minimum, ...entry }) => (minimum === null ? [] : { ...entry, minimum })),
  );
}
