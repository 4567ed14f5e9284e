import type { ShiftDetail } from '@persiana/contracts/registers';
import { formatMoney } from '@persiana/domain/numbers/money';
import { renderAmountRow, type Printout } from '@persiana/domain/printouts/printout';
import { buildTicket, type TicketWidth } from '@persiana/domain/printouts/renderTicket';
import { formatDifference } from '@persiana/domain/registers/reconciliation';
import { SHIFT_STATUS_LABELS } from '@persiana/domain/registers/shiftStatus';
import { PAYMENT_LABELS } from '@persiana/domain/sales/payments';
import { html } from '@persiana/domain/text/html';
import { formatDateTime } from '@persiana/domain/time';
import { i18n } from '@/i18n';
import { listMethodSummaries } from './listMethodSummaries';

const t = i18n.getFixedT(null, 'registers');

function renderRow(label: string, value: string | null) {
  return value !== null && renderAmountRow({ label, value });
}

function renderMethods(shift: ShiftDetail) {
  return listMethodSummaries(shift).map(
    ({ method, movements, expected, counted, difference }) => html`
      <section>
        <h2>${PAYMENT_LABELS[method]}</h2>
        ${movements.map(({ label, amount }) => renderRow(label, formatMoney(amount)))}
        <strong>
          ${renderRow(t('expected'), formatMoney(expected))}
          ${renderRow(t('counted'), shift.counted && formatMoney(counted))}
          ${renderRow(t('difference'), shift.counted && formatDifference(difference))}
        </strong>
      </section>
    `,
  );
}

function renderCashMovements({ cashMovements }: ShiftDetail) {
  if (cashMovements.length === 0) return null;
  return html`<section>
    <h2>${t('cash.title')}</h2>
    ${cashMovements.map(({ reason, amount }) => renderRow(reason, formatDifference(amount)))}
  </section>`;
}

export function renderShiftSummary(shift: ShiftDetail, widthMm: TicketWidth): Printout {
  const title = t('shiftOf', { name: shift.userName });
  const { count, total, onAccount } = shift.sales;
  const body = html`
    <header class="centered">
      <h1>${title}</h1>
      <p>${shift.branchName} · ${SHIFT_STATUS_LABELS[shift.status]}</p>
    </header>
    <section>
      ${renderRow(t('openedAt'), formatDateTime(shift.openedAt))}
      ${renderRow(t('closedAt'), shift.closedAt && formatDateTime(shift.closedAt))}
      ${renderRow(t('approver'), shift.approverName)}
      <p>${t('sales.count', { count, amount: formatMoney(total) })}</p>
      <p>${onAccount > 0 && t('sales.onAccount', { amount: formatMoney(onAccount) })}</p>
    </section>
    ${renderMethods(shift)} ${renderCashMovements(shift)}
    ${shift.note && html`<section>${t('close.note')}: ${shift.note}</section>`}
    <p class="signature centered">${shift.userName}</p>
  `;
  return buildTicket({ title, body }, widthMm);
}
