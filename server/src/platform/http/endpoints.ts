import type { Endpoint, Refusals } from '@campus-market/core/api/endpoint';
import { GENERAL_REFUSALS } from '@campus-market/core/api/refusals';
import { ENDPOINTS } from '@campus-market/core/api/table';
import type { EndpointKey } from '@campus-market/core/api/types';
import { id } from '@campus-market/core/common';
import * as z from 'zod';

/** A row of the endpoint table, with what its key implies. */
export interface KeyedEndpoint extends Endpoint {
  key: EndpointKey;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
}

export function endpointAt(key: EndpointKey): KeyedEndpoint {
  const [method, path] = key.split(' ') as [string, string];
  const ids = [...path.matchAll(/:(\w+)/g)].map(([, name]) => [name!, id] as const);
  return {
    key,
    method: method.toLowerCase() as KeyedEndpoint['method'],
    path,
    params: ids.length > 0 ? z.object(Object.fromEntries(ids)) : undefined,
    ...(ENDPOINTS[key] as Endpoint),
  };
}

export const endpoints = (Object.keys(ENDPOINTS) as EndpointKey[]).map(endpointAt);

function refusalsOf(endpoint: Endpoint): Refusals[] {
  const { always, withToken, withQuery, withBody } = GENERAL_REFUSALS;
  return [
    endpoint.refusals ?? {},
    always,
    endpoint.public ? {} : withToken,
    endpoint.query ? withQuery : {},
    endpoint.body || endpoint.rawBody ? withBody : {},
  ];
}

/** Every status that an endpoint can answer with, refusals included, and what comes with it. */
export function repliesOf(endpoint: Endpoint): Endpoint['replies'] {
  const errors = new Map<number, z.ZodObject[]>();
  for (const [code, refusal] of refusalsOf(endpoint).flatMap((group) => Object.entries(group))) {
    const { status, details } =
      typeof refusal === 'number' ? { status: refusal, details: z.object() } : refusal;
    const error = details.extend({
      code: z.literal(code),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    });
    errors.set(status, [...(errors.get(status) ?? []), error]);
  }
  const refusals = [...errors].map(([status, each]) => [status, z.object({ error: z.union(each) })] as const);
  return { ...endpoint.replies, ...Object.fromEntries(refusals) };
}
