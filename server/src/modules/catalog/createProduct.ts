import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { productsApi } from '@persiana/contracts/products';
import { formatVariantName } from '@persiana/domain/catalog/variantName';
import { generateId } from '../../db/model';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { moveStock, setMinimums } from '../stock';
import { assertBarcodesAreFree } from './assertBarcodesAreFree';
import { insertProducts } from './insertProducts';

export async function createProduct(
  context: CommandContext,
  input: ParsedInputOf<typeof productsApi.createProduct>,
) {
  const id = generateId();
  const variants = input.variants.map((variant) => ({ ...variant, id: generateId() }));
  const stockEntries = variants.flatMap((variant) => {
    const name = formatVariantName(input.name, variant.attrs);
    return variant.stock.map((entry) => ({ ...entry, name, variantId: variant.id }));
  });
  for (const { branchId } of stockEntries) assertBranchAccess(context, branchId);
  await assertBarcodesAreFree(context, id, variants);

  await insertProducts(context, [{ ...input, id, variants }]);
  await moveStock(
    context,
    { reason: 'initial', referenceId: id },
    stockEntries.map((entry) => ({ ...entry, quantity: entry.quantity ?? 0 })),
  );
  await setMinimums(
    context,
    stockEntries.flatMap(({ minimum, ...entry }) =>
      minimum === null ? [] : { ...entry, minimum },
    ),
  );
  return { id, variantIds: variants.map((variant) => variant.id) };
}
