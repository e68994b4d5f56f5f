import type { MarketEvent } from '../../../notices/event';
import type { Message } from '../../../platform/generated/client';

const PREVIEW_LENGTH = 120;

function preview(text: string): string {
  const letters = [...text];
  return letters.slice(0, PREVIEW_LENGTH).join('') + (letters.length > PREVIEW_LENGTH ? '…' : '');
}

export function messageSent(message: Message, sender: string, item: string): MarketEvent {
  const { orderId, recipientId } = message;
  return {
    type: 'message',
    orderId,
    students: [recipientId],
    notices: [
      {
        to: recipientId,
        kind: 'message',
        topic: 'messages',
        title: `${sender} wrote about “${item}”`,
        body: preview(message.text),
        mail: 'if-unread',
        thread: orderId,
      },
    ],
  };
}
