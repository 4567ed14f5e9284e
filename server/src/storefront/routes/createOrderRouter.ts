/** The pages about an order that was placed. They work while the store is paused too. */
import { Router, type Request } from 'express';
import { z } from 'zod';
import { createOptionalTextSchema, emailSchema } from '@persiana/contracts/core/fields';
import { getOwnedRow } from '../../db/model';
import { runTransaction } from '../../db/runTransaction';
import type { Scope } from '../../db/scope';
import { createNotFoundError } from '../../http/errors';
import { Branch } from '../../modules/business';
import {
  isPaymentDue,
  Order,
  requestWithdrawal,
  startOnlinePayment,
  syncOnlinePayment,
} from '../../modules/orders';
import { getOrderPath, getPaymentPath, PATHS } from '../paths';
import { renderMessagePage } from '../views/messagePage';
import { renderOrderPage, type PaymentProblem } from '../views/orderPage';
import { renderWithdrawalPage } from '../views/withdrawalPage';
import {
  limitShopper,
  parseForm,
  readFieldErrors,
  readFormValues,
  redirectTo,
  type PageResponse,
} from './pageRequest';

const PAYMENT_LIMIT = { name: 'storePayment', maxAttempts: 30, windowSeconds: 600 };
const WITHDRAWAL_LIMIT = { name: 'storeWithdrawal', maxAttempts: 10, windowSeconds: 3600 };

const withdrawalSchema = z.object({
  number: z
    .string()
    .transform((text) => Number(text.replace('#', '')))
    .pipe(z.int32('Escribí el número de tu pedido.').min(1)),
  email: emailSchema,
  reason: createOptionalTextSchema(500),
});

async function getOrderByToken({ businessId }: Scope, request: Request): Promise<Order> {
  const order = await Order.findOne({
    where: { businessId, accessToken: String(request.params.accessToken) },
  });
  if (!order) throw createNotFoundError('Revisá el enlace que te enviamos por correo.');
  return order;
}

async function sendOrderPage(
  response: PageResponse,
  order: Order,
  paymentProblem: PaymentProblem | null,
) {
  const { scope } = response.locals.storefront;
  const branch = await getOwnedRow(scope, Branch, order.branchId);
  const tracking = {
    order,
    branch,
    paymentProblem,
    isPaymentDue: await isPaymentDue(scope, order),
  };
  response.set('Cache-Control', 'no-store').send(renderOrderPage(response.locals, tracking));
}

async function showOrder(request: Request, response: PageResponse): Promise<void> {
  const { scope } = response.locals.storefront;
  const order = await getOrderByToken(scope, request);
  // The shopper may come back from the provider before its callback does.
  const payment = await syncOnlinePayment(scope, order);
  await sendOrderPage(response, order, payment?.status === 'rejected' ? 'rejected' : null);
}

async function payOrder(request: Request, response: PageResponse): Promise<void> {
  const { storefront } = response.locals;
  const { scope, baseUrl } = storefront;
  const order = await getOrderByToken(scope, request);
  if (order.paymentOption !== 'online' || !(await isPaymentDue(scope, order))) {
    return redirectTo(response, getOrderPath(order));
  }
  await limitShopper(request, storefront, PAYMENT_LIMIT);
  const checkoutUrl = await startOnlinePayment(scope, order, baseUrl + getOrderPath(order));
  if (checkoutUrl) response.redirect(303, checkoutUrl);
  else await sendOrderPage(response.status(503), order, 'unavailable');
}

function showWithdrawalForm(request: Request, response: PageResponse): void {
  const values = { number: String(request.query.pedido ?? '') };
  response.send(renderWithdrawalPage(response.locals, { values, errors: {} }));
}

async function submitWithdrawal(request: Request, response: PageResponse): Promise<void> {
  const { storefront } = response.locals;
  const values = readFormValues(request);
  try {
    const withdrawal = parseForm(withdrawalSchema, values);
    await limitShopper(request, storefront, WITHDRAWAL_LIMIT);
    const code = await runTransaction(storefront.scope, (scope) =>
      requestWithdrawal(scope, withdrawal),
    );
    const body = `Tu código de trámite es ${code}. Te lo enviamos también por correo, y te vamos a contactar para coordinar la devolución.`;
    response.send(
      renderMessagePage(response.locals, { title: 'Recibimos tu solicitud', body, icon: 'check' }),
    );
  } catch (error) {
    const errors = readFieldErrors(error);
    response.status(422).send(renderWithdrawalPage(response.locals, { values, errors }));
  }
}

export function createOrderRouter(): Router {
  const pattern = { accessToken: ':accessToken' };
  return Router()
    .get(getOrderPath(pattern), showOrder)
    .get(getPaymentPath(pattern), payOrder)
    .get(PATHS.withdrawal, showWithdrawalForm)
    .post(PATHS.withdrawal, submitWithdrawal);
}
