import { compact } from 'es-toolkit';
import type { DocumentHeader } from '../documents/document';
import type { Seller } from '../documents/seller';
import { formatMoney, type Centavos } from '../numbers/money';
import type { Printout } from '../printouts/printout';
import { renderTicket, type TicketWidth } from '../printouts/renderTicket';
import { formatDateTime } from '../time';
import type { Receipt } from './receipt';
import { formatSaleCode } from './saleCode';

export interface PrintableSale extends Omit<Receipt, 'issuesInvoice'> {
  invoice: (DocumentHeader & { seller: Seller | null; total: Centavos }) | null;
  status?: string;
  refundedTotal?: Centavos;
  isUnsynced?: boolean;
  logoUrl?: string | null;
}

function describeRefunds({ status, refundedTotal = 0 }: PrintableSale): string | null {
  if (status === 'cancelled') return 'VENTA ANULADA';
  return refundedTotal > 0 ? `Con devoluciones por ${formatMoney(refundedTotal)}` : null;
}

/** `currentSeller` is printed until the invoice has recorded a seller of its own. */
export function renderReceipt(
  sale: PrintableSale,
  currentSeller: Seller,
  widthMm: TicketWidth,
): Printout {
  const code = formatSaleCode(sale.id);
  // An invoice issued after a partial return covers other lines than the receipt does.
  const invoice = sale.invoice?.total === sale.total ? sale.invoice : null;
  const content = {
    ...sale,
    seller: invoice?.seller ?? currentSeller,
    document: invoice,
    createdAt: sale.soldAt,
    notes: compact([
      describeRefunds(sale),
      sale.isUnsynced && 'Venta sin sincronizar',
      `Venta ${code} · ${formatDateTime(sale.soldAt)}`,
      sale.sellerName && `Te atendió ${sale.sellerName}`,
      '¡Gracias por tu compra!',
    ]),
  };
  return { ...renderTicket(content, widthMm), title: `Ticket ${code}` };
}
