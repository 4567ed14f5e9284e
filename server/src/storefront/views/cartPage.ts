import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import {
  formatQuantityValue,
  formatQuantityInput,
  ONE_UNIT,
} from '@persiana/domain/numbers/quantity';
import { html } from '@persiana/domain/text/html';
import { describeShortage, type CartItem, type ShopperCart } from '../checkout/priceStoredCart';
import { getProductPath, PATHS } from '../paths';
import type { Storefront, Visit } from '../storefront';
import { renderHiddenFields, renderTextField, type FormState } from './formFields';
import { renderIcon } from './icons';
import { renderPage } from './layout';
import { renderMessagePage } from './messagePage';
import { renderCover } from './productCard';
import { renderTotals } from './summary';
import { formatPrice, renderAlert } from './text';

const FRACTIONAL_STEP = ONE_UNIT / 4;
const LOST_ITEMS_MESSAGE = 'Quitamos de tu carrito lo que ya no está a la venta.';

interface CartPage {
  cart: ShopperCart;
  couponForm: FormState;
  hasLostItems?: boolean;
}

/** Each button carries the resulting quantity, so that a repeated press changes nothing more. */
function renderQuantityForm({ basePath }: Storefront, { line, variant }: CartItem) {
  const { name, unit, quantity } = line;
  const step = unit === 'unit' ? ONE_UNIT : FRACTIONAL_STEP;
  const lower = Math.max(0, Math.min(quantity - step, variant.available));
  const higher = quantity + step;
  return html`<form method="post" action="${basePath}${PATHS.cartQuantity}">
    ${renderHiddenFields({ variantId: variant.id })}
    <div class="stepper">
      <button
        name="quantity"
        value="${formatQuantityInput(lower)}"
        aria-label="Llevar menos ${name}"
      >
        ${renderIcon('minus')}
      </button>
      <b
        >${unit === 'unit' ? formatQuantityValue(quantity) : formatQuantityWithUnit(quantity, unit)}</b
      >
      <button
        name="quantity"
        value="${formatQuantityInput(higher)}"
        aria-label="Llevar más ${name}"
        ${higher > variant.available && 'disabled'}
      >
        ${renderIcon('plus')}
      </button>
    </div>
    <button class="link" name="quantity" value="0" aria-label="Quitar ${name}">Quitar</button>
  </form>`;
}

function renderItem(storefront: Storefront, item: CartItem) {
  const { product, line } = item;
  const shortage = describeShortage(item);
  return html`<li class="cart-item" id="${line.variantId}">
    ${renderCover(product, 'small')}
    <div>
      <div class="heading-row">
        <a href="${storefront.basePath}${getProductPath(product)}">${line.name}</a>
        <b>${formatPrice(line.subtotal - line.promotionDiscount)}</b>
      </div>
      ${line.promotionDiscount > 0 && html`<p class="good">Ahorrás ${formatPrice(line.promotionDiscount)}</p>`}
      ${shortage && html`<p class="bad">${shortage}</p>`} ${renderQuantityForm(storefront, item)}
    </div>
  </li>`;
}

function renderCouponForm(
  { basePath }: Storefront,
  { cart: { coupon, couponRefusal }, couponForm }: CartPage,
) {
  const status = couponRefusal ?? (coupon && `Cupón ${coupon.code} aplicado`);
  return html`<form class="coupon" method="post" action="${basePath}${PATHS.cartCoupon}">
    ${
      status
        ? html`<p class="${coupon ? 'good' : 'bad'}">${status}</p>
            <button class="link">Quitar cupón</button>`
        : html`${renderTextField(couponForm, { name: 'couponCode', label: 'Cupón de descuento', isRequired: true })}
            <button class="button secondary">Aplicar</button>`
    }
  </form>`;
}

function renderFreeShippingHint({ config: { ownShipping } }: Storefront, { total }: ShopperCart) {
  if (!ownShipping.isEnabled || ownShipping.freeThreshold === null) return null;
  const missing = ownShipping.freeThreshold - total;
  const text =
    missing > 0
      ? `Sumá ${formatPrice(missing)} y el envío en nuestra zona es gratis.`
      : 'Tenés envío gratis en nuestra zona.';
  return html`<p class="note">${text}</p>`;
}

export function renderCartPage(visit: Visit, page: CartPage): string {
  const { storefront } = visit;
  const { cart, hasLostItems } = page;
  if (cart.items.length === 0) {
    const body = hasLostItems ? LOST_ITEMS_MESSAGE : 'Recorré la tienda y agregá lo que te guste.';
    return renderMessagePage(visit, { title: 'Tu carrito está vacío', body, icon: 'bag' });
  }
  return renderPage(visit, {
    title: 'Tu carrito',
    body: html`<div class="checkout">
      <h1>Tu carrito</h1>
      <div class="stack">
        ${hasLostItems && renderAlert(LOST_ITEMS_MESSAGE)}
        <ul class="panel">
          ${cart.items.map((item) => renderItem(storefront, item))}
        </ul>
      </div>
      <section class="panel summary" id="resumen">
        <h2>Resumen</h2>
        ${renderCouponForm(storefront, page)}
        ${renderTotals({ lines: cart.lines, couponCode: cart.coupon?.code })}
        ${renderFreeShippingHint(storefront, cart)}
        ${
          cart.stockRefusal === null
            ? html`<a class="button" href="${storefront.basePath}${PATHS.checkout}"
                >Iniciar compra</a
              >`
            : renderAlert(cart.stockRefusal)
        }
        <a class="link" href="${storefront.basePath}${PATHS.products}">Seguir comprando</a>
      </section>
    </div>`,
  });
}
