import { formatSaleCode } from '../sales/saleCode';
import type { OrderDelivery } from './order';
import type { OrderStatus } from './orderStatus';

interface DescribedOrder {
  status: OrderStatus;
  delivery: OrderDelivery;
  trackingCode: string | null;
}

/** What a shopper is told, by mail, by message and on the tracking page. */
export interface ShopperNotice {
  headline: string;
  detail: string;
}

/** A shopper gets no printed receipt, so they are told its code. Null while there is no sale. */
export function describeReturnCode({
  status,
  saleId,
}: {
  status: OrderStatus;
  saleId: string | null;
}): string | null {
  if (saleId === null || status === 'cancelled') return null;
  return `Para un cambio o una devolución en el local, mostrá el código ${formatSaleCode(saleId)}.`;
}

export function describeOrderStatus(
  { status, delivery, trackingCode }: DescribedOrder,
  branch: { address: string },
): ShopperNotice {
  switch (status) {
    case 'new':
      return { headline: 'Recibimos tu pedido', detail: 'Te avisamos apenas lo confirmemos.' };
    case 'accepted':
      return {
        headline: 'Confirmamos tu pedido',
        detail: 'Ya separamos tus productos y los estamos preparando.',
      };
    case 'prepared':
      return {
        headline: 'Tu pedido está listo',
        detail:
          delivery.method === 'pickup'
            ? `Podés retirarlo en ${branch.address}.`
            : 'Te avisamos cuando salga.',
      };
    case 'shipped':
      return {
        headline: 'Tu pedido está en camino',
        detail: trackingCode
          ? `El código de seguimiento es ${trackingCode}.`
          : 'Ya salió hacia tu domicilio.',
      };
    case 'delivered':
      return { headline: 'Entregamos tu pedido', detail: '¡Gracias por tu compra!' };
    case 'cancelled':
      return {
        headline: 'Cancelamos tu pedido',
        detail: 'Si ya lo habías pagado, te devolvemos el dinero.',
      };
  }
}
