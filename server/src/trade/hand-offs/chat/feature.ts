import type { Feature } from '../../../platform/feature';
import { route } from '../../../platform/http/route';
import { chatOrder, messagePage, unreadMessages } from './messages';
import { attachChat } from './socket-server';
import { sendUnreadNotice } from './unread-notice';

export const chatFeature: Feature = {
  attach: attachChat,
  jobs: [sendUnreadNotice],
  routes: [
    route('GET /chat/unread', ({ services, student }) => unreadMessages(services, student.id)),
    route('GET /chat/:id/messages', async ({ services, student, params, query }) => {
      await chatOrder(services.db, params.id, student.id);
      return messagePage(services, params.id, query.cursor);
    }),
  ],
};
