import * as z from 'zod';
import { ALL_RATING_TAGS, THUMBS } from './rating-tags';

export const usernameParams = z.object({
  username: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[\w-]{1,60}$/),
});

const thumb = z.enum(THUMBS, 'The thumb is up or down.');
const tag = z.enum(ALL_RATING_TAGS, `A tag is one of ${ALL_RATING_TAGS.join(', ')}.`);

const ratingSchema = z.object({ thumb, tags: z.array(tag) });
export type Rating = z.infer<typeof ratingSchema>;

export const rateSchema = z.object({
  thumb,
  tags: z.array(tag).max(ALL_RATING_TAGS.length, 'Name each tag once.').default([]),
});

export const handOffRatingsSchema = z.object({
  open: z.boolean().describe('Whether I can rate, or change my tags'),
  mine: ratingSchema.nullable(),
  theirs: ratingSchema.nullable().describe('Null until both have rated or 14 days have passed'),
});
export type HandOffRatings = z.infer<typeof handOffRatingsSchema>;

export const studentPageSchema = z.object({
  username: z.string(),
  level: z.int().describe('0 at first; 1, 2 and 3 from 10, 30 and 100 lifetime points'),
  trades: z.int().describe('Completed, counting each other student once'),
  thumbsUp: z.int(),
  thumbsDown: z.int(),
  tags: z.array(z.object({ tag, count: z.int() })),
  noShows: z.int().describe('Reported by different students, and not contested'),
  replyMinutes: z.int().nullable().describe('The usual wait for their first answer in an order'),
  activeThisWeek: z.boolean(),
  blocked: z.boolean().describe('Whether I have blocked them'),
});
export type StudentPage = z.infer<typeof studentPageSchema>;

export const blockListSchema = z.object({ items: z.array(z.object({ username: z.string() })) });
export type BlockList = z.infer<typeof blockListSchema>;
