import { id } from '@campus-market/core/common';
import { BUS_RECONNECTED } from '../../../platform/bus';
import { notFound } from '../../../platform/http/errors';
import type { Services } from '../../../platform/services';
import { Groups } from '../../../platform/sockets/groups';
import type { SocketEndpoint } from '../../../platform/sockets/serve-sockets';
import { ChatConnection } from './connection';
import { seatIn } from './messages';
import { MESSAGE_POSTED, type MessagePosted } from './post-message';

export function chatSocket(services: Services): SocketEndpoint {
  const rooms = new Groups<ChatConnection>();
  const subscriptions = [
    services.bus.subscribe<MessagePosted>(MESSAGE_POSTED, ({ chatId, message }) => {
      for (const connection of rooms.of(chatId)) connection.deliver(message);
    }),
    services.bus.subscribe(BUS_RECONNECTED, () => {
      for (const connection of rooms.everyone()) connection.catchUp();
    }),
  ];

  return {
    path: /^\/chat\/([^/]+)(\/return)?$/,
    async admit(student, [param, forReturn]) {
      const orderId = id.safeParse(param).data?.toLowerCase();
      if (!orderId) throw notFound('order');
      const { chatId } = (await seatIn(services, orderId, student)).order;
      return (peer) => {
        const connection = new ChatConnection(services, peer, chatId, forReturn ? 'return' : 'handoff');
        rooms.add(chatId, connection);
        peer.socket.on('close', () => rooms.remove(chatId, connection));
      };
    },
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await Promise.all(rooms.everyone().map((connection) => connection.settled()));
    },
  };
}
