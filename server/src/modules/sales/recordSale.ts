import { pick } from 'es-toolkit';
import type { BusinessProfile } from '@persiana/contracts/business';
import type { Unit } from '@persiana/domain/catalog/units';
import type { Buyer } from '@persiana/domain/documents/document';
import { toDocumentLine } from '@persiana/domain/documents/documentLine';
import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import type { Rate } from '@persiana/domain/numbers/rate';
import type { CartLine, PricedCart } from '@persiana/domain/pricing/cart';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { SaleChannel } from '@persiana/domain/sales/channels';
import {
  assertPaymentsCoverTotal,
  sumPayments,
  type Payment,
} from '@persiana/domain/sales/payments';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { settleLines } from '@persiana/domain/sales/settleLines';
import { generateId } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { recordAudit } from '../audit';
import { postAccountEntry } from '../customers';
import { issueInvoice } from '../documents';
import { moveMoney } from '../registers';
import { moveStock, type LotsByVariant } from '../stock';
import { planStockDeduction, type SoldGoods } from './planStockDeduction';

interface NewSaleLine extends CartLine, SoldGoods {
  unit: Unit;
  unitCost: Centavos | null;
}

export interface NewSale {
  id: string;
  business: BusinessProfile;
  branch: { id: string; posNumber: number };
  registerId: string | null;
  channel: SaleChannel;
  customerId: string | null;
  buyer: Buyer;
  seller: { id: string; commissionRate: Rate } | null;
  soldAt: Date;
  cart: PricedCart<NewSaleLine>;
  payments: Payment[];
  issuesInvoice: boolean;
  allowsShortage: boolean;
  allowsCreditExcess?: boolean;
  /** See `allocateStock`. */
  lockedLots?: LotsByVariant;
  /** The part of the total that returned goods cover. `exchangeSale` sets it. */
  exchangeCredit?: Centavos;
  /** The payments are already in the money ledger, as those of an order are. */
  isPrepaid?: boolean;
  /** No invoice is issued until `acceptHeldSale`. */
  isHeld?: boolean;
}

/** Returns by how much the customer's balance is now above their limit. */
async function chargeAccount(scope: TransactionScope, sale: NewSale): Promise<Centavos> {
  const amount = sumPayments(sale.payments, 'account');
  if (amount === 0) return 0;
  if (sale.customerId === null) {
    const message = 'Elegí un cliente para vender a cuenta corriente.';
    throw new RuleViolation('customer_required', message, 'customerId');
  }
  const { excess } = await postAccountEntry(scope, {
    customerId: sale.customerId,
    reason: 'sale',
    amount,
    branchId: sale.branch.id,
    referenceId: sale.id,
    saleId: sale.id,
    occurredAt: sale.soldAt,
    allowsExcess: sale.allowsCreditExcess,
  });
  return excess;
}

/** Records a priced sale of any channel, with its stock, money, account, invoice and audit events. */
export async function recordSale(scope: TransactionScope, sale: NewSale) {
  const { id, business, registerId, channel, customerId, seller, soldAt, payments } = sale;
  const { exchangeCredit = 0, isPrepaid = false, isHeld = false } = sale;
  const { total } = sale.cart;
  const branchId = sale.branch.id;
  assertPaymentsCoverTotal(payments, total - exchangeCredit);

  const { lines, deductions } = await planStockDeduction(
    scope,
    sale,
    settleLines(sale.cart.lines, business.vatCondition, seller?.commissionRate ?? 0),
  );
  const creditExcess = await chargeAccount(scope, sale);

  const state = { status: 'paid', channel, total, payments };
  const parties = { customerId, userId: scope.userId, sellerId: seller?.id };
  const needsInvoice = sale.issuesInvoice && !isHeld && total > 0;
  await Promise.all([
    moveStock(scope, { reason: 'sale', referenceId: id }, deductions),
    scope.insert('sales', [
      { id, branchId, registerId, soldAt, exchangeCredit, isHeld, ...parties, ...state },
    ]),
    scope.insert(
      'sale_lines',
      lines.map((line) => ({
        id: generateId(),
        saleId: id,
        ...toDocumentLine(line),
        ...pick(line, ['net', 'chargesNet', 'cost', 'commissionRate', 'commission', 'lots']),
      })),
    ),
    moveMoney(
      scope,
      { kind: 'sale', referenceId: id, branchId, registerId, occurredAt: soldAt },
      isPrepaid ? [] : payments,
    ),
    recordAudit(scope, [
      {
        action: 'create',
        entity: 'sale',
        entityId: id,
        branchId,
        label: `Venta ${formatSaleCode(id)} de ${formatMoney(total)}`,
        after: state,
      },
    ]),
    needsInvoice && issueInvoice(scope, { ...sale, saleId: id, lines }),
    scope.executeDeferredWrites(),
  ]);
  scope.publish('sales', branchId);

  const shortages = lines
    .filter((line) => line.shortage > 0)
    .map((line) => pick(line, ['variantId', 'name', 'shortage']));
  return { shortages, exceedsCreditLimit: creditExcess > 0 };
}
