import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { ImportTotals, productImportApi } from '@persiana/contracts/productImport';
import { readAhead } from '../../db/readAhead';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { applyPlan } from './applyPlan';
import { createPriceListResolver } from './createPriceListResolver';
import { findImport } from './findImport';
import { planBatches } from './planBatches';
import { reportProgress } from './progress';
import { addToTotals, createTotals } from './totals';

/** While PostgreSQL writes one batch, Node prepares the others. */
const CONCURRENT_BATCH_COUNT = 3;

async function consumeConcurrently<Item>(
  items: AsyncIterableIterator<Item>,
  consume: (item: Item) => Promise<void>,
) {
  const consumers = Array.from({ length: CONCURRENT_BATCH_COUNT }, async () => {
    for await (const item of items) await consume(item);
  });
  try {
    await Promise.all(consumers);
  } finally {
    // No consumer may still be writing when a failure rolls the transaction back.
    await Promise.allSettled(consumers);
  }
}

/** Applies every staged batch in the command's transaction. A repeat returns the first totals. */
export async function commitImport(
  context: CommandContext,
  { importId, acceptsRenames }: ParsedInputOf<typeof productImportApi.commitProductImport>,
): Promise<ImportTotals> {
  // One commit at a time per business: two concurrent ones would each create the same products.
  const lockName = `productImport:${context.businessId}`;
  await context.query(sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
  const productImport = await findImport(context, importId);
  if (productImport.totals) return productImport.totals;

  const totals = createTotals();
  const resolvePriceListId = createPriceListResolver(context);
  let appliedBatchCount = 0;
  const plans = readAhead(planBatches(context, productImport, acceptsRenames));
  await consumeConcurrently(plans, async (plan) => {
    addToTotals(totals, plan);
    await applyPlan(context, productImport, plan, resolvePriceListId);
    appliedBatchCount += 1;
    if (appliedBatchCount < productImport.batchCount) {
      reportProgress(context, importId, appliedBatchCount);
    }
  });

  await Promise.all([
    context.execute(
      sql`UPDATE product_imports SET totals = ${JSON.stringify(totals)} WHERE id = ${importId}`,
    ),
    context.execute(sql`DELETE FROM product_import_batches WHERE import_id = ${importId}`),
  ]);
  return totals;
}
