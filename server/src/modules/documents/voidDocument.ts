import { Op } from 'sequelize';
import { isVoidable } from '@persiana/domain/documents/document';
import type { TransactionScope } from '../../db/scope';
import { auditDocument } from './auditDocument';
import { lockSaleInvoice } from './lockInvoice';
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
