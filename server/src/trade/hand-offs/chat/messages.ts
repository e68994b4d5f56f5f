import type { ChatMessage, UnreadMessages } from '@campus-market/core/chat';
import { type ChatPurpose, isChatReadOnly } from '@campus-market/core/chat-rules';
import type { Page } from '@campus-market/core/common';
import type { OrderRole } from '@campus-market/core/orders-table';
import { emit } from '../../../notices/emit';
import { markNoticesRead } from '../../../notices/mark-read';
import type { Message } from '../../../platform/generated/client';
import { positionBefore, positionCursor } from '../../../platform/position-cursor';
import type { Services } from '../../../platform/services';
import { sql } from '../../../platform/sql';
import { asOne, orderAmong, readHandOff } from '../../orders/hand-off-record';
import { factsOf, type OrderRecord, otherSide, roleIn } from '../../orders/order-record';

const HISTORY_PAGE_SIZE = 200;

export interface ChatSeat {
  /** The hand-off's orders as one, led by those that are still to be handed over. */
  order: OrderRecord;
  role: OrderRole;
  readOnly: boolean;
}

export interface Chatter {
  id: string;
  suspended?: boolean;
  blockedIds?: string[];
}

/** A student's place in the chat of an order. To anyone but its two parties it does not exist. */
export async function seatIn(
  { db, clock }: Services,
  orderId: string,
  student: Chatter,
  purpose: ChatPurpose = 'handoff',
): Promise<ChatSeat> {
  const orders = await readHandOff(db, orderId);
  const asked = orderAmong(orders, orderId);
  const role = roleIn(asked, student.id);
  const mayOnlyFinish = student.suspended || student.blockedIds?.includes(asked[`${otherSide(role)}Id`]);
  const now = clock.now();
  const hasEnded = (order: OrderRecord): boolean =>
    ['completed', 'cancelled'].includes(order.status) && !factsOf(order, now).onLoan;
  const readOnly = isChatReadOnly(orders, purpose, now) || (mayOnlyFinish === true && orders.every(hasEnded));
  const awaited = orders.filter((order) => !order.handedOffAt && !order.cancelledAt);
  return { order: asOne(awaited.length > 0 ? awaited : orders), role, readOnly };
}

export function messageView(message: Message, senderUsername: string): ChatMessage {
  const { id, position, text, clientId } = message;
  return { id, position, senderUsername, text, sentAt: message.sentAt.toISOString(), clientId };
}

/** The newest messages before the cursor, in reading order. */
export async function messagePage(
  services: Services,
  chatId: string,
  cursor?: string,
): Promise<Page<ChatMessage>> {
  const newest = await services.db.message.findMany({
    where: { chatId, position: { lt: positionBefore(cursor) } },
    orderBy: { position: 'desc' },
    take: HISTORY_PAGE_SIZE + 1,
    include: { sender: { select: { username: true } } },
  });
  return {
    items: newest
      .slice(0, HISTORY_PAGE_SIZE)
      .reverse()
      .map((message) => messageView(message, message.sender.username)),
    nextCursor: positionCursor(newest, HISTORY_PAGE_SIZE),
  };
}

export async function unreadMessages(services: Services, userId: string): Promise<UnreadMessages> {
  const chats = await services.rows<{ id: string; count: number; selling: boolean }>(sql`
    SELECT o.id, count(*)::int, o.seller_id = ${userId} AS selling
    FROM messages m JOIN orders o ON o.id = m.chat_id
    WHERE m.recipient_id = ${userId} AND m.read_at IS NULL GROUP BY o.id`);
  const sum = (some: typeof chats): number => some.reduce((total, { count }) => total + count, 0);
  return {
    total: sum(chats),
    selling: sum(chats.filter((chat) => chat.selling)),
    byOrder: Object.fromEntries(chats.map(({ id, count }) => [id, count])),
  };
}

export async function firstUnread(
  { db }: Services,
  userId: string,
  chatId: string,
): Promise<number | undefined> {
  const where = { recipientId: userId, readAt: null, chatId };
  return (await db.message.aggregate({ where, _min: { position: true } }))._min.position ?? undefined;
}

/** Marks a chat read up to a position, and with it the notices that pointed there. */
export async function markRead(
  services: Services,
  userId: string,
  chatId: string,
  position: number,
): Promise<void> {
  const { db, clock } = services;
  const { count } = await db.message.updateMany({
    where: { recipientId: userId, readAt: null, chatId, position: { lte: position } },
    data: { readAt: clock.now() },
  });
  if (count === 0) return;
  await markNoticesRead(services, db, userId, { thread: chatId });
  await emit(services, db, { type: 'message', orderId: chatId, students: [userId] });
}
