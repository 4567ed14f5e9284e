import { parseFixedPoint } from '../numbers/fixedPoint';
import { formatQuantityValue, ONE_UNIT, QUANTITY_SCALE, type Quantity } from '../numbers/quantity';

export const UNITS = ['unit', 'kg', 'm', 'l'] as const;
export type Unit = (typeof UNITS)[number];

export const UNIT_LABELS: Record<Unit, string> = {
  unit: 'Unidad',
  kg: 'Kilo',
  m: 'Metro',
  l: 'Litro',
};

export const UNIT_SYMBOLS: Record<Unit, string> = { unit: 'u.', kg: 'kg', m: 'm', l: 'l' };

export function formatQuantityWithUnit(quantity: Quantity, unit: Unit): string {
  return `${formatQuantityValue(quantity)}\u00a0${UNIT_SYMBOLS[unit]}`;
}

/** Where `unit` has fractions, a dot is the keypad's decimal key. In whole units it groups thousands. */
export function normalizeQuantityText(text: string, unit: Unit): string {
  return unit === 'unit' ? text : text.replace('.', ',');
}

/** "1.250" is 1250 units, or 1.25 kg. */
export function parseQuantityInUnit(text: string, unit: Unit): Quantity | null {
  return parseFixedPoint(normalizeQuantityText(text, unit), QUANTITY_SCALE);
}

/** Only goods sold by weight, length or volume can be sold in fractions. */
export function isSellableQuantity(quantity: Quantity, unit: Unit): boolean {
  return quantity > 0 && (unit !== 'unit' || quantity % ONE_UNIT === 0);
}
