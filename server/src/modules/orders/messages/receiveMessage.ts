import { Op } from 'sequelize';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { ordersApi } from '@persiana/contracts/orders';
import { PICKUP, type OrderContact } from '@persiana/domain/orders/order';
import type { Scope, TransactionScope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import type { InboundMessage } from '../../../integrations/messaging';
import { createOrder, lockOrderCreation } from '../createOrder';
import { Order, OrderEvent } from '../models';
import { markOrderRead, markOrderUnread, recordOrderEvent } from '../recordOrderEvent';

function createEmptyOrder(scope: TransactionScope, branchId: string, contact: OrderContact) {
  return createOrder(scope, {
    branchId,
    channel: 'messaging',
    contact,
    lines: [],
    delivery: PICKUP,
    paymentOption: 'onDelivery',
  });
}

/** The branch that fulfils the store's orders, or else the oldest one. */
async function getInboxBranchId(scope: Scope): Promise<string> {
  const [branch] = await scope.query<{ id: string }>(sql`
    SELECT b.id FROM branches b LEFT JOIN stores s ON s.business_id = b.business_id
    WHERE b.business_id = ${scope.businessId} AND NOT b.is_archived
    ORDER BY b.id = s.branch_id DESC, b.id LIMIT 1`);
  if (!branch) throw new Error(`Business ${scope.businessId} has no active branch`);
  return branch.id;
}

/** A message joins its sender's open order, or else starts one. A repeated message is ignored. */
export async function receiveMessage(scope: TransactionScope, message: InboundMessage) {
  const { businessId, transaction } = scope;
  const { id: messageId, name, phone, text } = message;
  await lockOrderCreation(scope);
  if (await OrderEvent.findOne({ where: { businessId, messageId }, transaction })) return;

  const openOrder = await Order.findOne({
    where: {
      businessId,
      channel: 'messaging',
      status: { [Op.in]: ['new', 'accepted', 'prepared', 'shipped'] },
      'contact.phone': phone,
    },
    order: [['number', 'DESC']],
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
  });
  const contact = { name: name ?? phone, email: null, phone };
  const order =
    openOrder ?? (await createEmptyOrder(scope, await getInboxBranchId(scope), contact));
  await markOrderUnread(scope, order);
  await recordOrderEvent(scope, order, { kind: 'message', note: text, messageId });
}

export async function pasteOrderMessage(
  scope: TransactionScope,
  { branchId, contact, text }: ParsedInputOf<typeof ordersApi.pasteOrderMessage>,
) {
  const order = await createEmptyOrder(scope, branchId, contact);
  await markOrderRead(scope, order);
  await recordOrderEvent(scope, order, { kind: 'message', note: text });
  return { orderId: order.id };
}
