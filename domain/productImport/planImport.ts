import type { RowIssue } from '../spreadsheets/rowIssues';
import type { CatalogProduct } from './catalogProduct';
import type { ImportedProduct } from './importedProduct';
import { indexCatalog, matchProduct, type MatchState } from './matchProduct';
import { planUpdate, type ProductUpdate } from './planUpdate';

export interface ImportPlan {
  creations: ImportedProduct[];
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

  function addUpdate(product: ImportedProduct, current: CatalogProduct): void {
    const { update, errors } = planUpdate(product, current, index, state);
    plan.errors.push(...errors);
    if (!update) return;
    if (hasChanges(update)) plan.updates.push(update);
    else plan.unchangedCount += 1;
  }

  for (const product of products) {
    const { name, variants } = product;
    const match = matchProduct(product, index, state);
    switch (match.kind) {
      case 'new':
        plan.creations.push(product);
        break;
      case 'same':
        addUpdate(product, match.current);
        break;
      case 'renamed':
        plan.renames.push({ name, currentName: match.current.name });
        if (acceptsRenames) addUpdate(product, match.current);
        else plan.creations.push(product);
        break;
      case 'ambiguous':
        plan.errors.push(
          ...variants.map(({ row }) => ({ row, name, reason: AMBIGUOUS_NAME_REASON })),
        );
    }
  }
  return plan;
}
