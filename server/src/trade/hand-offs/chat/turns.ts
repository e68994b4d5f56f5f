import { meetupState } from '@campus-market/core/meetups';
import type { OrderRole } from '@campus-market/core/orders-table';
import { differenceInSeconds } from 'date-fns';
import { resumeListingsOf } from '../../../catalog/listings/pausing';
import { emit } from '../../../notices/emit';
import type { Tx } from '../../../platform/database';
import type { Services } from '../../../platform/services';
import { raw, type Sql, sql } from '../../../platform/sql';
import { turnOf } from '../../orders/excuses';
import { orderEvent } from '../../orders/order-event';
import { type OrderRecord, otherSide } from '../../orders/order-record';

interface Turn {
  /** Whether the other side now owes an answer. By default they do, unless a meet-up stands agreed. */
  asks?: boolean;
  /** An insert that takes `last_position` from `chat`, and so runs under its lock, in the same statement. */
  message?: Sql;
}

export async function endSilence(
  services: Services,
  tx: Tx,
  { chatId, sellerId }: OrderRecord,
): Promise<void> {
  await tx.chat.update({ where: { id: chatId }, data: { pausedAt: null } });
  await resumeListingsOf(services, tx, sellerId, 'silent');
}

function isSettled({ meetup }: OrderRecord, now: Date): boolean {
  return meetup !== null && meetupState(meetup.startsAt, meetup.agreed, now) === 'agreed';
}

/** Records that one side has spoken. Speaking again does not restart the other's clock. Gives the message's rows. */
export async function noteTurn<Row>(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  role: OrderRole,
  turn: Turn = {},
): Promise<Row[]> {
  const now = services.clock.now();
  const { asks = !isSettled(order, now), message } = turn;
  const { waitingOn, askedAt } = turnOf(order);
  const next = asks ? otherSide(role) : null;
  const since = waitingOn === next ? askedAt : now;
  const answers = waitingOn === role;
  const replySeconds =
    answers && !order.handedOffAt && !order.cancelledAt
      ? Math.max(1, differenceInSeconds(now, askedAt))
      : null;
  const reply = raw(`${role}_reply_seconds`);
  const rows = await services.rows<Row>(
    sql`WITH chat AS (
          INSERT INTO chats AS was (id, last_position, waiting_on, asked_at, ${reply})
          VALUES (${order.chatId}::uuid, ${message ? 1 : 0}::int, ${next}::order_actor,
                  ${since.toISOString()}::timestamptz, ${replySeconds}::int)
          ON CONFLICT (id) DO UPDATE SET
            last_position = was.last_position + excluded.last_position,
            waiting_on = excluded.waiting_on,
            asked_at = CASE WHEN was.waiting_on = excluded.waiting_on THEN was.asked_at ELSE excluded.asked_at END,
            nudges = CASE WHEN was.waiting_on = excluded.waiting_on THEN was.nudges ELSE 0 END,
            ${reply} = coalesce(was.${reply}, excluded.${reply})
          RETURNING last_position
        ) ${message ?? sql`SELECT last_position FROM chat`}`,
    tx,
  );
  if (role === 'seller' && order.chat?.pausedAt) await endSilence(services, tx, order);
  if (answers && order.chat?.nudges) await emit(services, tx, orderEvent(order));
  return rows;
}
