import { html } from '@persiana/domain/text/html';
import { listProducts } from '../catalog';
import { getCategoryPath, PATHS } from '../paths';
import type { Category, Visit } from '../storefront';
import { renderPage } from './layout';
import { renderProductGrid } from './productCard';

const PAGE_SIZE = 24;

interface Listing {
  category?: Category;
  search?: string;
  afterId?: string;
}

export async function renderListingPage(visit: Visit, { category, search, afterId }: Listing) {
  const { storefront } = visit;
  const rows = await listProducts(storefront, {
    categoryId: category?.id,
    search,
    afterId,
    limit: PAGE_SIZE + 1,
  });
  const products = rows.slice(0, PAGE_SIZE);
  const lastId = rows.length > PAGE_SIZE ? products.at(-1)?.id : undefined;
  const path = category ? getCategoryPath(category) : PATHS.products;
  const title = search ? `Resultados para «${search}»` : (category?.name ?? 'Todos los productos');
  const emptyMessage = search
    ? 'No encontramos nada con esas palabras. Probá con otras, o recorré las categorías.'
    : 'Muy pronto vas a encontrar productos acá.';

  function renderPageLink(label: string, parameters: Record<string, string>) {
    const query = new URLSearchParams(search ? { q: search, ...parameters } : parameters);
    return html`<a class="button secondary" href="${storefront.basePath}${path}?${query.toString()}"
      >${label}</a
    >`;
  }

  return renderPage(visit, {
    title,
    search,
    canonicalPath: path,
    imageId: products[0]?.imageIds[0],
    body: html`<section class="stack">
        <h1>${title}</h1>
        ${products.length > 0 ? renderProductGrid(visit, products) : html`<p class="panel muted">${emptyMessage}</p>`}
      </section>
      ${
        (afterId ?? lastId) &&
        html`<nav class="pagination" aria-label="Páginas">
          ${afterId && renderPageLink('Volver al principio', {})}
          ${lastId && renderPageLink('Ver más productos', { desde: lastId })}
        </nav>`
      }`,
  });
}
