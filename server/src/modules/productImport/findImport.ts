import type { ImportTotals } from '@persiana/contracts/productImport';
import { sql } from '../../db/sql';
import { assertBranchAccess, type RequestContext } from '../../http/context';
import { createNotFoundError } from '../../http/errors';

export interface ProductImport {
  id: string;
  branchId: string;
  batchCount: number;
  appliedBatchCount: number;
  /** Null until the import is committed. */
  totals: ImportTotals | null;
}

export async function findImport(
  context: RequestContext,
  importId: string,
): Promise<ProductImport> {
  const [productImport] = await context.query<ProductImport>(sql`
    SELECT id, branch_id, batch_count, applied_batch_count, totals FROM product_imports
    WHERE business_id = ${context.businessId} AND id = ${importId}`);
  if (!productImport)
    throw createNotFoundError('Esta importación venció. Volvé a elegir el archivo.');
  assertBranchAccess(context, productImport.branchId);
  return productImport;
}
