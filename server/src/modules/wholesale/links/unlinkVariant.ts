import type { TransactionScope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { createNotFoundError } from '../../../http/errors';
import { STOP_FOLLOWING } from './saveLinks';

export async function unlinkVariant(scope: TransactionScope, { linkId }: { linkId: string }) {
  const [link] = await scope.query(
    sql`${STOP_FOLLOWING} WHERE business_id = ${scope.businessId} AND id = ${linkId} RETURNING id`,
  );
  if (!link) throw createNotFoundError();
  scope.publish('wholesale');
  return {};
}
