import type { Environment } from '../platform/settings';

export const DEMO_ADMIN = 'admin@state.edu';

interface OutsideWorld {
  smtpUrl: string;
  paypal: { apiUrl: string; clientId: string; clientSecret: string; webhookId: string };
}

/** The settings that point a server at the sandbox in place of PayPal and a mail server. */
export function sandboxEnvironment({ smtpUrl, paypal }: OutsideWorld): Environment {
  return {
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Campus Market <hello@campus-market.example>',
    PAYPAL_API_URL: paypal.apiUrl,
    PAYPAL_CLIENT_ID: paypal.clientId,
    PAYPAL_CLIENT_SECRET: paypal.clientSecret,
    PAYPAL_WEBHOOK_ID: paypal.webhookId,
  };
}

/** For runs that fit months of trading into minutes. The limits are still checked. */
export const LIMITS_OUT_OF_REACH: Environment = {
  WEEKLY_CARD_CENTS: '1000000000',
  WEEKLY_CARD_PAYMENTS: '1000000',
  ACTIVE_LISTINGS: '1000000',
  HOURLY_LISTINGS: '1000000',
  HOURLY_LISTING_EDITS: '1000000',
  WEEKLY_CANCELS: '1000000',
  WEEKLY_PAYOUT_CENTS: '1000000000',
};
