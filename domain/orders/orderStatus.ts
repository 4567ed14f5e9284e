import type { TransitionTable } from '../transitions';
import type { OrderChannel } from './order';

export const ORDER_STATUSES = [
  'new',
  'accepted',
  'prepared',
  'shipped',
  'delivered',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  new: 'Nuevo',
  accepted: 'Aceptado',
  prepared: 'Preparado',
  shipped: 'Enviado',
  delivered: 'Entregado',
  cancelled: 'Cancelado',
};

/** A delivered order can still be cancelled, because a shopper may withdraw from a distance sale. */
export const ORDER_TRANSITIONS: TransitionTable<OrderStatus> = {
  new: ['accepted', 'cancelled'],
  accepted: ['prepared', 'shipped', 'delivered', 'cancelled'],
  prepared: ['shipped', 'delivered', 'cancelled'],
  shipped: ['delivered', 'cancelled'],
  delivered: ['cancelled'],
  cancelled: [],
};

/** Acceptance reserves stock at the order's branch, and a wholesale order ships from the profile's branch. */
export function canMoveOrder({
  status,
  channel,
}: {
  status: OrderStatus;
  channel: OrderChannel;
}): boolean {
  return status === 'new' && channel !== 'b2b';
}

export const ORDER_EVENT_KINDS = [
  ...ORDER_STATUSES,
  'message',
  'linesConfirmed',
  'moved',
  'paid',
  'refunded',
  'shipmentCreated',
  'dropship',
  'withdrawal',
] as const;
export type OrderEventKind = (typeof ORDER_EVENT_KINDS)[number];

export const ORDER_EVENT_LABELS: Record<OrderEventKind, string> = {
  ...ORDER_STATUS_LABELS,
  new: 'Pedido recibido',
  message: 'Mensaje del cliente',
  linesConfirmed: 'Productos confirmados',
  moved: 'Cambio de sucursal',
  paid: 'Pago recibido',
  refunded: 'Pago devuelto',
  shipmentCreated: 'Envío registrado en el correo',
  dropship: 'Envío directo',
  withdrawal: 'Arrepentimiento',
};
