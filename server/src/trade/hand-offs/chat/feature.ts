import type { Feature } from '../../../platform/feature';
import { route } from '../../../platform/http/route';
import { messagePage, seatIn, unreadMessages } from './messages';
import { chatSocket } from './socket-server';

export const chatFeature: Feature = {
  socket: chatSocket,
  routes: [
    route('GET /chat/unread', ({ services, student }) => unreadMessages(services, student.id)),
    route('GET /chat/:id/messages', async ({ services, student, params, query }) => {
      const { order } = await seatIn(services, params.id, student);
      return messagePage(services, order.chatId, query.cursor);
    }),
  ],
};
