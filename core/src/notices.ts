import * as z from 'zod';
import { id, pageOf } from './common';

export const noticeSchema = z.object({
  id,
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  orderId: id.nullable(),
  listingId: id.nullable(),
  link: z.string().nullable().describe("The app's path that it opens"),
  readAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticePageSchema = pageOf(noticeSchema).extend({ unread: z.int() });
export type NoticePage = z.infer<typeof noticePageSchema>;

export const readNoticesSchema = z.object({ ids: z.array(id).max(100).optional() });
