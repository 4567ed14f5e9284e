import { formatVariantName } from '@persiana/domain/catalog/variantName';
import type {
  ImportedVariant,
  PricedProduct,
  PricedVariant,
} from '@persiana/domain/productImport/importedProduct';
import type { ImportPlan } from '@persiana/domain/productImport/planImport';
import { DEFAULT_VAT_RATE } from '@persiana/domain/tax/vat';
import { generateId } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import {
  insertProducts,
  insertVariants,
  setBarcodes,
  setPrices,
  updateProducts,
  type PriceUpdate,
} from '../catalog';
import { applyStock } from './applyStock';
import type { PriceListResolver } from './createPriceListResolver';
import type { ProductImport } from './findImport';

// Spreads come last here: V8 is several times slower at adding properties after one.
function buildNewVariant(product: { id: string; name: string }, variant: PricedVariant) {
  return {
    id: generateId(),
    productId: product.id,
    name: formatVariantName(product.name, variant.attrs),
    barcode: null,
    ...variant,
  };
}

function buildNewProduct(product: PricedProduct) {
  const { name, unit = 'unit', vatRate = DEFAULT_VAT_RATE } = product;
  const id = generateId();
  const variants = product.variants.map((variant) => buildNewVariant({ id, name }, variant));
  return { id, sku: null, cost: null, unit, vatRate, ...product, variants };
}

async function buildListPriceUpdates(
  variants: (Pick<ImportedVariant, 'listPrices'> & { id: string })[],
  resolvePriceListId: PriceListResolver,
): Promise<PriceUpdate[]> {
  const updates: PriceUpdate[] = [];
  for (const { id, listPrices = {} } of variants) {
    for (const [listName, price] of Object.entries(listPrices)) {
      updates.push({ variantId: id, priceListId: await resolvePriceListId(listName), price });
    }
  }
  return updates;
}

/** Writes one batch through the catalog and stock modules, in a fixed number of statements. */
export async function applyPlan(
  scope: TransactionScope,
  productImport: ProductImport,
  plan: ImportPlan,
  resolvePriceListId: PriceListResolver,
) {
  const newProducts = plan.creations.map(buildNewProduct);
  const addedVariants = plan.updates.flatMap(({ current, newVariants }) =>
    newVariants.map((variant) => buildNewVariant(current, variant)),
  );
  const changedVariants = plan.updates.flatMap(({ current: product, variantUpdates }) =>
    variantUpdates.map(({ current, values, listPrices }) => ({
      ...values,
      listPrices,
      id: current.id,
      name: formatVariantName(product.name, current.attrs),
    })),
  );

  const newVariants = [...newProducts.flatMap(({ variants }) => variants), ...addedVariants];
  const priceUpdates = [
    ...changedVariants.flatMap(({ id, price }) => (price ? { variantId: id, price } : [])),
    ...(await buildListPriceUpdates([...newVariants, ...changedVariants], resolvePriceListId)),
  ];

  await insertProducts(scope, newProducts);
  await updateProducts(
    scope,
    plan.updates.flatMap(({ current, values }) =>
      Object.keys(values).length > 0 ? { ...values, id: current.id } : [],
    ),
  );
  await insertVariants(scope, addedVariants);
  await setBarcodes(
    scope,
    changedVariants.flatMap(({ id, barcode }) => (barcode ? { variantId: id, barcode } : [])),
  );
  await setPrices(scope, priceUpdates, { reason: 'import' });
  await applyStock(scope, productImport, { newVariants, changedVariants });
}
