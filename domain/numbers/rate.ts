import { divideRounded, formatFixedPoint, parseFixedPoint } from './fixedPoint';
import type { Centavos } from './money';

/** A percentage in basis points: 1050 is 10.5%. */
export type Rate = number;

export const RATE_SCALE = 2;
export const FULL_RATE: Rate = 10_000;

export function formatRate(rate: Rate): string {
  return `${formatFixedPoint(rate, RATE_SCALE)}\u00a0%`;
}

export function parseRate(text: string): Rate | null {
  return parseFixedPoint(text.replace('%', ''), RATE_SCALE);
}

export function applyRate(amount: Centavos, rate: Rate): Centavos {
  return divideRounded([amount, rate], FULL_RATE);
}
