import { emailSchema } from '@campus-market/core/accounts';
import addressparser from 'nodemailer/lib/addressparser';
import * as z from 'zod';

const certificate = z
  .string()
  .transform((typed) => typed.replaceAll(':', '').toUpperCase())
  .refine(
    (hex) => /^[\dA-F]{64}$/.test(hex),
    'must be SHA-256 fingerprints like 14:6D:E9:…, separated by commas',
  )
  .transform((hex) => hex.replace(/..\B/g, '$&:'));

export const siteFields = {
  SUPPORT_EMAIL: emailSchema.optional(),
  APP_ID: z
    .string()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'must be an identifier like edu.example.market')
    .default('app.campusmarket'),
  APPLE_TEAM_ID: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z\d]{10}$/, 'must be 10 letters and digits')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(certificate))
    .default([]),
};

export interface SiteSettings {
  supportEmail: string;
  phoneApp: { appId: string; appleTeamId: string | undefined; androidCertificates: string[] };
}

export function siteSettings(
  values: z.output<z.ZodObject<typeof siteFields>> & { MAIL_FROM: string },
): SiteSettings {
  return {
    supportEmail:
      values.SUPPORT_EMAIL ?? addressparser(values.MAIL_FROM, { flatten: true })[0]?.address ?? '',
    phoneApp: {
      appId: values.APP_ID,
      appleTeamId: values.APPLE_TEAM_ID,
      androidCertificates: values.ANDROID_CERT_SHA256,
    },
  };
}
