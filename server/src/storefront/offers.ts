/** The prices that product pages and cards show. */
import type { Centavos } from '@persiana/domain/numbers/money';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { priceCart } from '@persiana/domain/pricing/priceCart';
import { coversProduct, findPromotionBlocker } from '@persiana/domain/pricing/promotions';
import { describeBenefit } from '@persiana/domain/promotions/describePromotion';
import type { StoreProduct } from './catalog';
import type { Storefront } from './storefront';

export interface Offer {
  listPrice: Centavos;
  price: Centavos;
  hasHigherPrices: boolean;
  isAvailable: boolean;
  /** Such as "−15%" or "2×1". */
  promotionLabel: string | null;
}

/** What one unit costs after the promotions that ask for no payment method. */
export function priceOneUnit(
  { promotions }: Storefront,
  product: StoreProduct,
  unitPrice: Centavos,
) {
  const { id: productId, categoryId, vatRate } = product;
  const lines = [{ productId, categoryId, vatRate, unitPrice, quantity: ONE_UNIT }];
  return priceCart({ lines, promotions, soldAt: new Date() }).total;
}

function findBundleLabel({ promotions }: Storefront, { id: productId, categoryId }: StoreProduct) {
  const bundle = promotions.find(
    (promotion) =>
      promotion.benefit.type === 'nXm' &&
      coversProduct(promotion, { productId, categoryId }) &&
      !findPromotionBlocker(promotion, { soldAt: new Date(), paymentMethods: [] }),
  );
  return bundle ? describeBenefit(bundle.benefit) : null;
}

/** The offer of the cheapest variant in stock, or of the cheapest one when none is. */
export function getOffer(storefront: Storefront, product: StoreProduct): Offer {
  const inStock = product.variants.filter((variant) => variant.available > 0);
  const isAvailable = inStock.length > 0;
  const listPrices = (isAvailable ? inStock : product.variants).map((variant) => variant.price);
  const listPrice = Math.min(...listPrices);
  const price = priceOneUnit(storefront, product, listPrice);
  const percentage = Math.round((100 * (listPrice - price)) / listPrice);
  return {
    listPrice,
    price,
    isAvailable,
    hasHigherPrices: Math.max(...listPrices) > listPrice,
    promotionLabel: percentage > 0 ? `−${percentage}%` : findBundleLabel(storefront, product),
  };
}
