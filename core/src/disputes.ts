import * as z from 'zod';
import { id, typedText } from './common';
import { photoSchema } from './listings';
import { DISPUTE_REASONS } from './orders-table';

/** Both sides are told to expect the admin's decision within this time. */
export const DECISION_DAYS = 5;
/** How long a buyer has to give an item back for a refund. */
export const GIVE_BACK_DAYS = 7;
export const STATEMENT_LENGTH = 2000;
export const STATEMENT_PHOTOS = 4;
export const STATEMENTS_A_SIDE = 20;

export const statementPhotos = z
  .array(id)
  .max(STATEMENT_PHOTOS, `A statement can have at most ${STATEMENT_PHOTOS} photos.`)
  .default([]);

export const newStatementSchema = z.object({
  text: typedText('Statement', 1, STATEMENT_LENGTH),
  photos: statementPhotos,
});
export type NewStatement = z.output<typeof newStatementSchema>;

const statementSchema = z.object({
  id,
  author: z.enum(['buyer', 'seller', 'admin', 'system']),
  complaint: z.enum(DISPUTE_REASONS).nullable(),
  /** Null when it is the other side's, and for the admin alone. */
  text: z.string().nullable(),
  /** False for a text with contact details, which the other side never sees. */
  shared: z.boolean(),
  photos: z.array(photoSchema),
  createdAt: z.iso.datetime(),
});
export type Statement = z.infer<typeof statementSchema>;

/** An order's latest dispute, with all that its two sides and the admin have said, oldest first. */
export const disputeCaseSchema = z.object({
  orderId: id,
  title: z.string(),
  role: z.enum(['buyer', 'seller']),
  otherUsername: z.string(),
  reason: z.enum(DISPUTE_REASONS),
  stage: z.enum(['deciding', 'returning', 'closed']),
  /** When to expect the decision or, while `returning`, when the item should be back. */
  dueAt: z.iso.datetime(),
  /** Where the case stands, written for this reader. */
  headline: z.string(),
  advice: z.string(),
  mayWrite: z.boolean(),
  statements: z.array(statementSchema),
});
export type DisputeCase = z.infer<typeof disputeCaseSchema>;
