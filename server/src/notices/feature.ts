import { PAGE_SIZE } from '@campus-market/core/common';
import { type Notice } from '@campus-market/core/notices';
import type { Feature } from '../platform/feature';
import type { Notice as StoredNotice } from '../platform/generated/client';
import { route } from '../platform/http/route';
import { newestFirst, olderThan, toPage } from '../platform/paging';
import { eventsSocket } from './live/events-socket';
import { sendLetters } from './mail/letter';
import { sendPunctualMail, sendWaitingMail } from './mail/waiting-mail';
import { sendQueuedMail } from './mail-job';
import { markNoticesRead } from './mark-read';
import { pruneNotices } from './prune';

function noticeView({
  id,
  kind,
  title,
  body,
  orderId,
  listingId,
  link,
  readAt,
  createdAt,
}: StoredNotice): Notice {
  const dates = { readAt: readAt?.toISOString() ?? null, createdAt: createdAt.toISOString() };
  return { id, kind, title, body, orderId, listingId, link, ...dates };
}

export const noticesFeature: Feature = {
  routes: [
    route('GET /notices', async ({ services: { db }, student, query }) => {
      const where = { userId: student.id, ...olderThan(query.cursor) };
      const [notices, unread] = await Promise.all([
        db.notice.findMany({ where, orderBy: newestFirst, take: PAGE_SIZE + 1 }),
        db.notice.count({ where: { userId: student.id, readAt: null } }),
      ]);
      return { ...toPage(notices, noticeView), unread };
    }),
    route('POST /notices/read', ({ services, student, body }) =>
      markNoticesRead(services, services.db, student.id, body),
    ),
  ],
  socket: eventsSocket,
  jobs: [sendQueuedMail, sendPunctualMail, ...sendLetters],
  sweeps: [
    { name: 'send-waiting-mail', every: 'minute', run: sendWaitingMail },
    { name: 'prune-notices', every: 'hour', run: pruneNotices },
  ],
};
