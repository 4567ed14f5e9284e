import { sum } from 'es-toolkit';
import type { Centavos } from './money';

/**
 * Splits a non-negative `amount` in proportion to `weights` by the largest remainder method, so the
 * shares add up exactly. All-zero weights count as equal.
 */
export function apportionAmount(amount: Centavos, weights: number[]): Centavos[] {
  if (amount === 0) return weights.map(() => 0);
  const effectiveWeights = sum(weights) > 0 ? weights : weights.map(() => 1);
  const totalWeight = BigInt(sum(effectiveWeights));
  const parts = effectiveWeights.map((weight) => {
    const product = BigInt(amount) * BigInt(weight);
    return { share: Number(product / totalWeight), remainder: Number(product % totalWeight) };
  });
  const undistributed = amount - sum(parts.map((part) => part.share));
  const byRemainder = [...parts].sort((left, right) => right.remainder - left.remainder);
  for (const part of byRemainder.slice(0, undistributed)) part.share += 1;
  return parts.map((part) => part.share);
}
