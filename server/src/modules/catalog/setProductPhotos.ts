import { uniq } from 'es-toolkit';
import { generateId } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { assertImagesAreOwned } from '../images';

/** For products that have no photos, and images that are known to be the business's. */
export function insertProductPhotos(
  scope: TransactionScope,
  products: readonly { productId: string; imageIds: string[] }[],
): Promise<void> {
  const rows = products.flatMap(({ productId, imageIds }) =>
    uniq(imageIds).map((imageId, position) => ({ id: generateId(), productId, imageId, position })),
  );
  return scope.insert('product_photos', rows);
}

export async function setProductPhotos(
  scope: TransactionScope,
  productId: string,
  imageIds: string[],
): Promise<void> {
  await assertImagesAreOwned(scope, imageIds);
  // Devices get the cover with each variant.
  await scope.execute(
    sql`UPDATE variants SET sync_xid = pg_current_xact_id() WHERE product_id = ${productId}`,
  );
  await scope.execute(sql`DELETE FROM product_photos WHERE product_id = ${productId}`);
  await insertProductPhotos(scope, [{ productId, imageIds }]);
}
