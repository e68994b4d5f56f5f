import type { ChatErrorCode } from './chat';
import { findContactDetails } from './contact-filter';

export const MAX_MESSAGE_LENGTH = 1000;
export const MESSAGES_PER_MINUTE = 120;
export const CHAT_OPEN_DAYS = 30;
/** The close code of a socket whose sign-in has ended. Connecting again cannot help. */
export const SIGNED_OUT_CLOSE_CODE = 4401;

const DAY_MS = 86_400_000;
/** PostgreSQL cannot store a NUL, and half a surrogate pair would come back changed. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const CHAT_ERRORS: Record<ChatErrorCode, string> = {
  blocked: 'Not sent. For your safety, phone numbers and email addresses can’t be shared here.',
  read_only: `This chat is read-only. Chats close ${CHAT_OPEN_DAYS} days after an order ends.`,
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

export function isChatReadOnly(
  order: { completedAt: Date | null; cancelledAt: Date | null },
  now: Date,
): boolean {
  const endedAt = order.completedAt ?? order.cancelledAt;
  return endedAt !== null && now.getTime() - endedAt.getTime() >= CHAT_OPEN_DAYS * DAY_MS;
}
