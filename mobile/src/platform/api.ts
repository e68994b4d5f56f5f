import type { EndpointKey, ParamsOf, Reply, Sent } from '@campus-market/core/api/types';
import type { AxiosRequestConfig } from 'axios';
import { http } from './http';

/** A part may be left out when nothing in it is required. */
type Part<Name extends string, Value> = undefined extends Value
  ? { [name in Name]?: Value }
  : object extends Value
    ? { [name in Name]?: Value }
    : { [name in Name]: Value };

type Options = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'headers' | 'onUploadProgress'>;
type Request<Key extends EndpointKey> = Options &
  Part<'params', ParamsOf<Key>> &
  Part<'query', Sent<Key, 'query'>> &
  Part<'body', Sent<Key, 'body'>>;
type RequestArgument<Key extends EndpointKey> =
  object extends Request<Key> ? [request?: Request<Key>] : [request: Request<Key>];

type WithStatus<Answer> = [Answer] extends [{ status: number; body: unknown }]
  ? Answer
  : { status: number; body: Answer };
type Answer<Key extends EndpointKey> = WithStatus<Reply<Key>>;

/** As `api`, with the status too, for an endpoint that can succeed in several ways. */
export async function apiReply<Key extends EndpointKey>(
  key: Key,
  ...[request]: RequestArgument<Key>
): Promise<Answer<Key>> {
  const { params, query, body, ...options } = (request ?? {}) as Options & {
    params: Record<string, string>;
    query?: object;
    body?: object;
  };
  const [method, path] = key.split(' ') as [string, string];
  const url = path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name]!));
  const { status, data } = await (body instanceof FormData
    ? http.postForm<unknown>(url, body, { ...options, params: query })
    : http.request<unknown>({ ...options, method, url, params: query, data: body }));
  return { status, body: data } as Answer<Key>;
}

/** Calls an endpoint of the table, and gives the body of its reply. Failures reject with an `ApiError`. */
export async function api<Key extends EndpointKey>(
  key: Key,
  ...request: RequestArgument<Key>
): Promise<Answer<Key>['body']> {
  return (await apiReply(key, ...request)).body;
}
