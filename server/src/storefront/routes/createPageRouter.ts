import cookieParser from 'cookie-parser';
import express, { Router, type NextFunction, type Request } from 'express';
import { createNotFoundError } from '../../http/errors';
import { toHttpError } from '../../http/toHttpError';
import { countCartItems, readCart } from '../checkout/cartCookie';
import type { StorefrontCache } from '../createStorefrontCache';
import { renderMessagePage } from '../views/messagePage';
import { createCartRouter } from './createCartRouter';
import { createCatalogRouter } from './createCatalogRouter';
import { createCheckoutRouter } from './createCheckoutRouter';
import { createOrderRouter } from './createOrderRouter';
import type { PageResponse } from './pageRequest';

/** No script runs. There is no form-action, which would block the redirect to a payment page. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'none'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data:",
  "base-uri 'none'",
  "frame-ancestors 'self'",
].join('; ');

function startVisit(request: Request, response: PageResponse, next: NextFunction): void {
  response.locals.path = request.url;
  response.locals.cartItemCount = countCartItems(readCart(request));
  response.set({
    'Content-Security-Policy': CONTENT_SECURITY_POLICY,
    'Cache-Control': 'private, no-cache',
  });
  next();
}

function requireOpenStore(_request: Request, response: PageResponse, next: NextFunction): void {
  if (response.locals.storefront.isOpen) return next();
  const body = 'Por ahora no estamos tomando pedidos online.';
  response.status(503).send(renderMessagePage(response.locals, { title: 'Abrimos pronto', body }));
}

function sendErrorPage(
  error: unknown,
  _request: Request,
  response: PageResponse,
  _next: NextFunction,
) {
  const { status, message: body } = toHttpError(error);
  if (status === 500)
    response.locals.storefront.scope.runtime.logger.error({ err: error }, 'store page failed');
  const title = status === 404 ? 'No encontramos esta página' : 'No pudimos continuar';
  response.status(status).type('html').send(renderMessagePage(response.locals, { title, body }));
}

/** Answers every path of a store. `response.locals.storefront` must be set. */
export function createPageRouter(cache: StorefrontCache): Router {
  const router = Router();
  router.use(cookieParser());
  router.use(startVisit);
  router.use(express.urlencoded({ limit: '32kb' }));
  router.use(createOrderRouter());
  router.use(requireOpenStore);
  router.use(createCatalogRouter(cache), createCartRouter(), createCheckoutRouter());
  router.use(() => {
    throw createNotFoundError('Puede que el enlace esté mal escrito.');
  });
  router.use(sendErrorPage);
  return router;
}
