import { compact } from 'es-toolkit';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatMoney } from '@persiana/domain/numbers/money';
import {
  describeReturnCode,
  type ShopperNotice,
} from '@persiana/domain/orders/describeOrderStatus';
import { formatOrderTitle } from '@persiana/domain/orders/order';
import { html } from '@persiana/domain/text/html';
import type { MailMessage } from '../../integrations/mailer';
import type { Order } from './models';

export interface OrderMessage {
  order: Order;
  notice: ShopperNotice;
  seller: { name: string; email: string | null };
  isPaymentDue: boolean;
}

function listSummaryRows({ lines, delivery, total }: Order) {
  return compact([
    ...lines.map((line) => ({
      label: `${formatQuantityWithUnit(line.quantity, line.unit)} ${line.name}`,
      amount: line.total,
    })),
    delivery.cost > 0 && { label: 'Envío', amount: delivery.cost },
    lines.length > 0 && { label: 'Total', amount: total },
  ]);
}

function describePaymentDue({ order, isPaymentDue }: OrderMessage): string | null {
  if (!isPaymentDue || !order.paymentInstructions) return null;
  return `Transferí ${formatMoney(order.total)} a: ${order.paymentInstructions}.`;
}

export function renderOrderText(message: OrderMessage): string {
  const { order, notice, seller } = message;
  const rows = listSummaryRows(order).map(
    ({ label, amount }) => `${label}: ${formatMoney(amount)}`,
  );
  return compact([
    `Hola, ${order.contact.name}. ${notice.headline}. ${notice.detail}`,
    [formatOrderTitle(order), ...rows].join('\n'),
    describePaymentDue(message),
    describeReturnCode(order),
    order.pageUrl && `Seguí tu pedido en ${order.pageUrl}`,
    seller.name,
  ]).join('\n\n');
}

function renderOrderHtml(message: OrderMessage): string {
  const { order, notice, seller } = message;
  const instructions = compact([describePaymentDue(message), describeReturnCode(order)]);
  const rows = listSummaryRows(order).map(
    ({ label, amount }) =>
      html`<tr style="border-top: 1px solid #ddd">
        <td style="padding: 8px 0">${label}</td>
        <td align="right">${formatMoney(amount)}</td>
      </tr>`,
  );
  return html`<div lang="es-AR" style="font: 16px/1.5 sans-serif; max-width: 560px; margin: auto">
    <p><b>${seller.name}</b> · ${formatOrderTitle(order)}</p>
    <h1 style="font-size: 24px">${notice.headline}</h1>
    <p>Hola, ${order.contact.name}. ${notice.detail}</p>
    <table width="100%" style="border-collapse: collapse">
      ${rows}
    </table>
    ${instructions.map((instruction) => html`<p><b>${instruction}</b></p>`)}
    ${order.pageUrl && html`<p><a href="${order.pageUrl}">Ver mi pedido</a></p>`}
  </div>`.markup;
}

export function renderOrderMail(message: OrderMessage): Omit<MailMessage, 'to'> {
  const { order, notice, seller } = message;
  return {
    subject: `${notice.headline} (#${order.number})`,
    text: renderOrderText(message),
    html: renderOrderHtml(message),
    senderName: seller.name,
    replyTo: seller.email ?? undefined,
  };
}
