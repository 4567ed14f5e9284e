import type { Centavos } from '../numbers/money';

import type { Rate } from '../numbers/rate';
import type { VatRate } from '../tax/vat';
import type { Portion } from './lineAmounts';

export interface CartLine extends Portion {
  productId: string;
  categoryId: string | null;
  /** The list price, VAT included. */
  unitPrice: Centavos;
  vatRate: VatRate;
}

export type ManualDiscount = { type: 'percent'; rate: Rate } | { type: 'fixed'; amount: Centavos };

/** `total = subtotal − promotionDiscount − manualDiscount − couponDiscount + surcharge`. */
export interface PricedAmounts {
  subtotal: Centavos;
  promotionDiscount: Centavos;
  manualDiscount: Centavos;
  couponDiscount: Centavos;
  surcharge: Centavos;
  total: Centavos;
}

export type PricedLine<Line extends CartLine = CartLine> = Line &
  PricedAmounts & { promotionId: string | null };

export interface PricedCart<Line extends CartLine = CartLine> extends PricedAmounts {
  lines: PricedLine<Line>[];
}

export function sumDiscounts(amounts: PricedAmounts): Centavos {
  return amounts.promotionDiscount + amounts.manualDiscount + amounts.couponDiscount;
}
