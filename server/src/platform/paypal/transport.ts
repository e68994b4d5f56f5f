import { request } from 'undici';
import * as z from 'zod';
import { accepted, unknown, type Accepted, type Outcome, type Unknown } from './outcome';

const TIMEOUT_MS = 20_000;
const RENEW_EARLY_MS = 5 * 60_000;

/** These say "not now", and so say nothing about an earlier try of the same request. */
const UNDECIDED_STATUSES = new Set([401, 408, 409, 429]);

export interface Credentials {
  apiUrl: string;
  clientId: string;
  clientSecret: string;
}

export interface Call {
  method: 'GET' | 'POST';
  path: string;
  json?: string;
  requestId?: string;
}

export interface Answer {
  status: number;
  body: unknown;
}

export type Reply = Accepted<Answer> | Unknown;
export type Send = (call: Call) => Promise<Reply>;

interface Token {
  bearer: string;
  renewAt: number;
}

const tokenReply = z.object({ access_token: z.string(), expires_in: z.number() });

const errorReply = z.object({
  name: z.string(),
  debug_id: z.string().optional(),
  details: z.array(z.object({ issue: z.string().optional() })).optional(),
});

async function exchange(
  url: URL,
  init: { method: Call['method']; headers: Record<string, string>; body?: string },
): Promise<Reply> {
  try {
    const response = await request(url, { ...init, headersTimeout: TIMEOUT_MS, bodyTimeout: TIMEOUT_MS });
    // A gateway in front of PayPal answers in HTML; its status still matters.
    const body: unknown = await response.body.json().catch(() => null);
    return accepted({ status: response.statusCode, body });
  } catch (error) {
    return unknown(`No answer from PayPal: ${String(error)}`);
  }
}

async function requestToken({
  apiUrl,
  clientId,
  clientSecret,
}: Credentials): Promise<Accepted<Token> | Unknown> {
  const reply = await exchange(new URL('/v1/oauth2/token', apiUrl), {
    method: 'POST',
    headers: {
      Authorization: `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}`,
      'Content-Type': 'application/x-www-form-urlencoded',
    },
    body: 'grant_type=client_credentials',
  });
  if (reply.kind === 'unknown') return reply;
  if (reply.value.status === 401) {
    return unknown('PayPal rejects PAYPAL_CLIENT_ID and PAYPAL_CLIENT_SECRET at this PAYPAL_API_URL');
  }
  const token = tokenReply.safeParse(reply.value.body);
  if (!token.success) return unknown(`PayPal gave no access token (HTTP ${reply.value.status})`);
  return accepted({
    bearer: `Bearer ${token.data.access_token}`,
    renewAt: Date.now() + token.data.expires_in * 1000 - RENEW_EARLY_MS,
  });
}

/** Sends calls with one shared access token, which one caller at a time renews. */
export function createTransport(credentials: Credentials): Send {
  let token: Token | null = null;
  let renewal: Promise<Accepted<Token> | Unknown> | null = null;

  async function currentToken(): Promise<Accepted<Token> | Unknown> {
    if (token && Date.now() < token.renewAt) return accepted(token);
    renewal ??= requestToken(credentials).then((result) => {
      token = result.kind === 'ok' ? result.value : null;
      renewal = null;
      return result;
    });
    return renewal;
  }

  async function send(call: Call, mayRepeat: boolean): Promise<Reply> {
    const used = await currentToken();
    if (used.kind === 'unknown') return used;
    const reply = await exchange(new URL(call.path, credentials.apiUrl), {
      method: call.method,
      body: call.json,
      headers: {
        Authorization: used.value.bearer,
        'Content-Type': 'application/json',
        Prefer: 'return=representation',
        ...(call.requestId && { 'PayPal-Request-Id': call.requestId }),
      },
    });
    if (reply.kind === 'unknown' || reply.value.status !== 401 || !mayRepeat) return reply;
    if (token === used.value) token = null;
    return send(call, false);
  }

  return (call) => send(call, true);
}

/** Only a 4xx in PayPal's own error shape is a refusal; whatever else cannot be read is unknown. */
export function judge<Value>(reply: Reply, schema: z.ZodType<Value>): Outcome<Value> {
  if (reply.kind === 'unknown') return reply;
  const { status, body } = reply.value;
  if (status < 300) {
    const value = schema.safeParse(body);
    return value.success
      ? accepted(value.data)
      : unknown(`Unreadable answer from PayPal: ${z.prettifyError(value.error)}`);
  }
  const error = errorReply.safeParse(body).data;
  if (!error) return unknown(`PayPal answered HTTP ${status}`);
  const debugId = error.debug_id ?? null;
  if (status >= 500 || UNDECIDED_STATUSES.has(status)) {
    return unknown(`PayPal answered HTTP ${status} ${error.name} (debug id ${debugId})`);
  }
  // Orders and refunds put a code in the details; Payouts puts prose there and the code in the name.
  const detail = error.details?.[0]?.issue ?? '';
  return { kind: 'refused', status, issue: /^[A-Z0-9_]+$/.test(detail) ? detail : error.name, debugId };
}
