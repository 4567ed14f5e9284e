import { difference, intersection, isEqual, partition } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { ProductDefinition, ProductDetail, productsApi } from '@persiana/contracts/products';
import { formatAttributes } from '@persiana/domain/catalog/variantName';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { generateId } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { assertVersion } from '../../http/errors';
import { recordAudit } from '../audit';
import { addOpeningStock, type IdentifiedVariant } from './addOpeningStock';
import { archiveVariants } from './archiveVariants';
import { assertBarcodesAreFree } from './assertBarcodesAreFree';
import { getProduct } from './getProduct';
import { writeNewVariants } from './insertVariants';
import { lockProducts } from './lockProducts';
import { listPriceListRules } from './prices/listPriceListRules';
import { setPrices } from './prices/setPrices';
import { reindexProducts } from './reindexProducts';
import { setBarcodes } from './setBarcodes';
import { setProductPhotos } from './setProductPhotos';
import { updateProducts } from './updateProducts';

/** Updates the options and barcodes of the variants that stay, and archives the others. */
async function keepVariants(
  scope: TransactionScope,
  stored: ProductDetail,
  variants: IdentifiedVariant[],
): Promise<void> {
  const storedIds = stored.variants.map(({ variantId }) => variantId);
  const keptIds = variants.map(({ id }) => id);
  if (intersection(storedIds, keptIds).length < keptIds.length) {
    throw new RuleViolation('unknown_variant', 'Una de las variantes no es de este producto.');
  }
  await archiveVariants(scope, stored.name, difference(storedIds, keptIds));
  await scope.execute(sql`
    UPDATE variants v SET attrs = c.attrs::json
    FROM unnest(${keptIds}::uuid[], ${variants.map(({ attrs }) => JSON.stringify(attrs))}::text[])
      AS c (id, attrs)
    WHERE v.id = c.id AND v.attrs::text <> c.attrs`);
  await setBarcodes(
    scope,
    variants.map(({ id, barcode }) => ({ variantId: id, barcode })),
  );
}

async function setPricesInAllLists(
  scope: TransactionScope,
  variants: IdentifiedVariant[],
): Promise<void> {
  const priceLists = await listPriceListRules(scope);
  const updates = variants.flatMap(({ id: variantId, price, listPrices }) =>
    priceLists.map(({ id, kind }) => ({
      variantId,
      priceListId: id,
      price: kind === 'retail' ? price : (listPrices[id] ?? null),
    })),
  );
  await setPrices(scope, updates);
}

/** Fields, barcodes and prices are audited by their own writers. */
async function auditVariantList(
  scope: TransactionScope,
  stored: ProductDetail,
  definition: ProductDefinition,
): Promise<void> {
  const [before, after] = [stored, definition].map(({ variants }) => ({
    variants: variants
      .map(({ attrs }) => formatAttributes(attrs))
      .sort()
      .join(', '),
  }));
  if (isEqual(before, after)) return;
  await recordAudit(scope, [
    {
      action: 'update',
      entity: 'product',
      entityId: stored.id,
      label: definition.name,
      before,
      after,
    },
  ]);
}

export async function editProduct(
  context: CommandContext,
  { productId: id, version, ...definition }: ParsedInputOf<typeof productsApi.editProduct>,
) {
  await lockProducts(context, [id]);
  const stored = await getProduct(context, { productId: id });
  assertVersion(stored.version, version);
  await assertBarcodesAreFree(context, id, definition.variants);

  const product = { ...definition, id };
  const variants = definition.variants.map((variant) => ({
    ...variant,
    id: variant.variantId ?? generateId(),
  }));
  const [newVariants, keptVariants] = partition(variants, ({ variantId }) => variantId === null);

  await updateProducts(context, [product]);
  await keepVariants(context, stored, keptVariants);
  await writeNewVariants(context, [{ ...product, variants: newVariants }]);
  await setPricesInAllLists(context, variants);
  if (!isEqual(stored.imageIds, definition.imageIds)) {
    await setProductPhotos(context, id, definition.imageIds);
  }
  await addOpeningStock(context, product, newVariants);
  await auditVariantList(context, stored, definition);
  await reindexProducts(context, [id]);
  return {};
}
