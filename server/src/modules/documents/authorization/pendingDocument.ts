import { isEqual, pick } from 'es-toolkit';
import {
  DOCUMENT_TYPE_CODES,
  getBuyerIdentification,
  VAT_CONDITION_CODES,
  VAT_RATE_CODES,
} from '@persiana/domain/documents/authorityCodes';
import type { Buyer } from '@persiana/domain/documents/document';
import type { DocumentLine } from '@persiana/domain/documents/documentLine';
import { computeFiscalAmounts } from '@persiana/domain/documents/invoiceRules';
import type { Seller } from '@persiana/domain/documents/seller';
import type { IsoDate } from '@persiana/domain/time';
import type { Scope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import type { FiscalDocument, FiscalSeries } from '../../../integrations/taxAuthority';
import { IS_READY_TO_SEND } from '../documentSql';
import { buildSeriesCondition, type Series } from './series';

const BATCH_SIZE = 50;
const IDENTIFYING_FIELDS = [
  'buyer',
  'date',
  'total',
  'net',
  'vat',
  'exempt',
  'relatedInvoice',
] as const;

/** What is saved before each call, so that its outcome can be consulted afterwards. */
export interface Attempt {
  number: number;
  date: IsoDate;
  seller: Seller;
}

export interface PendingDocument extends Series {
  id: string;
  branchId: string;
  branchAddress: string;
  buyer: Buyer;
  lines: DocumentLine[];
  total: number;
  invoice: { posNumber: number; number: number } | null;
  /** An earlier attempt whose outcome is in doubt. */
  attempt: Attempt | null;
}

/** The document in doubt, which already has a number, comes first. */
export function listPendingDocuments(scope: Scope, series: Series): Promise<PendingDocument[]> {
  return scope.query(sql`
    SELECT id, business_id, branch_id, pos_number, kind, letter, buyer, lines, total,
      (SELECT b.address FROM branches b WHERE b.id = d.branch_id) AS branch_address,
      (SELECT json_build_object('posNumber', i.pos_number, 'number', i.number)
        FROM documents i WHERE i.id = d.related_id) AS invoice,
      CASE WHEN number IS NOT NULL
        THEN json_build_object('number', number, 'date', issue_date, 'seller', seller) END AS attempt
    FROM documents d
    WHERE ${buildSeriesCondition(series)} AND ${IS_READY_TO_SEND}
    ORDER BY number, id LIMIT ${BATCH_SIZE}`);
}

export function toFiscalSeries(
  sellerCuit: string,
  { posNumber, kind, letter }: Omit<Series, 'businessId'>,
): FiscalSeries {
  return { sellerCuit, posNumber, typeCode: DOCUMENT_TYPE_CODES[kind][letter] };
}

export function buildFiscalDocument(document: PendingDocument, attempt: Attempt): FiscalDocument {
  const { letter, buyer, lines, total, invoice } = document;
  const identification = getBuyerIdentification(buyer);
  const { rows, net, vat, exempt } = computeFiscalAmounts(letter, lines);
  return {
    ...toFiscalSeries(attempt.seller.cuit, document),
    number: attempt.number,
    date: attempt.date,
    buyer: {
      documentTypeCode: identification.typeCode,
      documentNumber: identification.number,
      vatConditionCode: VAT_CONDITION_CODES[buyer.vatCondition],
    },
    total,
    net,
    vat,
    exempt,
    vatRows: rows.map((row) => ({
      rateCode: VAT_RATE_CODES[row.vatRate],
      net: row.net,
      vat: row.vat,
    })),
    relatedInvoice: invoice && { ...invoice, typeCode: DOCUMENT_TYPE_CODES.invoice[letter] },
  };
}

export function isSameDocument(sent: FiscalDocument, consulted: FiscalDocument): boolean {
  return isEqual(pick(sent, IDENTIFYING_FIELDS), pick(consulted, IDENTIFYING_FIELDS));
}
