import { compact } from 'es-toolkit';
import { formatVariantName } from '@persiana/domain/catalog/variantName';
import { roundCashTotal } from '@persiana/domain/pos/cashRounding';
import { expandCustomLine } from '@persiana/domain/pos/customLine';
import { findQuotedPrice } from '@persiana/domain/pos/quoteTerms';
import { applyTenders, type Tender } from '@persiana/domain/pos/tenders';
import { priceCart } from '@persiana/domain/pricing/priceCart';
import { resolveListPrice } from '@persiana/domain/pricing/priceLists';
import { findCouponRefusal } from '@persiana/domain/promotions/coupons';
import type { CounterData } from '@/hooks/pos/useCounterData';
import { getLineId, type CounterCart } from '@/stores/useCartStore';

export type CounterSale = ReturnType<typeof priceCounterCart>;
export type CounterLine = CounterSale['priced']['lines'][number];

/** Leaves out a product that is no longer in the device's catalog. */
function buildLines(cart: CounterCart, data: CounterData, priceListId: string | null) {
  const lines = cart.lines.map((line) => {
    if (line.variantId === null) return expandCustomLine(line);
    const variant = data.catalog.getVariant(line.variantId);
    if (!variant) return null;
    const name = formatVariantName(variant.productName, variant.attrs);
    const unitPrice =
      findQuotedPrice(cart.quote, line.variantId, cart.lines) ??
      resolveListPrice(variant, priceListId, data.priceLists);
    return { ...variant, ...line, id: getLineId(line), name, unitPrice };
  });
  return compact(lines);
}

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
  const lines = buildLines(cart, data, priceListId);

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
  // In an exchange the customer pays a difference, which a round total would not make round.
  const cashRoundingStep = cart.exchange ? 0 : data.cashRoundingStep;
  const { total } = roundCashTotal(beforeSurcharge, cashRoundingStep, tenders);
  const exchangeCredit = Math.min(cart.exchange?.credit ?? 0, total);
  const amountDue = total - exchangeCredit;
  const { payments, remaining, surcharge } = applyTenders(amountDue, tenders);
  const priced = surcharge > 0 ? priceCart({ ...terms, surcharge }) : beforeSurcharge;
  return {
    cart,
    soldAt,
    customer,
    priceList: data.priceLists.find(({ id }) => id === priceListId),
    priced,
    /** `priced` after cash rounding. */
    charged: roundCashTotal(priced, cashRoundingStep, tenders),
    cashRoundingStep,
    couponRefusal: coupon && findCouponRefusal(coupon, terms),
    exchangeCredit,
    /** What the tenders must cover, before any surcharge. */
    amountDue,
    tenders,
    payments,
    remaining,
  };
}
