import * as z from 'zod';
import { id } from './common';
import { meetupSchema } from './meetups';
import { cancelOrderSchema, confirmOrderSchema, orderSchema } from './orders';
import { pickupSchema } from './pickup';

const MOST_ITEMS = 10;

/** The orders of one checkout with one seller. They share a chat and a meet-up. */
export const handOffOrdersSchema = z.object({ orders: z.array(orderSchema) });

export const handOffSchema = handOffOrdersSchema.extend({
  /** The seller's, while there is a meet-up to plan. */
  pickup: pickupSchema.nullable(),
  /** Times to propose in a tap: the seller's next free ones that suit the order. */
  slots: z.array(z.iso.datetime()),
  /** The reader's own, with which a new one could clash. */
  otherMeetups: z.array(meetupSchema.pick({ place: true, startsAt: true })),
});
export type HandOff = z.infer<typeof handOffSchema>;

export const confirmItemsSchema = z.object({
  items: z
    .array(confirmOrderSchema.extend({ orderId: id }))
    .min(1, 'Tick at least one item.')
    .max(MOST_ITEMS),
});
export type ConfirmItems = z.infer<typeof confirmItemsSchema>;

export const cancelItemsSchema = cancelOrderSchema.extend({
  orderIds: z.array(id).min(1, 'Tick at least one item.').max(MOST_ITEMS),
});
export type CancelItems = z.infer<typeof cancelItemsSchema>;
