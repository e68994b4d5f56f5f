import { resolve } from 'node:path';
import { emailSchema } from '@campus-market/core/accounts';
import * as z from 'zod';
import { type SiteSettings, siteFields, siteSettings } from './site-settings';
import { StartupError } from './startup-error';

export type Environment = Record<string, string | undefined>;

const required = z.string('is missing');
const wholeNumber = (min: number, max: number): z.ZodType<number> => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};
const address = (protocol: RegExp, example: string): z.ZodType<string> =>
  required.pipe(z.url({ protocol, error: `must be an address like ${example}` }));
const webAddress = address(/^https?$/, 'https://example.com').transform((url) => url.replace(/\/+$/, ''));
const port = wholeNumber(0, 65_535);

/** What every command reads. */
const localSchema = z.object({
  PORT: port.default(3000),
  HOST: z.string().default('127.0.0.1'),
  SANDBOX_PORT: port.default(3001),
  PUBLIC_URL: webAddress.optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/database').optional(),
  DATABASE_POOL_SIZE: wholeNumber(2, 200).default(10),
  DATABASE_TIMEOUT_SECONDS: wholeNumber(1, 3600).default(30),
  OUTSIDE_TIMEOUT_SECONDS: wholeNumber(1, 30).default(10),
  TRUST_PROXY: wholeNumber(0, 10).default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
  PAYPAL_PAYOUT_FEE_CENTS: wholeNumber(0, 90).default(25),
  ACTIVE_LISTINGS: wholeNumber(1, 1_000_000).default(200),
  HOURLY_LISTINGS: wholeNumber(1, 1_000_000).default(100),
  HOURLY_LISTING_EDITS: wholeNumber(1, 1_000_000).default(300),
  WEEKLY_CARD_CENTS: wholeNumber(100, 1_000_000_000).default(400_000),
  WEEKLY_CARD_PAYMENTS: wholeNumber(1, 1_000_000).default(60),
  WEEKLY_CANCELS: wholeNumber(1, 1_000_000).default(5),
  WEEKLY_PAYOUT_CENTS: wholeNumber(0, 1_000_000_000).default(200_000),
  ADMIN_EMAILS: z
    .string()
    .transform((list) => list.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(emailSchema))
    .default([]),
  S3_ENDPOINT: webAddress
    .refine((url) => new URL(url).pathname === '/', "must have no path: the bucket's name goes in S3_BUCKET")
    .optional(),
});

const serviceSchema = localSchema.extend({
  JWT_SECRET: required.min(32, 'needs at least 32 characters'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: required,
  PAYPAL_API_URL: webAddress,
  PAYPAL_CLIENT_ID: required,
  PAYPAL_CLIENT_SECRET: required,
  PAYPAL_WEBHOOK_ID: required,
  ...siteFields,
});

const liveSchema = serviceSchema.extend({
  DATABASE_URL: localSchema.shape.DATABASE_URL.unwrap(),
  PUBLIC_URL: webAddress,
});

const s3Schema = z.object({
  S3_BUCKET: required,
  S3_ACCESS_KEY: required,
  S3_SECRET_KEY: required,
  S3_REGION: z.string().default('us-east-1'),
});

export interface DatabaseSettings {
  dataDir: string;
  /** Unset: the embedded database in `dataDir`. */
  databaseUrl: string | undefined;
  databasePoolSize: number;
  databaseTimeoutMs: number;
}

export interface Settings extends DatabaseSettings, SiteSettings {
  port: number;
  host: string;
  /** Empty until the server listens, when PUBLIC_URL is unset. */
  publicUrl: string;
  trustedProxies: number;
  logLevel: string;
  secret: string;
  /** How long the mail server and the photo store have to answer. */
  outsideTimeoutMs: number;
  smtpUrl: string;
  mailFrom: string;
  paypal: { apiUrl: string; clientId: string; clientSecret: string; webhookId: string };
  paypalPayoutFeeCents: number;
  /** For one student in seven days. */
  limits: { cardCents: number; cardPayments: number; cancels: number; payoutCents: number };
  listingLimits: { active: number; hourly: number; hourlyEdits: number };
  adminEmails: string[];
  s3?: { endpoint: string; bucket: string; accessKey: string; secretKey: string; region: string };
}

function parse<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `\n  ${String(path[0])}: ${message}`);
  throw new StartupError(`Fix these settings, in the environment or in .env:${problems.join('')}`);
}

export function readLocalSettings(
  environment: Environment,
): DatabaseSettings & { port: number; sandboxPort: number } {
  const values = parse(localSchema, environment);
  return {
    port: values.PORT,
    sandboxPort: values.SANDBOX_PORT,
    dataDir: resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    databaseTimeoutMs: values.DATABASE_TIMEOUT_SECONDS * 1000,
  };
}

/** `live` also demands PostgreSQL and a public address. */
export function readSettings(environment: Environment, { live = false } = {}): Settings {
  const values = parse(live ? liveSchema : serviceSchema, environment);
  return {
    ...readLocalSettings(environment),
    ...siteSettings(values),
    host: values.HOST,
    publicUrl: values.PUBLIC_URL ?? '',
    trustedProxies: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    secret: values.JWT_SECRET,
    outsideTimeoutMs: values.OUTSIDE_TIMEOUT_SECONDS * 1000,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    paypal: {
      apiUrl: values.PAYPAL_API_URL,
      clientId: values.PAYPAL_CLIENT_ID,
      clientSecret: values.PAYPAL_CLIENT_SECRET,
      webhookId: values.PAYPAL_WEBHOOK_ID,
    },
    paypalPayoutFeeCents: values.PAYPAL_PAYOUT_FEE_CENTS,
    listingLimits: {
      active: values.ACTIVE_LISTINGS,
      hourly: values.HOURLY_LISTINGS,
      hourlyEdits: values.HOURLY_LISTING_EDITS,
    },
    limits: {
      cardCents: values.WEEKLY_CARD_CENTS,
      cardPayments: values.WEEKLY_CARD_PAYMENTS,
      cancels: values.WEEKLY_CANCELS,
      payoutCents: values.WEEKLY_PAYOUT_CENTS,
    },
    adminEmails: values.ADMIN_EMAILS,
    s3: values.S3_ENDPOINT ? readS3Settings(values.S3_ENDPOINT, environment) : undefined,
  };
}

function readS3Settings(endpoint: string, environment: Environment): Settings['s3'] {
  const values = parse(s3Schema, environment);
  return {
    endpoint,
    bucket: values.S3_BUCKET,
    accessKey: values.S3_ACCESS_KEY,
    secretKey: values.S3_SECRET_KEY,
    region: values.S3_REGION,
  };
}
