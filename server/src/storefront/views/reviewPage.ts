import { omit } from 'es-toolkit';
import type { Centavos } from '@persiana/domain/numbers/money';
import {
  formatDeliveryAddress,
  formatDeliveryMethod,
  type OrderDelivery,
} from '@persiana/domain/orders/order';
import { html, type HtmlValue } from '@persiana/domain/text/html';
import { getDeliveryKey } from '../checkout/listDeliveries';
import type { Purchase } from '../checkout/placeOrder';
import { PATHS } from '../paths';
import type { Storefront, Visit } from '../storefront';
import { PAYMENT_CHOICES } from './checkoutPage';
import { renderHiddenFields, type FormState } from './formFields';
import { renderPage } from './layout';
import { renderSummary } from './summary';
import { formatPrice, renderAlert } from './text';

export interface Review extends Purchase {
  /** The submitted form, which this page carries forward. */
  values: FormState['values'];
  deliveries: OrderDelivery[];
  total: Centavos;
  /** The shopper confirmed a cart, delivery or total that no longer holds. */
  hasChanged?: boolean;
}

/** Picking another option submits the form, which shows this page again with the new total. */
function renderDeliveryOptions(
  { basePath }: Storefront,
  { deliveries, delivery }: Review,
  detailFields: HtmlValue,
) {
  if (deliveries.length === 1) return html`<b>${formatDeliveryMethod(delivery)}</b>`;
  const options = deliveries.map(
    (option) =>
      html`<button
        class="option"
        name="deliveryKey"
        value="${getDeliveryKey(option)}"
        aria-pressed="${String(option === delivery)}"
      >
        <span>${formatDeliveryMethod(option)}</span>
        <b>${option.cost > 0 ? formatPrice(option.cost) : 'Gratis'}</b>
      </button>`,
  );
  return html`<form class="options" method="post" action="${basePath}${PATHS.review}">
    ${detailFields} ${options}
  </form>`;
}

export function renderReviewPage(visit: Visit, review: Review): string {
  const { storefront } = visit;
  const { submissionId, details, cart, delivery, total } = review;
  const agreement = { submissionId, deliveryKey: getDeliveryKey(delivery), total: String(total) };
  const detailFields = renderHiddenFields(omit(review.values, Object.keys(agreement)));
  const payment = PAYMENT_CHOICES[details.paymentOption];
  return renderPage(visit, {
    title: 'Revisá y confirmá',
    body: html`<div class="checkout">
      <h1><small>Paso 2 de 2</small> Revisá y confirmá</h1>
      <div class="stack">
        ${review.hasChanged && renderAlert('Tu compra cambió mientras la revisabas. Mirá el nuevo total y confirmá otra vez.')}
        ${cart.couponRefusal && renderAlert(cart.couponRefusal)}
        <section class="panel">
          <h2>Entrega</h2>
          ${renderDeliveryOptions(storefront, review, detailFields)}
          <p class="muted">${formatDeliveryAddress(delivery) ?? review.branch.address}</p>
        </section>
        <section class="panel">
          <h2>Tus datos y el pago</h2>
          <p><b>${details.name}</b> <small>${details.email} · ${details.phone}</small></p>
          <p><b>${payment.label}</b> <small>${payment.detail}</small></p>
          ${details.note && html`<p><b>Nota</b> <small>${details.note}</small></p>`}
        </section>
      </div>
      <form
        class="panel summary"
        method="post"
        action="${storefront.basePath}${PATHS.confirmation}"
      >
        ${detailFields} ${renderHiddenFields(agreement)}
        ${renderSummary({ lines: cart.lines, couponCode: cart.coupon?.code, delivery })}
        <button class="button">
          ${details.paymentOption === 'online' ? 'Confirmar y pagar' : 'Confirmar pedido'}
        </button>
        <button class="link" formaction="${storefront.basePath}${PATHS.checkout}">
          Cambiar mis datos
        </button>
      </form>
    </div>`,
  });
}
