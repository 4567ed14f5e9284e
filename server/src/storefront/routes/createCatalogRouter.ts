import { Router, type Request } from 'express';
import { idSchema, searchTextSchema } from '@persiana/contracts/core/fields';
import { createNotFoundError } from '../../http/errors';
import { findProduct } from '../catalog';
import type { StorefrontCache } from '../createStorefrontCache';
import { PATHS } from '../paths';
import type { Visit } from '../storefront';
import { renderHomePage } from '../views/homePage';
import { renderListingPage } from '../views/listingPage';
import { renderProductPage } from '../views/productPage';
import { renderRobotsFile, renderSitemap } from '../views/searchEngines';
import type { PageResponse } from './pageRequest';

function readListingQuery({ query }: Request) {
  return {
    search: searchTextSchema.safeParse(query.q).data,
    afterId: idSchema.safeParse(query.desde).data,
  };
}

export function createCatalogRouter(cache: StorefrontCache): Router {
  const router = Router();

  function addCachedPage(
    path: string,
    type: string,
    render: (visit: Visit, request: Request) => Promise<string>,
  ) {
    router.get(path, async (request: Request, response: PageResponse) => {
      const isGzipped = request.acceptsEncodings('gzip') === 'gzip';
      const page = await cache.getPage(response.locals, isGzipped, () =>
        render(response.locals, request),
      );
      if (isGzipped) response.set('Content-Encoding', 'gzip');
      response.type(type).send(page);
    });
  }

  addCachedPage(PATHS.home, 'html', renderHomePage);
  addCachedPage(PATHS.products, 'html', (visit, request) =>
    renderListingPage(visit, readListingQuery(request)),
  );

  addCachedPage(`${PATHS.categories}/:id{/:slug}`, 'html', (visit, request) => {
    const category = visit.storefront.categories.find(({ id }) => id === request.params.id);
    if (!category) throw createNotFoundError('Esta categoría ya no tiene productos.');
    return renderListingPage(visit, { ...readListingQuery(request), category });
  });

  addCachedPage(`${PATHS.products}/:id{/:slug}`, 'html', async (visit, request) => {
    const productId = idSchema.safeParse(request.params.id).data;
    const product = productId && (await findProduct(visit.storefront, productId));
    if (!product) throw createNotFoundError('Este producto ya no está a la venta.');
    return renderProductPage(visit, product);
  });

  addCachedPage(PATHS.sitemap, 'xml', renderSitemap);
  addCachedPage('/robots.txt', 'text', async (visit) => renderRobotsFile(visit));
  return router;
}
