/** Guest checkout: the shopper's details, a review with the final total, and the confirmation. */
import { Router, type Request } from 'express';
import { idSchema } from '@persiana/contracts/core/fields';
import { computeOrderTotal } from '@persiana/domain/orders/order';
import type { Order } from '../../modules/orders';
import { EMPTY_CART, readCart, writeCart } from '../checkout/cartCookie';
import { createCheckoutSchema, getCheckoutOptions } from '../checkout/checkoutForm';
import { getDeliveryKey, listDeliveries } from '../checkout/listDeliveries';
import { findSubmittedOrder, placeOrder } from '../checkout/placeOrder';
import { canCheckOut, priceStoredCart } from '../checkout/priceStoredCart';
import { getOrderPath, getPaymentPath, PATHS } from '../paths';
import type { Storefront } from '../storefront';
import { renderCheckoutPage } from '../views/checkoutPage';
import type { FormState } from '../views/formFields';
import { renderReviewPage, type Review } from '../views/reviewPage';
import {
  limitShopper,
  parseForm,
  readFieldErrors,
  readFormValues,
  redirectTo,
  type PageResponse,
} from './pageRequest';

const REVIEW_LIMIT = { name: 'storeReview', maxAttempts: 60, windowSeconds: 600 };
const ORDER_LIMIT = { name: 'storeOrder', maxAttempts: 10, windowSeconds: 3600 };

async function sendDetailsForm(
  request: Request,
  response: PageResponse,
  errors: FormState['errors'],
) {
  const { storefront } = response.locals;
  const cart = await priceStoredCart(storefront, readCart(request));
  if (!canCheckOut(cart)) return redirectTo(response, PATHS.cart);
  const options = await getCheckoutOptions(storefront.scope, storefront.config);
  const form = { values: readFormValues(request), errors };
  response.send(renderCheckoutPage(response.locals, { cart, options, form }));
}

/** Null when the cart is empty or short of stock. */
async function buildReview(request: Request, storefront: Storefront): Promise<Review | null> {
  await limitShopper(request, storefront, REVIEW_LIMIT);
  const values = readFormValues(request);
  const options = await getCheckoutOptions(storefront.scope, storefront.config);
  const details = parseForm(createCheckoutSchema(options), values);
  const stored = readCart(request);
  const pickupBranchId = details.deliveryKind === 'pickup' ? details.pickupBranchId : null;
  const branch =
    storefront.pickupBranches.find(({ id }) => id === pickupBranchId) ?? storefront.branch;
  const terms = { paymentOption: details.paymentOption, branchId: branch.id };
  const cart = await priceStoredCart(storefront, stored, terms);
  if (!stored.id || !canCheckOut(cart)) return null;

  const deliveries = await listDeliveries(storefront, cart, details);
  const delivery =
    deliveries.find((option) => getDeliveryKey(option) === values.deliveryKey) ?? deliveries[0];
  const total = computeOrderTotal(cart.lines, delivery.cost);
  return { submissionId: stored.id, values, details, cart, branch, deliveries, delivery, total };
}

/** Runs `proceed` on valid details. Otherwise the shopper goes back to the form or to the cart. */
async function withReview(
  request: Request,
  response: PageResponse,
  proceed: (review: Review) => unknown,
) {
  try {
    const review = await buildReview(request, response.locals.storefront);
    if (review) await proceed(review);
    else redirectTo(response, PATHS.cart);
  } catch (error) {
    const errors = readFieldErrors(error);
    await sendDetailsForm(request, response.status(422), errors);
  }
}

function redirectToOrder(request: Request, response: PageResponse, order: Order): void {
  if (readCart(request).id === order.submissionId)
    writeCart(response, response.locals.storefront, EMPTY_CART);
  redirectTo(
    response,
    order.paymentOption === 'online' ? getPaymentPath(order) : getOrderPath(order),
  );
}

/** Whether the shopper confirmed this very cart, delivery and total. */
function isAsConfirmed({ values, submissionId, delivery, total }: Review): boolean {
  return (
    values.submissionId === submissionId &&
    values.deliveryKey === getDeliveryKey(delivery) &&
    values.total === String(total)
  );
}

async function confirmPurchase(request: Request, response: PageResponse): Promise<void> {
  const { storefront } = response.locals;
  const submissionId = idSchema.safeParse(readFormValues(request).submissionId).data;
  const submitted = submissionId && (await findSubmittedOrder(storefront.scope, submissionId));
  if (submitted) return redirectToOrder(request, response, submitted);

  await withReview(request, response, async (review) => {
    if (!isAsConfirmed(review)) {
      response.status(409).send(renderReviewPage(response.locals, { ...review, hasChanged: true }));
      return;
    }
    await limitShopper(request, storefront, ORDER_LIMIT);
    redirectToOrder(request, response, await placeOrder(storefront, review));
  });
}

function showDetailsForm(request: Request, response: PageResponse) {
  return sendDetailsForm(request, response, {});
}

function showReview(request: Request, response: PageResponse) {
  return withReview(request, response, (review) =>
    response.send(renderReviewPage(response.locals, review)),
  );
}

export function createCheckoutRouter(): Router {
  return Router()
    .get([PATHS.checkout, PATHS.review, PATHS.confirmation], showDetailsForm)
    .post(PATHS.checkout, showDetailsForm)
    .post(PATHS.review, showReview)
    .post(PATHS.confirmation, confirmPurchase);
}
