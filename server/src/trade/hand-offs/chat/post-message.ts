import type { ChatErrorCode, ChatMessage } from '@campus-market/core/chat';
import { isChatReadOnly, messageProblem } from '@campus-market/core/chat-rules';
import { emit } from '../../../notices/emit';
import { lockRow } from '../../../platform/database';
import type { Services } from '../../../platform/services';
import { messageSent } from './events';
import { chatOrder, messageView } from './messages';

export const MESSAGE_POSTED = 'chat_message_posted';

export interface MessagePosted {
  orderId: string;
  message: ChatMessage;
}

type Outcome = { stored: ChatMessage } | { refused: ChatErrorCode };

/** Stores a message. A `clientId` seen before stores nothing new. */
export async function postMessage(
  services: Services,
  sender: { id: string; username: string },
  orderId: string,
  draft: { text: string; clientId?: string },
): Promise<Outcome> {
  const { clientId } = draft;
  const text = draft.text.trim();
  const problem = messageProblem(text);
  if (problem) return { refused: problem };

  return services.db.$transaction(async (tx): Promise<Outcome> => {
    await lockRow(tx, 'orders', orderId);
    const order = await chatOrder(tx, orderId, sender.id);
    const senderId = sender.id;
    const earlier = clientId && (await tx.message.findFirst({ where: { orderId, senderId, clientId } }));
    if (earlier) return { stored: messageView(earlier, sender.username) };
    const sentAt = services.clock.now();
    if (isChatReadOnly(order, sentAt)) return { refused: 'read_only' };

    const last = await tx.message.aggregate({ where: { orderId }, _max: { position: true } });
    const position = (last._max.position ?? 0) + 1;
    const recipientId = senderId === order.buyerId ? order.sellerId : order.buyerId;
    const message = await tx.message.create({
      data: { orderId, position, senderId, recipientId, clientId, text, sentAt },
    });
    await emit(services, tx, messageSent(message, sender.username, order.title));
    return { stored: messageView(message, sender.username) };
  });
}
