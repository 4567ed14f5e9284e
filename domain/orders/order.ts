import { sumBy } from 'es-toolkit';
import type { Unit } from '../catalog/units';
import type { Centavos } from '../numbers/money';
import type { PricedLine } from '../pricing/cart';

export const ORDER_CHANNELS = ['web', 'messaging', 'b2b'] as const;
export type OrderChannel = (typeof ORDER_CHANNELS)[number];

/** How the shopper intends to pay. The payment that arrives has a `PaymentMethod` of its own. */
export const PAYMENT_OPTIONS = ['online', 'transfer', 'onDelivery', 'account'] as const;
export type PaymentOption = (typeof PAYMENT_OPTIONS)[number];

export const PAYMENT_OPTION_LABELS: Record<PaymentOption, string> = {
  online: 'Pago online',
  transfer: 'Transferencia',
  onDelivery: 'Al retirar o recibir',
  account: 'Cuenta corriente',
};

export const ORDER_PAYMENT_STATUSES = ['received', 'refunding', 'refunded'] as const;
export type OrderPaymentStatus = (typeof ORDER_PAYMENT_STATUSES)[number];

export const DELIVERY_METHODS = ['pickup', 'own', 'carrier'] as const;
export type DeliveryMethod = (typeof DELIVERY_METHODS)[number];

export const DELIVERY_METHOD_LABELS: Record<DeliveryMethod, string> = {
  pickup: 'Retiro en el local',
  own: 'Envío a domicilio',
  carrier: 'Envío por correo',
};

export interface OrderContact {
  name: string;
  email: string | null;
  phone: string | null;
}

export interface OrderDelivery {
  method: DeliveryMethod;
  /** Street, number and city. Null for a pickup. */
  address: string | null;
  postalCode: string | null;
  cost: Centavos;
  /** The carrier's service that was quoted. */
  service: { id: string; name: string } | null;
  /** The reseller's customer, on a dropship order. */
  recipient?: { name: string; phone: string | null };
}

export const PICKUP: OrderDelivery = {
  method: 'pickup',
  address: null,
  postalCode: null,
  cost: 0,
  service: null,
};

/** A line at the price agreed when the order was placed. It holds no cost. */
export interface OrderLine extends PricedLine {
  variantId: string;
  name: string;
  unit: Unit;
  /** A supplier ships it, so it reserves and moves none of this business's stock. */
  isDropship: boolean;
}

export function computeOrderTotal(lines: readonly { total: Centavos }[], deliveryCost: Centavos) {
  return sumBy(lines, (line) => line.total) + deliveryCost;
}

export function formatOrderTitle({ number }: { number: number }): string {
  return `Pedido #${number}`;
}

export function formatDeliveryMethod({ method, service }: OrderDelivery): string {
  return service?.name ?? DELIVERY_METHOD_LABELS[method];
}

export function formatDeliveryAddress({ address, postalCode }: OrderDelivery): string | null {
  return address && postalCode ? `${address} (CP ${postalCode})` : address;
}

/** The identifier of a withdrawal request, which the seller must give to the shopper. */
export function formatWithdrawalCode({ number }: { number: number }): string {
  return `ARR-${String(number).padStart(6, '0')}`;
}
