import { promisify } from 'node:util';
import { sortBy } from 'es-toolkit';
import express, { Router, type Request } from 'express';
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

export function createApiRouter(runtime: Runtime, routes: Route[], findSession: FindSession) {
  const router = Router();
  // Literal paths first, so that /registers/current is not taken for /registers/:registerId.
  for (const route of sortBy(routes, [({ endpoint }) => listPathParameters(endpoint).length])) {
    const { method, path, maxBodyBytes = DEFAULT_MAX_BODY_BYTES } = route.endpoint;
    const readBody = promisify(express.json({ limit: maxBodyBytes }));
    const routerMethod = method.toLowerCase() as Lowercase<typeof method>;

    router[routerMethod](path, async (request, response) => {
      const startTime = performance.now();
      // The route's pattern is logged, never the URL, which can hold tokens and search text.
      response.once('finish', () => {
        const durationMs = Math.round(performance.now() - startTime);
        runtime.logger.info({ method, path, status: response.statusCode, durationMs }, 'request');
      });
      const reply = await route.handle({
        runtime,
        ipAddress: getClientNetwork(request),
        userAgent: request.headers['user-agent'] ?? '',
        authenticate: () => authenticateRequest(runtime, findSession, request),
        async readInput(endpoint) {
          await readBody(request, response);
          return parseInput(endpoint, request);
        },
      });
      response.set('Cache-Control', 'no-store').json(reply);
    });
  }
  return router;
}
