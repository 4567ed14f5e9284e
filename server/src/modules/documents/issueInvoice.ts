import { sumBy } from 'es-toolkit';
import type { BusinessProfile } from '@persiana/contracts/business';
import { formatDocumentTitle, type Buyer } from '@persiana/domain/documents/document';
import { toDocumentLine, type DocumentLine } from '@persiana/domain/documents/documentLine';
import { selectInvoiceLetter } from '@persiana/domain/tax/invoiceLetter';
import { generateId } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { enqueueJob } from '../../jobs/job';
import { recordAudit } from '../audit';
import { authorizeSeriesJob } from './authorization/jobs';

interface NewInvoice {
  business: BusinessProfile;
  branch: { id: string; posNumber: number };
  saleId: string;
  customerId: string | null;
  buyer: Buyer;
  lines: readonly DocumentLine[];
}

/** Saves a pending invoice and queues its authorization, which never holds up the counter. */
export async function issueInvoice(scope: TransactionScope, invoice: NewInvoice): Promise<string> {
  const { business, branch, saleId, customerId, buyer } = invoice;
  const id = generateId();
  const letter = selectInvoiceLetter(business, buyer.vatCondition);
  const series = { kind: 'invoice', letter, posNumber: branch.posNumber } as const;
  const lines = invoice.lines.map(toDocumentLine);
  const state = { status: 'pending', total: sumBy(lines, (line) => line.total) };

  await Promise.all([
    scope.insert('documents', [
      { id, branchId: branch.id, saleId, customerId, buyer, lines, ...series, ...state },
    ]),
    recordAudit(scope, [
      {
        action: 'create',
        entity: 'document',
        entityId: id,
        branchId: branch.id,
        label: formatDocumentTitle('invoice', letter),
        after: state,
      },
    ]),
    enqueueJob(scope, authorizeSeriesJob, { businessId: scope.businessId, ...series }),
  ]);
  scope.publish('documents', branch.id);
  return id;
}
