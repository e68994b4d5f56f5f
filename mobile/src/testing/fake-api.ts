import { AxiosError, type AxiosResponse } from 'axios';
import { http } from '@/platform/http';

export interface Call {
  route: string;
  body: unknown;
  params: unknown;
  authorization: unknown;
}

type Reply = { status?: number; body?: unknown } | 'offline' | 'timeout';
type Replies = Record<string, Reply | ((call: Call) => Reply | Promise<Reply>)>;

export function refusal(status: number, code: string, message: string, extra: object = {}): Reply {
  return { status, body: { error: { code, message, ...extra } } };
}

/** Answers the app's real HTTP client from `replies`, keyed like `'GET /me'`. Returns the calls as they come. */
export function fakeApi(replies: Replies): Call[] {
  const calls: Call[] = [];
  http.defaults.adapter = async (config): Promise<AxiosResponse> => {
    const call = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params,
      authorization: config.headers.Authorization,
    };
    calls.push(call);
    const listed = replies[call.route] ?? refusal(404, 'not_found', `No reply is set for ${call.route}.`);
    const reply = typeof listed === 'function' ? await listed(call) : listed;
    if (reply === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (reply === 'timeout') throw new AxiosError('Timed out', AxiosError.ETIMEDOUT, config);
    const response = { status: reply.status ?? 200, statusText: '', data: reply.body, headers: {}, config };
    if (response.status >= 400) throw new AxiosError('Refused', undefined, config, undefined, response);
    return response;
  };
  return calls;
}
