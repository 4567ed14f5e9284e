import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { purchasingApi, SupplierRecord } from '@persiana/contracts/purchasing';
import { normalizeText } from '@persiana/domain/text/search';
import { buildPage, buildPageClause } from '../../db/paging';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';

export async function listSuppliers(
  context: RequestContext,
  { search = '', cursor }: ParsedInputOf<typeof purchasingApi.listSuppliers>,
) {
  const rows = await context.query<SupplierRecord>(sql`
    SELECT id, name, cuit, phone, email, note, is_archived, version FROM suppliers
    WHERE business_id = ${context.businessId} AND strpos(normalized_name, ${normalizeText(search)}) > 0
    ${buildPageClause(cursor, { columns: [sql`normalized_name`, sql`id`], type: 'text', direction: 'ASC' })}`);
  return buildPage(rows, (row) => normalizeText(row.name));
}
