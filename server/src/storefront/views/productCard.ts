import { upperFirst } from 'es-toolkit';
import { getImagePath, type ImageSize } from '@persiana/contracts/images';
import { UNIT_SYMBOLS } from '@persiana/domain/catalog/units';
import { html } from '@persiana/domain/text/html';
import type { StoreProduct } from '../catalog';
import { getOffer, type Offer } from '../offers';
import { getProductPath, PATHS } from '../paths';
import type { Visit } from '../storefront';
import { renderHiddenFields } from './formFields';
import { formatPrice } from './text';

/** The cover photo, or else a monogram in the store's colours. The name beside it is its label. */
export function renderCover({ name, imageIds: [imageId] }: StoreProduct, size: ImageSize) {
  if (imageId)
    return html`<img class="cover" src="${getImagePath(imageId, size)}" alt="" loading="lazy" />`;
  const monogram = upperFirst(name.toLowerCase().match(/[\p{L}\p{N}]{1,2}/u)?.[0] ?? '');
  return html`<span class="cover monogram" data-letters="${monogram}" aria-hidden="true"></span>`;
}

export function renderPrice({ unit }: StoreProduct, { listPrice, price, hasHigherPrices }: Offer) {
  return html`<p class="price">
    ${hasHigherPrices && html`<small>Desde</small>`} <b>${formatPrice(price)}</b>
    ${unit !== 'unit' && html`<small>por ${UNIT_SYMBOLS[unit]}</small>`}
    ${price < listPrice && html`<s><span class="visually-hidden">Antes </span>${formatPrice(listPrice)}</s>`}
  </p>`;
}

export function renderOfferBadge({ isAvailable, promotionLabel }: Offer) {
  if (!isAvailable) return html`<span class="badge sold-out">Sin stock</span>`;
  return promotionLabel && html`<span class="badge">${promotionLabel}</span>`;
}

/** A product with nothing to choose goes into the cart from its card. */
function renderCardAction(
  { storefront: { basePath }, path }: Visit,
  product: StoreProduct,
  cardId: string,
) {
  const [variant, ...otherVariants] = product.variants;
  if (!variant || otherVariants.length > 0 || product.unit !== 'unit') {
    return html`<a
      class="button tinted"
      href="${basePath}${getProductPath(product)}"
      aria-label="Elegir ${product.name}"
      >Elegir</a
    >`;
  }
  return html`<form method="post" action="${basePath}${PATHS.cartAddition}">
    ${renderHiddenFields({ variantId: variant.id, quantity: '1', returnPath: `${path}#${cardId}` })}
    <button class="button tinted" aria-label="Agregar ${product.name}">Agregar</button>
  </form>`;
}

function renderProductCard(visit: Visit, product: StoreProduct, cardId: string) {
  const offer = getOffer(visit.storefront, product);
  return html`<li class="card" id="${cardId}">
    <a href="${visit.storefront.basePath}${getProductPath(product)}"
      >${renderCover(product, 'medium')} <span>${product.name}</span></a
    >
    ${renderOfferBadge(offer)} <span class="badge added">En tu carrito</span>
    ${renderPrice(product, offer)} ${offer.isAvailable && renderCardAction(visit, product, cardId)}
  </li>`;
}

/** `gridIndex` tells apart the grids of one page, which may show the same product. */
export function renderProductGrid(visit: Visit, products: StoreProduct[], gridIndex = 0) {
  return html`<ul class="grid">
    ${products.map((product) => renderProductCard(visit, product, `${gridIndex}-${product.id}`))}
  </ul>`;
}
