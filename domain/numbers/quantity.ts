import { divideRounded, formatFixedPoint, parseFixedPoint } from './fixedPoint';
import type { Centavos } from './money';

/** A quantity in thousandths of its unit: 1200 is 1.2 kg. */
export type Quantity = number;

export const QUANTITY_SCALE = 3;
export const ONE_UNIT: Quantity = 1000;
export const MAX_QUANTITY: Quantity = 10_000_000 * ONE_UNIT;

export function formatQuantityValue(quantity: Quantity): string {
  return formatFixedPoint(quantity, QUANTITY_SCALE);
}

/** With no thousands separator, so that `parseQuantity` reads it back. */
export function formatQuantityInput(quantity: Quantity): string {
  return formatQuantityValue(quantity).replaceAll('.', '');
}

/** "1.250" is 1250 units to one person and 1.25 kg to another. */
export function isAmbiguousQuantity(text: string): boolean {
  return /^[-−]?[1-9]\d{0,2}\.\d{3}$/.test(text.replace(/\s/g, ''));
}

export function parseQuantity(text: string): Quantity | null {
  return isAmbiguousQuantity(text) ? null : parseFixedPoint(text, QUANTITY_SCALE);
}

export function multiplyByQuantity(unitAmount: Centavos, quantity: Quantity): Centavos {
  return divideRounded([unitAmount, quantity], ONE_UNIT);
}
