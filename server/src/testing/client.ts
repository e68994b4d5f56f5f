import { request } from 'undici';
import { assertInContract } from './contract';

async function encoded(body: unknown): Promise<[contentType?: string | null, content?: string | Buffer]> {
  if (body === undefined) return [];
  if (!(body instanceof FormData)) return ['application/json', JSON.stringify(body)];
  const form = new Response(body);
  return [form.headers.get('content-type'), Buffer.from(await form.arrayBuffer())];
}

/** Calls the API as the holder of `token`. Each call gives `{status, body, headers}`. */
export function apiClient(url: string, token?: string) {
  const call =
    (method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE') =>
    async (path: string, body?: unknown, headers = {}) => {
      const [contentType, content] = await encoded(body);
      // `fetch` would take longer than the server does.
      const response = await request(url + path, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(contentType && { 'content-type': contentType }),
          ...headers,
        },
        body: content,
      });
      const text = await response.body.text();
      const reply = {
        status: response.statusCode,
        headers: { get: (name: string) => response.headers[name.toLowerCase()]?.toString() ?? null },
        body: response.headers['content-type']?.includes('json') ? JSON.parse(text) : text,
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
