import { getImagePath } from '@persiana/contracts/images';
import { html, type HtmlValue } from '@persiana/domain/text/html';
import { STYLESHEET_PATH } from '../assets';
import { getCategoryPath, PATHS } from '../paths';
import type { Storefront, Visit } from '../storefront';
import { renderFooter } from './footer';
import { renderIcon } from './icons';

interface PageContent {
  /** Omitted on the home page. */
  title?: string;
  body: HtmlValue;
  /** Given for a catalog page, which search engines may index. */
  canonicalPath?: string;
  description?: string | null;
  imageId?: string | null;
  /** The text in the search box. */
  search?: string;
}

export function getImageUrl({ canonicalUrl }: Storefront, imageId: string): string {
  return new URL(getImagePath(imageId, 'large'), canonicalUrl).href;
}

function getIconUrl({ config }: Storefront): string {
  if (config.logoImageId) return getImagePath(config.logoImageId, 'small');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 2 2"><circle cx="1" cy="1" r="1" fill="${config.brandColor}"/></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

function renderMetadata(storefront: Storefront, page: PageContent) {
  if (!page.canonicalPath) return html`<meta name="robots" content="noindex" />`;
  const { config, canonicalUrl } = storefront;
  const url = canonicalUrl + page.canonicalPath;
  const description = page.description ?? config.description ?? `Comprá online en ${config.name}.`;
  const imageId = page.imageId ?? config.logoImageId;
  return html`<meta name="description" content="${description}" />
    <link rel="canonical" href="${url}" />
    <meta property="og:type" content="website" />
    <meta property="og:locale" content="es_AR" />
    <meta property="og:site_name" content="${config.name}" />
    <meta property="og:title" content="${page.title ?? config.name}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${url}" />
    ${imageId && html`<meta property="og:image" content="${getImageUrl(storefront, imageId)}" />`}
    <meta name="twitter:card" content="summary_large_image" />`;
}

function renderCategoryNavigation({ basePath, categories }: Storefront, currentPath?: string) {
  const links = [
    { name: 'Todos los productos', path: PATHS.products },
    ...categories.map((category) => ({ name: category.name, path: getCategoryPath(category) })),
  ];
  return html`<nav class="categories container" aria-label="Categorías">
    ${links.map(
      ({ name, path }) =>
        html`<a href="${basePath}${path}" aria-current="${path === currentPath ? 'page' : 'false'}"
          >${name}</a
        >`,
    )}
  </nav>`;
}

function renderHeader({ storefront, cartItemCount }: Visit, page: PageContent) {
  const { basePath, config, isOpen } = storefront;
  const tools = html`<form class="search" role="search" action="${basePath}${PATHS.products}">
      <input
        type="search"
        name="q"
        value="${page.search}"
        maxlength="200"
        placeholder="¿Qué estás buscando?"
        aria-label="Buscar productos"
      />
      <button aria-label="Buscar">${renderIcon('search')}</button>
    </form>
    <a class="cart-link" href="${basePath}${PATHS.cart}" aria-label="Carrito (${cartItemCount})">
      ${renderIcon('bag')}
      ${cartItemCount > 0 && html`<span class="cart-count">${cartItemCount}</span>`}
    </a>`;
  return html`<header>
    <div class="masthead container">
      <a class="store-name" href="${basePath}${PATHS.home}">
        ${config.logoImageId && html`<img src="${getImagePath(config.logoImageId, 'medium')}" alt="" />`}
        <span>${config.name}</span>
      </a>
      ${isOpen && tools}
    </div>
    ${isOpen && page.canonicalPath && renderCategoryNavigation(storefront, page.canonicalPath)}
  </header>`;
}

function renderCartShortcut({ storefront, cartItemCount }: Visit) {
  return (
    cartItemCount > 0 &&
    html`<a class="button cart-shortcut" href="${storefront.basePath}${PATHS.cart}"
      >${renderIcon('bag')} Ver carrito (${cartItemCount})</a
    >`
  );
}

export function renderPage(visit: Visit, page: PageContent): string {
  const { storefront } = visit;
  const { name, brandColor } = storefront.config;
  return html`<!doctype html>
    <html lang="es-AR" style="${storefront.themeVariables}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title ? `${page.title} · ${name}` : name}</title>
        <meta name="theme-color" content="${brandColor}" />
        <link rel="stylesheet" href="${STYLESHEET_PATH}" />
        <link rel="icon" href="${getIconUrl(storefront)}" />
        ${renderMetadata(storefront, page)}
      </head>
      <body ${visit.isPreview && 'inert'}>
        <a class="button skip-link" href="#contenido">Ir al contenido</a>
        ${renderHeader(visit, page)}
        <main id="contenido" class="container">
          ${page.body} ${page.canonicalPath && renderCartShortcut(visit)}
        </main>
        ${renderFooter(storefront)}
      </body>
    </html>`.markup;
}
