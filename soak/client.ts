import { on } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import type { ServerFrame } from '@campus-market/core/chat';
import { WebSocket } from 'ws';

const RETRY_MS = 200;

export interface Reply<Body> {
  status: number;
  body: Body;
}

export interface Request {
  method?: string;
  token?: string;
  body?: object;
  headers?: Record<string, string>;
  /** The refusals that this step can meet. Any other ends the run. */
  expected?: number[];
}

/** Calls the two servers in turn, and repeats a call until one of them answers it. */
export interface Client {
  call<Body>(path: string, request: Request): Promise<Reply<Body>>;
  /** Sends a chat message, and gives the id under which a server acknowledged it. */
  say(token: string, orderId: string, text: string, clientId: string): Promise<string>;
  tally: { answered: number; repeated: number };
}

/** Asks until there is an answer. The run's time limit is what bounds it. */
export async function until<Answer>(ask: () => Promise<Answer | null>): Promise<Answer> {
  for (;;) {
    const answer = await ask();
    if (answer !== null) return answer;
    await pause(RETRY_MS);
  }
}

async function send<Body>(
  url: string,
  { method, token, body, headers }: Request,
): Promise<Reply<Body> | null> {
  const response = await fetch(url, {
    method: method ?? (body ? 'POST' : 'GET'),
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    body: body instanceof FormData ? body : JSON.stringify(body),
  });
  const text = await response.text();
  const { status } = response;
  return status >= 500 || status === 429 ? null : { status, body: JSON.parse(text || 'null') as Body };
}

async function post(socket: WebSocket, text: string, clientId: string): Promise<string | null> {
  socket.once('open', () => socket.send(JSON.stringify({ type: 'message', text, clientId })));
  for await (const [data] of on(socket, 'message', { close: ['close'] })) {
    const frame = JSON.parse(String(data)) as ServerFrame;
    if (frame.type === 'message' && frame.clientId === clientId) return frame.id;
    if (frame.type === 'error') break;
  }
  return null;
}

export function createClient(urls: string[]): Client {
  const tally = { answered: 0, repeated: 0 };
  let turn = 0;

  function persist<Answer>(attempt: (url: string) => Promise<Answer | null>): Promise<Answer> {
    let at = turn++;
    return until(async () => {
      const answer = await attempt(urls[at++ % urls.length] as string).catch(() => null);
      tally[answer === null ? 'repeated' : 'answered'] += 1;
      return answer;
    });
  }

  return {
    tally,

    async call<Body>(path: string, request: Request) {
      const reply = await persist((url) => send<Body>(url + path, request));
      if (reply.status < 400 || request.expected?.includes(reply.status)) return reply;
      throw new Error(`${path} was refused with ${reply.status}: ${JSON.stringify(reply.body)}`);
    },

    say: (token, orderId, text, clientId) =>
      persist((url) => {
        const socket = new WebSocket(`${url.replace('http', 'ws')}/chat/${orderId}`, ['bearer', token]);
        socket.on('error', () => undefined);
        return post(socket, text, clientId).finally(() => socket.close());
      }),
  };
}
