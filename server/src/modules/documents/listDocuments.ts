import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { documentsApi, StatusFilter } from '@persiana/contracts/documents';
import type { DocumentSummary } from '@persiana/contracts/documentSchemas';
import { parseDocumentNumber } from '@persiana/domain/documents/document';
import { getDateInterval } from '@persiana/domain/time';
import { buildPage, buildPageClause } from '../../db/paging';
import { buildFilter, empty, sql, type Sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import type { Reply } from '../../http/route';
import { buildAnyMatchingCustomer, buildAnyProfileOf } from '../customers';
import { NEEDS_ATTENTION, SUMMARY_COLUMNS } from './documentSql';

/** A shorter number would match the start of many customers' CUITs and phones. */
const MIN_DNI_LENGTH = 7;

const STATUS_CONDITIONS: Record<StatusFilter, Sql> = {
  attention: NEEDS_ATTENTION,
  unauthorized: sql`d.status IN ('pending', 'rejected')`,
  pending: sql`d.status = 'pending'`,
  rejected: sql`d.status = 'rejected'`,
  authorized: sql`d.status = 'authorized'`,
  voided: sql`d.status = 'voided'`,
};

function buildDocumentSearch(businessId: string, search: string | undefined): Sql {
  if (!search) return empty;
  const { number = null, posNumber } = parseDocumentNumber(search) ?? {};
  const matchesNumber = sql`(d.number = ${number} ${buildFilter(posNumber, sql`d.pos_number = ${posNumber}`)})`;
  if (number !== null && search.length < MIN_DNI_LENGTH) return sql`AND ${matchesNumber}`;
  return sql`AND (
    ${matchesNumber}
    OR d.cae = ${search}
    OR d.customer_id = ${buildAnyMatchingCustomer(businessId, search)})`;
}

export async function listDocuments(
  context: RequestContext,
  filters: ParsedInputOf<typeof documentsApi.listDocuments> & { saleId?: string },
) {
  const { branchId, saleId, customerId, kind, status, from, to, search, cursor } = filters;
  const rows = await context.query<Reply<DocumentSummary>>(sql`
    SELECT ${SUMMARY_COLUMNS} FROM documents d
    WHERE d.business_id = ${context.businessId}
      AND d.branch_id = ANY (${branchId ? [branchId] : context.branchIds}::uuid[])
      ${buildFilter(saleId, sql`d.sale_id = ${saleId}`)}
      ${buildFilter(customerId, sql`d.customer_id = ${buildAnyProfileOf(sql`${customerId}::uuid`)}`)}
      ${buildFilter(kind, sql`d.kind = ${kind}`)}
      ${status ? sql`AND ${STATUS_CONDITIONS[status]}` : empty}
      ${buildFilter(from, sql`d.created_at >= ${from && getDateInterval(from).start}`)}
      ${buildFilter(to, sql`d.created_at < ${to && getDateInterval(to).end}`)}
      ${buildDocumentSearch(context.businessId, search)}
      ${buildPageClause(cursor, { columns: [sql`d.created_at`, sql`d.id`], type: 'timestamptz', direction: 'DESC' })}`);
  return buildPage(rows, (row) => row.createdAt);
}
