import * as z from 'zod';
import { id, pageOf } from './common';

const chatMessageSchema = z.object({
  id,
  position: z.int().describe('Counts the messages of one chat from 1'),
  senderUsername: z.string(),
  text: z.string(),
  sentAt: z.iso.datetime(),
  clientId: z.string().nullable(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const messagePageSchema = pageOf(chatMessageSchema);

export const unreadMessagesSchema = z.object({
  total: z.int(),
  selling: z.int().describe('How many of them are from buyers'),
  byOrder: z.record(id, z.int()).describe("By each hand-off's chatId"),
});
export type UnreadMessages = z.infer<typeof unreadMessagesSchema>;

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('message'),
    text: z.string(),
    clientId: z
      .string()
      .regex(/^[ -~]{1,100}$/)
      .optional(),
  }),
  z.object({ type: z.literal('read'), position: z.int32() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export type ChatErrorCode = 'blocked' | 'read_only' | 'too_long' | 'rate_limited' | 'invalid';

export type ServerFrame =
  | {
      type: 'history';
      messages: ChatMessage[];
      nextCursor: string | null;
      readOnly: boolean;
      /** The position of the first message that this side has not read. */
      firstUnread?: number;
    }
  | ({ type: 'message' } & ChatMessage)
  | { type: 'error'; code: ChatErrorCode; message: string; clientId?: string }
  | { type: 'read' }
  | { type: 'pong' };
