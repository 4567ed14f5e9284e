import { formatMoney } from '@persiana/domain/numbers/money';
import {
  describeOrderStatus,
  describeReturnCode,
} from '@persiana/domain/orders/describeOrderStatus';
import {
  formatDeliveryAddress,
  formatDeliveryMethod,
  formatOrderTitle,
  formatWithdrawalCode,
} from '@persiana/domain/orders/order';
import { html } from '@persiana/domain/text/html';
import type { Order } from '../../modules/orders';
import { getPaymentPath, PATHS } from '../paths';
import type { Storefront, Visit } from '../storefront';
import { renderPage } from './layout';
import { renderSummary } from './summary';
import { renderAlert } from './text';

const PAYMENT_PROBLEMS = {
  rejected: 'El pago fue rechazado. Probá de nuevo con otro medio.',
  unavailable:
    'Tu pedido quedó guardado, pero no pudimos abrir la página de pago. Probá de nuevo en un momento.',
};

const STEPS = [
  { status: 'new', label: 'Recibido' },
  { status: 'accepted', label: 'Confirmado' },
  { status: 'prepared', label: 'Listo' },
  { status: 'shipped', label: 'En camino' },
  { status: 'delivered', label: 'Entregado' },
];

export type PaymentProblem = keyof typeof PAYMENT_PROBLEMS;

interface Tracking {
  order: Order;
  branch: { address: string };
  isPaymentDue: boolean;
  paymentProblem: PaymentProblem | null;
}

function renderProgress({ status, delivery }: Order) {
  const steps = STEPS.filter((step) => step.status !== 'shipped' || delivery.method !== 'pickup');
  return html`<ol class="progress">
    ${steps.map((step) => html`<li aria-current="${step.status === status ? 'step' : 'false'}">${step.label}</li>`)}
  </ol>`;
}

function renderPaymentStatus(
  { basePath }: Storefront,
  { order, isPaymentDue, paymentProblem }: Tracking,
) {
  const total = formatMoney(order.total);
  if (!isPaymentDue) return html`<p class="good">Tu pedido ya está pagado.</p>`;
  if (order.paymentOption === 'online') {
    return html`${paymentProblem ? renderAlert(PAYMENT_PROBLEMS[paymentProblem]) : html`<p>Todavía no recibimos tu pago.</p>`}
      <a class="button" href="${basePath}${getPaymentPath(order)}">Pagar ${total}</a>`;
  }
  if (!order.paymentInstructions) return html`<p>Pagás ${total} al retirar.</p>`;
  return html`<p>Transferí <b>${total}</b> a esta cuenta y te avisamos cuando se acredite.</p>
    <p class="note">${order.paymentInstructions}</p>`;
}

function renderDetails(storefront: Storefront, tracking: Tracking) {
  const { delivery, trackingCode, carrierStatus, dropshipTrackingCode } = tracking.order;
  const separateParcelCode = dropshipTrackingCode === trackingCode ? null : dropshipTrackingCode;
  return html`<section class="panel">
      <h2>Pago</h2>
      ${renderPaymentStatus(storefront, tracking)}
    </section>
    <section class="panel">
      <h2>Entrega</h2>
      <p>
        <b>${formatDeliveryMethod(delivery)}</b>
        <small>${formatDeliveryAddress(delivery) ?? tracking.branch.address}</small>
      </p>
      ${trackingCode && html`<p><b>Seguimiento ${trackingCode}</b> <small>${carrierStatus}</small></p>`}
      ${separateParcelCode && html`<p><b>Seguimiento ${separateParcelCode}</b> <small>Una parte viaja por separado.</small></p>`}
    </section>`;
}

function renderWithdrawal({ basePath }: Storefront, order: Order) {
  return order.hasWithdrawal
    ? html`<p class="note">
        Recibimos tu solicitud de arrepentimiento ${formatWithdrawalCode(order)}.
      </p>`
    : html`<a class="link" href="${basePath}${PATHS.withdrawal}?pedido=${order.number}"
        >Me arrepentí de esta compra</a
      >`;
}

export function renderOrderPage(visit: Visit, tracking: Tracking): string {
  const { order, branch } = tracking;
  const { headline, detail } = describeOrderStatus(order, branch);
  const isActive = order.status !== 'cancelled';
  const returnNotice = describeReturnCode(order);
  return renderPage(visit, {
    title: formatOrderTitle(order),
    body: html`<div class="checkout">
      <h1><small>${formatOrderTitle(order)}</small> ${headline}</h1>
      <div class="stack">
        <div class="panel">
          ${isActive && renderProgress(order)}
          <p>
            Hola, ${order.contact.name}. ${detail}
            <small>Te enviamos cada novedad a ${order.contact.email}.</small>
          </p>
        </div>
        ${isActive && renderDetails(visit.storefront, tracking)}
      </div>
      <section class="panel summary">
        ${renderSummary(order)} ${returnNotice && html`<p class="note">${returnNotice}</p>`}
        ${isActive && renderWithdrawal(visit.storefront, order)}
      </section>
    </div>`,
  });
}
