import { sumBy } from 'es-toolkit';
import { apportionAmount } from '../numbers/apportionAmount';
import { divideRounded } from '../numbers/fixedPoint';
import type { Centavos } from '../numbers/money';
import { FULL_RATE, type Rate } from '../numbers/rate';

export const TAXED_VAT_RATES = ['21', '10.5', '27', '5', '2.5', '0'] as const;
export type TaxedVatRate = (typeof TAXED_VAT_RATES)[number];

/** Exempt goods are not taxed at 0%: they have their own total and no VAT row. */
export const VAT_RATES = [...TAXED_VAT_RATES, 'exempt'] as const;
export type VatRate = (typeof VAT_RATES)[number];

export const DEFAULT_VAT_RATE: VatRate = '21';

export const VAT_BASIS_POINTS: Record<VatRate, Rate> = {
  '21': 2100,
  '10.5': 1050,
  '27': 2700,
  '5': 500,
  '2.5': 250,
  '0': 0,
  exempt: 0,
};

export interface TaxableLine {
  /** VAT included. */
  total: Centavos;
  vatRate: VatRate;
  /** Centavos added to the net of its rate and taken from the VAT. See `balanceCreditLines`. */
  netAdjustment?: Centavos;
}

export interface VatRow {
  vatRate: TaxedVatRate;
  net: Centavos;
  vat: Centavos;
}

export interface VatBreakdown {
  rows: VatRow[];
  net: Centavos;
  vat: Centavos;
  exempt: Centavos;
}

export function formatVatRate(vatRate: VatRate): string {
  return vatRate === 'exempt' ? 'Exento' : `${vatRate.replace('.', ',')}\u00a0%`;
}

export const VAT_OPTIONS = VAT_RATES.map((value) => ({ value, label: formatVatRate(value) }));

export function removeVat(gross: Centavos, vatRate: VatRate): Centavos {
  return divideRounded([gross, FULL_RATE], FULL_RATE + VAT_BASIS_POINTS[vatRate]);
}

export function sumGross(lines: readonly TaxableLine[], vatRate: VatRate): Centavos {
  return sumBy(lines, (line) => (line.vatRate === vatRate ? line.total : 0));
}

/** The net of one document at `vatRate`, from its gross total. Adding per-line nets would drift. */
export function sumNet(lines: readonly TaxableLine[], vatRate: VatRate): Centavos {
  const adjustment = sumBy(lines, (line) =>
    line.vatRate === vatRate ? (line.netAdjustment ?? 0) : 0,
  );
  return removeVat(sumGross(lines, vatRate), vatRate) + adjustment;
}

/** Whether the authority accepts `net` as the base of `gross`: VAT is base × rate within a centavo. */
export function isAcceptedNet(net: Centavos, gross: Centavos, vatRate: VatRate): boolean {
  const vat = gross - net;
  const error = BigInt(net) * BigInt(VAT_BASIS_POINTS[vatRate]) - BigInt(vat) * BigInt(FULL_RATE);
  return net > 0 && vat >= 0 && Math.abs(Number(error)) <= FULL_RATE;
}

export function computeVatBreakdown(lines: readonly TaxableLine[]): VatBreakdown {
  const rows = TAXED_VAT_RATES.flatMap((vatRate) => {
    const gross = sumGross(lines, vatRate);
    if (gross === 0) return [];
    const net = sumNet(lines, vatRate);
    return [{ vatRate, net, vat: gross - net }];
  });
  return {
    rows,
    net: sumBy(rows, (row) => row.net),
    vat: sumBy(rows, (row) => row.vat),
    exempt: sumGross(lines, 'exempt'),
  };
}

/** Each line with its amount before VAT. Per rate, these add up to the net of the breakdown. */
export function attachNetAmounts<Line extends TaxableLine>(
  lines: readonly Line[],
): (Line & { net: Centavos })[] {
  const result = lines.map((line) => ({ ...line, net: 0 }));
  for (const vatRate of new Set(lines.map((line) => line.vatRate))) {
    const linesAtRate = result.filter((line) => line.vatRate === vatRate);
    const shares = apportionAmount(
      sumNet(lines, vatRate),
      linesAtRate.map((line) => line.total),
    );
    linesAtRate.forEach((line, index) => (line.net = shares[index] ?? 0));
  }
  return result;
}
