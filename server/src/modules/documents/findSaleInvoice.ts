import type { DocumentSummary } from '@persiana/contracts/documentSchemas';
import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';
import type { Reply } from '../../http/route';
import { SUMMARY_COLUMNS } from './documentSql';

/** The sale's latest invoice. Any earlier one is voided or wholly credited. */
export async function findSaleInvoice(scope: Scope, saleId: string) {
  const [invoice] = await scope.query<Reply<DocumentSummary>>(sql`
    SELECT ${SUMMARY_COLUMNS} FROM documents d
    WHERE d.business_id = ${scope.businessId} AND d.sale_id = ${saleId} AND d.kind = 'invoice'
    ORDER BY d.id DESC`);
  return invoice ?? null;
}
