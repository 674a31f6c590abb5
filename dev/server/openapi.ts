import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { ApiError, type Route, routes } from '@zagaye/contract';
import { z } from 'zod';
import { version } from '../../package.json';

const file = z.string().meta({ format: 'binary' });
const Refused = z.object({ error: ApiError }).meta({ id: 'Refusal' });

const content = (schema: z.ZodType, mediaType = 'application/json') => ({
  content: { [mediaType]: { schema } },
});

function describeRequest({ method, params, input, upload }: Route): RouteConfig['request'] {
  const inPath = { params: params as z.ZodObject | undefined };
  if (upload) return { ...inPath, body: content(z.object({ file }), 'multipart/form-data') };
  if (method === 'GET') return { ...inPath, query: input as z.ZodObject | undefined };
  return { ...inPath, body: input && content(input) };
}

/** The REST reference, made from the contract's route table. */
export function describeApi() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });

  for (const [operationId, route] of Object.entries<Route>(routes)) {
    const reply = route.produces
      ? content(file, route.produces)
      : content(route.reply ?? z.object({}));
    registry.registerPath({
      operationId,
      method: route.method.toLowerCase() as RouteConfig['method'],
      path: route.path.replace(/:(\w+)/g, '{$1}'),
      summary: route.summary,
      tags: [route.path.split('/')[1]!],
      security: route.access === 'public' ? [] : [{ session: [] }],
      request: describeRequest(route),
      responses: {
        200: { description: 'Done', ...reply },
        default: { description: 'Refused', ...content(Refused) },
      },
    });
  }

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Zagaye', version },
  });
}
