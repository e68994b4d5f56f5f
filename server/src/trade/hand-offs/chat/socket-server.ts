import { id } from '@campus-market/core/common';
import { BUS_RECONNECTED } from '../../../platform/bus';
import { notFound } from '../../../platform/http/errors';
import type { Services } from '../../../platform/services';
import { Groups } from '../../../platform/sockets/groups';
import type { SocketEndpoint } from '../../../platform/sockets/serve-sockets';
import { ChatConnection } from './connection';
import { chatOrder } from './messages';
import { MESSAGE_POSTED, type MessagePosted } from './post-message';

export function chatSocket(services: Services): SocketEndpoint {
  const rooms = new Groups<ChatConnection>();
  const subscriptions = [
    services.bus.subscribe<MessagePosted>(MESSAGE_POSTED, ({ orderId, message }) => {
      for (const connection of rooms.of(orderId)) connection.deliver(message);
    }),
    services.bus.subscribe(BUS_RECONNECTED, () => {
      for (const connection of rooms.everyone()) connection.catchUp();
    }),
  ];

  return {
    path: /^\/chat\/([^/]+)$/,
    async admit(student, [param]) {
      const orderId = id.safeParse(param).data?.toLowerCase();
      if (!orderId) throw notFound('order');
      await chatOrder(services.db, orderId, student.id);
      return (peer) => {
        const connection = new ChatConnection(services, peer, orderId);
        rooms.add(orderId, connection);
        peer.socket.on('close', () => rooms.remove(orderId, connection));
      };
    },
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await Promise.all(rooms.everyone().map((connection) => connection.settled()));
    },
  };
}
