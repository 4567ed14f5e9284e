import { sumBy } from 'es-toolkit';
import { divideRounded, formatFixedPoint } from '../numbers/fixedPoint';
import type { Centavos } from '../numbers/money';
import { FULL_RATE, type Rate } from '../numbers/rate';

const TENTH_OF_PERCENT: Rate = 10;

/** `part` as a percentage of `whole`, to one decimal. Null when `whole` is not positive. */
export function computeShare(part: number, whole: number): Rate | null {
  if (whole <= 0) return null;
  return divideRounded([part, FULL_RATE / TENTH_OF_PERCENT], whole) * TENTH_OF_PERCENT;
}

interface ProfitFigures {
  net: Centavos;
  uncostedNet: Centavos;
  profit: Centavos;
}

/** Sales with no cost on record are left out of the margin, as they are of the profit. */
export function computeMargin({ net, uncostedNet, profit }: ProfitFigures): Rate | null {
  return computeShare(profit, net - uncostedNet);
}

/** Null when nothing that was sold had a cost. */
export function getKnownProfit({ net, uncostedNet, profit }: ProfitFigures): Centavos | null {
  return uncostedNet !== 0 && uncostedNet === net && profit === 0 ? null : profit;
}

export function computeAverage(total: Centavos, count: number): Centavos {
  return count > 0 ? divideRounded([total], count) : 0;
}

/** The sum of each of `fields` over `rows`. */
export function sumFields<Field extends string>(
  rows: readonly Record<NoInfer<Field>, number>[],
  fields: readonly Field[],
) {
  const entries = fields.map((field) => [field, sumBy(rows, (row) => row[field])]);
  return Object.fromEntries(entries) as Record<Field, number>;
}

const COMPACT_UNITS = [
  { size: 100_000_000, suffix: ' M' },
  { size: 100_000, suffix: ' mil' },
];

/** Pesos for a chart's axis: "800", "250 mil" or "1,5 M". */
export function formatCompactAmount(amount: Centavos): string {
  const { size = 100, suffix = '' } =
    COMPACT_UNITS.find((unit) => Math.abs(amount) >= unit.size) ?? {};
  return formatFixedPoint(divideRounded([amount, 10], size), 1) + suffix;
}
