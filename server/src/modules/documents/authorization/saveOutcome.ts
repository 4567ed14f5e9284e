/** The job's writes. Each is fenced by the lease, and resolves with false when it changed nothing. */
import { computeFiscalAmounts } from '@persiana/domain/documents/invoiceRules';
import { computeCreditableAmount } from '@persiana/domain/documents/noteLines';
import { runTransaction } from '../../../db/runTransaction';
import type { Scope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { getSqlState, UNIQUE_VIOLATION } from '../../../db/sqlState';
import { auditDocument } from '../auditDocument';
import { loadCreditedInvoice } from '../lockInvoice';
import { voidDocument } from '../voidDocument';
import type { Attempt, PendingDocument } from './pendingDocument';
import { updateUnderLease, type Lease } from './seriesLease';

const PENDING_STATE = { status: 'pending' };

interface Approval {
  number: number;
  cae: string;
  caeDueDate: string;
  observations?: string;
}

export function saveAttempt(
  scope: Scope,
  lease: Lease,
  document: PendingDocument,
  { number, date, seller }: Attempt,
): Promise<boolean> {
  const assignments = sql`number = ${number}, issue_date = ${date}, seller = ${JSON.stringify(seller)}`;
  return updateUnderLease(scope, lease, document.id, assignments);
}

export async function saveApproval(
  outer: Scope,
  lease: Lease,
  document: PendingDocument,
  { number, cae, caeDueDate, observations }: Approval,
): Promise<boolean> {
  const amounts = computeFiscalAmounts(document.letter, document.lines);
  const assignments = sql`
    status = 'authorized', cae = ${cae}, cae_due_date = ${caeDueDate},
    status_message = ${observations ?? null}, amounts = ${JSON.stringify(amounts)}`;
  try {
    return await runTransaction(outer, async (scope) => {
      if (!(await updateUnderLease(scope, lease, document.id, assignments))) return false;
      const after = { status: 'authorized', number, cae };
      await auditDocument(scope, { ...document, number }, { before: PENDING_STATE, after });
      return true;
    });
  } catch (error) {
    // Another business with this CUIT recorded the CAE first, for a document with the same content.
    if (getSqlState(error) === UNIQUE_VIOLATION) return false;
    throw error;
  }
}

/** A rejection uses no number. */
export function saveRejection(
  outer: Scope,
  lease: Lease,
  document: PendingDocument,
  { code, message }: { code: number; message: string },
): Promise<boolean> {
  const assignments = sql`
    status = 'rejected', rejection_code = ${code}, status_message = ${message},
    number = NULL, issue_date = NULL, seller = NULL`;
  return runTransaction(outer, async (scope) => {
    if (!(await updateUnderLease(scope, lease, document.id, assignments))) return false;
    const after = { status: 'rejected', statusMessage: message };
    await auditDocument(scope, { ...document, number: null }, { before: PENDING_STATE, after });

    // A sale cancelled while its invoice was in doubt now needs neither invoice nor credit note.
    const isCancelled = computeCreditableAmount(await loadCreditedInvoice(scope, document)) === 0;
    if (isCancelled) await voidDocument(scope, document.id);
    return true;
  });
}
