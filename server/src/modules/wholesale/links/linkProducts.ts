import { chunk, uniq } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { wholesaleApi } from '@persiana/contracts/wholesale';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { computeResalePrice } from '@persiana/domain/wholesale/resalePricing';
import type { TransactionScope } from '../../../db/scope';
import { attachCatalogData, setPrices, updateProducts } from '../../catalog';
import { listOfferedProductIds } from '../crossing/offeredProducts';
import { getSupplierAccess, type SupplierAccess } from '../crossing/supplierAccess';
import { listOfferedProductVariants, type SupplierVariant } from '../crossing/supplierCatalog';
import { importVariants } from './importVariants';
import { saveLinks } from './saveLinks';

/** Matching is quadratic within a batch. */
const PRODUCTS_PER_BATCH = 500;

type Input = ParsedInputOf<typeof wholesaleApi.linkProducts>;

async function linkVariants(
  scope: TransactionScope,
  access: SupplierAccess,
  variants: SupplierVariant[],
  { markupRate, isStoreVisible, isDropship }: Input,
): Promise<void> {
  const imported = await importVariants(scope, access, {
    variants,
    siblings: variants,
    markupRate,
    isStoreVisible,
  });
  await saveLinks(scope, access, imported, { markupRate, isDropship });

  const existingPrices = imported
    .filter(({ origin }) => origin !== 'created')
    .map((variant) => ({
      variantId: variant.ownVariantId,
      price: computeResalePrice(variant, markupRate, access.vatConditions),
    }));
  await setPrices(scope, existingPrices);
  if (isStoreVisible) {
    const existing = await attachCatalogData(scope, existingPrices);
    const productIds = uniq(existing.map(({ productId }) => productId));
    await updateProducts(
      scope,
      productIds.map((id) => ({ id, isStoreVisible })),
    );
  }
}

/** Linking a product again changes its markup and adds its new variants. */
export async function linkProducts(scope: TransactionScope, input: Input) {
  const access = await getSupplierAccess(scope, input.affiliationId);
  const productIds = input.productIds ?? (await listOfferedProductIds(scope, access, input));
  for (const batch of chunk(productIds, PRODUCTS_PER_BATCH)) {
    const variants = await listOfferedProductVariants(scope, access, batch);
    const offeredIds = new Set(variants.map(({ productId }) => productId));
    if (!batch.every((id) => offeredIds.has(id))) {
      throw new RuleViolation(
        'not_offered',
        `${access.supplierName} ya no ofrece uno de los productos.`,
      );
    }
    await linkVariants(scope, access, variants, input);
  }
  return {};
}
