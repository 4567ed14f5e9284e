import { sumBy } from 'es-toolkit';
import { formatMoney, type Centavos } from '../numbers/money';
import { RuleViolation } from '../RuleViolation';

export const PAYMENT_METHOD_CODES = ['cash', 'terminal', 'transfer', 'account', 'online'] as const;
export type PaymentMethod = (typeof PAYMENT_METHOD_CODES)[number];

export const PAYMENT_LABELS: Record<PaymentMethod, string> = {
  cash: 'Efectivo',
  terminal: 'Tarjeta',
  transfer: 'Transferencia',
  account: 'Cuenta corriente',
  online: 'Pago online',
};

/** Lists and reports also show returned goods as a way in which a sale was paid. */
export const SETTLEMENT_METHODS = [...PAYMENT_METHOD_CODES, 'exchange'] as const;
export const SETTLEMENT_METHOD_LABELS = { ...PAYMENT_LABELS, exchange: 'Cambio' };

export interface MethodAmount {
  method: PaymentMethod;
  amount: Centavos;
}

export interface Payment {
  method: PaymentMethod;
  /** The part of the total that this payment covers. It never includes change. */
  amount: Centavos;
  /** Cash handed over by the customer, when it exceeds `amount`. */
  tendered: Centavos | null;
  reference: string | null;
  installmentCount?: number | null;
}

/** "Tarjeta en 3 cuotas · 004512". */
export function formatPaymentLabel({ method, installmentCount, reference }: Payment): string {
  const installments =
    installmentCount && installmentCount > 1 ? ` en ${installmentCount} cuotas` : '';
  return `${PAYMENT_LABELS[method]}${installments}${reference ? ` · ${reference}` : ''}`;
}

export function sumPayments(payments: readonly MethodAmount[], method: PaymentMethod): Centavos {
  return sumBy(payments, (payment) => (payment.method === method ? payment.amount : 0));
}

export function computeChange(payments: readonly Payment[]): Centavos {
  return sumBy(payments, (payment) => (payment.tendered ?? payment.amount) - payment.amount);
}

export function assertPaymentsCoverTotal(payments: readonly Payment[], total: Centavos): void {
  const paid = sumBy(payments, (payment) => payment.amount);
  if (paid !== total) {
    const message = `Los pagos suman ${formatMoney(paid)} y el total es ${formatMoney(total)}.`;
    throw new RuleViolation('payment_mismatch', message, 'payments');
  }
  for (const { method, amount, tendered } of payments) {
    if (tendered === null) continue;
    if (method !== 'cash') {
      throw new RuleViolation('invalid_tender', 'Solo el efectivo lleva vuelto.', 'payments');
    }
    if (tendered < amount) {
      const message = `Faltan ${formatMoney(amount - tendered)} en efectivo.`;
      throw new RuleViolation('invalid_tender', message, 'payments');
    }
  }
}
