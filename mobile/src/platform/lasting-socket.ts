import { SIGNED_OUT_CLOSE_CODE } from '@campus-market/core/chat-rules';
import { api } from './api';
import { apiUrl } from './api-url';
import { openSocket } from './open-socket';
import { currentSession } from './session';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 10_000;
const PING_EVERY_MS = 25_000;

export interface LastingSocket<Outgoing> {
  /** Dropped while the socket is down. */
  send: (frame: Outgoing) => void;
  close: () => void;
}

interface Listeners<Incoming> {
  onFrame: (frame: Incoming) => void;
  onOpen?: () => void;
  onDrop: () => void;
}

/** Keeps a socket open to our server as the signed-in student, until it is closed. */
export function openLastingSocket<Incoming, Outgoing = never>(
  path: string,
  { onFrame, onOpen, onDrop }: Listeners<Incoming>,
): LastingSocket<Outgoing> {
  // After a restart, a campus's phones must not all come back in the same instant.
  const jitter = 1 + Math.random();
  const socket = openSocket(apiUrl(path).replace(/^http/, 'ws'), currentSession()?.token ?? 'none', {
    minReconnectionDelay: FIRST_RETRY_MS * jitter,
    maxReconnectionDelay: LONGEST_RETRY_MS * jitter,
    reconnectionDelayGrowFactor: 2,
    connectionTimeout: 15_000,
    maxEnqueuedMessages: 0,
    shouldReconnectOnClose: ({ code }) => code !== SIGNED_OUT_CLOSE_CODE,
  });
  let heard = true;

  function send(frame: Outgoing | { type: 'ping' }): void {
    if (socket.readyState === socket.OPEN) socket.send(JSON.stringify(frame));
  }

  // A socket whose network has gone can look open for minutes, so silence counts as a drop.
  const pulse = setInterval(() => {
    if (socket.readyState !== socket.OPEN) return;
    if (heard) send({ type: 'ping' });
    else socket.reconnect();
    heard = false;
  }, PING_EVERY_MS);

  socket.onopen = () => {
    heard = true;
    onOpen?.();
  };
  socket.onmessage = ({ data }) => {
    const frame = JSON.parse(data);
    heard = true;
    if (frame.type !== 'pong') onFrame(frame);
  };
  socket.onclose = ({ code }) => {
    if (code !== SIGNED_OUT_CLOSE_CODE) return onDrop();
    // The 401 that this meets signs the student out.
    api('GET /me').catch(() => undefined);
  };

  function close(): void {
    clearInterval(pulse);
    socket.onclose = null;
    socket.close();
  }

  return { send, close };
}
