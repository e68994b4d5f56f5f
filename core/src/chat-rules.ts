import type { ChatErrorCode } from './chat';
import { contactRefusal, findContactDetails } from './contact-filter';
import { DAY_MS } from './day';
import type { OrderStatus } from './orders-table';

export const MAX_MESSAGE_LENGTH = 1000;
export const MESSAGES_PER_MINUTE = 120;
const CHAT_OPEN_DAYS = 30;
const RETURN_CHAT_DAYS = 14;
/** The close code of a socket whose sign-in has ended. Connecting again cannot help. */
export const SIGNED_OUT_CLOSE_CODE = 4401;

/** PostgreSQL cannot store a NUL, and half a surrogate pair would come back changed. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const CHAT_ERRORS: Record<ChatErrorCode, string> = {
  blocked: 'Not sent. For your safety, phone numbers and email addresses can’t be shared here.',
  read_only: 'This chat is read-only, as its order has ended.',
  too_long: `Not sent. A message can have up to ${MAX_MESSAGE_LENGTH.toLocaleString('en-US')} characters.`,
  rate_limited: `Not sent. You can send ${MESSAGES_PER_MINUTE} messages a minute, so try again shortly.`,
  invalid: 'Not sent. The message was empty or could not be read.',
};

/** Why a trimmed text may not be sent, or null. The app asks first and the server asks again. */
export function messageProblem(text: string): ChatErrorCode | null {
  if (text === '' || UNSTORABLE.test(text)) return 'invalid';
  if ([...text].length > MAX_MESSAGE_LENGTH) return 'too_long';
  return findContactDetails(text) ? 'blocked' : null;
}

/** A refusal in words, which quote what the filter found. */
export function chatRefusal(code: ChatErrorCode, text = ''): string {
  const found = code === 'blocked' && contactRefusal(text);
  return found ? `Not sent, for your safety. ${found}` : CHAT_ERRORS[code];
}

interface ChatOrder {
  status: OrderStatus;
  completedAt: Date | null;
  cancelledAt: Date | null;
  handedOffAt: Date | null;
  rentalDueDate: Date | null;
  returnedAt: Date | null;
  lostAt: Date | null;
}

/** A rental has a second chat, for its return. It shows the first one's messages above its own. */
export type ChatPurpose = 'handoff' | 'return';

const lockTime = (endedAt: Date | null): number => (endedAt?.getTime() ?? Infinity) + CHAT_OPEN_DAYS * DAY_MS;
const handOffChatLock = (order: ChatOrder): number => lockTime(order.completedAt ?? order.cancelledAt);

function returnChatLock(order: ChatOrder): number {
  if (!order.rentalDueDate || !order.handedOffAt) return handOffChatLock(order);
  return lockTime(order.returnedAt ?? order.lostAt ?? order.cancelledAt);
}

/** A chat that several orders share locks with the last of them, and never during a dispute. */
export function isChatReadOnly(orders: ChatOrder[], purpose: ChatPurpose, now: Date): boolean {
  if (orders.some(({ status }) => status === 'disputed')) return false;
  return orders
    .map(purpose === 'return' ? returnChatLock : handOffChatLock)
    .every((lock) => lock <= now.getTime());
}

/** When the app turned to the return chat: as the first chat locked, or two weeks before the due date. */
export function returnChatFrom(order: ChatOrder, now: Date): Date | null {
  const { rentalDueDate, handedOffAt } = order;
  if (!rentalDueDate || !handedOffAt) return null;
  const beforeDue = Math.max(handedOffAt.getTime(), rentalDueDate.getTime() - RETURN_CHAT_DAYS * DAY_MS);
  const from = Math.min(handOffChatLock(order), beforeDue);
  return from <= now.getTime() && from < returnChatLock(order) ? new Date(from) : null;
}
