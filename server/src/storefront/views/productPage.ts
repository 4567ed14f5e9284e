import { compact } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';
import { getImagePath } from '@persiana/contracts/images';
import { formatQuantityWithUnit, UNIT_SYMBOLS } from '@persiana/domain/catalog/units';
import { formatAttributes } from '@persiana/domain/catalog/variantName';
import { formatMoney } from '@persiana/domain/numbers/money';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { removeVat } from '@persiana/domain/tax/vat';
import { html } from '@persiana/domain/text/html';
import { listProducts, type StoreProduct, type StoreVariant } from '../catalog';
import { getOffer, priceOneUnit, type Offer } from '../offers';
import { getCategoryPath, getProductPath, PATHS } from '../paths';
import type { Storefront, Visit } from '../storefront';
import { renderHiddenFields } from './formFields';
import { renderPage } from './layout';
import { renderCover, renderOfferBadge, renderPrice, renderProductGrid } from './productCard';
import { renderProductData } from './searchEngines';
import { renderServices } from './services';
import { formatPrice, renderParagraphs } from './text';

const LOW_STOCK = 5 * ONE_UNIT;
const RELATED_PRODUCT_COUNT = 4;
const MAX_DESCRIPTION_LENGTH = 160;

function describeAvailability({ unit }: StoreProduct, { available }: StoreVariant): string {
  if (available <= 0) return 'Sin stock';
  if (available > LOW_STOCK) return 'En stock';
  return `${available === ONE_UNIT ? 'Queda' : 'Quedan'} ${formatQuantityWithUnit(available, unit)}`;
}

function renderGallery(product: StoreProduct) {
  const { name, imageIds } = product;
  if (imageIds.length === 0) return renderCover(product, 'large');
  const photos = imageIds.map(
    (imageId, index) =>
      html`<img
        class="cover"
        id="foto-${index + 1}"
        src="${getImagePath(imageId, 'large')}"
        alt="${name}, foto ${index + 1}"
      />`,
  );
  const thumbnails = imageIds.map(
    (imageId, index) =>
      html`<a href="#foto-${index + 1}"
        ><img class="cover" src="${getImagePath(imageId, 'small')}" alt="Ver la foto ${index + 1}"
      /></a>`,
  );
  return html`<div class="stack">
    <div class="gallery" role="group" aria-label="Fotos" tabindex="0">${photos}</div>
    ${imageIds.length > 1 && html`<div class="thumbnails">${thumbnails}</div>`}
  </div>`;
}

function renderVariantChoice(
  storefront: Storefront,
  product: StoreProduct,
  offeredVariant: StoreVariant,
  offer: Offer,
) {
  if (product.variants.length === 1) {
    const description = [
      formatAttributes(offeredVariant.attrs),
      describeAvailability(product, offeredVariant),
    ];
    return html`${renderHiddenFields({ variantId: offeredVariant.id })}
      <p class="good">${compact(description).join(' · ')}</p>`;
  }
  // None is preselected, so that nobody buys a size by default.
  const options = product.variants.map(
    (variant) =>
      html`<label class="option">
        <input
          type="radio"
          name="variantId"
          value="${variant.id}"
          required
          ${variant.available <= 0 && 'disabled'}
        />
        <span>
          <b>${formatAttributes(variant.attrs)}</b>
          ${offer.hasHigherPrices && html`<small>${formatPrice(priceOneUnit(storefront, product, variant.price))}</small>`}
          <small>${describeAvailability(product, variant)}</small>
        </span>
      </label>`,
  );
  return html`<fieldset>
    <legend>${Object.keys(offeredVariant.attrs).join(' / ')}</legend>
    <div class="variants">${options}</div>
  </fieldset>`;
}

function renderPurchaseForm(storefront: Storefront, product: StoreProduct, offer: Offer) {
  const offeredVariant = product.variants.find(
    ({ available, price }) => available > 0 && price === offer.listPrice,
  );
  if (!offeredVariant)
    return html`<p class="panel muted">
      Por ahora no tenemos este producto. Volvé a fijarte en unos días.
    </p>`;
  const isCounted = product.unit === 'unit';
  const step = isCounted ? '1' : '0.01';
  return html`<form
    class="stack"
    method="post"
    action="${storefront.basePath}${PATHS.cartAddition}"
  >
    ${renderVariantChoice(storefront, product, offeredVariant, offer)}
    <div class="purchase-row">
      <label class="field">
        ${isCounted ? 'Cantidad' : `Cantidad (${UNIT_SYMBOLS[product.unit]})`}
        <input
          type="number"
          name="quantity"
          value="1"
          min="${step}"
          step="${step}"
          inputmode="decimal"
          required
        />
      </label>
      <button class="button">Agregar al carrito</button>
    </div>
  </form>`;
}

async function renderRelatedProducts(visit: Visit, { id, categoryId }: StoreProduct) {
  const products = await listProducts(visit.storefront, {
    categoryId,
    limit: RELATED_PRODUCT_COUNT + 1,
  });
  const related = products.filter((product) => product.id !== id).slice(0, RELATED_PRODUCT_COUNT);
  return (
    related.length > 0 &&
    html`<section class="stack">
      <h2>También te puede gustar</h2>
      ${renderProductGrid(visit, related)}
    </section>`
  );
}

export async function renderProductPage(visit: Visit, product: StoreProduct): Promise<string> {
  const { storefront } = visit;
  const { name, description, brand, vatRate } = product;
  const offer = getOffer(storefront, product);
  const category = storefront.categories.find(({ id }) => id === product.categoryId);
  const showsNetPrice =
    storefront.business.vatCondition === 'RI' && storefront.business.showsVatTransparency;
  return renderPage(visit, {
    title: name,
    description: truncate(`${formatPrice(offer.price)} · ${description ?? name}`, {
      length: MAX_DESCRIPTION_LENGTH,
    }),
    imageId: product.imageIds[0],
    canonicalPath: getProductPath(product),
    body: html`<article class="product">
        ${renderGallery(product)}
        <div class="stack">
          <div>
            ${category && html`<a class="link" href="${storefront.basePath}${getCategoryPath(category)}">${category.name}</a>`}
            <h1>${name}</h1>
            ${brand && html`<p class="muted">${brand}</p>`}
          </div>
          <div>
            <div class="offer">${renderPrice(product, offer)} ${renderOfferBadge(offer)}</div>
            ${showsNetPrice && html`<small>Precio sin impuestos nacionales: ${formatMoney(removeVat(offer.price, vatRate))}</small>`}
          </div>
          ${renderPurchaseForm(storefront, product, offer)}
          ${description && renderParagraphs(description)} ${renderServices(storefront)}
        </div>
      </article>
      ${await renderRelatedProducts(visit, product)} ${renderProductData(storefront, product)}`,
  });
}
