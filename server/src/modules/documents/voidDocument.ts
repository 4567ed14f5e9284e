import { Op } from 'sequelize';
import { isVoidable } from '@persiana/domain/documents/document';
import type { TransactionScope } from '../../db/scope';
import type { CommandContext } from '../../http/context';
import { createConflictError } from '../../http/errors';
import { auditDocument } from './auditDocument';
import { lockDocument, lockSaleInvoice } from './lockInvoice';
import { Document } from './models';

/** Voids a locked, voidable document, and the notes that were waiting for it. */
export async function voidDocument(scope: TransactionScope, id: string): Promise<void> {
  const { businessId, transaction } = scope;
  const documents = await Document.findAll({
    where: { businessId, status: { [Op.ne]: 'voided' }, [Op.or]: [{ id }, { relatedId: id }] },
    transaction,
  });
  for (const document of documents) {
    const before = { status: document.status };
    await document.update(
      { status: 'voided', statusMessage: null, rejectionCode: null },
      { transaction },
    );
    await auditDocument(scope, document, { before, after: { status: 'voided' } });
  }
}

/** Voids the sale's invoice if it is unsent or rejected. Otherwise it takes a credit note. */
export async function voidInvoice(scope: TransactionScope, saleId: string): Promise<boolean> {
  const invoice = await lockSaleInvoice(scope, saleId);
  if (!invoice || !isVoidable(invoice)) return false;
  await voidDocument(scope, invoice.id);
  return true;
}

export async function discardDocument(
  context: CommandContext,
  { documentId }: { documentId: string },
) {
  if (!isVoidable(await lockDocument(context, documentId))) {
    const message = 'Solo se descarta un comprobante rechazado o que todavía no se envió a ARCA.';
    throw createConflictError('not_voidable', message);
  }
  await voidDocument(context, documentId);
  return {};
}
