import { orderBy, sumBy } from 'es-toolkit';
import type { Unit } from '../catalog/units';
import { ONE_UNIT, type Quantity } from '../numbers/quantity';
import { normalizeText } from '../text/search';
import { extractMeasure, type Measure } from './measures';
import { convertToMasculine, extractTerms, type MessageItem } from './parseMessage';

interface Candidate {
  productId: string;
  name: string;
  brand: string | null;
  unit: Unit;
  available: Quantity;
}

const MAX_CANDIDATE_COUNT = 4;
/** "200 de jamón" means grams. */
const MIN_IMPLIED_GRAMS = 50 * ONE_UNIT;

/** A shorter term matches only a whole word. */
export const MIN_PREFIX_LENGTH = 3;

const SCORES = { wholeWord: 4, masculine: 2, prefix: 2, measure: 3 };

function scoreTerm(term: string, nameTerms: string[]): number {
  if (nameTerms.includes(term)) return SCORES.wholeWord;
  if (nameTerms.includes(convertToMasculine(term))) return SCORES.masculine;
  const isPrefix =
    term.length >= MIN_PREFIX_LENGTH && nameTerms.some((nameTerm) => nameTerm.startsWith(term));
  return isPrefix ? SCORES.prefix : 0;
}

function scoreMeasure({ measure }: MessageItem, unit: Unit, packSize: Measure | null): number {
  if (!measure) return 0;
  const isSamePack = packSize?.unit === measure.unit && packSize.quantity === measure.quantity;
  return isSamePack || unit === measure.unit ? SCORES.measure : 0;
}

function scoreSize({ sizePreference }: MessageItem, packSize: Measure | null): number {
  if (sizePreference === 'largest') return packSize?.quantity ?? 0;
  return sizePreference === 'smallest' ? -(packSize?.quantity ?? Infinity) : 0;
}

/** "2 kilos de yerba" is 2 kg of loose goods, or four packs of 500 g. */
function computeQuantity({ count, measure }: MessageItem, unit: Unit, packSize: Measure | null) {
  if (measure?.unit === unit) return (measure.quantity * (count ?? ONE_UNIT)) / ONE_UNIT;
  if (count !== null) return unit === 'kg' && count >= MIN_IMPLIED_GRAMS ? count / 1000 : count;
  if (!measure || packSize?.unit !== measure.unit) return ONE_UNIT;
  return Math.max(1, Math.round(measure.quantity / packSize.quantity)) * ONE_UNIT;
}

/** The variants that `item` may name, best first, each with the quantity that it asks for. */
export function rankCandidates<Variant extends Candidate>(
  item: MessageItem,
  variants: readonly Variant[],
  previousProductId: string | null,
): (Variant & { quantity: Quantity })[] {
  const matches = variants.flatMap((variant) => {
    const description = normalizeText(`${variant.name} ${variant.brand ?? ''}`);
    const { measure: packSize, remainder } = extractMeasure(description);
    const nameTerms = extractTerms(remainder);
    const termScore = sumBy(item.terms, (term) => scoreTerm(term, nameTerms));
    if (termScore === 0) return [];
    return {
      variant: { ...variant, quantity: computeQuantity(item, variant.unit, packSize) },
      score: termScore + scoreMeasure(item, variant.unit, packSize),
      // "leche" means milk before it means "dulce de leche".
      headScore: sumBy(item.terms, (term) => scoreTerm(term, nameTerms.slice(0, 1))),
      // "y una blanca" names no product, and refers to that of the previous item.
      contextScore: Number(variant.productId === previousProductId),
      sizeScore: scoreSize(item, packSize),
      stockScore: Number(variant.available > 0),
      brevityScore: -nameTerms.length,
    };
  });
  return orderBy(
    matches,
    ['score', 'headScore', 'sizeScore', 'contextScore', 'stockScore', 'brevityScore'],
    ['desc'],
  )
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((match) => match.variant);
}
