import { on, once } from 'node:events';
import type { ServerFrame } from '@campus-market/core/chat';
import { WebSocket } from 'ws';

export interface TestChat {
  socket: WebSocket;
  history: Extract<ServerFrame, { type: 'history' }>;
  next(): Promise<ServerFrame>;
  /** Sends a frame, or any text, and gives the next frame that arrives. */
  ask(frame: object | string): Promise<ServerFrame>;
  say(text: string, clientId?: string): Promise<ServerFrame>;
  /** Resolves to the close code. */
  closed: Promise<number>;
}

/** Opens a chat as a client would, and rejects with the status if the server refuses it. */
export async function joinChat(
  serverUrl: string,
  { token }: { token: string },
  orderId: string,
  via: 'header' | 'subprotocol' = 'header',
): Promise<TestChat> {
  const url = `${serverUrl.replace(/^http/, 'ws')}/chat/${orderId}`;
  const socket =
    via === 'header'
      ? new WebSocket(url, { headers: { authorization: `Bearer ${token}` } })
      : new WebSocket(url, ['bearer', token]);
  const frames = on(socket, 'message');
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  const next = async (): Promise<ServerFrame> => JSON.parse(String((await frames.next()).value[0]));
  function ask(frame: object | string): Promise<ServerFrame> {
    socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));
    return next();
  }
  const history = await next();
  if (history.type !== 'history') throw new Error(`The first frame was ${history.type}, not history`);
  return {
    socket,
    history,
    next,
    ask,
    closed,
    say: (text, clientId) => ask({ type: 'message', text, clientId }),
  };
}
