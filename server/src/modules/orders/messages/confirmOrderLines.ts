import { groupBy, sumBy } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { ordersApi } from '@persiana/contracts/orders';
import type { StoreConfig } from '@persiana/contracts/storeConfig';
import { computeOrderTotal, PICKUP } from '@persiana/domain/orders/order';
import { priceOrderLines } from '@persiana/domain/orders/priceOrderLines';
import { resolveListPrice } from '@persiana/domain/pricing/priceLists';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { assertLineIsSellable } from '@persiana/domain/sales/assertLineIsSellable';
import { formatBankAccount } from '@persiana/domain/store/bankAccount';
import type { Scope, TransactionScope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { assertVersion } from '../../../http/errors';
import { attachCatalogData, listPriceListRules } from '../../catalog';
import { findOrCreateCustomer, getCustomer } from '../../customers';
import { listActivePromotions } from '../../promotions';
import type { Order } from '../models';
import { findReceivedPayment } from '../payments/findReceivedPayment';
import { recordOrderEvent } from '../recordOrderEvent';

type Confirmation = ParsedInputOf<typeof ordersApi.confirmOrderLines>;

async function assertOrderIsEditable(scope: Scope, order: Order): Promise<void> {
  if (
    order.channel !== 'messaging' ||
    order.status !== 'new' ||
    (await findReceivedPayment(scope, order))
  ) {
    const message = 'Solo se puede editar un pedido por mensaje que no esté aceptado ni pagado.';
    throw new RuleViolation('invalid_transition', message);
  }
}

async function resolveCustomer(
  scope: TransactionScope,
  { contact }: Order,
  customerId: string | null,
) {
  if (customerId) return getCustomer(scope, customerId);
  return contact.phone || contact.email ? findOrCreateCustomer(scope, contact) : null;
}

async function buildLines(scope: Scope, confirmation: Confirmation, priceListId: string | null) {
  const quantities = Object.entries(groupBy(confirmation.lines, (line) => line.variantId)).map(
    ([variantId, lines]) => ({ variantId, quantity: sumBy(lines, (line) => line.quantity) }),
  );
  const lines = await attachCatalogData(scope, quantities);
  lines.forEach(assertLineIsSellable);
  const priceLists = await listPriceListRules(scope);
  return priceOrderLines(
    lines.map((line) => ({ ...line, unitPrice: resolveListPrice(line, priceListId, priceLists) })),
    { promotions: await listActivePromotions(scope), paymentOption: confirmation.paymentOption },
  );
}

/** The bank account that the store publishes, if there is one. */
async function findTransferInstructions(scope: Scope): Promise<string | null> {
  const [store] = await scope.query<Pick<StoreConfig, 'transfer'>>(sql`
    SELECT published->'transfer' AS transfer FROM stores
    WHERE business_id = ${scope.businessId} AND published IS NOT NULL`);
  return store ? formatBankAccount(store.transfer) : null;
}

export async function confirmOrderLines(
  scope: TransactionScope,
  order: Order,
  confirmation: Confirmation,
) {
  const { deliveryMethod: method, address, deliveryCost, paymentOption } = confirmation;
  await assertOrderIsEditable(scope, order);
  assertVersion(order.version, confirmation.version);

  const customer = await resolveCustomer(scope, order, confirmation.customerId);
  const lines = await buildLines(scope, confirmation, customer?.priceListId ?? null);
  const delivery =
    method === 'pickup' ? PICKUP : { ...PICKUP, method, address, cost: deliveryCost ?? 0 };
  const before = { total: order.total };
  await order.update(
    {
      customerId: customer?.id ?? null,
      lines,
      delivery,
      total: computeOrderTotal(lines, delivery.cost),
      paymentOption,
      paymentInstructions:
        paymentOption === 'transfer' ? await findTransferInstructions(scope) : null,
      isUnread: false,
      version: order.version + 1,
    },
    { transaction: scope.transaction },
  );
  await recordOrderEvent(scope, order, { kind: 'linesConfirmed', before });
}
