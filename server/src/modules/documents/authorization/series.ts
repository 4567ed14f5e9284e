import { isFiscalKind, type FiscalDocumentKind } from '@persiana/domain/documents/authorityCodes';
import type { DocumentIdentity } from '@persiana/domain/documents/document';
import type { InvoiceLetter } from '@persiana/domain/tax/invoiceLetter';
import type { Scope } from '../../../db/scope';
import { sql, type Sql } from '../../../db/sql';

export interface Series {
  businessId: string;
  posNumber: number;
  kind: FiscalDocumentKind;
  letter: InvoiceLetter;
}

export function getSeries(
  { businessId }: Scope,
  { posNumber, kind, letter }: DocumentIdentity,
): Series {
  if (!isFiscalKind(kind) || !letter)
    throw new Error(`A document of kind ${kind} has no fiscal series`);
  return { businessId, posNumber, kind, letter };
}

/** Matches the rows of this series in `documents` or in `series_leases`. */
export function buildSeriesCondition({ businessId, posNumber, kind, letter }: Series): Sql {
  return sql`business_id = ${businessId} AND pos_number = ${posNumber} AND kind = ${kind} AND letter = ${letter}`;
}
