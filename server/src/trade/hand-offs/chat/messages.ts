import type { ChatMessage, UnreadMessages } from '@campus-market/core/chat';
import type { Page } from '@campus-market/core/common';
import { emit } from '../../../notices/emit';
import { markNoticesRead } from '../../../notices/mark-read';
import type { Tx } from '../../../platform/database';
import type { Message, Order } from '../../../platform/generated/client';
import { notFound } from '../../../platform/http/errors';
import { positionBefore, positionCursor } from '../../../platform/position-cursor';
import type { Services } from '../../../platform/services';

const HISTORY_PAGE_SIZE = 200;

type ChatOrder = Pick<Order, 'title' | 'buyerId' | 'sellerId' | 'completedAt' | 'cancelledAt'>;

/** The order behind a chat. To anyone but its two parties it does not exist. */
export async function chatOrder(db: Tx, orderId: string, userId: string): Promise<ChatOrder> {
  const order = await db.order.findUnique({
    where: { id: orderId },
    select: { title: true, buyerId: true, sellerId: true, completedAt: true, cancelledAt: true },
  });
  if (!order || ![order.buyerId, order.sellerId].includes(userId)) throw notFound('order');
  return order;
}

export function messageView(message: Message, senderUsername: string): ChatMessage {
  const { id, position, text, clientId } = message;
  return { id, position, senderUsername, text, sentAt: message.sentAt.toISOString(), clientId };
}

/** The newest messages before the cursor, in reading order. */
export async function messagePage(
  services: Services,
  orderId: string,
  cursor?: string,
): Promise<Page<ChatMessage>> {
  const newest = await services.db.message.findMany({
    where: { orderId, position: { lt: positionBefore(cursor) } },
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
  const chats = await services.db.message.groupBy({
    by: ['orderId'],
    where: { recipientId: userId, readAt: null },
    _count: true,
  });
  return {
    total: chats.reduce((total, chat) => total + chat._count, 0),
    byOrder: Object.fromEntries(chats.map((chat) => [chat.orderId, chat._count])),
  };
}

/** Marks a chat read up to a position, and with it the notices that pointed there. */
export async function markRead(
  services: Services,
  userId: string,
  orderId: string,
  position: number,
): Promise<void> {
  const { db, clock } = services;
  const { count } = await db.message.updateMany({
    where: { recipientId: userId, readAt: null, orderId, position: { lte: position } },
    data: { readAt: clock.now() },
  });
  if (count === 0) return;
  await markNoticesRead(services, db, userId, { thread: orderId });
  await emit(services, db, { type: 'message', orderId, students: [userId] });
}
