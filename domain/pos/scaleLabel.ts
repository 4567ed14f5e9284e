import { sum } from 'es-toolkit';
import { divideRounded } from '../numbers/fixedPoint';
import { MONEY_SCALE, type Centavos } from '../numbers/money';
import { ONE_UNIT, type Quantity } from '../numbers/quantity';

export const SCALE_VALUE_KINDS = ['grams', 'pesos'] as const;

/** The layout of a scale's EAN-13: prefix, item code, value and check digit. */
export interface ScaleFormat {
  prefix: string;
  itemDigitCount: number;
  valueKind: (typeof SCALE_VALUE_KINDS)[number];
}

export const DEFAULT_SCALE_FORMAT: ScaleFormat = {
  prefix: '20',
  itemDigitCount: 5,
  valueKind: 'grams',
};

interface ScaleLabel extends Pick<ScaleFormat, 'valueKind'> {
  itemCode: string;
  value: number;
}

function isValidEan13(barcode: string): boolean {
  if (!/^\d{13}$/.test(barcode)) return false;
  const weighted = [...barcode].map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 3));
  return sum(weighted) % 10 === 0;
}

export function parseScaleLabel(barcode: string, format: ScaleFormat): ScaleLabel | null {
  const { prefix, itemDigitCount, valueKind } = format;
  if (!barcode.startsWith(prefix) || !isValidEan13(barcode)) return null;
  const valueIndex = prefix.length + itemDigitCount;
  return {
    itemCode: barcode.slice(prefix.length, valueIndex),
    value: Number(barcode.slice(valueIndex, -1)),
    valueKind,
  };
}

/** A label that carries pesos was priced by the scale, so its weight is recovered from the price. */
export function computeLabelQuantity(label: ScaleLabel, retailPrice: Centavos): Quantity {
  if (label.valueKind === 'grams') return label.value;
  return divideRounded([label.value, 10 ** MONEY_SCALE, ONE_UNIT], retailPrice);
}
