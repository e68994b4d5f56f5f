import { addHours, addMinutes, max } from 'date-fns';
import { lockNames, type Tx } from '../../platform/database';
import { defineJob, onJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { type Sql, sql } from '../../platform/sql';
import type { Delivery } from '../event';
import { type Letter, queueLetter } from './letter';

export const DIGEST_THREAD = 'digest';

const UNREAD_SECONDS = 60;
const MINUTES_BETWEEN_MAILS = 15;
const DIGESTS_A_DAY = 3;
const THREADS_AT_ONCE = 200;

/** A student's unread notices in one thread, oldest first, and the thread's mails of the last day, latest first. */
interface Waiting {
  userId: string;
  thread: string;
  email: string | null;
  notices: { id: string; subject: string; lines: string[]; link: string | null }[];
  mailedAt: string[] | null;
}

const waitingMailJob = defineJob<object>('send-waiting-mail', 'background');

export function mailDelaySeconds({ mail, urgent }: Delivery): number | null {
  if (mail === 'now' || mail === 'never') return null;
  return urgent ? 0 : UNREAD_SECONDS;
}

/** The job makes the mail punctual. What it leaves, the sweep sends. */
export function scheduleWaitingMail(services: Services, tx: Tx, seconds: number): Promise<void> {
  // The queue counts from the start of the transaction, which is a little before the notice's time.
  return services.queue.send(tx, waitingMailJob, {}, { delaySeconds: seconds && seconds + 1 });
}

const dueThreads = (now: string): Sql => sql`
  WITH due AS (
    SELECT user_id, thread FROM notices WHERE mail_due_at <= ${now}::timestamptz
    GROUP BY user_id, thread ORDER BY thread = ${DIGEST_THREAD} LIMIT ${THREADS_AT_ONCE}
  ), waiting AS (
    SELECT n.* FROM notices n JOIN due USING (user_id, thread) WHERE n.mail_due_at IS NOT NULL
    FOR UPDATE OF n SKIP LOCKED
  )
  SELECT w.user_id AS "userId", w.thread,
         (SELECT email FROM users WHERE id = w.user_id AND notify_by_email AND NOT deleted
            AND (notify_alerts OR w.thread <> ${DIGEST_THREAD})) AS email,
         json_agg(json_build_object('id', w.id, 'subject', w.mail_subject, 'lines', w.earlier_lines || w.body,
                                    'link', w.link) ORDER BY w.created_at, w.id) AS notices,
         (SELECT json_agg(DISTINCT mailed_at ORDER BY mailed_at DESC) FROM notices
          WHERE user_id = w.user_id AND thread = w.thread
            AND mailed_at > ${now}::timestamptz - interval '24 hours') AS "mailedAt"
  FROM waiting w GROUP BY w.user_id, w.thread`;

function nextTurn({ thread, mailedAt }: Waiting, now: Date): Date {
  const last = mailedAt?.[0];
  const oldestCounted = thread === DIGEST_THREAD ? mailedAt?.[DIGESTS_A_DAY - 1] : undefined;
  return max([
    last ? addMinutes(last, MINUTES_BETWEEN_MAILS) : now,
    oldestCounted ? addHours(oldestCounted, 24) : now,
  ]);
}

function wordingOf({ thread, notices }: Waiting): Omit<Letter, 'to' | 'userId'> {
  const { subject = '', link } = notices.at(-1) ?? {};
  const lines = notices.flatMap((notice) => notice.lines);
  if (thread !== DIGEST_THREAD) return { topic: 'messages', subject, lines, link: link ?? undefined };
  if (notices.length === 1) return { topic: 'alerts', subject, lines, link: link ?? undefined };
  return { topic: 'alerts', subject: `${subject}, and ${notices.length - 1} more`, lines: lines.slice(-20) };
}

/** Gives how many threads it dealt with. */
async function sendSome(services: Services, tx: Tx): Promise<number> {
  // One sender at a time, or two could each mail a part of the same thread.
  await lockNames(tx, 'waiting mail');
  const now = services.clock.now();
  const threads = await services.rows<Waiting>(dueThreads(now.toISOString()), tx);
  const outcomes: { id: string; dueAt: Date | null; mailedAt: Date | null }[] = [];
  for (const waiting of threads) {
    const { userId, email } = waiting;
    const turn = nextTurn(waiting, now);
    const sends = email !== null && turn <= now;
    if (sends) await queueLetter(services, tx, { to: email, userId, ...wordingOf(waiting) });
    const outcome = { dueAt: email && !sends ? turn : null, mailedAt: sends ? now : null };
    outcomes.push(...waiting.notices.map(({ id }) => ({ id, ...outcome })));
  }
  if (threads.length === 0) return 0;
  await services.rows(
    sql`UPDATE notices n SET mail_due_at = o."dueAt", mailed_at = coalesce(o."mailedAt", n.mailed_at)
        FROM json_to_recordset(${JSON.stringify(outcomes)}::json)
          AS o (id uuid, "dueAt" timestamptz, "mailedAt" timestamptz)
        WHERE n.id = o.id`,
    tx,
  );
  return threads.length;
}

/** Mails the notices that have lain unread long enough, as far as each thread's pace allows. */
export async function sendWaitingMail(services: Services): Promise<void> {
  const due = { where: { mailDueAt: { lte: services.clock.now() } }, select: { id: true } };
  if (!(await services.db.notice.findFirst(due))) return;
  while ((await services.db.$transaction((tx) => sendSome(services, tx))) === THREADS_AT_ONCE);
}

export const sendPunctualMail = onJob(waitingMailJob, sendWaitingMail);
