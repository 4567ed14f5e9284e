import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { productsApi } from '@persiana/contracts/products';
import type { TransactionScope } from '../../db/scope';
import { updateProducts } from './updateProducts';

/** An archived product keeps its stock and barcodes, so restoring it never conflicts. */
export async function setProductArchived(
  scope: TransactionScope,
  { productId, isArchived }: ParsedInputOf<typeof productsApi.setProductArchived>,
) {
  await updateProducts(scope, [{ id: productId, isArchived }]);
  return {};
}
