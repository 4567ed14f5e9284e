import { escape } from 'es-toolkit';
import { formatVariantName } from '@persiana/domain/catalog/variantName';
import { toDecimalString } from '@persiana/domain/numbers/fixedPoint';
import { MONEY_SCALE } from '@persiana/domain/numbers/money';
import { SafeHtml } from '@persiana/domain/text/html';
import { listSitemapProducts, type StoreProduct } from '../catalog';
import { priceOneUnit } from '../offers';
import { getCategoryPath, getProductPath, PATHS } from '../paths';
import type { Storefront, Visit } from '../storefront';
import { getImageUrl } from './layout';

/** The product in schema.org's vocabulary. */
export function renderProductData(storefront: Storefront, product: StoreProduct): SafeHtml {
  const data = {
    '@context': 'https://schema.org',
    '@type': 'Product',
    name: product.name,
    description: product.description ?? undefined,
    sku: product.sku ?? undefined,
    brand: product.brand ? { '@type': 'Brand', name: product.brand } : undefined,
    image: product.imageIds.map((imageId) => getImageUrl(storefront, imageId)),
    offers: product.variants.map(({ attrs, price, available }) => ({
      '@type': 'Offer',
      name: formatVariantName(product.name, attrs),
      url: storefront.canonicalUrl + getProductPath(product),
      price: toDecimalString(priceOneUnit(storefront, product, price), MONEY_SCALE),
      priceCurrency: 'ARS',
      availability: `https://schema.org/${available > 0 ? 'InStock' : 'OutOfStock'}`,
    })),
  };
  // Entities are not decoded inside a script element, so "<" gets JSON's own escape.
  const json = JSON.stringify(data).replaceAll('<', '\\u003c');
  return new SafeHtml(`<script type="application/ld+json">${json}</script>`);
}

export async function renderSitemap({ storefront }: Visit): Promise<string> {
  const products = await listSitemapProducts(storefront);
  const paths = [
    PATHS.home,
    PATHS.products,
    ...storefront.categories.map(getCategoryPath),
    ...products.map(getProductPath),
  ];
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">',
    ...paths.map((path) => `<url><loc>${escape(storefront.canonicalUrl + path)}</loc></url>`),
    '</urlset>',
  ].join('\n');
}

export function renderRobotsFile({ storefront: { basePath, canonicalUrl } }: Visit): string {
  return [
    'User-agent: *',
    ...[PATHS.cart, PATHS.checkout, PATHS.orders].map((path) => `Disallow: ${basePath}${path}`),
    `Sitemap: ${canonicalUrl}${PATHS.sitemap}`,
  ].join('\n');
}
