import { REJECTION_CODES } from '@persiana/domain/documents/authorityCodes';
import { toSeller } from '@persiana/domain/documents/seller';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import type { Scope } from '../../../db/scope';
import type { TaxAuthority } from '../../../integrations/taxAuthority';
import { getBusinessProfile } from '../../business';
import { OutOfSequenceError } from './delays';
import {
  buildFiscalDocument,
  isSameDocument,
  toFiscalSeries,
  type Attempt,
  type PendingDocument,
} from './pendingDocument';
import { saveApproval, saveAttempt, saveRejection } from './saveOutcome';
import { clearFailures, type Lease } from './seriesLease';

/** A job yields after this long, so that a slow authority delays neither other jobs nor a shutdown. */
const BATCH_DURATION_MS = 5000;

interface Sender {
  scope: Scope;
  authority: TaxAuthority;
  lease: Lease;
}

/**
 * The authority has no idempotency key, so an attempt in doubt is consulted before anything is sent.
 * `taken` means that its number went to another document.
 */
async function resolveAttempt(
  { scope, authority, lease }: Sender,
  document: PendingDocument,
  attempt: Attempt,
) {
  const series = toFiscalSeries(attempt.seller.cuit, document);
  const found = await authority.consultDocument({ ...series, number: attempt.number });
  if (!found) return 'notReceived';
  if (!isSameDocument(buildFiscalDocument(document, attempt), found.document)) return 'taken';
  return (await saveApproval(scope, lease, document, { ...found, number: attempt.number }))
    ? 'adopted'
    : 'taken';
}

/**
 * The lost request may still arrive, so its repeat never takes a higher number, and keeps its date
 * across midnight. Either would make the two differ, and the sale would be invoiced twice.
 */
function repeatAttempt(earlier: Attempt, next: Attempt): Attempt {
  const isRecent = earlier.date >= shiftDate(next.date, -1);
  return {
    ...next,
    number: Math.min(earlier.number, next.number),
    date: isRecent ? earlier.date : next.date,
  };
}

/** Throws, leaving the attempt in doubt, when the outcome is unknown. */
async function sendDocument(
  { scope, authority, lease }: Sender,
  document: PendingDocument,
  attempt: Attempt,
) {
  if (!(await saveAttempt(scope, lease, document, attempt))) return 'interrupted';
  const result = await authority.authorizeInvoice(buildFiscalDocument(document, attempt));
  if (result.status === 'authorized') {
    const isSaved = await saveApproval(scope, lease, document, {
      ...result,
      number: attempt.number,
    });
    return isSaved ? 'authorized' : 'interrupted';
  }
  if (result.code === REJECTION_CODES.outOfSequence) {
    throw new OutOfSequenceError(
      `Number ${attempt.number} of document ${document.id} was refused: ${result.message}`,
    );
  }
  return (await saveRejection(scope, lease, document, result)) ? 'rejected' : 'interrupted';
}

/** Sends pending documents one at a time. Stops early when one was voided or the lease was lost. */
export async function sendBatch(sender: Sender, documents: PendingDocument[]): Promise<void> {
  const { scope, authority, lease } = sender;
  const deadline = Date.now() + BATCH_DURATION_MS;
  const business = await getBusinessProfile(scope);
  let lastNumber = await authority.getLastNumber(toFiscalSeries(business.cuit, lease.series));
  const date = getBusinessDate();

  for (const document of documents) {
    const seller = toSeller(business, { address: document.branchAddress });
    let attempt = { number: lastNumber + 1, date, seller };
    if (document.attempt) {
      const resolution = await resolveAttempt(sender, document, document.attempt);
      if (resolution === 'notReceived') attempt = repeatAttempt(document.attempt, attempt);
      // The next batch starts from a fresh last number, with no failures counted.
      if (resolution === 'adopted') return;
    }
    const outcome = await sendDocument(sender, document, attempt);
    if (outcome === 'interrupted' || Date.now() > deadline) return;
    if (outcome === 'authorized') lastNumber = attempt.number;
    if (lease.failureCount > 0) await clearFailures(scope, lease);
  }
}
