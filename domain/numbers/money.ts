import { formatFixedPoint, parseFixedPoint } from './fixedPoint';

/** An amount in whole centavos. */
export type Centavos = number;

export const MONEY_SCALE = 2;

/** ARS 100,000 million: 900 such amounts still add up to a safe integer. */
export const MAX_AMOUNT: Centavos = 10_000_000_000_000;

/** "1.234,50", for inputs, table columns and CSV cells. */
export function formatAmount(amount: Centavos): string {
  return formatFixedPoint(amount, MONEY_SCALE, MONEY_SCALE);
}

/** "$ 1.234,50", with a no-break space so that the sign never wraps alone. */
export function formatMoney(amount: Centavos): string {
  return `${amount < 0 ? '−' : ''}$\u00a0${formatAmount(Math.abs(amount))}`;
}

export function parseMoney(text: string): Centavos | null {
  // A dot before a decimal comma only groups thousands, even after an edit such as "3.000.00,00".
  return parseFixedPoint(text.replace('$', '').replace(/\.(?=.*,)/g, ''), MONEY_SCALE);
}
