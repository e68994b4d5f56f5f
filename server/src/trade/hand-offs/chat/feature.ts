import { messagePageSchema, unreadMessagesSchema } from '@campus-market/core/chat';
import { cursorQuery, idParams } from '@campus-market/core/common';
import type { Feature } from '../../../platform/feature';
import { route } from '../../../platform/http/route';
import { chatOrder, messagePage, unreadMessages } from './messages';
import { attachChat } from './socket-server';
import { sendUnreadNotice } from './unread-notice';

export const chatFeature: Feature = {
  attach: attachChat,
  jobs: [sendUnreadNotice],
  routes: [
    route({
      method: 'get',
      path: '/chat/unread',
      summary: 'Unread messages, in all and for each order',
      reply: unreadMessagesSchema,
      handle: ({ services, student }) => unreadMessages(services, student.id),
    }),
    route({
      method: 'get',
      path: '/chat/:id/messages',
      summary: "An order's messages in reading order; the cursor leads to earlier ones",
      params: idParams,
      query: cursorQuery,
      reply: messagePageSchema,
      handle: async ({ services, student, params, query }) => {
        await chatOrder(services.db, params.id, student.id);
        return messagePage(services, params.id, query.cursor);
      },
    }),
  ],
};
