import { v7 as uuid } from 'uuid';
import { rowsFrom, type Tx } from '../platform/database';
import type { Services } from '../platform/services';
import { type Sql, sql } from '../platform/sql';
import type { MarketEvent, NewNotice, Topic } from './event';
import { signal } from './live/signals';
import { queueLetter } from './mail/letter';
import { DIGEST_THREAD, mailDelaySeconds, scheduleWaitingMail } from './mail/waiting-mail';

export type EmittedNotice = NewNotice & Pick<MarketEvent, 'orderId' | 'listingId'>;

interface NoticeRow extends Pick<EmittedNotice, 'to' | 'kind' | 'title' | 'body' | 'orderId' | 'listingId'> {
  id: string;
  topic: Topic;
  link?: string;
  thread?: string;
  dedupeKey?: string;
  subject: string;
  mailsNow: boolean;
  mailDelay: number | null;
}

interface Stored {
  id: string;
  /** Null for a student who takes no mail. */
  email: string | null;
  startsWaiting: boolean;
}

/** Of a long run, the mail quotes this many: the latest. */
const MAILED_LINES = 8;

function screenOf({ orderId, listingId }: EmittedNotice): string | undefined {
  if (orderId) return `/order/${orderId}`;
  return listingId && `/listing/${listingId}`;
}

function rowOf(notice: EmittedNotice): NoticeRow {
  const { kind, title, item, mail, thread } = notice;
  return {
    ...notice,
    id: uuid(),
    // PostgreSQL's JSON refuses half of a surrogate pair.
    body: Buffer.from(notice.body).toString(),
    link: notice.link ?? screenOf(notice),
    thread: mail === 'digest' ? DIGEST_THREAD : thread,
    dedupeKey: thread ? `${kind}:${thread}` : notice.dedupeKey,
    subject: !item || title.includes(item) ? title : `${title}: ${item}`,
    mailsNow: mail === 'now',
    mailDelay: mailDelaySeconds(notice),
  };
}

/** Stores nothing for a repeat, for a deleted account, or if `change` changed nothing. */
const insertion = (rows: NoticeRow[], now: Date, change: Sql): Sql => sql`
  WITH ${change}, sent AS (
    SELECT n.*, u.email, u.notify_by_email OR n.topic = 'account' AS mailable, clock.now,
           clock.now + n."mailDelay" * interval '1 second' AS mail_at,
           CASE n.topic WHEN 'orders' THEN u.notify_orders WHEN 'messages' THEN u.notify_messages
                        WHEN 'alerts' THEN u.notify_alerts ELSE true END AS heard
    FROM json_to_recordset(${JSON.stringify(rows)}::json) AS n (
           id uuid, "to" uuid, kind text, topic text, title text, body text, "orderId" uuid, "listingId" uuid,
           link text, thread text, "dedupeKey" text, subject text, "mailDelay" int),
         LATERAL (SELECT * FROM users WHERE id = n."to" AND NOT deleted LIMIT 1) u,
         (SELECT ${now.toISOString()}::timestamptz AS now) clock
    WHERE EXISTS (SELECT FROM changed)
  ), stored AS (
    INSERT INTO notices AS old (id, user_id, kind, title, body, order_id, listing_id, link, thread, dedupe_key,
                                created_at, read_at, mail_due_at, mail_subject)
    SELECT id, "to", kind, title, body, "orderId", "listingId", link, thread, "dedupeKey",
           now, CASE WHEN NOT heard THEN now END, CASE WHEN heard AND mailable THEN mail_at END,
           CASE WHEN mail_at IS NOT NULL THEN subject END
    FROM sent ORDER BY "to", id
    ON CONFLICT (user_id, dedupe_key) DO UPDATE SET
      (id, title, body, order_id, link, created_at, read_at, mail_subject) =
        (excluded.id, excluded.title, excluded.body, excluded.order_id, excluded.link, excluded.created_at,
         excluded.read_at, excluded.mail_subject),
      mail_due_at = least(old.mail_due_at, excluded.mail_due_at),
      earlier_lines = CASE WHEN old.mail_due_at IS NULL THEN '{}' ELSE
        old.earlier_lines[cardinality(old.earlier_lines) - ${MAILED_LINES - 3}::int:] || old.body END
    WHERE excluded.thread <> ${DIGEST_THREAD}
    RETURNING id, mail_due_at
  )
  SELECT (SELECT to_json(changed) FROM changed) AS changed, json_agg(json_build_object(
    'id', id, 'email', CASE WHEN mailable THEN email END, 'startsWaiting', (mail_due_at = mail_at) IS TRUE)) AS notices
  FROM stored JOIN sent USING (id)`;

/** A silenced topic still reaches the inbox, already read, so that it makes no badge and nothing is lost. */
export async function storeNotices<Changed>(
  services: Services,
  tx: Tx,
  notices: EmittedNotice[],
  change = sql`changed AS (SELECT)`,
): Promise<Changed | null> {
  // One statement cannot write the same row twice.
  const distinct = new Map(notices.map(rowOf).map((row) => [`${row.to}:${row.dedupeKey ?? row.id}`, row]));
  const rows = [...distinct.values()];
  const [outcome] = await rowsFrom<{ changed: Changed | null; notices: Stored[] | null }>(
    tx,
    insertion(rows, services.clock.now(), change),
  );
  const stored = new Map(outcome?.notices?.map((result) => [result.id, result]));

  const told = new Set<string>();
  const delays = new Set<number>();
  for (const { id, to, topic, subject, body, link, thread, mailsNow, mailDelay } of rows) {
    const result = stored.get(id);
    if (!result) continue;
    told.add(to);
    if (mailsNow && result.email) {
      await queueLetter(services, tx, { to: result.email, userId: to, topic, subject, lines: [body], link });
    }
    if (result.startsWaiting && thread !== DIGEST_THREAD) delays.add(mailDelay ?? 0);
  }
  for (const delay of delays) await scheduleWaitingMail(services, tx, delay);
  await signal(services, tx, { frame: { type: 'notice' }, students: [...told] });
  return outcome?.changed ?? null;
}
