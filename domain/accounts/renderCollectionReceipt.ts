import { formatTaxIdentity } from '../customers/identifiers';
import type { Buyer } from '../documents/document';
import type { Seller } from '../documents/seller';
import { formatMoney, type Centavos } from '../numbers/money';
import { describeSeller } from '../printouts/describePrintout';
import { renderAmountRow, renderParagraphs, type Printout } from '../printouts/printout';
import { buildTicket, type TicketWidth } from '../printouts/renderTicket';
import { PAYMENT_LABELS } from '../sales/payments';
import { html } from '../text/html';
import { formatDateTime } from '../time';
import { describeBalance, formatReceiptTitle, type CollectionMethod } from './entries';

interface CollectionReceipt {
  number: number;
  customer: Buyer;
  method: CollectionMethod;
  amount: Centavos;
  reference: string | null;
  balanceAfter: Centavos;
  collectedAt: string;
  isVoided: boolean;
}

export function renderCollectionReceipt(
  receipt: CollectionReceipt,
  seller: Seller,
  widthMm: TicketWidth,
): Printout {
  const { customer, method, reference } = receipt;
  const { name, rows, taxRows } = describeSeller(seller);
  const title = formatReceiptTitle(receipt.number);
  const body = html`
    <header class="centered">
      <h1>${name}</h1>
      ${renderParagraphs([...rows, ...taxRows])}
    </header>
    <section class="centered">
      <h2>${title}</h2>
      <p>${formatDateTime(receipt.collectedAt)}</p>
      <p class="warning">
        ${receipt.isVoided ? 'Recibo anulado.' : 'Documento no válido como factura.'}
      </p>
    </section>
    <section>
      <p>Recibimos de <strong>${customer.name}</strong></p>
      ${renderParagraphs([formatTaxIdentity(customer), 'En concepto de pago de cuenta corriente'])}
    </section>
    <section>
      <div class="total">
        ${renderAmountRow({ label: 'Total', value: formatMoney(receipt.amount) })}
      </div>
      ${renderParagraphs([PAYMENT_LABELS[method], reference])}
    </section>
    <section>${renderAmountRow(describeBalance(receipt.balanceAfter))}</section>
  `;
  return buildTicket({ title, body }, widthMm);
}
