import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { ImportPreview, productImportApi } from '@persiana/contracts/productImport';
import { describeUpdate } from '@persiana/domain/productImport/describeUpdate';
import type { RequestContext } from '../../http/context';
import { createConflictError } from '../../http/errors';
import { findImport } from './findImport';
import { planBatches } from './planBatches';
import { addToTotals, createTotals } from './totals';

const MAX_LISTED_PRODUCTS = 1000;

export async function previewImport(
  context: RequestContext,
  { importId, acceptsRenames }: ParsedInputOf<typeof productImportApi.previewProductImport>,
): Promise<ImportPreview> {
  const productImport = await findImport(context, importId);
  if (productImport.totals)
    throw createConflictError('already_imported', 'Esta planilla ya se importó.');

  const preview: ImportPreview = {
    ...createTotals(),
    creations: [],
    updates: [],
    renameCount: 0,
    firstRename: null,
  };
  for await (const plan of planBatches(context, productImport, acceptsRenames)) {
    addToTotals(preview, plan);
    preview.renameCount += plan.renames.length;
    preview.firstRename ??= plan.renames[0] ?? null;
    const creations = plan.creations.slice(0, MAX_LISTED_PRODUCTS - preview.creations.length);
    for (const { name, variants } of creations) {
      const lowestPrice = Math.min(...variants.map(({ price }) => price));
      preview.creations.push({ name, variantCount: variants.length, lowestPrice });
    }
    for (const update of plan.updates.slice(0, MAX_LISTED_PRODUCTS - preview.updates.length)) {
      preview.updates.push({ name: update.current.name, changes: describeUpdate(update) });
    }
  }
  return preview;
}
