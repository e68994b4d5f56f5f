import { NUDGE_HOURS, SILENT_HOURS } from '@campus-market/core/cancelling';
import { statusAfter } from '@campus-market/core/orders-table';
import { subHours } from 'date-fns';
import { pauseListingsOf } from '../../catalog/listings/pausing';
import { emit } from '../../notices/emit';
import { workThrough } from '../../platform/due-work';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { hoursSilent, turnOf } from '../orders/excuses';
import { asOne, lockHandOff, readHandOff } from '../orders/hand-off-record';
import { factsOf, readOrder } from '../orders/order-record';
import { endSilence } from './chat/turns';
import { answerAwaited, wentSilent } from './events';

function nudge(services: Services, chatId: string): Promise<void> {
  return services.db.$transaction(async (tx) => {
    await lockHandOff(tx, chatId);
    // A message takes no order's lock, only this one.
    await services.rows(
      sql`
      INSERT INTO chats (id, waiting_on, asked_at) SELECT id, 'seller', created_at FROM orders WHERE id = ${chatId}::uuid
      ON CONFLICT (id) DO UPDATE SET nudges = chats.nudges`,
      tx,
    );
    const now = services.clock.now();
    const open = (await readHandOff(tx, chatId)).filter((order) =>
      statusAfter(factsOf(order, now), 'cancel', 'buyer'),
    );
    if (open.length === 0) return;
    const order = asOne(open);
    const silent = turnOf(order).waitingOn === 'buyer' ? 'buyer' : 'seller';
    const nudges = [NUDGE_HOURS, SILENT_HOURS].filter(
      (hours) => hoursSilent(order, silent, now) >= hours,
    ).length;
    if (nudges <= (order.chat?.nudges ?? 0)) return;

    const pauses = nudges === 2 && silent === 'seller';
    await tx.chat.update({ where: { id: chatId }, data: { nudges, pausedAt: pauses ? now : undefined } });
    if (pauses) await pauseListingsOf(services, tx, order.sellerId, 'silent');
    await emit(services, tx, nudges === 1 ? answerAwaited(order, silent) : wentSilent(order, silent));
  });
}

export async function nudgeTheSilent(services: Services): Promise<void> {
  const hoursAgo = (hours: number): Date => subHours(services.clock.now(), hours);
  const due = await services.rows<{ id: string }>(sql`
    SELECT DISTINCT o.chat_id AS id FROM orders o LEFT JOIN chats c ON c.id = o.chat_id
    WHERE o.status = 'paid' AND o.seller_dropped_at IS NULL AND o.buyer_picked_at IS NULL
      AND (c.id IS NULL OR c.waiting_on IS NOT NULL)
      AND coalesce(c.asked_at, o.created_at) <= CASE coalesce(c.nudges, 0)
        WHEN 0 THEN ${hoursAgo(NUDGE_HOURS)}::timestamptz WHEN 1 THEN ${hoursAgo(SILENT_HOURS)}::timestamptz END`);
  await workThrough(services, due, nudge);
}

/** Puts a silent seller's listings back once they have opened the app. */
export async function welcomeBack(services: Services): Promise<void> {
  const returned = await services.rows<{ id: string }>(sql`
    SELECT c.id FROM chats c JOIN orders o ON o.id = c.id JOIN users u ON u.id = o.seller_id
    WHERE c.paused_at IS NOT NULL AND u.last_seen_at > c.paused_at`);
  await workThrough(services, returned, (_services, chatId) =>
    services.db.$transaction(async (tx) => endSilence(services, tx, await readOrder(tx, chatId))),
  );
}
