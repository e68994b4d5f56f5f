import { notify } from '../../../notices/notify';
import type { Tx } from '../../../platform/database';
import { defineJob, onJob } from '../../../platform/jobs';
import type { Services } from '../../../platform/services';
import { MESSAGE_NOTICE } from './messages';

/** Long enough for someone who has the chat open to read the message and need no notice. */
const GRACE_SECONDS = 3;
const PREVIEW_LENGTH = 120;

interface Inbox {
  orderId: string;
  recipientId: string;
}

const unreadNoticeJob = defineJob<Inbox>('chat-unread-notice', 'background');

export async function scheduleUnreadNotice(services: Services, tx: Tx, inbox: Inbox): Promise<void> {
  await services.queue.send(tx, unreadNoticeJob, inbox, { delaySeconds: GRACE_SECONDS });
}

/** A notice stands for the oldest unread message, so a run of messages makes one until it is read. */
export const sendUnreadNotice = onJob(unreadNoticeJob, (services, { orderId, recipientId }) =>
  services.db.$transaction(async (tx) => {
    const oldest = await tx.message.findFirst({
      where: { recipientId, readAt: null, orderId },
      orderBy: { position: 'asc' },
      include: { sender: { select: { username: true } }, order: { select: { title: true } } },
    });
    if (!oldest) return;
    const letters = [...oldest.text];
    await notify(services, tx, {
      userId: recipientId,
      kind: MESSAGE_NOTICE,
      topic: 'messages',
      title: `${oldest.sender.username} wrote about “${oldest.order.title}”`,
      body: letters.slice(0, PREVIEW_LENGTH).join('') + (letters.length > PREVIEW_LENGTH ? '…' : ''),
      orderId,
      dedupeKey: `message:${oldest.id}`,
    });
  }),
);
