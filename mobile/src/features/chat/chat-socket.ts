import type { ClientFrame, ServerFrame } from '@campus-market/core/chat';
import { SIGNED_OUT_CLOSE_CODE } from '@campus-market/core/chat-rules';
import { apiUrl } from '@/platform/api-url';
import { openSocket } from '@/platform/open-socket';
import { queryClient } from '@/platform/query-client';
import { currentSession } from '@/platform/session';
import { ME_KEY } from '@/queries/me';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;
const PING_EVERY_MS = 15_000;

export interface ChatSocket {
  /** Dropped while the socket is down. Every reconnection starts with a `history` frame. */
  send: (frame: ClientFrame) => void;
  close: () => void;
}

interface Listeners {
  onFrame: (frame: ServerFrame) => void;
  onDrop: () => void;
}

/** Keeps a socket open to an order's chat, reconnecting with jittered backoff until it is closed. */
export function openChatSocket(orderId: string, { onFrame, onDrop }: Listeners): ChatSocket {
  let socket: WebSocket;
  let failures = 0;
  let heard = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let pulse: ReturnType<typeof setInterval> | undefined;

  function send(frame: ClientFrame): void {
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame));
  }

  function close(): void {
    clearTimeout(retry);
    clearInterval(pulse);
    socket.onmessage = null;
    socket.onclose = null;
    // Android ignores a close until the socket has opened.
    const closing = socket;
    socket.onopen = () => closing.close();
    socket.close();
  }

  function reconnectLater(): void {
    close();
    onDrop();
    const delay = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
    retry = setTimeout(connect, delay * (0.5 + Math.random() / 2));
  }

  // A socket whose network has gone can look open for minutes, so silence counts as a drop.
  function checkPulse(): void {
    if (!heard) return reconnectLater();
    heard = false;
    send({ type: 'ping' });
  }

  function connect(): void {
    const url = apiUrl(`/chat/${orderId}`).replace(/^http/, 'ws');
    socket = openSocket(url, currentSession()?.token ?? 'none');
    heard = false;
    pulse = setInterval(checkPulse, PING_EVERY_MS);
    socket.onmessage = ({ data }) => {
      const frame = JSON.parse(data) as ServerFrame;
      heard = true;
      // Not on `history`: a server that accepts the socket and then fails must still be backed off from.
      if (frame.type === 'pong') failures = 0;
      onFrame(frame);
    };
    socket.onclose = ({ code }) => {
      if (code !== SIGNED_OUT_CLOSE_CODE) return reconnectLater();
      close();
      // The 401 that this meets signs the student out.
      void queryClient.invalidateQueries({ queryKey: ME_KEY });
    };
  }

  connect();
  return { send, close };
}
