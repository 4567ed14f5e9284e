import type { SaleDetail } from '@persiana/contracts/sales';
import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';
import { SALE_LINE_COLUMNS } from './saleSql';

export function listSaleLines(scope: Scope, saleId: string) {
  return scope.query<SaleDetail['lines'][number]>(sql`
    SELECT ${SALE_LINE_COLUMNS} FROM sale_lines l WHERE l.sale_id = ${saleId} ORDER BY l.id`);
}
