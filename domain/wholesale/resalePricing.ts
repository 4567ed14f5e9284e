import { MAX_AMOUNT, type Centavos } from '../numbers/money';
import { applyRate, FULL_RATE, type Rate } from '../numbers/rate';
import { removeVat, VAT_BASIS_POINTS, type VatRate } from '../tax/vat';
import type { SellerVatCondition } from '../tax/vatCondition';

export const DEFAULT_MARKUP_RATE: Rate = 4000;

export interface VatConditions {
  supplier: SellerVatCondition;
  reseller: SellerVatCondition;
}

/** What a supplier charges for one unit, VAT included. */
interface SupplierPrice {
  unitPrice: Centavos;
  vatRate: VatRate;
}

/** Only an invoice A between two RI businesses gives the reseller its VAT back. */
export function computeResaleCost(
  { unitPrice, vatRate }: SupplierPrice,
  { supplier, reseller }: VatConditions,
): Centavos {
  return supplier === 'RI' && reseller === 'RI' ? removeVat(unitPrice, vatRate) : unitPrice;
}

/** The retail price that earns `markupRate` on the cost. An RI reseller adds any VAT that it was not charged. */
export function computeResalePrice(
  { unitPrice, vatRate }: SupplierPrice,
  markupRate: Rate,
  { supplier, reseller }: VatConditions,
): Centavos {
  const addedVatRate = reseller === 'RI' && supplier !== 'RI' ? VAT_BASIS_POINTS[vatRate] : 0;
  const markedUpPrice = applyRate(unitPrice, FULL_RATE + markupRate);
  return Math.min(applyRate(markedUpPrice, FULL_RATE + addedVatRate), MAX_AMOUNT);
}
