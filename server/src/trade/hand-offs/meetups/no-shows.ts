import { MEETUP_REMINDER_MINUTES, noShowFrom } from '@campus-market/core/meetups';
import { subMinutes } from 'date-fns';
import { emit } from '../../../notices/emit';
import { ApiError } from '../../../platform/http/errors';
import { unreportedMeetup } from '../../orders/excuses';
import { type OrderRecord, otherSide, readOrder } from '../../orders/order-record';
import { noteTurn } from '../chat/turns';
import { noShowContested, noShowReported } from './events';
import { awaitsMeetup, type Planning } from './planning';

const refusal = (message: string): ApiError => new ApiError(422, 'not_allowed', message);

function changedHandsSince(orders: OrderRecord[], since: Date): boolean {
  return orders
    .flatMap(({ handedOffAt, returnedAt }) => [handedOffAt, returnedAt])
    .some((at) => at && at > since);
}

export async function reportNoShow({
  services,
  tx,
  now,
  order,
  orders,
  role,
  items,
}: Planning): Promise<OrderRecord> {
  const reporterId = order[`${role}Id`];
  const startsAt = awaitsMeetup(order, now) ? unreportedMeetup(order) : null;
  if (!startsAt) {
    if (order.noShow?.reporterId === reporterId) return order;
    throw refusal(
      order.noShow
        ? 'They have said the same of you. You can contest that.'
        : 'A no-show counts only for an agreed meet-up.',
    );
  }
  if (now < noShowFrom(startsAt)) throw refusal('Give them a quarter of an hour past the agreed time.');
  if (changedHandsSince(orders, subMinutes(startsAt, MEETUP_REMINDER_MINUTES)))
    throw refusal('An item changed hands at this meet-up.');

  const absentId = order[`${otherSide(role)}Id`];
  await tx.noShow.create({ data: { chatId: order.chatId, startsAt, reporterId, absentId, createdAt: now } });
  await noteTurn(services, tx, order, role, { asks: true });
  await emit(services, tx, noShowReported(items, role));
  return readOrder(tx, order.id);
}

/** Still possible after the order has ended, since the mark outlives it. */
export async function contestNoShow({
  services,
  tx,
  now,
  order,
  role,
  items,
}: Planning): Promise<OrderRecord> {
  const { chatId, noShow } = order;
  if (noShow?.absentId !== order[`${role}Id`]) throw refusal('Nobody has reported a no-show of you here.');
  if (noShow.contestedAt) return order;
  await tx.noShow.updateMany({
    where: { chatId, absentId: noShow.absentId, contestedAt: null },
    data: { contestedAt: now },
  });
  await noteTurn(services, tx, order, role, { asks: true });
  await emit(services, tx, noShowContested(items, role));
  return readOrder(tx, order.id);
}
