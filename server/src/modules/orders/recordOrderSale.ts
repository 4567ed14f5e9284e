import { FINAL_CONSUMER, type Buyer } from '@persiana/domain/documents/document';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { formatDeliveryAddress } from '@persiana/domain/orders/order';
import { sumPricedLines } from '@persiana/domain/pricing/sumPricedLines';
import { priceCart } from '@persiana/domain/pricing/priceCart';
import { DEFAULT_VAT_RATE } from '@persiana/domain/tax/vat';
import { generateId, getOwnedRow } from '../../db/model';
import type { Scope, TransactionScope } from '../../db/scope';
import { Branch, getBusinessProfile, User } from '../business';
import { attachCatalogData } from '../catalog';
import { getCustomer, toBuyer } from '../customers';
import { issueDeliveryNote } from '../documents';
import { recordSale } from '../sales';
import { releaseReservation } from '../stock';
import type { Order, OrderPayment } from './models';

interface DocumentChoices {
  issuesInvoice: boolean;
  issuesDeliveryNote: boolean;
}

const SHIPPING_LINE = {
  variantId: null,
  productId: '',
  categoryId: null,
  name: 'Envío',
  isShipping: true,
  unit: 'unit',
  quantity: ONE_UNIT,
  unitCost: null,
  vatRate: DEFAULT_VAT_RATE,
} as const;

/** The agreed prices with today's costs, and shipping as a line of its own. */
async function buildSaleCart(
  scope: Scope,
  { lines, delivery, dropshipCosts }: Order,
  soldAt: Date,
) {
  const goods = await attachCatalogData(scope, lines);
  const shipping = delivery.cost > 0 ? [{ ...SHIPPING_LINE, unitPrice: delivery.cost }] : [];
  return sumPricedLines([
    ...goods.map((line) => ({
      ...line,
      movesStock: !line.isDropship,
      unitCost: dropshipCosts[line.variantId] ?? line.unitCost,
    })),
    ...priceCart({ lines: shipping, soldAt }).lines,
  ]);
}

async function getBuyer(scope: Scope, { customerId, contact }: Order): Promise<Buyer> {
  return customerId
    ? toBuyer(await getCustomer(scope, customerId))
    : { ...FINAL_CONSUMER, name: contact.name };
}

/** Turns the order's reservation into its sale. The money moved when `payment` was recorded. */
export async function recordOrderSale(
  scope: TransactionScope,
  order: Order,
  payment: OrderPayment | null,
  { issuesInvoice, issuesDeliveryNote }: DocumentChoices,
): Promise<void> {
  const { customerId, sellerId, channel, total } = order;
  const saleId = generateId();
  const soldAt = new Date();
  const business = await getBusinessProfile(scope);
  const { posNumber } = await getOwnedRow(scope, Branch, order.branchId);
  const branch = { id: order.branchId, posNumber: posNumber ?? business.posNumber };
  const buyer = await getBuyer(scope, order);

  await releaseReservation(scope, order.id);
  await recordSale(scope, {
    id: saleId,
    business,
    branch,
    registerId: null,
    channel,
    customerId,
    buyer,
    seller: sellerId ? await getOwnedRow(scope, User, sellerId) : null,
    soldAt,
    cart: await buildSaleCart(scope, order, soldAt),
    payments: payment
      ? [{ method: payment.method, amount: total, reference: payment.reference, tendered: null }]
      : [],
    isPrepaid: true,
    issuesInvoice,
    allowsShortage: business.allowsNegativeStock,
  });

  // A dropship parcel travels with a delivery note in its recipient's name, never with the invoice.
  const { recipient } = order.delivery;
  const addressee = recipient ? { ...FINAL_CONSUMER, name: recipient.name } : buyer;
  const ownLines = order.lines.filter((line) => !line.isDropship);
  const deliveryNoteId =
    (issuesDeliveryNote || recipient) && ownLines.length > 0
      ? await issueDeliveryNote(scope, {
          source: { kind: 'order', id: order.id },
          branchId: order.branchId,
          saleId,
          customerId,
          buyer: { ...addressee, address: formatDeliveryAddress(order.delivery) ?? buyer.address },
          lines: ownLines,
          showsPrices: false,
        })
      : null;
  await order.update({ saleId, deliveryNoteId }, { transaction: scope.transaction });
}
