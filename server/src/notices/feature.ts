import { PAGE_SIZE, cursorQuery } from '@campus-market/core/common';
import {
  type Notice,
  type NoticePage,
  noticePageSchema,
  readNoticesSchema,
} from '@campus-market/core/notices';
import type { Feature } from '../platform/feature';
import type { Notice as StoredNotice } from '../platform/generated/client';
import { route } from '../platform/http/route';
import { newestFirst, olderThan, toPage } from '../platform/paging';
import { sendQueuedMail } from './mail-job';

function noticeView({ id, kind, title, body, orderId, listingId, readAt, createdAt }: StoredNotice): Notice {
  const dates = { readAt: readAt?.toISOString() ?? null, createdAt: createdAt.toISOString() };
  return { id, kind, title, body, orderId, listingId, ...dates };
}

export const noticesFeature: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/notices',
      summary: 'My inbox, newest first',
      query: cursorQuery,
      reply: noticePageSchema,
      async handle({ services: { db }, student, query }): Promise<NoticePage> {
        const where = { userId: student.id, ...olderThan(query.cursor) };
        const [notices, unread] = await Promise.all([
          db.notice.findMany({ where, orderBy: newestFirst, take: PAGE_SIZE + 1 }),
          db.notice.count({ where: { userId: student.id, readAt: null } }),
        ]);
        return { ...toPage(notices, noticeView), unread };
      },
    }),
    route({
      method: 'post',
      path: '/notices/read',
      summary: 'Mark these notices, or all of mine, as read',
      body: readNoticesSchema,
      async handle({ services, student, body }) {
        await services.db.notice.updateMany({
          where: { userId: student.id, readAt: null, id: body.ids && { in: body.ids } },
          data: { readAt: services.clock.now() },
        });
      },
    }),
  ],
  jobs: [sendQueuedMail],
};
