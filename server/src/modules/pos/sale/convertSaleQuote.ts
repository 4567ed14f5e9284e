import type { SaleCommand } from '@persiana/contracts/pos';
import { isWithinQuote, sumUnsoldQuantity } from '@persiana/domain/pos/quoteTerms';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { getOwnedRow } from '../../../db/model';
import { Document } from '../../documents';
import { convertQuote } from '../../quotes';
import { getStaffMember } from '../listStaff';
import { reportRefusal, type SaleScope } from './saleScope';

/** `scope` holds only the sale's branch, and the quote may be of another of the cashier's. */
async function assertQuoteAccess(scope: SaleScope, quoteId: string): Promise<void> {
  const { branchId } = await getOwnedRow(scope, Document, quoteId);
  if (branchId === scope.branch.id) return;
  const { hasAccess } = await getStaffMember(scope, branchId, scope.userId);
  if (!hasAccess) {
    const message = 'Este presupuesto es de una sucursal en la que no trabajás.';
    throw new RuleViolation('quote_unavailable', message);
  }
}

/** Resolves with the terms of the sale's quote, or with null when none apply. */
export async function convertSaleQuote(scope: SaleScope, command: SaleCommand) {
  const { quoteId, quoteUnsoldQuantity = 0, commandId, lines } = command;
  if (!quoteId) return null;
  const quote = await reportRefusal(scope, 'quote_unavailable', async () => {
    await assertQuoteAccess(scope, quoteId);
    return convertQuote(scope, { quoteId, saleId: commandId, soldAt: scope.soldAt });
  });

  // A cashier may knowingly sell more than was quoted, but not because the cart was out of date.
  if (quote && sumUnsoldQuantity(quote) < quoteUnsoldQuantity && !isWithinQuote(quote, lines)) {
    const message =
      'Una parte de este presupuesto se acaba de vender. Vaciá la venta y abrilo de nuevo.';
    scope.reportFinding('quote_unavailable', message);
  }
  return quote;
}
