import type { Request } from 'express';
import * as z from 'zod';
import { parseInput } from '../../platform/http/input';
import type { Services } from '../../platform/services';

const MESSAGES_SHOWN = 100;

const chatQuery = z.object({
  before: z.coerce.number().pipe(z.int32('This is not a place in the chat.')).optional(),
});

export interface ChatEvidence {
  messages: { senderId: string; sender: { username: string }; text: string; sentAt: Date }[];
  /** The value of `before` that shows earlier messages. */
  earlier?: number;
}

/** The latest stretch of an order's chat, or null while nobody has reported or disputed the order. */
export async function chatEvidence(
  { db }: Services,
  orderId: string,
  request: Request,
): Promise<ChatEvidence | null> {
  const flagged = await db.order.findFirst({
    where: { id: orderId, OR: [{ reports: { some: {} } }, { disputes: { some: {} } }] },
  });
  if (!flagged) return null;
  const rows = await db.message.findMany({
    where: { chatId: flagged.chatId, position: { lt: parseInput(chatQuery, request.query).before } },
    include: { sender: { select: { username: true } } },
    orderBy: { position: 'desc' },
    take: MESSAGES_SHOWN + 1,
  });
  const messages = rows.slice(0, MESSAGES_SHOWN).reverse();
  return { messages, earlier: rows.length > MESSAGES_SHOWN ? messages[0]?.position : undefined };
}
