import { raw, sql } from '../../../db/sql';
import type { IntegrityCheck } from '../../../serverModule';
import { TOTALS_TABLES, type TotalsTable } from './tables';

const FOLDED_EVENTS = sql`(
  SELECT id, id AS sale_id FROM sales UNION ALL SELECT id, sale_id FROM refunds
  EXCEPT SELECT id, sale_id FROM pending_totals)`;

function buildCheck({ name, keyColumns, sumColumns, selectRows }: TotalsTable): IntegrityCheck {
  const keys = raw(keyColumns.join(', '));
  const joinSums = (format: (column: string) => string, separator = ', ') =>
    raw(sumColumns.map(format).join(separator));
  return {
    name: `${name} equals the sales and refunds`,
    mismatches: sql`
      SELECT ${keys}, ${joinSums((column) => `sum(${column}) AS missing_${column}`)} FROM (
        ${selectRows(FOLDED_EVENTS)}
        UNION ALL SELECT ${keys}, ${joinSums((column) => `-${column}`)} FROM ${raw(name)}
      ) differences
      GROUP BY ${keys} HAVING ${joinSums((column) => `sum(${column}) <> 0`, ' OR ')}`,
  };
}

export const TOTALS_CHECKS = TOTALS_TABLES.map(buildCheck);
