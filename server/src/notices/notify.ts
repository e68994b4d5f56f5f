import { v7 as uuid } from 'uuid';
import type { Tx } from '../platform/database';
import type { Services } from '../platform/services';
import { queueMail } from './mail-job';

const COLUMN_OF_TOPIC = { orders: 'notify_orders', messages: 'notify_messages', alerts: 'notify_alerts' };

/** Gives no row for a repeat, or for a deleted account. */
const storeNotice = (setting: string): string => `
  WITH stored AS (
    INSERT INTO notices (id, user_id, kind, title, body, order_id, listing_id, dedupe_key, created_at, read_at)
    SELECT $1, id, $3, $4, $5, $6, $7, $8, $9, CASE WHEN NOT ${setting} THEN $9::timestamptz END
    FROM users WHERE id = $2 AND NOT deleted
    ON CONFLICT DO NOTHING RETURNING user_id
  )
  SELECT email, notify_by_email AS "wantsMail" FROM stored, users WHERE id = $2`;

export interface NewNotice {
  userId: string;
  kind: string;
  /** Picks the notification setting that can silence it. */
  topic: keyof typeof COLUMN_OF_TOPIC;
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
  const [told] = await tx.$queryRawUnsafe<{ email: string; wantsMail: boolean }[]>(
    storeNotice(COLUMN_OF_TOPIC[topic]),
    uuid(),
    notice.userId,
    notice.kind,
    notice.title,
    notice.body,
    notice.orderId ?? null,
    notice.listingId ?? null,
    notice.dedupeKey ?? null,
    services.clock.now().toISOString(),
  );
  if (!mail || !told?.wantsMail) return;

  const link = `${services.settings.publicUrl}/app/${screenOf(notice)}`;
  await queueMail(services, tx, { to: told.email, subject: notice.title, text: `${notice.body}\n\n${link}` });
}
