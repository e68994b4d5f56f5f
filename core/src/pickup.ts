import * as z from 'zod';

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
