import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer, type WebSocket } from 'ws';
import { SIGN_IN_ENDED } from '../accounts/sign-ins';
import { BUS_RECONNECTED } from '../platform/bus';
import { ApiError } from '../platform/http/errors';
import type { Services } from '../platform/services';
import { ChatConnection, type Admission } from './connection';
import { admit, BEARER_PROTOCOL, refuseUpgrade } from './handshake';
import { MESSAGE_POSTED, type MessagePosted } from './post-message';

const MAX_FRAME_BYTES = 64 * 1024;
const PING_EVERY_MS = 30_000;

/** Serves /chat/:orderId on the HTTP server, and returns the function that stops it. */
export function attachChat(services: Services, server: Server): () => Promise<void> {
  const rooms = new Map<string, Set<ChatConnection>>();
  const everyone = (): ChatConnection[] => [...rooms.values()].flatMap((room) => [...room]);
  const sockets = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: (offered) => offered.has(BEARER_PROTOCOL) && BEARER_PROTOCOL,
  });

  function join(socket: WebSocket, admission: Admission): void {
    const connection = new ChatConnection(services, socket, admission);
    const room = rooms.get(admission.orderId) ?? new Set();
    rooms.set(admission.orderId, room.add(connection));
    socket.on('close', () => {
      room.delete(connection);
      if (room.size === 0) rooms.delete(admission.orderId);
    });
  }

  async function upgrade(request: IncomingMessage, socket: Duplex, head: Buffer): Promise<void> {
    socket.on('error', () => socket.destroy());
    try {
      const admission = await admit(services, request);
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
      for (const connection of everyone()) {
        const { id, signInId } = connection.admission.student;
        if (id === ended.userId && (ended.signInId ?? signInId) === signInId) connection.signOut();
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
