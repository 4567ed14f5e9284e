import { sumBy } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { documentsApi } from '@persiana/contracts/documents';
import { assertInvoiceCanBeSent } from '@persiana/domain/documents/invoiceRules';
import { computeCreditableAmount } from '@persiana/domain/documents/noteLines';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { selectInvoiceLetter } from '@persiana/domain/tax/invoiceLetter';
import type { CommandContext } from '../../../http/context';
import { createConflictError } from '../../../http/errors';
import { getBuyer } from '../getBuyer';
import { issueInvoice } from '../issueInvoice';
import { loadCreditedInvoice, lockSaleInvoice } from '../lockInvoice';
import { postNoteEntries } from '../notes/noteEntries';
import { reverseAccountCredit } from '../notes/reverseAccountEntries';
import { lockSoldGoods } from './lockSoldGoods';

export async function invoiceSale(
  context: CommandContext,
  input: ParsedInputOf<typeof documentsApi.invoiceSale>,
) {
  const { business } = context;
  const { saleId } = input;
  const sale = await lockSoldGoods(context, saleId);
  const earlierInvoice = await lockSaleInvoice(context, saleId);
  if (
    earlierInvoice &&
    computeCreditableAmount(await loadCreditedInvoice(context, earlierInvoice)) > 0
  ) {
    throw createConflictError('already_invoiced', 'Esta venta ya tiene una factura.');
  }
  const total = sumBy(sale.lines, (line) => line.total);
  if (total === 0)
    throw new RuleViolation('nothing_to_invoice', 'Una venta sin importe no se factura.');

  const customerId = input.customerId ?? sale.customerId;
  const buyer = await getBuyer(context, customerId);
  assertInvoiceCanBeSent(business, {
    letter: selectInvoiceLetter(business, buyer.vatCondition),
    buyer,
    total,
  });
  if (earlierInvoice) {
    await reverseAccountCredit(context, {
      invoiceId: earlierInvoice.id,
      maxAmount: total,
      note: 'Compra facturada de nuevo',
    });
  }
  const documentId = await issueInvoice(context, { ...sale, business, saleId, customerId, buyer });
  await postNoteEntries(context, saleId);
  return { documentId };
}
