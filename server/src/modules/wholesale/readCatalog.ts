import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import { supplierItemSchema } from '@persiana/contracts/wholesaleSchemas';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { Scope } from '../../db/scope';
import {
  countOfferedProducts,
  getCatalogPage,
  listOfferedCategories,
} from './crossing/offeredProducts';
import { getSupplierAccess } from './crossing/supplierAccess';
import { listOfferedVariants } from './crossing/supplierCatalog';
import { findOwnProfile } from './supplierProfile';

/** Parsing drops every property that the contract does not name. */
const supplierItemsSchema = supplierItemSchema.array();

export async function previewWholesaleList(
  scope: Scope,
  { priceListId, ...page }: ParsedInputOf<typeof wholesaleApi.previewWholesaleList>,
) {
  const profile = await findOwnProfile(scope);
  if (!profile) return { items: [], nextCursor: null };
  const terms = {
    supplierId: scope.businessId,
    branchId: profile.branchId,
    priceListId: priceListId ?? null,
  };
  const { variants, nextCursor } = await getCatalogPage(scope, terms, page);
  return wholesaleApi.previewWholesaleList.output.parse({ items: variants, nextCursor });
}

export async function listSupplierCatalog(
  scope: Scope,
  { affiliationId, ...page }: ParsedInputOf<typeof wholesaleApi.listSupplierCatalog>,
) {
  const access = await getSupplierAccess(scope, affiliationId);
  const { variants, nextCursor } = await getCatalogPage(scope, access, page);
  return { items: supplierItemsSchema.parse(variants), nextCursor };
}

export async function countSupplierProducts(
  scope: Scope,
  { affiliationId, ...filter }: ParsedInputOf<typeof wholesaleApi.countSupplierProducts>,
) {
  const access = await getSupplierAccess(scope, affiliationId);
  return { productCount: await countOfferedProducts(scope, access, filter) };
}

export async function listSupplierCategories(
  scope: Scope,
  { affiliationId }: { affiliationId: string },
) {
  const access = await getSupplierAccess(scope, affiliationId);
  return { items: await listOfferedCategories(scope, access) };
}

export async function quoteSupplierItems(
  scope: Scope,
  { affiliationId, variantIds }: ParsedInputOf<typeof wholesaleApi.quoteSupplierItems>,
) {
  const access = await getSupplierAccess(scope, affiliationId);
  const variants = await listOfferedVariants(scope, access, variantIds);
  if (variants.length === 0) {
    throw new RuleViolation('not_offered', `${access.supplierName} ya no ofrece esos productos.`);
  }
  return { items: supplierItemsSchema.parse(variants) };
}
