import { sum } from 'es-toolkit';
import { formatFixedPoint } from '../numbers/fixedPoint';
import { MONEY_SCALE, type Centavos } from '../numbers/money';

/** Peso banknotes in circulation, largest first. */
export const BANKNOTE_DENOMINATIONS: Centavos[] = [
  20_000, 10_000, 2000, 1000, 500, 200, 100, 50, 20, 10,
].map((pesos) => pesos * 100);

/** "$ 10.000": a round amount of cash, with no decimals. */
export function formatDenomination(amount: Centavos): string {
  return `$ ${formatFixedPoint(amount, MONEY_SCALE)}`;
}

export interface CashCount {
  /** In the order of `BANKNOTE_DENOMINATIONS`. */
  banknoteCounts: (number | null)[];
  coins: Centavos | null;
}

export function listBanknoteSubtotals({ banknoteCounts }: CashCount): Centavos[] {
  return BANKNOTE_DENOMINATIONS.map(
    (denomination, index) => denomination * (banknoteCounts[index] || 0),
  );
}

/** A blank or unreadable entry counts as zero. */
export function sumCashCount(count: CashCount): Centavos {
  return sum(listBanknoteSubtotals(count)) + (count.coins || 0);
}
