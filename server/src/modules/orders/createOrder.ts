import { computeOrderTotal } from '@persiana/domain/orders/order';
import { buildSearchText } from '@persiana/domain/text/search';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { assertBranchIsActive } from '../business';
import { redeemCoupon } from '../promotions';
import { Order } from './models';
import { notifyOrderStatus } from './notifyShopper';
import { recordOrderEvent } from './recordOrderEvent';

type RequiredField = 'branchId' | 'channel' | 'contact' | 'lines' | 'delivery' | 'paymentOption';
type OptionalField =
  'customerId' | 'note' | 'paymentInstructions' | 'accessToken' | 'pageUrl' | 'submissionId';

interface NewOrder extends Pick<Order, RequiredField>, Partial<Pick<Order, OptionalField>> {
  coupon?: { id: string; code: string } | null;
}

/** Orders are created one at a time per business. Take this before checking for a duplicate. */
export async function lockOrderCreation(scope: TransactionScope): Promise<void> {
  const key = `orderCreation:${scope.businessId}`;
  await scope.query(sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** Puts a priced order of any channel in the inbox. It reserves nothing until it is accepted. */
export async function createOrder(scope: TransactionScope, { coupon, ...fields }: NewOrder) {
  const { businessId, transaction } = scope;
  const { name, email, phone } = fields.contact;
  await lockOrderCreation(scope);
  await assertBranchIsActive(scope, fields.branchId);
  const lastNumber = await Order.max<number | null, Order>('number', {
    where: { businessId },
    transaction,
  });
  const number = (lastNumber ?? 0) + 1;
  const order = await Order.create(
    {
      ...fields,
      businessId,
      number,
      status: 'new',
      total: computeOrderTotal(fields.lines, fields.delivery.cost),
      couponCode: coupon?.code,
      searchText: buildSearchText([
        String(number),
        name,
        email,
        phone,
        phone && phone.replace(/\D/g, ''),
      ]),
      activityAt: new Date(),
    },
    { transaction },
  );

  if (coupon) await redeemCoupon(scope, { couponId: coupon.id, referenceId: order.id });
  await recordOrderEvent(scope, order, { kind: 'new' });
  await notifyOrderStatus(scope, order);
  return order;
}
