import type { Environment } from '../platform/settings';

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
