import type { ChatErrorCode, ChatMessage } from '@campus-market/core/chat';
import { type ChatPurpose, messageProblem } from '@campus-market/core/chat-rules';
import { v7 as uuid } from 'uuid';
import { emitWith } from '../../../notices/emit';
import { isUniqueViolation } from '../../../platform/database';
import type { Services } from '../../../platform/services';
import { sql } from '../../../platform/sql';
import { otherSide } from '../../orders/order-record';
import { messageSent } from './events';
import { type ChatSeat, type Chatter, messageView, seatIn } from './messages';
import { breakSilence, turnTaken, wasSilent } from './turns';

export const MESSAGE_POSTED = 'chat_message_posted';

export interface MessagePosted {
  chatId: string;
  message: ChatMessage;
}

interface Draft {
  text: string;
  clientId?: string;
  purpose?: ChatPurpose;
}

type Outcome = { stored: ChatMessage } | { refused: ChatErrorCode };

/** Gives null for a repeat. */
async function store(
  services: Services,
  { order, role }: ChatSeat,
  text: string,
  clientId: string | null,
): Promise<ChatMessage | null> {
  const now = services.clock.now();
  const [id, sentAt] = [uuid(), now.toISOString()];
  const origin = sql`${order.chatId}::uuid, ${order[`${role}Id`]}::uuid, ${clientId}::text`;
  const isNewMessage = sql`NOT EXISTS (SELECT FROM messages WHERE (chat_id, sender_id, client_id) = (${origin}))`;
  const stored = await emitWith<{ position: number }>(
    services,
    sql`chat AS (${turnTaken(order, role, now, { isNewMessage })}), changed AS (
          INSERT INTO messages (id, chat_id, sender_id, client_id, position, recipient_id, text, sent_at)
          SELECT ${id}::uuid, ${origin}, last_position, ${order[`${otherSide(role)}Id`]}::uuid, ${text},
                 ${sentAt}::timestamptz
          FROM chat RETURNING position)`,
    messageSent(order, role, text, now),
  ).catch((error: unknown) => {
    // Its twin was stored at the same moment.
    if (isUniqueViolation(error)) return null;
    throw error;
  });
  if (wasSilent(order, role)) await services.db.$transaction((tx) => breakSilence(services, tx, order, role));
  return stored && { id, ...stored, senderUsername: order[role].username, text, sentAt, clientId };
}

/** Stores a message. A `clientId` seen before stores nothing new. */
export async function postMessage(
  services: Services,
  sender: Chatter & { username: string },
  orderId: string,
  { clientId, purpose, ...draft }: Draft,
): Promise<Outcome> {
  const text = draft.text.trim();
  const problem = messageProblem(text);
  if (problem) return { refused: problem };

  const seat = await seatIn(services, orderId, sender, purpose);
  const stored = !seat.readOnly && (await store(services, seat, text, clientId ?? null));
  if (stored) return { stored };
  const where = { chatId: seat.order.chatId, senderId: sender.id, clientId };
  const earlier = clientId && (await services.db.message.findFirst({ where }));
  return earlier ? { stored: messageView(earlier, sender.username) } : { refused: 'read_only' };
}
