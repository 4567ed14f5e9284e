import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { productImportApi } from '@persiana/contracts/productImport';
import { generateId } from '../../db/model';
import type { CommandContext } from '../../http/context';

export async function startImport(
  context: CommandContext,
  { branchId, batchCount }: ParsedInputOf<typeof productImportApi.startProductImport>,
) {
  const id = generateId();
  await context.insert('product_imports', [{ id, branchId, batchCount }]);
  return { id };
}
