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

interface Turn {
  /** Whether the other side now owes an answer. By default they do, unless a meet-up stands agreed. */
  asks?: boolean;
  /** For a message, which takes the next position: whether it is still to be stored. */
  isNewMessage?: Sql;
}

/** Records that one side has spoken, and returns `last_position`. Speaking again does not restart the other's clock. */
export function turnTaken(order: OrderRecord, role: OrderRole, now: Date, turn: Turn): Sql {
  const { asks = !isSettled(order, now), isNewMessage } = turn;
  const { waitingOn, askedAt } = turnOf(order);
  const next = asks ? otherSide(role) : null;
  const since = waitingOn === next ? askedAt : now;
  const replySeconds =
    waitingOn === role && !order.handedOffAt && !order.cancelledAt
      ? Math.max(1, differenceInSeconds(now, askedAt))
      : null;
  const reply = raw(`${role}_reply_seconds`);
  return sql`
    INSERT INTO chats AS was (id, last_position, waiting_on, asked_at, ${reply})
    SELECT ${order.chatId}::uuid, ${isNewMessage ? 1 : 0}::int, ${next}::order_actor,
           ${since.toISOString()}::timestamptz, ${replySeconds}::int
    WHERE ${isNewMessage ?? sql`true`}
    ON CONFLICT (id) DO UPDATE SET
      last_position = was.last_position + excluded.last_position,
      waiting_on = excluded.waiting_on,
      asked_at = CASE WHEN was.waiting_on = excluded.waiting_on THEN was.asked_at ELSE excluded.asked_at END,
      nudges = CASE WHEN was.waiting_on = excluded.waiting_on THEN was.nudges ELSE 0 END,
      ${reply} = coalesce(was.${reply}, excluded.${reply})
    RETURNING last_position`;
}

const endsPause = ({ chat }: OrderRecord, role: OrderRole): boolean => role === 'seller' && !!chat?.pausedAt;

const answersNudge = ({ chat }: OrderRecord, role: OrderRole): boolean =>
  chat?.waitingOn === role && chat.nudges > 0;

export const wasSilent = (order: OrderRecord, role: OrderRole): boolean =>
  endsPause(order, role) || answersNudge(order, role);

/** Undoes what a side's silence had brought about. */
export async function breakSilence(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  role: OrderRole,
): Promise<void> {
  if (endsPause(order, role)) await endSilence(services, tx, order);
  if (answersNudge(order, role)) await emit(services, tx, orderEvent(order));
}

/** For a turn that is no message, such as a time proposed. */
export async function noteTurn(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  role: OrderRole,
  turn: { asks: boolean },
): Promise<void> {
  await services.rows(turnTaken(order, role, services.clock.now(), turn), tx);
  await breakSilence(services, tx, order, role);
}
