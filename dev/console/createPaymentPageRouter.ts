/** The page of the payment provider's stand-in, to which the store sends a shopper. */
import express, { Router } from 'express';
import { formatMoney } from '@persiana/domain/numbers/money';
import { html } from '@persiana/domain/text/html';
import { postCallback } from '../standIns/signedCallbacks';
import type { StorePaymentsStandIn } from '../standIns/storePayments';
import { renderConsoleLayout } from './renderConsoleLayout';

export function createPaymentPageRouter(payments: StorePaymentsStandIn): Router {
  const router = Router();

  router.get('/payments/:orderId', async (request, response) => {
    const { description, amount, returnUrl } = await payments.getCheckout(request.params.orderId);
    const body = html`<p>${description}: <b>${formatMoney(amount)}</b>. No money moves.</p>
      <form method="post">
        <button name="status" value="approved">Approve</button>
        <button name="status" value="rejected">Reject</button>
        <a href="${returnUrl}">Back to the store</a>
      </form>`;
    response.send(renderConsoleLayout('Payment stand-in', body));
  });

  router.post('/payments/:orderId', express.urlencoded(), async (request, response) => {
    const { orderId, callbackUrl, returnUrl } = await payments.getCheckout(request.params.orderId);
    await payments.settleCheckout(
      orderId,
      request.body.status === 'approved' ? 'approved' : 'rejected',
    );
    await postCallback(callbackUrl, { orderId });
    response.redirect(303, returnUrl);
  });

  return router;
}
