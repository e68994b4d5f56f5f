import type { Feature } from '../../../platform/feature';
import { route } from '../../../platform/http/route';
import { chatOrder, messagePage, unreadMessages } from './messages';
import { chatSocket } from './socket-server';

export const chatFeature: Feature = {
  socket: chatSocket,
  routes: [
    route('GET /chat/unread', ({ services, student }) => unreadMessages(services, student.id)),
    route('GET /chat/:id/messages', async ({ services, student, params, query }) => {
      await chatOrder(services.db, params.id, student.id);
      return messagePage(services, params.id, query.cursor);
    }),
  ],
};
