import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { omit, pick } from 'es-toolkit';
import { z } from 'zod';
import { listPathParameters } from '@persiana/contracts/core/endpoint';
import { errorBodySchema } from '@persiana/contracts/core/errors';
import { REGISTERED_ENDPOINTS, type RegisteredEndpoint } from '@persiana/contracts/registry';
import { version } from '../../package.json';

function describeJson(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

function describeRoute({ area, name, endpoint }: RegisteredEndpoint): RouteConfig {
  const pathParameters = listPathParameters(endpoint);
  const params = z.object(pick(endpoint.input.shape, pathParameters));
  const payload = z.object(omit(endpoint.input.shape, pathParameters));
  return {
    method: endpoint.method.toLowerCase() as RouteConfig['method'],
    path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
    operationId: name,
    tags: [area],
    summary: endpoint.summary,
    description: `Access: ${endpoint.access}`,
    security: endpoint.access === 'public' ? [] : [{ bearer: [] }],
    request:
      endpoint.method === 'GET'
        ? { params, query: payload }
        : { params, body: describeJson('Input', payload) },
    responses: {
      200: describeJson('Success', endpoint.output),
      '4XX': describeJson('Refusal', errorBodySchema),
    },
  };
}

export function buildOpenApiDocument(): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...REGISTERED_ENDPOINTS.map((entry) => ({
      type: 'route' as const,
      route: describeRoute(entry),
    })),
  ]);
  return generator.generateDocument({ openapi: '3.1.0', info: { title: 'Persiana', version } });
}
