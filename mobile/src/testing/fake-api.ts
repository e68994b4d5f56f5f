import type { EndpointKey, ErrorCode, RefusalOf, Reply } from '@campus-market/core/api/types';
import { AxiosError, type AxiosResponse } from 'axios';
import { http } from '@/platform/http';
import { assertInContract, contractOf } from '../../../server/src/testing/contract';

export interface Call {
  route: EndpointKey | undefined;
  path: string;
  body: unknown;
  params: unknown;
  authorization: unknown;
}

interface Refusal {
  status: number;
  body: { error: { code: ErrorCode; message: string } };
}

/** What can come in place of our server's reply. */
type Mishap = 'offline' | 'timeout' | 'proxy error';
type Success<Body> = [Body] extends [{ status: number; body: unknown }]
  ? Body
  : [Body] extends [void]
    ? { status: 204 }
    : { status?: 201; body: Body };
type Scripted<Key extends EndpointKey> = Success<Reply<Key>> | Refusal | Mishap;
export type Replies = {
  [Key in EndpointKey]?: Scripted<Key> | ((call: Call) => Scripted<Key> | Promise<Scripted<Key>>);
};

export function refusal<Code extends ErrorCode>(
  status: RefusalOf<Code>['status'],
  code: Code,
  message: string,
  details?: RefusalOf<Code>['details'] & { fields?: Record<string, string> },
): Refusal {
  return { status, body: { error: { code, message, ...details } } };
}

const breaches: string[] = [];
afterEach(() => expect(breaches.splice(0)).toEqual([]));

async function answer(
  replies: Replies,
  method: string,
  call: Call,
): Promise<Mishap | { status: number; body: unknown }> {
  const listed =
    (call.route && replies[call.route]) ?? refusal(404, 'not_found', `No reply is set for ${call.path}.`);
  const scripted = typeof listed === 'function' ? await listed(call) : listed;
  if (typeof scripted === 'string') return scripted;
  const reply = { status: 200, body: undefined, ...scripted };
  try {
    assertInContract(method, call.path, reply);
  } catch (breach) {
    breaches.push(String(breach));
  }
  return reply;
}

/**
 * Answers the app's real HTTP client from `replies`, and returns the calls as they come. It is for moments that
 * are hard to stage on the real server. A reply that the server could not send fails the test.
 */
export function fakeApi(replies: Replies): Call[] {
  const calls: Call[] = [];
  http.defaults.adapter = async (config): Promise<AxiosResponse> => {
    const [method, path] = [config.method?.toUpperCase() ?? '', config.url ?? ''];
    const call = {
      route: contractOf(method, path)?.key,
      path,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params,
      authorization: config.headers.Authorization,
    };
    calls.push(call);
    const reply = await answer(replies, method, call);
    if (reply === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (reply === 'timeout') throw new AxiosError('Timed out', AxiosError.ETIMEDOUT, config);
    const { status, body } =
      reply === 'proxy error' ? { status: 502, body: '<html>Bad gateway</html>' } : reply;
    const response = { status, statusText: '', data: body, headers: {}, config };
    if (status >= 400) throw new AxiosError('Refused', undefined, config, undefined, response);
    return response;
  };
  return calls;
}
