import type { BusinessProfile } from '@persiana/contracts/business';
import { FINAL_CONSUMER } from '@persiana/domain/documents/document';
import { findInvoiceBlocker } from '@persiana/domain/documents/invoiceRules';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { assertLineIsSellable } from '@persiana/domain/sales/assertLineIsSellable';
import { assertStockCovers } from '@persiana/domain/stock/assertStockCovers';
import { selectInvoiceLetter } from '@persiana/domain/tax/invoiceLetter';
import type { CounterData } from '@/hooks/pos/useCounterData';
import type { CounterSale } from './priceCounterCart';

/** The server's rules, run against the device's cache. */
export function assertCartIsSellable(
  sale: CounterSale,
  data: CounterData,
  business: BusinessProfile,
): void {
  for (const line of sale.priced.lines) {
    assertLineIsSellable(line);
    if (business.allowsNegativeStock || line.variantId === null) continue;
    assertStockCovers(line.name, line.quantity, data.getSellableStock(line.variantId));
  }
  if (sale.couponRefusal) throw new RuleViolation('coupon_refused', sale.couponRefusal);

  const buyer = sale.customer ?? FINAL_CONSUMER;
  const letter = selectInvoiceLetter(business, buyer.vatCondition);
  const blocker = findInvoiceBlocker(business, { letter, buyer, total: sale.priced.total });
  if (blocker && sale.cart.issuesInvoice) throw new RuleViolation('invalid_invoice', blocker);
}
