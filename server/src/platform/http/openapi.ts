import { STATUS_CODES } from 'node:http';
import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import type { ZodType } from 'zod';
import { endpoints, type KeyedEndpoint, repliesOf } from './endpoints';

const FILE = { type: 'string', format: 'binary' } as const;

function contentOf(body: ZodType | string): ZodContentObject {
  return typeof body === 'string' ? { [body]: { schema: FILE } } : { 'application/json': { schema: body } };
}

function requestBody({ body, upload }: KeyedEndpoint): { content: ZodContentObject } | undefined {
  if (!upload) return body && { content: contentOf(body) };
  return {
    content: { 'multipart/form-data': { schema: { type: 'object', properties: { [upload]: FILE } } } },
  };
}

function describe(endpoint: KeyedEndpoint): RouteConfig {
  const responses = Object.entries(repliesOf(endpoint)).map(
    ([status, body]) =>
      [status, { description: STATUS_CODES[status]!, content: body ? contentOf(body) : undefined }] as const,
  );
  return {
    method: endpoint.method,
    path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
    summary: endpoint.summary,
    security: endpoint.public ? [] : [{ bearer: [] }],
    request: { params: endpoint.params, query: endpoint.query, body: requestBody(endpoint) },
    responses: Object.fromEntries(responses),
  };
}

export function openApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  for (const endpoint of endpoints) registry.registerPath(describe(endpoint));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Campus Market', version: '1' },
  });
}
