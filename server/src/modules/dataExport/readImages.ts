import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';

export function listImages(scope: TransactionScope) {
  return scope.query<{ id: string }>(
    sql`SELECT id FROM images WHERE business_id = ${scope.businessId}`,
  );
}

export async function* readImage(scope: TransactionScope, id: string) {
  const images = await scope.query<{ large: Buffer }>(
    sql`SELECT large FROM images WHERE id = ${id}`,
  );
  yield* images.map((image) => image.large);
}
