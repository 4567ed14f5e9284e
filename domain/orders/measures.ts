import type { Unit } from '../catalog/units';
import { divideRounded, parseFixedPoint } from '../numbers/fixedPoint';
import { QUANTITY_SCALE, type Quantity } from '../numbers/quantity';

/** A weight, length or volume in its base unit: "500 g" is 500 thousandths of a kilo. */
export interface Measure {
  unit: Exclude<Unit, 'unit'>;
  quantity: Quantity;
}

const NOTATIONS = [
  { symbols: 'k|kgs?|kilos?', unit: 'kg', divisor: 1 },
  { symbols: 'g|grs?|gramos', unit: 'kg', divisor: 1000 },
  { symbols: 'l|lts?|litros?', unit: 'l', divisor: 1 },
  { symbols: 'ml|cc', unit: 'l', divisor: 1000 },
  { symbols: 'm|mts?|metros?', unit: 'm', divisor: 1 },
  { symbols: 'cm', unit: 'm', divisor: 100 },
] as const;

const PATTERNS = NOTATIONS.map((notation) => ({
  ...notation,
  pattern: new RegExp(`(\\d{1,5}(?:[.,]\\d{1,3})?) ?(?:${notation.symbols})\\b`),
}));

/** Finds a measure in `normalizedText`, and returns the text without it. */
export function extractMeasure(normalizedText: string) {
  for (const { pattern, unit, divisor } of PATTERNS) {
    const amount = parseFixedPoint(pattern.exec(normalizedText)?.[1] ?? '', QUANTITY_SCALE);
    const quantity = divideRounded([amount ?? 0], divisor);
    if (quantity === 0) continue;
    const measure: Measure = { unit, quantity };
    return { measure, remainder: normalizedText.replace(pattern, ' ') };
  }
  return { measure: null, remainder: normalizedText };
}
