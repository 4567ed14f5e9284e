/** Integer arithmetic and Argentine notation for scaled integers (centavos, thousandths, basis points). */

/** `product(factors) / divisor`, rounded half away from zero, with no intermediate overflow. */
export function divideRounded(factors: number[], divisor: number): number {
  const product = factors.reduce((result, factor) => result * BigInt(factor), 1n);
  const magnitude = product < 0n ? -product : product;
  const rounded = (2n * magnitude + BigInt(divisor)) / (2n * BigInt(divisor));
  return Number(product < 0n ? -rounded : rounded);
}

/** 123450 with scale 2 gives "1234.50": the notation for machines. */
export function toDecimalString(value: number, scale: number): string {
  const digits = String(Math.abs(value)).padStart(scale + 1, '0');
  return `${value < 0 ? '-' : ''}${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
}

/** 123450 with scale 2 gives "1.234,5", padded with zeros up to `minimumDecimals`. */
export function formatFixedPoint(value: number, scale: number, minimumDecimals = 0): string {
  const [integerPart = '', fractionPart = ''] = toDecimalString(value, scale).split('.');
  const grouped = integerPart.replace(/\B(?=(\d{3})+$)/g, '.');
  const fraction = fractionPart.replace(/0+$/, '').padEnd(minimumDecimals, '0');
  return fraction ? `${grouped},${fraction}` : grouped;
}

const GROUPED_NOTATION = /^(-?)([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;
const PLAIN_NOTATION = /^(-?)(\d*)(?:[.,](\d*))?$/;

/**
 * Parses a typed number: "1.234,5", "1234,5" or "1234.5". A dot before exactly three digits groups
 * thousands. Returns null for anything else, and for more decimals than `scale` can hold.
 */
export function parseFixedPoint(text: string, scale: number): number | null {
  const compact = text.replace(/\s/g, '').replace('−', '-');
  const match = GROUPED_NOTATION.exec(compact) ?? PLAIN_NOTATION.exec(compact);
  if (!match || !/\d/.test(compact)) return null;
  const [, sign, integerPart = '', fractionPart = ''] = match;
  if (fractionPart.length > scale) return null;
  const magnitude = Number(integerPart.replaceAll('.', '') + fractionPart.padEnd(scale, '0'));
  if (!Number.isSafeInteger(magnitude)) return null;
  return sign && magnitude > 0 ? -magnitude : magnitude;
}
