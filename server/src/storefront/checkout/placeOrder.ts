import { randomBytes } from 'node:crypto';
import { pick } from 'es-toolkit';
import { formatDeliveryAddress, type OrderDelivery } from '@persiana/domain/orders/order';
import { formatBankAccount } from '@persiana/domain/store/bankAccount';
import { runTransaction } from '../../db/runTransaction';
import type { Scope } from '../../db/scope';
import type { Branch } from '../../modules/business';
import { findOrCreateCustomer } from '../../modules/customers';
import { createOrder, lockOrderCreation, Order } from '../../modules/orders';
import { getOrderPath } from '../paths';
import type { Storefront } from '../storefront';
import type { CheckoutDetails } from './checkoutForm';
import type { ShopperCart } from './priceStoredCart';

const ACCESS_TOKEN_BYTES = 20;

/** A validated checkout, priced as of now. */
export interface Purchase {
  submissionId: string;
  details: CheckoutDetails;
  cart: ShopperCart;
  delivery: OrderDelivery;
  /** Where the order is picked up, or shipped from. */
  branch: Branch;
}

export function findSubmittedOrder({ businessId, transaction }: Scope, submissionId: string) {
  return Order.findOne({ where: { businessId, submissionId }, transaction });
}

/** A repeat with the same `submissionId` returns the first order. */
export function placeOrder(
  storefront: Storefront,
  { submissionId, details, cart, delivery, branch }: Purchase,
) {
  const { paymentOption, note } = details;
  const accessToken = randomBytes(ACCESS_TOKEN_BYTES).toString('hex');
  const contact = pick(details, ['name', 'email', 'phone']);
  return runTransaction(storefront.scope, async (scope) => {
    await lockOrderCreation(scope);
    const submitted = await findSubmittedOrder(scope, submissionId);
    if (submitted) return submitted;

    const customer = await findOrCreateCustomer(scope, {
      ...contact,
      ...pick(details, ['dni', 'cuit', 'vatCondition', 'hasOptedIn']),
      address: formatDeliveryAddress(delivery),
    });
    return createOrder(scope, {
      branchId: branch.id,
      channel: 'web',
      customerId: customer.id,
      contact,
      lines: cart.lines,
      coupon: cart.coupon,
      delivery,
      paymentOption,
      paymentInstructions:
        paymentOption === 'transfer' ? formatBankAccount(storefront.config.transfer) : null,
      note,
      submissionId,
      accessToken,
      pageUrl: storefront.baseUrl + getOrderPath({ accessToken }),
    });
  });
}
