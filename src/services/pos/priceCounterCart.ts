import { priceCart } from '@persiana/domain/pricing/priceCart';
import { formatVariantName } from '@persiana/domain/catalog/variantName';
import { findQuotedPrice } from '@persiana/domain/pos/quoteTerms';
import { applyTenders, type Tender } from '@persiana/domain/pos/tenders';
import { resolveListPrice } from '@persiana/domain/pricing/priceLists';
import { findCouponRefusal } from '@persiana/domain/promotions/coupons';
import type { CounterData } from '@/hooks/pos/useCounterData';
import type { CounterCart } from '@/stores/useCartStore';

export type CounterSale = ReturnType<typeof priceCounterCart>;
export type CounterLine = CounterSale['priced']['lines'][number];

/** Prices a cart from the device's own data, as the server will price it again. */
export function priceCounterCart(
  cart: CounterCart,
  data: CounterData,
  soldAt: Date,
  tenders: readonly Tender[] = [],
) {
  const { manualDiscount, coupon } = cart;
  const customer = cart.customerId ? data.getCustomer(cart.customerId) : undefined;
  const priceListId = cart.priceListId ?? customer?.priceListId ?? null;
  const lines = cart.lines.flatMap((line) => {
    const variant = data.catalog.getVariant(line.variantId);
    if (!variant) return [];
    const name = formatVariantName(variant.productName, variant.attrs);
    const unitPrice =
      findQuotedPrice(cart.quote, line.variantId, cart.lines) ??
      resolveListPrice(variant, priceListId, data.priceLists);
    return [{ ...variant, ...line, name, unitPrice }];
  });

  const paymentMethods = tenders.length > 0 ? tenders.map(({ method }) => method) : undefined;
  const terms = {
    lines,
    soldAt,
    promotions: data.promotions,
    manualDiscount,
    coupon,
    paymentMethods,
  };
  const beforeSurcharge = priceCart(terms);
  const exchangeCredit = Math.min(cart.exchange?.credit ?? 0, beforeSurcharge.total);
  const amountDue = beforeSurcharge.total - exchangeCredit;
  const { payments, remaining, surcharge } = applyTenders(amountDue, tenders);
  return {
    cart,
    soldAt,
    customer,
    priceList: data.priceLists.find(({ id }) => id === priceListId),
    priced: surcharge > 0 ? priceCart({ ...terms, surcharge }) : beforeSurcharge,
    couponRefusal: coupon && findCouponRefusal(coupon, terms),
    exchangeCredit,
    /** What the tenders must cover, before any surcharge. */
    amountDue,
    tenders,
    payments,
    remaining,
  };
}
