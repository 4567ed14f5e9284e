import { sumBy } from 'es-toolkit';
import type { Buyer, DeliverySourceKind } from '@persiana/domain/documents/document';
import { toDocumentLine, type DocumentLine } from '@persiana/domain/documents/documentLine';
import { getBusinessDate, type IsoDate } from '@persiana/domain/time';
import { generateId } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { auditDocument } from './auditDocument';
import { getIssuer } from './getIssuer';

interface DocumentContent {
  branchId: string;
  customerId: string | null;
  buyer: Buyer;
  lines: readonly DocumentLine[];
  note: string | null;
}

interface Quote extends DocumentContent {
  kind: 'quote';
  validUntil: IsoDate;
}

interface DeliveryNote extends DocumentContent {
  kind: 'deliveryNote';
  sourceKind: DeliverySourceKind;
  sourceId: string;
  saleId: string | null;
  showsPrices: boolean;
}

/** The counter stays locked until commit, so a rollback leaves no gap. */
async function takeNextNumber(scope: TransactionScope, kind: string, posNumber: number) {
  const [counter] = await scope.query<{ lastNumber: number }>(sql`
    INSERT INTO document_counters AS c VALUES (${scope.businessId}, ${posNumber}, ${kind}, 1)
    ON CONFLICT (business_id, pos_number, kind) DO UPDATE SET last_number = c.last_number + 1
    RETURNING last_number`);
  if (!counter)
    throw new Error(`The counter of ${kind} at point of sale ${posNumber} returned no row`);
  return counter.lastNumber;
}

/** Issues a document that needs no authorization, with the next number of its own series. */
export async function issueNumberedDocument(
  scope: TransactionScope,
  document: Quote | DeliveryNote,
): Promise<string> {
  const { kind, branchId } = document;
  const { seller, posNumber } = await getIssuer(scope, branchId);
  const number = await takeNextNumber(scope, kind, posNumber);
  const identity = { id: generateId(), branchId, kind, letter: null, posNumber, number };
  const lines = document.lines.map(toDocumentLine);
  const total = sumBy(lines, (line) => line.total);
  const issue = { status: 'na', issueDate: getBusinessDate(), seller };
  await Promise.all([
    scope.insert('documents', [{ ...document, ...identity, ...issue, lines, total }]),
    auditDocument(scope, identity, { after: { total } }),
  ]);
  return identity.id;
}
