import * as z from 'zod';
import { id, typedText } from './common';
import { CONDITIONS, TRADE_MODES } from './listing-labels';

export const timetableSchema = z.object({ text: typedText('Your list of courses', 0, 10_000) });

const copySchema = z.object({
  listingId: id,
  priceCents: z.int(),
  mode: z.enum(TRADE_MODES),
  condition: z.enum(CONDITIONS),
  edition: z.string().nullable(),
});

const courseBookSchema = z.object({
  key: z.int().describe('The same wherever this reply has the same book'),
  title: z.string(),
  author: z.string().nullable(),
  edition: z.string().nullable().describe("The one on the bookstore's list; without it, any edition counts"),
  thumbUrl: z.string().nullable(),
  copies: z.int(),
  buy: copySchema.nullable(),
  rent: copySchema.nullable(),
  owned: z.boolean().describe('You have bought it, or have it on loan, so no set includes it'),
});

const bookSetSchema = z.object({
  copies: z.array(copySchema.extend({ bookKey: z.int() })),
  totalCents: z.int(),
  meetups: z.int(),
});

export const myCoursesSchema = z.object({
  courses: z.array(
    z.object({
      code: z.string(),
      books: z.array(courseBookSchema),
      watched: z.boolean().describe('You will be told when what this course lacks is listed'),
    }),
  ),
  cheapest: bookSetSchema.nullable(),
  fewestMeetups: bookSetSchema.nullable(),
  bestSeller: z
    .object({ username: z.string(), books: z.int() })
    .nullable()
    .describe('Who has the most of your books'),
  booksNeeded: z.int(),
});

export type MyCourses = z.infer<typeof myCoursesSchema>;
export type CourseBook = z.infer<typeof courseBookSchema>;
export type BookCopy = z.infer<typeof copySchema>;
export type BookSet = z.infer<typeof bookSetSchema>;
