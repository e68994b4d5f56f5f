import * as z from 'zod';
import { campusSchema } from './campuses';
import { id, typedText } from './common';
import { plainDigits } from './digits';
import { pickupFormSchema, pickupSchema } from './pickup';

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
  .overwrite((text) => plainDigits(text).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code.');

/** `name+tag@school.edu` and `name@school.edu` are one account. */
export function accountAddress(email: string): string {
  return email.replace(/(?!^)\+[^@]*@/, '@');
}

export const startSignInSchema = z.object({ email: emailSchema });
export const signInCodeSchema = z.object({ email: emailSchema, code: codeSchema });
export const signInLinkSchema = z.object({ linkToken: typedText('The link', 1, 100) });

/** One form or the other. A plain union would not say which field is wrong. */
export const verifySignInSchema = signInCodeSchema
  .extend(signInLinkSchema.shape)
  .partial()
  .transform((given, context) => {
    const { data, error } = (given.linkToken ? signInLinkSchema : signInCodeSchema).safeParse(given);
    for (const { path, message } of error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
    return data ?? z.NEVER;
  });
export type VerifySignIn = z.output<typeof verifySignInSchema>;

export const signOutSchema = z.object({ others: z.boolean().optional() });

export const paypalAddressSchema = z.object({ email: emailSchema });
export const paypalCodeSchema = z.object({ code: codeSchema, campusCode: codeSchema.optional() });
export type PaypalCodes = z.output<typeof paypalCodeSchema>;

/** PayPal's dispute window: how long a deleted account's standing follows its addresses. */
export const STANDING_KEPT_DAYS = 180;

const notificationSettings = z.object({
  notifyOrders: z.boolean(),
  notifyMessages: z.boolean(),
  notifyAlerts: z.boolean(),
  notifyByEmail: z.boolean(),
});

export const updateMeSchema = notificationSettings
  .extend({
    pushToken: z.string().max(500).nullable(),
    pickup: pickupFormSchema.nullable(),
    pickupAsked: z.literal(true),
    awayUntil: z.iso.date('Give the day that you are back, like 2027-05-14.').nullable(),
  })
  .partial();
export type UpdateMe = z.infer<typeof updateMeSchema>;

export const meSchema = notificationSettings.extend({
  id,
  email: z.string(),
  username: z.string(),
  campusId: id,
  paypalEmail: z.string().nullable(),
  pointsBalance: z.int(),
  lifetimePoints: z.int(),
  creditCents: z.int(),
  pickup: pickupSchema.nullable(),
  awayUntil: z.iso.date().nullable().describe('Your listings are hidden until this day'),
  pickupAsked: z.boolean().describe('Whether pick-up details were ever given or skipped'),
  suspended: z.boolean(),
  suspensionNote: z.string().optional().describe('Why, and whom to ask'),
  createdAt: z.iso.datetime(),
  campus: campusSchema,
});
export type Me = z.infer<typeof meSchema>;

export const signedInSchema = z.object({ token: z.string(), user: meSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
