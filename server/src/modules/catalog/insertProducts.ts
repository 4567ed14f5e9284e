import { getBarcodeKey } from '@persiana/domain/catalog/barcode';
import type { Unit } from '@persiana/domain/catalog/units';
import { formatVariantName, type VariantAttributes } from '@persiana/domain/catalog/variantName';
import type { Centavos } from '@persiana/domain/numbers/money';
import type { VatRate } from '@persiana/domain/tax/vat';
import { buildSearchText } from '@persiana/domain/text/search';
import type { TransactionScope } from '../../db/scope';
import { recordAudit, type AuditEvent } from '../audit';
import { resolveNames } from './resolveNames';

export interface NewProduct {
  id: string;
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
  variants: { id: string; attrs: VariantAttributes; barcode: string | null; price: Centavos }[];
}

function describePrices({ name, variants }: NewProduct): AuditEvent[] {
  return variants.map(({ id, attrs, price }) => ({
    action: 'create',
    entity: 'price',
    entityId: id,
    label: formatVariantName(name, attrs),
    after: { price },
  }));
}

/** Adds any number of products with their variants in a fixed number of statements. */
export async function insertProducts(scope: TransactionScope, products: NewProduct[]) {
  const listNames = (key: 'category' | 'brand' | 'supplier') => products.map((item) => item[key]);
  const getCategoryId = await resolveNames(scope, 'categories', listNames('category'));
  const getBrandId = await resolveNames(scope, 'brands', listNames('brand'));
  const getSupplierId = await resolveNames(scope, 'suppliers', listNames('supplier'));

  const productRows = products.map((product) => ({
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
    searchText: buildSearchText([
      product.name,
      product.sku,
      ...product.variants.map((variant) => variant.barcode),
    ]),
  }));
  const variantRows = products.flatMap((product) =>
    product.variants.map(({ id, attrs, barcode, price }) => ({
      id,
      productId: product.id,
      attrs,
      barcode,
      barcodeKey: barcode && getBarcodeKey(barcode),
      price,
    })),
  );

  await Promise.all([
    scope.insert('products', productRows),
    scope.insert('variants', variantRows),
    recordAudit(scope, products.flatMap(describePrices)),
  ]);
  scope.publish('catalog');
}
