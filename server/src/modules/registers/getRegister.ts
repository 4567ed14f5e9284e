import type { ShiftDetail } from '@persiana/contracts/registers';
import { MONEY_MOVEMENT_KINDS } from '@persiana/domain/registers/moneyMovements';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { createNotFoundError } from '../../http/errors';
import type { Reply } from '../../http/route';
import { assertRegisterAccess } from './assertRegisterAccess';
import { SHIFT_COLUMNS, SHIFT_TABLES } from './shiftColumns';

export async function getRegister(context: RequestContext, { registerId }: { registerId: string }) {
  const [shift] = await context.query<Reply<Omit<ShiftDetail, 'cashMovements'>>>(sql`
    SELECT ${SHIFT_COLUMNS}, r.note, r.approved_at, r.version,
      (SELECT name FROM users WHERE id = r.approver_id) AS approver_name,
      (SELECT json_build_object(
          'count', count(*), 'total', coalesce(sum(s.total), 0),
          'onAccount', coalesce(sum(on_account.amount), 0))
        FROM sales s, LATERAL (
          SELECT sum(amount) AS amount
          FROM jsonb_to_recordset(s.payments) AS (method text, amount bigint) WHERE method = 'account'
        ) on_account
        WHERE s.register_id = r.id) AS sales,
      (SELECT coalesce(json_agg(t ORDER BY array_position(${MONEY_MOVEMENT_KINDS}::text[], kind)), '[]')
        FROM (
          SELECT kind, method, sum(amount) AS amount FROM money_movements
          WHERE register_id = r.id GROUP BY kind, method
        ) t) AS totals
    FROM ${SHIFT_TABLES}
    WHERE r.business_id = ${context.businessId} AND r.id = ${registerId}`);
  if (!shift) throw createNotFoundError('No encontramos esa caja.');
  assertRegisterAccess(context, shift);

  const cashMovements = await context.query<Reply<ShiftDetail['cashMovements'][number]>>(sql`
    SELECT m.id, m.amount, m.note AS reason, u.name AS user_name, m.occurred_at
    FROM money_movements m JOIN users u ON u.id = m.user_id
    WHERE m.register_id = ${registerId} AND m.kind IN ('cashIn', 'cashOut')
    ORDER BY m.id`);
  return { ...shift, cashMovements };
}
