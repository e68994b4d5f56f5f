import { assertInContract } from './contract';

/** Calls the API as the holder of `token`. Each call gives `{status, body, headers}`. */
export function apiClient(url: string, token?: string) {
  const call =
    (method: string) =>
    async (path: string, body?: unknown, headers = {}) => {
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(url + path, {
        method,
        redirect: 'manual',
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
          ...headers,
        },
        body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      });
      const repliesJson = response.headers.get('content-type')?.includes('json');
      const text = await response.text();
      const reply = {
        status: response.status,
        headers: response.headers,
        body: repliesJson ? JSON.parse(text) : text,
      };
      assertInContract(method, path, reply);
      return reply;
    };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** The body of a reply that set-up depends on, or an error that shows what came instead. */
export function bodyOf<Body>({ status, body }: { status: number; body: Body }): Body {
  if (status >= 400) throw new Error(`Set-up was refused with ${status}: ${JSON.stringify(body)}`);
  return body;
}
