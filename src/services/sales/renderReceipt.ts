import type { BusinessProfile } from '@persiana/contracts/business';
import type { DocumentSummary } from '@persiana/contracts/documents';
import type { SaleDetail } from '@persiana/contracts/sales';
import { formatDocumentNumber, formatDocumentTitle } from '@persiana/domain/documents/document';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatQuantity } from '@persiana/domain/numbers/quantity';
import type { Printout } from '@persiana/domain/printouts/printout';
import { formatCuit } from '@persiana/domain/tax/cuit';
import { html } from '@persiana/domain/text/html';
import { formatDateTime } from '@persiana/domain/time';

function describeInvoice({ kind, letter, posNumber, number, cae }: DocumentSummary): string {
  const title = formatDocumentTitle(kind, letter);
  return cae && number
    ? `${title} ${formatDocumentNumber(posNumber, number)} · CAE ${cae}`
    : `${title} pendiente de autorización. No válido como factura.`;
}

export function renderReceipt(business: BusinessProfile, sale: SaleDetail): Printout {
  const rows = sale.lines.map(
    (line) =>
      html`<tr>
        <td>${formatQuantity(line.quantity)} × ${line.name}</td>
        <td align="right">${formatMoney(line.total)}</td>
      </tr>`,
  );
  const page = html`<!doctype html>
    <meta charset="utf-8" />
    <body style="width: 72mm; font: 12px sans-serif">
      <h2>${business.name}</h2>
      <p>CUIT ${formatCuit(business.cuit)} · ${formatDateTime(sale.soldAt)}</p>
      <table width="100%">
        ${rows}
      </table>
      <h3>Total ${formatMoney(sale.total)}</h3>
      <p>${sale.invoice ? describeInvoice(sale.invoice) : 'No válido como factura.'}</p>
    </body>`;
  return { title: 'Ticket', html: page.markup, widthMm: 80 };
}
