import type { OpenRegister } from '@persiana/contracts/registers';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import type { Reply } from '../../http/route';
import { LEDGER_AMOUNTS } from './expectedAmounts';

export async function getCurrentRegister(
  context: RequestContext,
  { branchId }: { branchId: string },
) {
  const [register = null] = await context.query<Reply<OpenRegister>>(sql`
    SELECT id, opened_at, opening_float, ${LEDGER_AMOUNTS} AS expected FROM registers r
    WHERE branch_id = ${branchId} AND user_id = ${context.userId} AND status = 'open'`);
  return { register };
}
