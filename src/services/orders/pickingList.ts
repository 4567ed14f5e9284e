import type { OrderDetail } from '@persiana/contracts/orders';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import {
  formatDeliveryAddress,
  formatDeliveryMethod,
  formatOrderTitle,
} from '@persiana/domain/orders/order';
import type { Printout } from '@persiana/domain/printouts/printout';
import { buildTicket } from '@persiana/domain/printouts/renderTicket';
import { formatLot } from '@persiana/domain/stock/formatLot';
import { html } from '@persiana/domain/text/html';
import { i18n } from '@/i18n';

const PAPER_WIDTH_MM = 80;

const t = i18n.getFixedT(null, 'orders');

/** Empty for a product that is not kept in lots. */
function describeLots({ reservedLots, unit }: OrderDetail['lines'][number]): string[] {
  if (!reservedLots.some(formatLot)) return [];
  return reservedLots.map(
    (lot) =>
      `${formatQuantityWithUnit(lot.quantity, unit)} · ${formatLot(lot) || t('picking.noLot')}`,
  );
}

export function listPickingItems({ lines }: OrderDetail) {
  return lines
    .filter((line) => !line.isDropship)
    .map((line) => ({
      name: line.name,
      quantity: formatQuantityWithUnit(line.quantity, line.unit),
      lots: describeLots(line),
    }));
}

export function renderPickingList(order: OrderDetail): Printout {
  const title = `${t('picking.title')} · ${formatOrderTitle(order)}`;
  const items = listPickingItems(order).map(
    ({ name, quantity, lots }) =>
      html`<p>
        ☐ <b>${quantity}</b> ${name}${lots.map((lot) => html`<br /><small>${lot}</small>`)}
      </p>`,
  );
  const body = html`<h2>${formatOrderTitle(order)}</h2>
    <p>${order.contact.name}</p>
    <p>${formatDeliveryMethod(order.delivery)}<br />${formatDeliveryAddress(order.delivery)}</p>
    <hr />
    ${items}
    <p><i>${order.note}</i></p>`;
  return buildTicket({ title, body }, PAPER_WIDTH_MM);
}
