import type { BusinessProfile } from '@persiana/contracts/business';
import type { StoreConfig } from '@persiana/contracts/storeConfig';
import type { Promotion } from '@persiana/domain/pricing/promotions';
import { STORE_PATH_PREFIX } from '@persiana/domain/store/addresses';
import { generateId, getOwnedRow } from '../db/model';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { Branch, getBusinessProfile } from '../modules/business';
import { listActivePromotions } from '../modules/promotions';
import type { Runtime } from '../runtime';
import { buildThemeVariables } from './theme';

export interface StoreAddress {
  kind: 'slug' | 'domain';
  value: string;
}

export interface Category {
  id: string;
  name: string;
}

/** What every page of one store needs, as of one moment. */
export interface Storefront {
  /** Differs on each load, and so keys the pages rendered from this one. */
  loadId: string;
  scope: Scope;
  config: StoreConfig;
  isOpen: boolean;
  business: BusinessProfile;
  /** The branch that ships orders. */
  branch: Branch;
  pickupBranches: Branch[];
  categories: Category[];
  promotions: Promotion[];
  themeVariables: string;
  /** The prefix of every link: "/tienda/<slug>", or nothing on the store's own domain. */
  basePath: string;
  baseUrl: string;
  canonicalUrl: string;
}

/** One shopper's view of a store. */
export interface Visit {
  storefront: Storefront;
  cartItemCount: number;
  /** The path and query of the page, without `basePath`. */
  path: string;
  /** In the editor, where nothing can be pressed. */
  isPreview?: boolean;
}

interface StoreSource {
  config: StoreConfig;
  isOpen: boolean;
  verifiedDomain: string | null;
}

export function offersShipping({ ownShipping, offersCarrier }: StoreConfig): boolean {
  return ownShipping.isEnabled || offersCarrier;
}

export function offersPaymentOnPickup(config: StoreConfig): boolean {
  return config.acceptsPaymentOnPickup && config.pickupBranchIds.length > 0;
}

export function getPreferredAddress(slug: string, verifiedDomain: string | null): StoreAddress {
  return verifiedDomain ? { kind: 'domain', value: verifiedDomain } : { kind: 'slug', value: slug };
}

function getBasePath({ kind, value }: StoreAddress): string {
  return kind === 'slug' ? `${STORE_PATH_PREFIX}/${value}` : '';
}

/** A store's own domain has the protocol and port of the server's public address. */
export function getStoreUrl(runtime: Runtime, address: StoreAddress): string {
  const url = new URL(runtime.publicUrl);
  if (address.kind === 'domain') url.hostname = address.value;
  return url.origin + getBasePath(address);
}

function listCategories(scope: Scope): Promise<Category[]> {
  return scope.query<Category>(sql`
    SELECT id, name FROM categories c
    WHERE business_id = ${scope.businessId} AND EXISTS (
      SELECT FROM products WHERE category_id = c.id AND is_store_visible AND NOT is_archived)
    ORDER BY normalized_name`);
}

export async function loadStorefront(
  scope: Scope,
  address: StoreAddress,
  { config, isOpen, verifiedDomain }: StoreSource,
): Promise<Storefront> {
  const branch = await getOwnedRow(scope, Branch, config.branchId);
  const pickupBranches = await Branch.findAll({
    where: { businessId: scope.businessId, id: config.pickupBranchIds },
    order: ['id'],
  });
  return {
    loadId: generateId(),
    scope,
    config,
    isOpen,
    business: await getBusinessProfile(scope),
    branch,
    pickupBranches,
    categories: await listCategories(scope),
    promotions: await listActivePromotions(scope),
    themeVariables: buildThemeVariables(config),
    basePath: getBasePath(address),
    baseUrl: getStoreUrl(scope.runtime, address),
    canonicalUrl: getStoreUrl(scope.runtime, getPreferredAddress(config.slug, verifiedDomain)),
  };
}
