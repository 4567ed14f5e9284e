import { compact } from 'es-toolkit';
import { formatMoney, type Centavos } from '../numbers/money';
import { computeChange, formatPaymentLabel, type Payment } from '../sales/payments';
import { html, type SafeHtml } from '../text/html';
import { formatLinePricing, type PrintedAmount, type PrintedLine } from './describeAmounts';
import { describePrintout, type PrintContent } from './describePrintout';
import { renderQrSvg } from './fiscalQr';
import { buildPrintout, renderAmountRow, renderParagraphs, type Printout } from './printout';

/** By roll width. A thermal head prints less than the whole roll. */
const ROLLS = {
  58: { printableWidthMm: 48, fontSizePx: 10 },
  80: { printableWidthMm: 72, fontSizePx: 12 },
};

export type TicketWidth = keyof typeof ROLLS;

interface TicketContent extends PrintContent {
  payments?: readonly Payment[];
  exchangeCredit?: Centavos;
  /** Centred at the foot. */
  notes?: string[];
}

function buildCss(widthMm: TicketWidth): string {
  const { printableWidthMm, fontSizePx } = ROLLS[widthMm];
  return `
    @page { margin: 0 }
    body { width: ${printableWidthMm}mm; margin: 0 auto; padding: 3mm 0; color: #000;
      font: ${fontSizePx}px/1.35 Helvetica, Arial, sans-serif; overflow-wrap: anywhere }
    p, h1, h2 { margin: 0 }
    h1 { font-size: 1.4em }
    h2 { font-size: 1.2em; text-transform: uppercase }
    section { border-top: 1px dashed #000; margin-top: 2mm; padding-top: 2mm }
    .centered { text-align: center; break-inside: avoid }
    .logo { max-width: 60%; max-height: 16mm; filter: grayscale(1) }
    .warning { border: 1px solid #000; margin-top: 2mm; padding: 1mm; font-weight: bold }
    .line { break-inside: avoid; margin-bottom: 1mm }
    .amount-row { display: flex; justify-content: space-between; gap: 2mm }
    .amount-row :last-child { white-space: nowrap }
    .total { font-size: 1.35em; font-weight: bold }
    .signature { border-top: 1px solid #000; margin-top: 16mm }
    .qr { display: block; width: 42mm; margin: 0 auto }`;
}

export function buildTicket(
  parts: { title: string; body: SafeHtml },
  widthMm: TicketWidth,
): Printout {
  return buildPrintout({ ...parts, widthMm, css: buildCss(widthMm) });
}

function renderPricedLine(line: PrintedLine) {
  const { name, vatRate, amount } = line;
  const label = formatLinePricing(line);
  return html`<div class="line">
    <p>${name} ${vatRate && `(${vatRate})`}</p>
    ${renderAmountRow({ label, value: amount })}
  </div>`;
}

function renderUnpricedLine({ name, quantity }: PrintedLine) {
  return html`<div class="line">${renderAmountRow({ label: name, value: quantity })}</div>`;
}

function describePayments({ payments = [], exchangeCredit = 0 }: TicketContent): PrintedAmount[] {
  const change = computeChange(payments);
  return compact([
    exchangeCredit > 0 && { label: 'Crédito por cambio', value: formatMoney(exchangeCredit) },
    ...payments.map((payment) => ({
      label: formatPaymentLabel(payment),
      value: formatMoney(payment.tendered ?? payment.amount),
    })),
    change > 0 && { label: 'Vuelto', value: formatMoney(change) },
  ]);
}

/** A document, or the receipt of a sale, for a thermal printer. */
export function renderTicket(content: TicketContent, widthMm: TicketWidth): Printout {
  const { notes = [], logoUrl } = content;
  const text = describePrintout(content);
  const { seller, buyer, total, legends, authorization } = text;
  const body = html`
    <header class="centered">
      ${logoUrl && html`<img class="logo" alt="" src="${logoUrl}" />`}
      <h1>${seller.name}</h1>
      ${renderParagraphs([...seller.rows, ...seller.taxRows])}
    </header>
    <section class="centered">
      <h2>${compact([text.title, text.letter]).join(' ')}</h2>
      ${renderParagraphs([compact([text.typeCode, text.number]).join(' · '), text.date])}
      ${text.warning && html`<p class="warning">${text.warning}</p>`}
    </section>
    <section>
      <strong>${buyer.name}</strong>
      ${renderParagraphs([...buyer.rows, ...text.details])}
    </section>
    <section>${text.lines.map(total ? renderPricedLine : renderUnpricedLine)}</section>
    ${
      total &&
      html`<section>
        ${text.subtotals.map(renderAmountRow)}
        <div class="total">${renderAmountRow({ label: 'Total', value: total })}</div>
        ${describePayments(content).map(renderAmountRow)}
      </section>`
    }
    ${legends.length > 0 && html`<section>${renderParagraphs(legends)}</section>`}
    ${
      authorization &&
      html`<section class="centered">
        ${renderParagraphs(authorization.rows)} ${renderQrSvg(authorization.qrUrl)}
      </section>`
    }
    ${text.signature && html`<p class="signature centered">${text.signature}</p>`}
    ${notes.length > 0 && html`<section class="centered">${renderParagraphs(notes)}</section>`}
  `;
  return buildTicket({ title: text.name, body }, widthMm);
}
