import { promisify } from 'node:util';
import { groupBy, sortBy } from 'es-toolkit';
import express, { Router, type Request, type RequestHandler } from 'express';
import {
  listPathParameters,
  type Endpoint,
  type ParsedInputOf,
} from '@persiana/contracts/core/endpoint';
import type { Runtime } from '../runtime';
import { authenticateRequest } from './authenticateRequest';
import type { FindSession } from './context';
import { HttpError } from './errors';
import { getClientNetwork } from './rateLimit';
import type { Route } from './route';

const DEFAULT_MAX_BODY_BYTES = 256 * 1024;
const MAX_REPORTED_FIELDS = 50;

function parseInput<E extends Endpoint>(endpoint: E, request: Request): ParsedInputOf<E> {
  const payload: object | undefined = endpoint.method === 'GET' ? request.query : request.body;
  const result = endpoint.input.safeParse({ ...payload, ...request.params });
  if (result.success) return result.data as ParsedInputOf<E>;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_FIELDS)) {
    fields[issue.path.join('.')] ??= issue.message;
  }
  throw new HttpError(422, 'invalid_input', 'Revisá los datos marcados.', fields);
}

function createHandler(runtime: Runtime, route: Route, findSession: FindSession): RequestHandler {
  const { method, path, maxBodyBytes = DEFAULT_MAX_BODY_BYTES } = route.endpoint;
  const readBody = promisify(express.json({ limit: maxBodyBytes }));

  return async (request, response) => {
    const startTime = performance.now();
    // The route's pattern is logged, never the URL, which can hold tokens and search text.
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      runtime.logger.info({ method, path, status: response.statusCode, durationMs }, 'request');
    });
    const reply = await route.handle({
      runtime,
      describeClient: () => ({
        ipAddress: getClientNetwork(request),
        userAgent: request.headers['user-agent'] ?? '',
      }),
      authenticate: () => authenticateRequest(runtime, findSession, request),
      async readInput(endpoint) {
        await readBody(request, response);
        return parseInput(endpoint, request);
      },
    });
    response.set('Cache-Control', 'no-store').json(reply);
  };
}

export function createApiRouter(runtime: Runtime, routes: Route[], findSession: FindSession) {
  // Literal paths first, so that /registers/current is not taken for /registers/:registerId.
  const orderedRoutes = sortBy(routes, [({ endpoint }) => listPathParameters(endpoint).length]);
  // Express tries routes one by one, so each first path segment gets a router of its own.
  const routesByPrefix = groupBy(
    orderedRoutes,
    ({ endpoint }) => `/${endpoint.path.split('/')[1]}`,
  );

  const apiRouter = Router();
  for (const [prefix, prefixRoutes] of Object.entries(routesByPrefix)) {
    const router = Router();
    for (const route of prefixRoutes) {
      const { method, path } = route.endpoint;
      const routerMethod = method.toLowerCase() as Lowercase<typeof method>;
      const subpath = path.slice(prefix.length) || '/';
      router[routerMethod](subpath, createHandler(runtime, route, findSession));
    }
    apiRouter.use(prefix, router);
  }
  return apiRouter;
}
