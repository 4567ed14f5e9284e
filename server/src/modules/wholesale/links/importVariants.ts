import { groupBy, pick, uniqBy } from 'es-toolkit';
import { getBarcodeKey } from '@persiana/domain/catalog/barcode';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import type { Rate } from '@persiana/domain/numbers/rate';
import { computeAverageCost } from '@persiana/domain/purchasing/costs';
import {
  findBarcodeOwner,
  findOwnProductId,
  findOwnVariant,
  type OwnVariant,
} from '@persiana/domain/wholesale/matchVariants';
import { computeResaleCost, computeResalePrice } from '@persiana/domain/wholesale/resalePricing';
import { generateId } from '../../../db/model';
import type { Scope, TransactionScope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { insertProductPhotos, insertProducts, insertVariants } from '../../catalog';
import type { SupplierAccess } from '../crossing/supplierAccess';
import { copyProductPhotos, type SupplierVariant } from '../crossing/supplierCatalog';

export interface ImportedVariant extends SupplierVariant {
  ownVariantId: string;
  /** How the own variant was found. */
  origin: 'link' | 'barcode' | 'created';
}

interface VariantImport {
  variants: SupplierVariant[];
  /** Every variant of the products of `variants`. */
  siblings: SupplierVariant[];
  markupRate: Rate;
  isStoreVisible: boolean;
}

/** The own variants that are linked to one of `siblings` or have its barcode. */
function listCandidates(
  scope: Scope,
  { affiliationId }: SupplierAccess,
  siblings: SupplierVariant[],
) {
  const barcodeKeys = siblings.flatMap(({ barcode }) => (barcode ? getBarcodeKey(barcode) : []));
  return scope.query<OwnVariant>(sql`
    WITH links AS (
      SELECT variant_id, array_agg(supplier_variant_id) AS supplier_variant_ids FROM variant_links
      WHERE affiliation_id = ${affiliationId} AND supplier_variant_id = ANY (${siblings.map(({ id }) => id)}::uuid[])
      GROUP BY variant_id)
    SELECT v.id, v.product_id, v.attrs, v.barcode_key, p.unit, p.is_archived,
      coalesce(links.supplier_variant_ids, '{}') AS supplier_variant_ids
    FROM variants v JOIN products p ON p.id = v.product_id LEFT JOIN links ON links.variant_id = v.id
    WHERE v.business_id = ${scope.businessId} AND NOT v.is_archived
      AND (v.barcode_key = ANY (${barcodeKeys}::text[]) OR v.id = ANY (ARRAY(SELECT variant_id FROM links)))`);
}

function buildNewVariant(
  variant: ImportedVariant,
  { vatConditions }: SupplierAccess,
  markupRate: Rate,
) {
  const { ownVariantId: id, attrs, barcode } = variant;
  return { id, attrs, barcode, price: computeResalePrice(variant, markupRate, vatConditions) };
}

async function createProducts(
  scope: TransactionScope,
  access: SupplierAccess,
  variants: ImportedVariant[],
  { markupRate, isStoreVisible }: VariantImport,
): Promise<void> {
  if (variants.length === 0) return;
  const products = uniqBy(variants, ({ productId }) => productId).map((first) => {
    const productVariants = variants.filter(({ productId }) => productId === first.productId);
    const costs = productVariants.map((variant) => ({
      quantity: ONE_UNIT,
      unitCost: computeResaleCost(variant, access.vatConditions),
    }));
    return {
      ...pick(first, ['sku', 'description', 'category', 'brand', 'unit', 'vatRate']),
      id: generateId(),
      supplierProductId: first.productId,
      name: first.productName,
      supplier: access.supplierName,
      cost: computeAverageCost(costs),
      isStoreVisible,
      variants: productVariants.map((variant) => buildNewVariant(variant, access, markupRate)),
    };
  });
  await insertProducts(scope, products);

  const photos = await copyProductPhotos(
    scope,
    access,
    products.map(({ supplierProductId }) => supplierProductId),
  );
  const photosByProduct = groupBy(photos, ({ productId }) => productId);
  await insertProductPhotos(
    scope,
    products.map(({ id, supplierProductId }) => ({
      productId: id,
      imageIds: photosByProduct[supplierProductId]?.map(({ copyId }) => copyId) ?? [],
    })),
  );
}

/** Finds the reseller's variant for each of the supplier's, and creates the variants and products that are missing. */
export async function importVariants(
  scope: TransactionScope,
  access: SupplierAccess,
  request: VariantImport,
): Promise<ImportedVariant[]> {
  const candidates = await listCandidates(scope, access, request.siblings);
  const imported = request.variants.map((variant): ImportedVariant => {
    const own = findOwnVariant(variant, candidates);
    if (own) {
      const origin = own.supplierVariantIds.includes(variant.id) ? 'link' : 'barcode';
      return { ...variant, ownVariantId: own.id, origin };
    }
    const barcode = findBarcodeOwner(variant, candidates) ? null : variant.barcode;
    return { ...variant, barcode, ownVariantId: generateId(), origin: 'created' };
  });

  const siblingsByProduct = groupBy(request.siblings, ({ productId }) => productId);
  const addedVariants = [];
  const variantsOfNewProducts = [];
  for (const variant of imported.filter(({ origin }) => origin === 'created')) {
    const productId = findOwnProductId(siblingsByProduct[variant.productId] ?? [], candidates);
    if (productId)
      addedVariants.push({ ...buildNewVariant(variant, access, request.markupRate), productId });
    else variantsOfNewProducts.push(variant);
  }
  await insertVariants(scope, addedVariants);
  await createProducts(scope, access, variantsOfNewProducts, request);
  return imported;
}
