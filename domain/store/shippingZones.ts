import { minBy } from 'es-toolkit';
import type { Centavos } from '../numbers/money';

interface ShippingZone {
  /** Four digits each; both ends are included. */
  firstPostalCode: string;
  lastPostalCode: string;
  cost: Centavos;
}

interface OwnShipping {
  zones: ShippingZone[];
  freeThreshold: Centavos | null;
}

/** The four digits of a postal code in either notation: "2000" or "S2000ABC". */
export function normalizePostalCode(text: string): string {
  return text.replace(/\s/g, '').replace(/^[a-z](\d{4})(?:[a-z]{3})?$/i, '$1');
}

/** Null when no zone covers `postalCode`. Where zones overlap, the narrowest one applies. */
export function findOwnShippingCost(
  { zones, freeThreshold }: OwnShipping,
  postalCode: string,
  cartTotal: Centavos,
): Centavos | null {
  const zone = minBy(
    zones.filter(
      ({ firstPostalCode, lastPostalCode }) =>
        firstPostalCode <= postalCode && postalCode <= lastPostalCode,
    ),
    ({ firstPostalCode, lastPostalCode }) => Number(lastPostalCode) - Number(firstPostalCode),
  );
  if (!zone) return null;
  return freeThreshold !== null && cartTotal >= freeThreshold ? 0 : zone.cost;
}
