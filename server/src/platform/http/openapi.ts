import { OpenAPIRegistry, OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { errorBodySchema } from '@campus-market/core/common';
import type { ZodObject, ZodType } from 'zod';
import type { Route } from './route';

const json = (schema: ZodType): { 'application/json': { schema: ZodType } } => ({
  'application/json': { schema },
});

function describe(route: Route): RouteConfig {
  const status = route.status ?? (route.reply || route.method === 'get' ? 200 : 204);
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    security: route.access === 'student' ? [{ bearer: [] }] : [],
    request: {
      params: route.params as ZodObject | undefined,
      query: route.query as ZodObject | undefined,
      body: route.body && { content: json(route.body) },
    },
    responses: {
      [status]: { description: 'Success', content: route.reply && json(route.reply) },
      default: { description: 'A refusal', content: json(errorBodySchema) },
    },
  };
}

export function openApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describe(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Campus Market', version: '1' },
  });
}
