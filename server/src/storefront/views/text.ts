import { compact } from 'es-toolkit';
import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import { html } from '@persiana/domain/text/html';

/** As on a price tag: whole pesos carry no decimals. */
export function formatPrice(amount: Centavos): string {
  return formatMoney(amount).replace(/,00$/, '');
}

export function renderParagraphs(text: string) {
  return compact(text.split(/\s*\n\s*/)).map((paragraph) => html`<p>${paragraph}</p>`);
}

export function renderAlert(message: string) {
  return html`<p class="alert" role="alert">${message}</p>`;
}
