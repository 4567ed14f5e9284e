import { formatMoney, type Centavos } from '../numbers/money';
import { RuleViolation } from '../RuleViolation';

export interface CreditAccount {
  creditLimit: Centavos;
  /** Charges less payments. Negative when it is in the customer's favour. */
  balance: Centavos;
}

/** What can still be charged. A balance in the customer's favour adds to the limit. */
export function getAvailableCredit({ creditLimit, balance }: CreditAccount): Centavos {
  return Math.max(0, creditLimit - balance);
}

/** How far above the limit a charge of `amount` leaves the balance. Zero for a payment. */
export function computeCreditExcess(account: CreditAccount, amount: Centavos): Centavos {
  return amount > 0 ? Math.max(0, account.balance + amount - account.creditLimit) : 0;
}

export function assertWithinCreditLimit(
  customer: CreditAccount & { name: string },
  amount: Centavos,
): void {
  if (computeCreditExcess(customer, amount) === 0) return;
  const available = formatMoney(getAvailableCredit(customer));
  throw new RuleViolation(
    'credit_limit_exceeded',
    `Supera el límite de crédito de ${customer.name}: tiene ${available} disponibles. Hace falta la autorización de un encargado.`,
  );
}
