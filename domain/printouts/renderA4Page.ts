import { html, type SafeHtml } from '../text/html';
import { describePrintout, type PrintContent, type PrintoutText } from './describePrintout';
import { renderQrSvg } from './fiscalQr';
import { buildPrintout, renderAmountRow, renderParagraphs, type Printout } from './printout';

const A4_WIDTH_MM = 210;

function buildCss(title: string): string {
  // Keeps only characters that cannot end a CSS string.
  const documentName = title.replace(/[^\p{L}\p{N} .-]/gu, '');
  return `
    @page { size: A4; margin: 14mm 14mm 18mm;
      @bottom-left { content: '${documentName}'; font: 8pt Helvetica, Arial, sans-serif }
      @bottom-right { content: 'Página ' counter(page) ' de ' counter(pages);
        font: 8pt Helvetica, Arial, sans-serif } }
    body { max-width: 181mm; margin: 0 auto; color: #14283c;
      font: 9.5pt/1.4 Helvetica, Arial, sans-serif; overflow-wrap: anywhere }
    p, h1, h2 { margin: 0 }
    h1, h2 { font-size: 15pt; line-height: 1.25 }
    h2 { text-transform: uppercase }
    header { display: grid; grid-template-columns: 1fr 18mm 1fr; gap: 6mm; align-items: start }
    header > :last-child { text-align: right }
    .logo { display: block; max-width: 45mm; max-height: 18mm; margin-bottom: 2mm }
    .letter { border: 1pt solid; padding: 1mm; text-align: center; font-size: 8pt }
    .letter strong { font-size: 26pt; line-height: 1.15 }
    .number { font-size: 12pt; font-weight: bold }
    .warning { border: 1pt solid; margin-top: 4mm; padding: 2mm; text-align: center; font-weight: bold }
    .parties { display: grid; grid-template-columns: 1fr 1fr; gap: 6mm;
      border-top: 1pt solid; margin: 4mm 0; padding-top: 4mm }
    table { width: 100%; border-collapse: collapse }
    th, td { padding: 1.1mm 0 1.1mm 5mm; text-align: right; white-space: nowrap; vertical-align: top }
    th { border-bottom: 1pt solid }
    td { border-bottom: 0.5pt solid #ccd6e0 }
    tr > :first-child { width: 100%; padding-left: 0; text-align: left; white-space: normal }
    td.sku, th.sku { width: auto; min-width: 27mm }
    .name { width: 100%; padding-left: 0; text-align: left; white-space: normal }
    .sku + .name { padding-left: 2mm }
    tr, footer { break-inside: avoid }
    .totals { width: 78mm; margin-left: auto; padding-top: 4mm }
    .amount-row { display: flex; justify-content: space-between; gap: 4mm }
    .total { font-size: 13pt; font-weight: bold }
    .legends { margin-top: 4mm; font-size: 8.5pt }
    .authorization { display: flex; align-items: center; gap: 3mm; margin-top: 3mm }
    .authorization p:first-child { font-weight: bold }
    .qr { width: 36mm }
    .signature { width: 80mm; border-top: 0.5pt solid; margin: 26mm 0 0 auto; text-align: center }`;
}

/** An A4 printout with the house style and numbered pages. */
export function buildA4Page({ title, body }: { title: string; body: SafeHtml }): Printout {
  return buildPrintout({ title, body, widthMm: A4_WIDTH_MM, css: buildCss(title) });
}

type HeaderText = Pick<
  PrintoutText,
  'seller' | 'title' | 'letter' | 'typeCode' | 'number' | 'date'
>;

export function renderHeader(text: HeaderText, logoUrl?: string | null) {
  return html`<header>
    <div>
      ${logoUrl && html`<img class="logo" alt="" src="${logoUrl}" />`}
      <h1>${text.seller.name}</h1>
      ${renderParagraphs(text.seller.rows)}
    </div>
    <div class="letter">
      <strong>${text.letter ?? 'X'}</strong>${renderParagraphs([text.typeCode])}
    </div>
    <div>
      <h2>${text.title}</h2>
      <p class="number">${text.number}</p>
      ${renderParagraphs([text.date, ...text.seller.taxRows])}
    </div>
  </header>`;
}

function renderLineTable({ columns, lines }: PrintoutText) {
  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ key, title }) => html`<th class="${key}">${title}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${lines.map(
        (line) =>
          html`<tr>
            ${columns.map(({ key }) => html`<td class="${key}">${line[key]}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

function renderFooter({ subtotals, total, legends, authorization, signature }: PrintoutText) {
  return html`<footer>
    ${
      total &&
      html`<div class="totals">
        ${subtotals.map(renderAmountRow)}
        <div class="total">${renderAmountRow({ label: 'Total', value: total })}</div>
      </div>`
    }
    <div class="legends">${renderParagraphs(legends)}</div>
    ${
      authorization &&
      html`<div class="authorization">
        ${renderQrSvg(authorization.qrUrl)}
        <div>${renderParagraphs(authorization.rows)}</div>
      </div>`
    }
    ${signature && html`<p class="signature">${signature}</p>`}
  </footer>`;
}

export function renderA4Page(content: PrintContent): Printout {
  const text = describePrintout(content);
  const body = html`
    ${renderHeader(text, content.logoUrl)}
    ${text.warning && html`<p class="warning">${text.warning}</p>`}
    <div class="parties">
      <div><strong>${text.buyer.name}</strong>${renderParagraphs(text.buyer.rows)}</div>
      <div>${renderParagraphs(text.details)}</div>
    </div>
    ${renderLineTable(text)} ${renderFooter(text)}
  `;
  return buildA4Page({ title: text.name, body });
}
