import * as z from 'zod';
import { typedText } from './common';

/** Monday is 1. Times are on the campus's clock, as `15:00`. */
const freeTimeSchema = z.object({ weekday: z.int().min(1).max(7), from: z.string(), to: z.string() });
export type FreeTime = z.infer<typeof freeTimeSchema>;

/** Where and when a seller can hand things over. */
export const pickupSchema = z.object({
  area: z.string(),
  times: z.array(freeTimeSchema),
  lastDay: z.iso.date().nullable(),
});
export type Pickup = z.infer<typeof pickupSchema>;

const WEEKDAY = 'A weekday runs from 1, for Monday, to 7.';
const TIME = 'Give a time as 15:00.';
const clockTime = z
  .string(TIME)
  .trim()
  .overwrite((time) => time.padStart(5, '0'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME);

export const pickupFormSchema = z.object({
  area: typedText('The area', 2, 80).overwrite((area) => area.replace(/\s+/g, ' ')),
  times: z
    .array(
      z
        .object({ weekday: z.int(WEEKDAY).min(1, WEEKDAY).max(7, WEEKDAY), from: clockTime, to: clockTime })
        .refine(({ from, to }) => from < to, 'A free time must end after it starts, on the same day.'),
    )
    .max(28, 'Give at most 28 free times.')
    .default([]),
  lastDay: z.iso.date('Give the last day as YYYY-MM-DD.').nullable().default(null),
});
