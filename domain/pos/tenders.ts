import { sumBy } from 'es-toolkit';
import { formatMoney, type Centavos } from '../numbers/money';
import { applyRate, type Rate } from '../numbers/rate';
import { RuleViolation } from '../RuleViolation';

export const COUNTER_METHODS = ['cash', 'terminal', 'transfer', 'account'] as const;
export type CounterMethod = (typeof COUNTER_METHODS)[number];

/** More change than this is a typing error, or a barcode scanned into the amount field. */
const MAX_CHANGE: Centavos = 20_000_000;

export interface InstallmentPlan {
  count: number;
  surchargeRate: Rate;
}

/** What the customer offers with one payment method. */
export interface Tender {
  method: CounterMethod;
  /** Before any surcharge. Null means all that is left to pay. */
  amount: Centavos | null;
  reference: string | null;
  plan: InstallmentPlan | null;
  /** The integrated terminal that charges it. Null when the cashier types the voucher number. */
  terminalId: string | null;
}

export interface CounterPayment {
  method: CounterMethod;
  /** Includes `surcharge`. */
  amount: Centavos;
  tendered: Centavos | null;
  reference: string | null;
  installmentCount: number | null;
  surcharge: Centavos;
}

/** Applies the tenders in order. A plan's surcharge falls only on the part that it pays. */
export function applyTenders(amountDue: Centavos, tenders: readonly Tender[]) {
  let remaining = amountDue;
  const payments = tenders.map(({ method, amount, reference, plan }): CounterPayment => {
    const offered = amount ?? remaining;
    const covered = Math.min(offered, remaining);
    const surcharge = method === 'terminal' && plan ? applyRate(covered, plan.surchargeRate) : 0;
    remaining -= covered;
    return {
      method,
      amount: covered + surcharge,
      tendered: method === 'cash' && offered > covered ? offered : null,
      reference,
      installmentCount: plan?.count ?? null,
      surcharge,
    };
  });
  return { payments, remaining, surcharge: sumBy(payments, (payment) => payment.surcharge) };
}

export function assertTenderIsValid(tender: Tender, amountDue: Centavos): void {
  const excess = (tender.amount ?? amountDue) - amountDue;
  if (tender.method !== 'cash' && excess > 0) {
    const message = `Quedan ${formatMoney(amountDue)} por cobrar, y solo el efectivo lleva vuelto.`;
    throw new RuleViolation('invalid_tender', message, 'amount');
  }
  if (excess > MAX_CHANGE) {
    const message = `El vuelto sería de ${formatMoney(excess)}. Revisá el importe.`;
    throw new RuleViolation('invalid_tender', message, 'amount');
  }
  if (tender.method === 'terminal' && !tender.terminalId && !tender.reference) {
    const message = 'Escribí el número que figura en el cupón de la tarjeta.';
    throw new RuleViolation('invalid_tender', message, 'reference');
  }
}
