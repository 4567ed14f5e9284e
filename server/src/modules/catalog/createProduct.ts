import type { ProductDefinition } from '@persiana/contracts/products';
import { generateId } from '../../db/model';
import type { CommandContext } from '../../http/context';
import { addOpeningStock } from './addOpeningStock';
import { assertBarcodesAreFree } from './assertBarcodesAreFree';
import { insertProducts } from './insertProducts';
import { setPrices } from './prices/setPrices';
import { setProductPhotos } from './setProductPhotos';

export async function createProduct(context: CommandContext, definition: ProductDefinition) {
  const id = generateId();
  const variants = definition.variants.map((variant) => ({ ...variant, id: generateId() }));
  const product = { ...definition, id, variants };
  await assertBarcodesAreFree(context, id, variants);

  await insertProducts(context, [product]);
  await setPrices(
    context,
    variants.flatMap(({ id: variantId, listPrices }) =>
      Object.entries(listPrices).map(([priceListId, price]) => ({ variantId, priceListId, price })),
    ),
  );
  if (definition.imageIds.length > 0) await setProductPhotos(context, id, definition.imageIds);
  await addOpeningStock(context, product, variants);
  return { id, variantIds: variants.map((variant) => variant.id) };
}
