import type { SaleCommand } from '@persiana/contracts/pos';
import { FINAL_CONSUMER } from '@persiana/domain/documents/document';
import { formatQuantityValue } from '@persiana/domain/numbers/quantity';
import { listSaleOverrides } from '@persiana/domain/pos/listSaleOverrides';
import { findQuotedPrice } from '@persiana/domain/pos/quoteTerms';
import { requiresHold } from '@persiana/domain/pos/saleReview';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { assertLineIsSellable } from '@persiana/domain/sales/assertLineIsSellable';
import { listPriceListRules } from '../../catalog';
import { winQuotedOpportunity } from '../../crm';
import { getCustomer, toBuyer } from '../../customers';
import { verifyOverride } from '../../overrides';
import { exchangeSale } from '../../refunds';
import { recordSale, type NewSale } from '../../sales';
import { correctCountsForLateSale } from '../../stockCounts';
import { getStaffMember } from '../listStaff';
import { checkCashRounding } from './checkCashRounding';
import { checkSurcharges } from './checkSurcharges';
import { checkUnitPrices } from './checkUnitPrices';
import { convertSaleQuote } from './convertSaleQuote';
import type { SaleInputs } from './loadSaleInputs';
import { recordHandedOverExchange } from './recordHandedOverExchange';
import { repriceSale } from './repriceSale';
import { reportRefusal, type SaleScope } from './saleScope';

async function getSeller(scope: SaleScope, command: SaleCommand, quoteSellerId?: string | null) {
  const sellerId = command.sellerId ?? quoteSellerId;
  if (!sellerId || sellerId === scope.userId) return scope.user;
  const seller = await getStaffMember(scope, scope.branch.id, sellerId);
  if (seller.hasAccess) return seller;
  // The cashier did not choose the quote's author, who may work at another branch.
  if (!command.sellerId) return scope.user;
  if (!command.isHandedOver) {
    throw new RuleViolation('unknown_seller', `${seller.name} no trabaja en esta sucursal.`);
  }
  return seller;
}

/** Recomputes the sale from the catalog, and checks that the cashier was allowed to make it. */
async function buildSale(
  scope: SaleScope,
  command: SaleCommand,
  inputs: SaleInputs,
): Promise<NewSale> {
  const { lines, lockedLots } = inputs;
  const { commandId, customerId, priceListId, overrideId, isHandedOver } = command;
  const { business, branch, soldAt } = scope;
  const customer = customerId ? await getCustomer(scope, customerId) : null;
  const priceLists = priceListId ? await listPriceListRules(scope) : [];
  for (const line of lines) {
    await reportRefusal(scope, 'unsellable_line', () => assertLineIsSellable(line));
  }
  const quote = await convertSaleQuote(scope, command);
  const unquotedLines = lines.filter(
    (line) => line.unitPrice !== findQuotedPrice(quote, line.variantId, lines),
  );
  await checkUnitPrices(scope, command, unquotedLines, priceLists);
  await checkSurcharges(scope, command);
  await checkCashRounding(scope, command);
  const { priced, charged: cart } = await repriceSale(scope, command, inputs);
  if (quote) await winQuotedOpportunity(scope, quote.id, quote.earlierSalesTotal + cart.total);

  const actions = listSaleOverrides({
    role: branch.role,
    maxDiscountRate: business.maxDiscountRate,
    amounts: priced,
    priceList: priceLists.find(({ id }) => id === priceListId),
    customerPriceListId: customer?.priceListId ?? null,
    sale: command,
    quote,
  });
  const use = { overrideId, branchId: branch.id, actions, referenceId: commandId, at: soldAt };
  await reportRefusal(scope, 'override_required', () => verifyOverride(scope, use));

  return {
    id: commandId,
    business,
    branch,
    registerId: command.registerId,
    channel: 'pos',
    customerId,
    buyer: customer ? toBuyer(customer) : FINAL_CONSUMER,
    seller: await getSeller(scope, command, quote?.sellerId),
    soldAt,
    cart,
    lockedLots,
    payments: command.payments.map(({ surcharge: _surcharge, ...payment }) => payment),
    issuesInvoice: command.issuesInvoice,
    isHeld: requiresHold(scope.findings),
    allowsShortage: business.allowsNegativeStock || isHandedOver,
    allowsCreditExcess: command.allowsCreditExcess || isHandedOver,
  };
}

export async function recordCounterSale(
  scope: SaleScope,
  command: SaleCommand,
  inputs: SaleInputs,
): Promise<void> {
  const { exchange } = command;
  const sale = await buildSale(scope, command, inputs);
  if (command.isHandedOver) {
    const { branch, soldAt, cart } = sale;
    await correctCountsForLateSale(scope, { branchId: branch.id, soldAt, lines: cart.lines });
  }
  const recordExchange = command.isHandedOver ? recordHandedOverExchange : exchangeSale;
  const result = await (exchange ? recordExchange(scope, exchange, sale) : recordSale(scope, sale));
  for (const { name, shortage } of scope.business.allowsNegativeStock ? [] : result.shortages) {
    const message = `Se vendió ${name} sin stock suficiente. Faltante: ${formatQuantityValue(shortage)}.`;
    scope.reportFinding('insufficient_stock', message);
  }
  if (result.exceedsCreditLimit && !command.allowsCreditExcess) {
    scope.reportFinding('credit_limit', `${sale.buyer.name} superó su límite de crédito.`);
  }
}
