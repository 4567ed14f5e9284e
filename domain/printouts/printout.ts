import { html, SafeHtml, type HtmlValue } from '../text/html';
import type { PrintedAmount } from './describeAmounts';

/** A self-contained HTML page, ready to print or to turn into a PDF. */
export interface Printout {
  title: string;
  html: string;
  widthMm: number;
  /** That of an A4 page when omitted. */
  heightMm?: number;
}

interface PrintoutParts extends Omit<Printout, 'html'> {
  /** Inserted unescaped, so it must hold no user input. */
  css: string;
  body: SafeHtml;
}

export function buildPrintout({ title, css, body, ...size }: PrintoutParts): Printout {
  const page = html`<!doctype html>
    <html lang="es-AR">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${new SafeHtml(`<style>${css}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { title, html: page.markup, ...size };
}

export function renderParagraphs(rows: readonly HtmlValue[]): SafeHtml[] {
  return rows.filter(Boolean).map((row) => html`<p>${row}</p>`);
}

export function renderAmountRow({ label, value }: PrintedAmount): SafeHtml {
  return html`<p class="amount-row"><span>${label}</span><span>${value}</span></p>`;
}
