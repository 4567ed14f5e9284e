import { pick } from 'es-toolkit';
import type { BusinessProfile } from '@persiana/contracts/business';
import type { Unit } from '@persiana/domain/catalog/units';
import type { Buyer } from '@persiana/domain/documents/document';
import { toDocumentLine } from '@persiana/domain/documents/documentLine';
import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import type { Rate } from '@persiana/domain/numbers/rate';
import type { CartLine, PricedCart } from '@persiana/domain/pricing/cart';
import type { SaleChannel } from '@persiana/domain/sales/channels';
import { assertPaymentsCoverTotal, type Payment } from '@persiana/domain/sales/payments';
import { settleLines } from '@persiana/domain/sales/settleLines';
import type { AllocatedLine, StockDemand } from '@persiana/domain/stock/allocateLines';
import { getBusinessDate } from '@persiana/domain/time';
import { generateId } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { recordAudit } from '../audit';
import { issueInvoice } from '../documents';
import { moveMoney } from '../registers';
import { allocateStock, moveStock, type LotChange } from '../stock';

interface NewSaleLine extends CartLine, StockDemand {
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
}

function listDeductions(branchId: string, lines: AllocatedLine<StockDemand>[]): LotChange[] {
  return lines.flatMap(({ variantId, name, lots }) =>
    variantId === null
      ? []
      : lots.map((lot) => ({ ...lot, branchId, variantId, name, quantity: -lot.quantity })),
  );
}

/** Records a priced sale of any channel, with its stock, money, invoice and audit events. */
export async function recordSale(scope: TransactionScope, sale: NewSale): Promise<void> {
  const { id, business, registerId, channel, customerId, seller, soldAt, payments } = sale;
  const { total } = sale.cart;
  const branchId = sale.branch.id;
  assertPaymentsCoverTotal(payments, total);

  const lines = await allocateStock(
    scope,
    settleLines(sale.cart.lines, business.vatCondition, seller?.commissionRate ?? 0),
    { branchId, date: getBusinessDate(soldAt), allowsShortage: sale.allowsShortage },
  );
  await moveStock(scope, { reason: 'sale', referenceId: id }, listDeductions(branchId, lines));

  const state = { status: 'paid', channel, total, payments };
  const parties = { customerId, userId: scope.userId, sellerId: seller?.id };
  await Promise.all([
    scope.insert('sales', [{ id, branchId, registerId, soldAt, ...parties, ...state }]),
    scope.insert(
      'sale_lines',
      lines.map((line) => ({
        id: generateId(),
        saleId: id,
        ...toDocumentLine(line),
        ...pick(line, ['net', 'cost', 'commissionRate', 'commission', 'lots']),
      })),
    ),
    moveMoney(
      scope,
      { kind: 'sale', referenceId: id, branchId, registerId, occurredAt: soldAt },
      payments,
    ),
    recordAudit(scope, [
      {
        action: 'create',
        entity: 'sale',
        entityId: id,
        branchId,
        label: `Venta de ${formatMoney(total)}`,
        after: state,
      },
    ]),
    sale.issuesInvoice && total > 0 && issueInvoice(scope, { ...sale, saleId: id, lines }),
  ]);
  scope.publish('sales', branchId);
}
