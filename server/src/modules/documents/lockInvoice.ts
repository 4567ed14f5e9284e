import { Op } from 'sequelize';
import type { CreditedInvoice } from '@persiana/domain/documents/noteLines';
import { lockOwnedRow } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { Document } from './models';

/** The lock also keeps the authorization job from sending the document meanwhile. */
export async function lockDocument(context: CommandContext, documentId: string): Promise<Document> {
  const document = await lockOwnedRow(context, Document, documentId);
  assertBranchAccess(context, document.branchId);
  return document;
}

/** The sale's latest invoice that is not voided. */
export async function lockSaleInvoice(
  { businessId, transaction }: TransactionScope,
  saleId: string,
): Promise<Document | null> {
  const [invoice] = await Document.findAll({
    where: { businessId, saleId, kind: 'invoice', status: { [Op.ne]: 'voided' } },
    order: [['id', 'DESC']],
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
  });
  return invoice ?? null;
}

/** Pending and rejected credit notes count, since they may yet be authorized. Lock the invoice first. */
export async function loadCreditedInvoice(
  { businessId, transaction }: TransactionScope,
  invoice: Pick<Document, 'id' | 'lines'>,
): Promise<CreditedInvoice> {
  const creditNotes = await Document.findAll({
    where: { businessId, relatedId: invoice.id, kind: 'creditNote', status: { [Op.ne]: 'voided' } },
    transaction,
  });
  return { lines: invoice.lines, creditNotes };
}
