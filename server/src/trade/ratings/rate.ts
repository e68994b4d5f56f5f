import { RATING_DAYS, RATING_TAGS, type RatingTag, tagsFor } from '@campus-market/core/rating-tags';
import type { HandOffRatings, Rating } from '@campus-market/core/students';
import { emit } from '../../notices/emit';
import { lockNames, type Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import type { Order, Rating as StoredRating } from '../../platform/generated/client';
import { ApiError, invalidField, notFound } from '../../platform/http/errors';
import type { Student } from '../../platform/http/route';
import type { Services } from '../../platform/services';
import { partyTo, roleIn } from '../orders/order-record';
import { bothRated, ratedFirst } from './events';

async function ownOrder(db: Tx, id: string, userId: string): Promise<Order> {
  const order = await db.order.findFirst({ where: { id, ...partyTo(userId) } });
  if (!order) throw notFound('order');
  return order;
}

/** Null before anything has been handed over. */
async function closingTime(db: Tx, { chatId }: Order): Promise<Date | null> {
  const { _min: first } = await db.order.aggregate({ where: { chatId }, _min: { handedOffAt: true } });
  return first.handedOffAt && daysAfter(first.handedOffAt, RATING_DAYS);
}

const ratingView = (stored: StoredRating | undefined): Rating | null =>
  stored ? { thumb: stored.thumb, tags: stored.tags as RatingTag[] } : null;

export async function readRatings(
  { db, clock }: Services,
  userId: string,
  orderId: string,
): Promise<HandOffRatings> {
  const order = await ownOrder(db, orderId, userId);
  const closesAt = await closingTime(db, order);
  const ratings = await db.rating.findMany({ where: { chatId: order.chatId } });
  const now = clock.now();
  return {
    open: closesAt !== null && now < closesAt,
    mine: ratingView(ratings.find(({ raterId }) => raterId === userId)),
    theirs: ratingView(ratings.find(({ ratedId, publicAt }) => ratedId === userId && publicAt <= now)),
  };
}

/** A thumb is final, so that nobody can answer the other's in kind. Sent again, it replaces the tags. */
export function rate(
  services: Services,
  rater: Student,
  orderId: string,
  { thumb, tags: chosen }: Rating,
): Promise<void> {
  const raterId = rater.id;
  return services.db.$transaction(async (tx) => {
    const order = await ownOrder(tx, orderId, raterId);
    const fitting = tagsFor(roleIn(order, raterId), thumb);
    const misfit = chosen.find((tag) => !fitting.includes(tag));
    if (misfit) throw invalidField('tags', `“${RATING_TAGS[misfit].label}” does not go with this rating.`);
    const tags = fitting.filter((tag) => chosen.includes(tag));

    const { chatId } = order;
    // Two who rate at once would each take theirs for the first, and both would stay hidden.
    await lockNames(tx, `rating ${chatId}`);
    const now = services.clock.now();
    const closesAt = await closingTime(tx, order);
    if (!closesAt) throw new ApiError(422, 'not_allowed', 'You can rate once the item has been handed over.');
    if (closesAt <= now)
      throw new ApiError(422, 'not_allowed', `A hand-off can be rated for ${RATING_DAYS} days.`);

    const ratings = await tx.rating.findMany({ where: { chatId } });
    const mine = ratings.find((rating) => rating.raterId === raterId);
    const ratedId = raterId === order.buyerId ? order.sellerId : order.buyerId;
    if (!mine) {
      await tx.rating.create({
        data: { chatId, raterId, ratedId, thumb, tags, publicAt: closesAt, createdAt: now },
      });
      if (ratings.length > 0) await tx.rating.updateMany({ where: { chatId }, data: { publicAt: now } });
      await emit(services, tx, ratings.length > 0 ? bothRated(order) : ratedFirst(order, rater, ratedId));
    } else if (mine.thumb === thumb) {
      await tx.rating.updateMany({ where: { chatId, raterId }, data: { tags } });
    } else {
      throw new ApiError(
        422,
        'already_rated',
        `You have already given this hand-off a thumbs ${mine.thumb}.`,
      );
    }
  });
}
