/** The shopper's pages, at /tienda/<slug> and on each verified domain. They need no JavaScript. */
import { isIP } from 'node:net';
import { Router, type NextFunction, type Request, type Response } from 'express';
import { STORE_PATH_PREFIX } from '@persiana/domain/store/addresses';
import type { Runtime } from '../runtime';
import { ASSET_PATH, createAssetRouter } from './assets';
import { createStorefrontCache } from './createStorefrontCache';
import { createPageRouter } from './routes/createPageRouter';
import type { Storefront } from './storefront';
import { renderMissingStorePage } from './views/messagePage';

const IMAGE_PATH = /^\/images\/[\w-]+$/;
const SLUG = /^[a-z0-9-]{1,60}$/;

export function createStorefrontRouter(runtime: Runtime): Router {
  const serverHost = new URL(runtime.publicUrl).hostname;
  const cache = createStorefrontCache(runtime);
  const pageRouter = createPageRouter(cache);
  const router = Router();

  async function findStoreByHost(hostname = '') {
    const domain = hostname.toLowerCase();
    const isCandidate =
      /^[a-z0-9-]+(\.[a-z0-9-]+)+$/.test(domain) && !isIP(domain) && domain !== serverHost;
    return isCandidate ? cache.getStorefront({ kind: 'domain', value: domain }) : null;
  }

  function servePage(
    storefront: Storefront,
    request: Request,
    response: Response,
    next: NextFunction,
  ) {
    response.locals.storefront = storefront;
    pageRouter(request, response, next);
  }

  router.use(ASSET_PATH, createAssetRouter());

  router.use(async (request, response, next) => {
    const isImage = IMAGE_PATH.test(request.path);
    const storefront = isImage ? null : await findStoreByHost(request.hostname);
    if (storefront) servePage(storefront, request, response, next);
    else next();
  });

  router.use(`${STORE_PATH_PREFIX}/:slug`, async (request, response, next) => {
    const slug = request.params.slug.toLowerCase();
    const storefront =
      SLUG.test(slug) && (await cache.getStorefront({ kind: 'slug', value: slug }));
    if (storefront) servePage(storefront, request, response, next);
    else response.status(404).send(renderMissingStorePage());
  });

  // A reverse proxy asks this before it obtains a certificate for a host name.
  router.get('/store-domains', async (request, response) => {
    response.sendStatus((await findStoreByHost(String(request.query.domain))) ? 200 : 404);
  });

  return router;
}
