/** Mail and messages to shoppers go through jobs, so that a slow service holds up no order. */
import {
  describeOrderStatus,
  type ShopperNotice,
} from '@persiana/domain/orders/describeOrderStatus';
import { generateId, getOwnedRow } from '../../db/model';
import { createScope, type Scope, type TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import type { MailMessage } from '../../integrations/mailer';
import { enqueueJob, type JobHandler } from '../../jobs/job';
import { Branch } from '../business';
import { connectIntegration } from '../connections';
import type { Order } from './models';
import { isPaymentDue } from './payments/findReceivedPayment';
import { renderOrderMail, renderOrderText, type OrderMessage } from './renderOrderMessage';

export const mailShopperJob: JobHandler<MailMessage> = {
  name: 'mailShopper',
  run: (runtime, message) => runtime.services.mail.send(message),
};

export const replyToShopperJob: JobHandler<{
  businessId: string;
  id: string;
  phone: string;
  text: string;
}> = {
  name: 'replyToShopper',
  async run(runtime, { businessId, ...reply }) {
    const messaging = await connectIntegration(createScope(runtime, businessId), 'messaging');
    await messaging?.sendReply(reply);
  },
};

export async function buildOrderMessage(
  scope: Scope,
  order: Order,
  notice: ShopperNotice,
): Promise<OrderMessage> {
  const [seller] = await scope.query<OrderMessage['seller']>(sql`
    SELECT coalesce(s.published->>'name', b.name) AS name, s.published->>'email' AS email
    FROM businesses b LEFT JOIN stores s ON s.business_id = b.id WHERE b.id = ${scope.businessId}`);
  if (!seller) throw new Error(`Business ${scope.businessId} does not exist`);
  return { order, notice, seller, isPaymentDue: await isPaymentDue(scope, order) };
}

export async function notifyShopper(scope: TransactionScope, order: Order, notice: ShopperNotice) {
  const { email, phone } = order.contact;
  const message = await buildOrderMessage(scope, order, notice);
  if (email) await enqueueJob(scope, mailShopperJob, { to: email, ...renderOrderMail(message) });
  if (phone && order.channel === 'messaging') {
    const reply = { id: generateId(), phone, text: renderOrderText(message) };
    await enqueueJob(scope, replyToShopperJob, { businessId: scope.businessId, ...reply });
  }
}

export async function notifyOrderStatus(
  scope: TransactionScope,
  order: Order,
  reason: string | null = null,
) {
  // A message whose lines were never confirmed may have been a greeting and not an order.
  if (order.lines.length === 0 && !reason) return;
  const notice = describeOrderStatus(order, await getOwnedRow(scope, Branch, order.branchId));
  const detail = reason ? `${notice.detail} Motivo: ${reason}` : notice.detail;
  await notifyShopper(scope, order, { ...notice, detail });
}
