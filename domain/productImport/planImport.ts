import type { RowIssue } from '../spreadsheets/rowIssues';
import type { CatalogProduct } from './catalogProduct';
import {
  hasRetailPrice,
  MISSING_RETAIL_PRICE_REASON,
  type ImportedProduct,
  type PricedProduct,
} from './importedProduct';
import { indexCatalog, matchProduct, type MatchState } from './matchProduct';
import { planUpdate, type ProductUpdate } from './planUpdate';

export interface ImportPlan {
  creations: PricedProduct[];
  updates: ProductUpdate[];
  unchangedCount: number;
  errors: RowIssue[];
  /** Products that have the SKU of a stored product with another name. */
  renames: { name: string; currentName: string }[];
}

const AMBIGUOUS_NAME_REASON =
  'Hay varios productos con ese nombre. Agregá su código para saber cuál es.';

function hasChanges({ values, variantUpdates, newVariants }: ProductUpdate): boolean {
  return Object.keys(values).length + variantUpdates.length + newVariants.length > 0;
}

/** What a batch of products does to `catalog`, which must hold every product that they could match. */
export function planImport(
  products: ImportedProduct[],
  catalog: CatalogProduct[],
  state: MatchState,
  acceptsRenames: boolean,
): ImportPlan {
  const plan: ImportPlan = {
    creations: [],
    updates: [],
    unchangedCount: 0,
    errors: [],
    renames: [],
  };
  const index = indexCatalog(catalog);

  function addErrors({ name, variants }: ImportedProduct, reason: string): void {
    plan.errors.push(...variants.map(({ row }) => ({ row, name, reason })));
  }

  function addCreation(product: ImportedProduct): void {
    const { variants } = product;
    if (variants.every(hasRetailPrice)) plan.creations.push({ ...product, variants });
    else addErrors(product, MISSING_RETAIL_PRICE_REASON);
  }

  function addUpdate(product: ImportedProduct, current: CatalogProduct): void {
    const { update, errors } = planUpdate(product, current, index, state);
    plan.errors.push(...errors);
    if (!update) return;
    if (hasChanges(update)) plan.updates.push(update);
    else plan.unchangedCount += 1;
  }

  for (const product of products) {
    const match = matchProduct(product, index, state);
    switch (match.kind) {
      case 'new':
        addCreation(product);
        break;
      case 'same':
        addUpdate(product, match.current);
        break;
      case 'renamed':
        plan.renames.push({ name: product.name, currentName: match.current.name });
        if (acceptsRenames) addUpdate(product, match.current);
        else addCreation(product);
        break;
      case 'ambiguous':
        addErrors(product, AMBIGUOUS_NAME_REASON);
    }
  }
  return plan;
}
