import { assertInContract } from './contract';

/** Calls the API as the holder of `token`. Each call gives `{status, body, headers}`. */
export function apiClient(url, token?) {
  const call =
    (method) =>
    async (path, body?, headers = {}) => {
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(url + path, {
        method,
        redirect: 'manual',
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
          ...headers,
        },
        body: isJson ? JSON.stringify(body) : body,
      });
      const repliesJson = response.headers.get('content-type')?.includes('json');
      const reply = {
        status: response.status,
        headers: response.headers,
        body: await (repliesJson ? response.json() : response.text()),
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
export function bodyOf({ status, body }) {
  if (status >= 400) throw new Error(`Set-up was refused with ${status}: ${JSON.stringify(body)}`);
  return body;
}
