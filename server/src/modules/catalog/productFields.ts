import type { Unit } from '@persiana/domain/catalog/units';
import type { Centavos } from '@persiana/domain/numbers/money';
import type { VatRate } from '@persiana/domain/tax/vat';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { resolveNames } from './resolveNames';

/** A product's own data. Category, brand and supplier are names, created when they are new. */
export interface ProductFields {
  name: string;
  sku: string | null;
  description?: string | null;
  category?: string | null;
  brand?: string | null;
  supplier?: string | null;
  unit: Unit;
  cost: Centavos | null;
  vatRate: VatRate;
  isStoreVisible?: boolean;
  isWholesaleVisible?: boolean;
  isArchived?: boolean;
}

/** Selects the `ProductFields` of `products p`. */
export const PRODUCT_FIELD_COLUMNS = sql`
  p.name, p.sku, p.description, p.unit, p.cost, p.vat_rate,
  p.is_store_visible, p.is_wholesale_visible, p.is_archived,
  (SELECT name FROM categories WHERE id = p.category_id) AS category,
  (SELECT name FROM brands WHERE id = p.brand_id) AS brand,
  (SELECT name FROM suppliers WHERE id = p.supplier_id) AS supplier`;

/** Resolves the names that `products` use, and returns the function that builds a product's row. */
export async function createProductRowBuilder(
  scope: TransactionScope,
  products: readonly ProductFields[],
) {
  const listNames = (key: 'category' | 'brand' | 'supplier') => products.map((item) => item[key]);
  const getCategoryId = await resolveNames(scope, 'categories', listNames('category'));
  const getBrandId = await resolveNames(scope, 'brands', listNames('brand'));
  const getSupplierId = await resolveNames(scope, 'suppliers', listNames('supplier'));

  return (product: ProductFields & { id: string }) => ({
    id: product.id,
    name: product.name,
    sku: product.sku,
    description: product.description,
    categoryId: getCategoryId(product.category),
    brandId: getBrandId(product.brand),
    supplierId: getSupplierId(product.supplier),
    unit: product.unit,
    cost: product.cost,
    vatRate: product.vatRate,
    isStoreVisible: product.isStoreVisible ?? false,
    isWholesaleVisible: product.isWholesaleVisible ?? false,
    isArchived: product.isArchived ?? false,
  });
}
