import * as z from 'zod';
import { campusSchema } from './campuses';
import { id } from './common';

// Pasting from mail or a contact card brings along invisible characters and full-width forms.
function withoutPasteDebris(text: string): string {
  return text.normalize('NFKC').replace(/[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '');
}

export const emailSchema = z
  .string('Enter your email address.')
  .overwrite((text) => withoutPasteDebris(text).replace('’', "'"))
  .trim()
  .toLowerCase()
  // The longest receiver that PayPal accepts.
  .max(127, { error: 'An email address can have at most 127 characters.', abort: true })
  .regex(z.regexes.email, 'Enter a full email address, like name@school.edu.');

export const codeSchema = z
  .string('Enter the 6-digit code.')
  .overwrite((text) => withoutPasteDebris(text).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code.');

/** `name+tag@school.edu` and `name@school.edu` are one account. */
export function accountAddress(email: string): string {
  return email.replace(/(?!^)\+[^@]*@/, '@');
}

export const startSignInSchema = z.object({ email: emailSchema });
export const verifySignInSchema = z.object({ email: emailSchema, code: codeSchema });
export const paypalAddressSchema = z.object({ email: emailSchema });
export const paypalCodeSchema = z.object({ code: codeSchema });

const notificationSettings = z.object({
  notifyOrders: z.boolean(),
  notifyMessages: z.boolean(),
  notifyAlerts: z.boolean(),
  notifyByEmail: z.boolean(),
});

export const updateMeSchema = notificationSettings
  .extend({ pushToken: z.string().max(500).nullable() })
  .partial();
export type UpdateMe = z.infer<typeof updateMeSchema>;

export const meSchema = notificationSettings.extend({
  id,
  email: z.string(),
  username: z.string(),
  campusId: id,
  paypalEmail: z.string().nullable(),
  pointsBalance: z.int(),
  creditCents: z.int(),
  suspended: z.boolean(),
  createdAt: z.iso.datetime(),
  campus: campusSchema,
});
export type Me = z.infer<typeof meSchema>;

export const signedInSchema = z.object({ token: z.string(), user: meSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
