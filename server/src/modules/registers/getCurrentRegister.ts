import type { Centavos } from '@persiana/domain/numbers/money';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { Register } from './models';

export async function getCurrentRegister(
  context: RequestContext,
  { branchId }: { branchId: string },
) {
  const where = { branchId, userId: context.userId, status: 'open' };
  const register = await Register.findOne({ where });
  if (!register) return { register: null };

  const { id, openedAt, openingFloat } = register;
  const totals = await context.query<{ method: string; amount: Centavos }>(sql`
    SELECT method, sum(amount) AS amount FROM money_movements
    WHERE register_id = ${id} GROUP BY method`);
  const expected = Object.fromEntries(totals.map(({ method, amount }) => [method, amount]));
  return { register: { id, openedAt, openingFloat, expected } };
}
