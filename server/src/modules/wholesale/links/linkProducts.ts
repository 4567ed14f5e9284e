import { uniq } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { wholesaleApi } from '@persiana/contracts/wholesale';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { computeResalePrice } from '@persiana/domain/wholesale/resalePricing';
import type { TransactionScope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { createNotFoundError } from '../../../http/errors';
import { attachCatalogData, setPrices, updateProducts } from '../../catalog';
import { getSupplierAccess } from '../crossing/supplierAccess';
import { listOfferedProductVariants } from '../crossing/supplierCatalog';
import { importVariants } from './importVariants';
import { saveLinks, STOP_FOLLOWING } from './saveLinks';

/** Linking a product again changes its markup and adds its new variants. */
export async function linkProducts(
  scope: TransactionScope,
  input: ParsedInputOf<typeof wholesaleApi.linkProducts>,
) {
  const { productIds, markupRate, isStoreVisible, isDropship } = input;
  const access = await getSupplierAccess(scope, input.affiliationId);
  const variants = await listOfferedProductVariants(scope, access, productIds);
  if (productIds.some((id) => !variants.some(({ productId }) => productId === id))) {
    throw new RuleViolation(
      'not_offered',
      `${access.supplierName} ya no ofrece uno de los productos.`,
    );
  }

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
    await updateProducts(
      scope,
      uniq(existing.map(({ productId }) => productId)).map((id) => ({ id, isStoreVisible })),
    );
  }
  return {};
}

export async function unlinkVariant(scope: TransactionScope, { linkId }: { linkId: string }) {
  const [link] = await scope.query(
    sql`${STOP_FOLLOWING} WHERE business_id = ${scope.businessId} AND id = ${linkId} RETURNING id`,
  );
  if (!link) throw createNotFoundError();
  scope.publish('wholesale');
  return {};
}
