import { isNear } from '@campus-market/core/meetups';
import type { OrderRole } from '@campus-market/core/orders-table';
import type { JoblessEvent } from '../../../notices/emit';
import { type OrderRecord, otherSide } from '../../orders/order-record';

const PREVIEW_LENGTH = 120;

function preview(text: string): string {
  const letters = [...text];
  return letters.slice(0, PREVIEW_LENGTH).join('') + (letters.length > PREVIEW_LENGTH ? '…' : '');
}

export function messageSent(order: OrderRecord, by: OrderRole, text: string, now: Date): JoblessEvent {
  const { chatId, meetup, title } = order;
  const recipientId = order[`${otherSide(by)}Id`];
  return {
    type: 'message',
    orderId: chatId,
    students: [recipientId],
    notices: [
      {
        to: recipientId,
        kind: 'message',
        topic: 'messages',
        title: `${order[by].username} wrote about “${title}”`,
        body: preview(text),
        mail: 'if-unread',
        thread: chatId,
        urgent: meetup !== null && !order.cancelledAt && isNear(meetup.startsAt, now),
      },
    ],
  };
}
