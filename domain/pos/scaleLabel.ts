import { isValidEan13 } from '../catalog/barcode';
import { MONEY_SCALE, type Centavos } from '../numbers/money';
import { buildAmountPortion, type Portion } from '../pricing/lineAmounts';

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
export function readLabelPortion(label: ScaleLabel, retailPrice: Centavos): Portion {
  if (label.valueKind === 'grams') return { quantity: label.value };
  return buildAmountPortion(label.value * 10 ** MONEY_SCALE, retailPrice);
}
