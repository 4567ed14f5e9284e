import compression from 'compression';
import cors from 'cors';
import { once } from 'es-toolkit';
import type { Express } from 'express';
import helmet from 'helmet';
import { EVENT_STREAM_PATH } from '@persiana/contracts/core/events';
import { ROUTER_FACTORIES, ROUTES } from '../moduleRegistry';
import { findSessionByToken } from '../modules/auth';
import type { Runtime } from '../runtime';
import { createStorefrontRouter } from '../storefront';
import { buildOpenApiDocument } from './buildOpenApiDocument';
import { createApiRouter } from './createApiRouter';
import { createErrorHandler } from './createErrorHandler';
import { createEventStreamHandler } from './createEventStreamHandler';
import { createWebAppRouter } from './createWebAppRouter';
import { createNotFoundError } from './errors';

const PREFLIGHT_CACHE_SECONDS = 7200;
const COMPRESSION_THRESHOLD_BYTES = 16 * 1024;

const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      // A shop may reach its server by plain HTTP on its own network.
      upgradeInsecureRequests: null,
    },
  },
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  strictTransportSecurity: { includeSubDomains: false },
});

export function configureApp(app: Express, runtime: Runtime): void {
  const getOpenApiDocument = once(buildOpenApiDocument);
  app.set('trust proxy', runtime.settings.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(securityHeaders);
  // Any origin may call: the API takes bearer tokens and reads no cookies.
  app.use(cors({ maxAge: PREFLIGHT_CACHE_SECONDS, exposedHeaders: ['Date'] }));
  app.use(compression({ threshold: COMPRESSION_THRESHOLD_BYTES }));

  // Before the API, because on a shop's own domain the store has every path.
  app.use(createStorefrontRouter(runtime));
  for (const createRouter of ROUTER_FACTORIES) app.use(createRouter(runtime));

  app.get('/health', async (_request, response) => {
    await runtime.sequelize.authenticate();
    response.json({ status: 'ok' });
  });
  app.get('/openapi.json', (_request, response) => void response.json(getOpenApiDocument()));
  app.get(EVENT_STREAM_PATH, createEventStreamHandler(runtime, findSessionByToken));
  app.use(createApiRouter(runtime, ROUTES, findSessionByToken));
  app.use('/app', createWebAppRouter(runtime.settings.WEB_APP_DIRECTORY));
  app.get('/favicon.ico', (_request, response) => response.redirect('/app/favicon.ico'));
  app.get('/', (_request, response) => response.redirect('/app/'));

  app.use(() => {
    throw createNotFoundError();
  });
  app.use(createErrorHandler(runtime.logger));
}
