import { sql } from '../../db/sql';
import { LEDGER_AMOUNTS } from './expectedAmounts';

export const SHIFT_TABLES = sql`
  registers r JOIN users u ON u.id = r.user_id JOIN branches b ON b.id = r.branch_id`;

export const SHIFT_STATUS = sql`CASE WHEN r.approved_at IS NULL THEN r.status ELSE 'approved' END`;

/** The properties of a `Shift`, selected from `SHIFT_TABLES`. */
export const SHIFT_COLUMNS = sql`
  r.id, r.branch_id, b.name AS branch_name, r.user_id, u.name AS user_name,
  ${SHIFT_STATUS} AS status, r.opened_at, r.closed_at, r.opening_float,
  coalesce(r.expected, ${LEDGER_AMOUNTS}) AS expected, r.counted, r.late_sale_count`;
