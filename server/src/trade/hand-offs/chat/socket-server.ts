import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer, type WebSocket } from 'ws';
import { SIGN_IN_ENDED } from '../../../access/sign-ins';
import { BUS_RECONNECTED } from '../../../platform/bus';
import { ApiError } from '../../../platform/http/errors';
import type { Services } from '../../../platform/services';
import { ChatConnection, type Admission } from './connection';
import { admit, BEARER_PROTOCOL, refuseUpgrade } from './handshake';
import { MESSAGE_POSTED, type MessagePosted } from './post-message';

const MAX_FRAME_BYTES = 64 * 1024;
const SOCKETS_PER_ACCOUNT = 100;
const PING_EVERY_MS = 30_000;

/** Serves /chat/:orderId on the HTTP server, and returns the function that stops it. */
export function attachChat(services: Services, server: Server): () => Promise<void> {
  const rooms = new Map<string, Set<ChatConnection>>();
  const accounts = new Map<string, Set<ChatConnection>>();
  const everyone = (): ChatConnection[] => [...rooms.values()].flatMap((room) => [...room]);
  const sockets = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: (offered) => offered.has(BEARER_PROTOCOL) && BEARER_PROTOCOL,
  });

  function join(socket: WebSocket, admission: Admission): void {
    const connection = new ChatConnection(services, socket, admission);
    for (const [groups, key] of [
      [rooms, admission.orderId],
      [accounts, admission.student.id],
    ] as const) {
      const group = groups.get(key) ?? new Set();
      groups.set(key, group.add(connection));
      socket.on('close', () => {
        group.delete(connection);
        if (group.size === 0) groups.delete(key);
      });
    }
  }

  async function upgrade(request: IncomingMessage, socket: Duplex, head: Buffer): Promise<void> {
    socket.on('error', () => socket.destroy());
    try {
      const admission = await admit(services, request);
      if ((accounts.get(admission.student.id)?.size ?? 0) >= SOCKETS_PER_ACCOUNT) {
        throw new ApiError(
          429,
          'rate_limited',
          `An account can have ${SOCKETS_PER_ACCOUNT} chats open at once.`,
        );
      }
      sockets.handleUpgrade(request, socket, head, (opened) => join(opened, admission));
    } catch (error) {
      if (error instanceof ApiError) return refuseUpgrade(socket, error);
      services.log.error({ err: error }, 'chat handshake failed');
      socket.destroy();
    }
  }

  const subscriptions = [
    services.bus.subscribe<MessagePosted>(MESSAGE_POSTED, ({ orderId, message }) => {
      rooms.get(orderId)?.forEach((connection) => connection.deliver(message));
    }),
    services.bus.subscribe<{ userId: string; signInId?: string }>(SIGN_IN_ENDED, (ended) => {
      for (const connection of accounts.get(ended.userId) ?? []) {
        const { signInId } = connection.admission.student;
        if ((ended.signInId ?? signInId) === signInId) connection.signOut();
      }
    }),
    services.bus.subscribe(BUS_RECONNECTED, () => {
      for (const connection of everyone()) connection.catchUp();
    }),
  ];
  const pulse = setInterval(() => {
    for (const connection of everyone()) connection.checkPulse();
  }, PING_EVERY_MS);
  server.on('upgrade', upgrade);

  return async () => {
    clearInterval(pulse);
    for (const unsubscribe of subscriptions) unsubscribe();
    sockets.close();
    await Promise.all(everyone().map((connection) => connection.stop()));
  };
}
