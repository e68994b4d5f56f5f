import type { Tx } from '../platform/database';
import type { Services } from '../platform/services';
import { queueMail } from './mail-job';

const settingOfTopic = {
  orders: 'notifyOrders',
  messages: 'notifyMessages',
  alerts: 'notifyAlerts',
} as const;

export interface NewNotice {
  userId: string;
  kind: string;
  /** Picks the notification setting that can silence it. */
  topic: keyof typeof settingOfTopic;
  title: string;
  body: string;
  orderId?: string;
  listingId?: string;
  /** A second notice to the same person with this key is dropped. */
  dedupeKey?: string;
  /** Mail it too: nothing else reaches a closed app. */
  mail?: boolean;
}

function screenOf({ orderId, listingId }: Pick<NewNotice, 'orderId' | 'listingId'>): string {
  if (orderId) return `order/${orderId}`;
  return listingId ? `listing/${listingId}` : 'inbox';
}

/** A silenced topic still reaches the inbox, already read, so that it makes no badge or push and nothing is lost. */
export async function notify(
  services: Services,
  tx: Tx,
  { topic, mail, ...notice }: NewNotice,
): Promise<void> {
  const user = await tx.user.findUniqueOrThrow({ where: { id: notice.userId } });
  if (user.deleted) return;

  const now = services.clock.now();
  const { count } = await tx.notice.createMany({
    data: { ...notice, createdAt: now, readAt: user[settingOfTopic[topic]] ? null : now },
    skipDuplicates: true,
  });
  if (count === 0 || !mail || !user.notifyByEmail) return;
  const link = `${services.settings.publicUrl}/app/${screenOf(notice)}`;
  await queueMail(services, tx, { to: user.email, subject: notice.title, text: `${notice.body}\n\n${link}` });
}
