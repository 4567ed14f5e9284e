import { sumBy, zipWith } from 'es-toolkit';
import { formatQuantityWithUnit, isSellableQuantity } from '@persiana/domain/catalog/units';
import { formatVariantName } from '@persiana/domain/catalog/variantName';
import type { Centavos } from '@persiana/domain/numbers/money';
import type { OrderLine, PaymentOption } from '@persiana/domain/orders/order';
import { listPromisedMethods, priceOrderLines } from '@persiana/domain/orders/priceOrderLines';
import { findCouponRefusal, type Coupon } from '@persiana/domain/promotions/coupons';
import { findCoupon } from '../../modules/promotions';
import { listProductsOfVariants, type StoreProduct } from '../catalog';
import type { Storefront } from '../storefront';
import { findSource, findSplitRefusal, type Selection } from './branchStock';
import type { StoredCart } from './cartCookie';

export interface CartItem extends Selection {
  product: StoreProduct;
  line: OrderLine;
}

/** What the shopper chooses at checkout that changes the lines. */
interface CheckoutTerms {
  paymentOption: PaymentOption | null;
  /** The branch that fulfils the order. */
  branchId: string;
}

export interface ShopperCart {
  items: CartItem[];
  lines: OrderLine[];
  /** Null also when the cart's coupon was refused. */
  coupon: Coupon | null;
  couponRefusal: string | null;
  /** Why the items cannot be bought in one order, or null when they can. */
  stockRefusal: string | null;
  total: Centavos;
}

/** Why the item cannot be bought as it is, in the shopper's words, or null when it can. */
export function describeShortage({ variant: { available }, line }: CartItem): string | null {
  if (line.quantity <= available) return null;
  return available > 0
    ? `Solo tenemos ${formatQuantityWithUnit(available, line.unit)} en stock.`
    : 'Nos quedamos sin stock.';
}

function findStockRefusal(storefront: Storefront, items: CartItem[]): string | null {
  if (items.some(describeShortage)) return 'Ajustá las cantidades marcadas para continuar.';
  return findSplitRefusal(storefront, items);
}

export function canCheckOut({ items, stockRefusal }: ShopperCart): boolean {
  return items.length > 0 && stockRefusal === null;
}

/** What the store no longer offers is left out. */
async function listSelections(storefront: Storefront, { quantities }: StoredCart) {
  const products = await listProductsOfVariants(storefront, Object.keys(quantities));
  const offered = new Map(
    products.flatMap((product) =>
      product.variants.map((variant) => [
        variant.id,
        { product, variant, name: formatVariantName(product.name, variant.attrs) },
      ]),
    ),
  );
  return Object.entries(quantities).flatMap(([variantId, quantity]) => {
    const selection = offered.get(variantId);
    return selection && isSellableQuantity(quantity, selection.product.unit)
      ? { ...selection, quantity }
      : [];
  });
}

export async function priceStoredCart(
  storefront: Storefront,
  stored: StoredCart,
  { paymentOption, branchId }: CheckoutTerms = {
    paymentOption: null,
    branchId: storefront.branch.id,
  },
): Promise<ShopperCart> {
  const selections = await listSelections(storefront, stored);
  const requestedLines = selections.map(({ product, variant, name, quantity }) => ({
    ...product,
    productId: product.id,
    variantId: variant.id,
    name,
    unitPrice: variant.price,
    quantity,
    isDropship: findSource(branchId, { variant, name, quantity }) === 'supplier',
  }));

  const found = stored.coupon && (await findCoupon(storefront.scope, stored.coupon.code));
  const candidate = found?.id === stored.coupon?.id ? found : null;
  const paymentMethods = paymentOption ? listPromisedMethods(paymentOption) : undefined;
  const couponRefusal =
    candidate &&
    findCouponRefusal(candidate, { soldAt: new Date(), paymentMethods, lines: requestedLines });
  const coupon = couponRefusal ? null : candidate;

  const lines = priceOrderLines(requestedLines, {
    promotions: storefront.promotions,
    coupon,
    paymentOption,
  });
  const items = zipWith(selections, lines, (selection, line) => ({ ...selection, line }));
  return {
    items,
    lines,
    coupon,
    couponRefusal,
    stockRefusal: findStockRefusal(storefront, items),
    total: sumBy(lines, (line) => line.total),
  };
}
