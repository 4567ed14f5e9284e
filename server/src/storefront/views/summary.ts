import { sumBy } from 'es-toolkit';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatMoney } from '@persiana/domain/numbers/money';
import {
  computeOrderTotal,
  type OrderDelivery,
  type OrderLine,
} from '@persiana/domain/orders/order';
import { html } from '@persiana/domain/text/html';

interface Summary {
  lines: OrderLine[];
  couponCode?: string | null;
  /** Missing until the shopper chooses one. */
  delivery?: OrderDelivery;
}

function renderRow(label: string, value: string, className = '') {
  return html`<div class="${className}">
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

export function renderTotals({ lines, couponCode, delivery }: Summary) {
  const promotionDiscount = sumBy(lines, (line) => line.promotionDiscount);
  const couponDiscount = sumBy(lines, (line) => line.couponDiscount);
  const isShipped = delivery && delivery.method !== 'pickup';
  return html`<dl class="amounts">
    ${renderRow('Subtotal', formatMoney(sumBy(lines, (line) => line.subtotal)))}
    ${promotionDiscount > 0 && renderRow('Promociones', formatMoney(-promotionDiscount), 'good')}
    ${couponDiscount > 0 && renderRow(`Cupón ${couponCode}`, formatMoney(-couponDiscount), 'good')}
    ${isShipped && renderRow('Envío', delivery.cost > 0 ? formatMoney(delivery.cost) : 'Gratis')}
    ${renderRow('Total', formatMoney(computeOrderTotal(lines, delivery?.cost ?? 0)), 'total')}
  </dl>`;
}

export function renderSummary(summary: Summary) {
  const rows = summary.lines.map(({ name, quantity, unit, subtotal }) =>
    renderRow(`${name} ×\u00a0${formatQuantityWithUnit(quantity, unit)}`, formatMoney(subtotal)),
  );
  return html`<h2>Tu compra</h2>
    <dl class="amounts muted">${rows}</dl>
    ${renderTotals(summary)}`;
}
