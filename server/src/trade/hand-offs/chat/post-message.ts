import type { ChatErrorCode, ChatMessage } from '@campus-market/core/chat';
import { type ChatPurpose, messageProblem } from '@campus-market/core/chat-rules';
import { v7 as uuid } from 'uuid';
import { emit } from '../../../notices/emit';
import type { Services } from '../../../platform/services';
import { sql } from '../../../platform/sql';
import { otherSide } from '../../orders/order-record';
import { messageSent } from './events';
import { type ChatSeat, type Chatter, messageView, seatIn } from './messages';
import { noteTurn } from './turns';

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

/** Thrown so that the position and the turn are rolled back with the message. */
class AlreadyStored extends Error {}

function store(
  services: Services,
  { order, role }: ChatSeat,
  text: string,
  clientId: string | null,
): Promise<ChatMessage> {
  const [id, sentAt] = [uuid(), services.clock.now().toISOString()];
  const message = sql`
    INSERT INTO messages (id, chat_id, position, sender_id, recipient_id, client_id, text, sent_at)
    SELECT ${id}::uuid, ${order.chatId}::uuid, last_position, ${order[`${role}Id`]}::uuid,
           ${order[`${otherSide(role)}Id`]}::uuid, ${clientId}, ${text}, ${sentAt}::timestamptz
    FROM chat ON CONFLICT (chat_id, sender_id, client_id) DO NOTHING RETURNING position`;
  return services.db.$transaction(async (tx) => {
    const [stored] = await noteTurn<{ position: number }>(services, tx, order, role, { message });
    if (!stored) throw new AlreadyStored();
    await emit(services, tx, messageSent(order, role, text, services.clock.now()));
    return { id, position: stored.position, senderUsername: order[role].username, text, sentAt, clientId };
  });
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
  try {
    if (!seat.readOnly) return { stored: await store(services, seat, text, clientId ?? null) };
  } catch (error) {
    if (!(error instanceof AlreadyStored)) throw error;
  }
  const where = { chatId: seat.order.chatId, senderId: sender.id, clientId };
  const earlier = clientId && (await services.db.message.findFirst({ where }));
  return earlier ? { stored: messageView(earlier, sender.username) } : { refused: 'read_only' };
}
