import { queueMail } from '../notices/mail-job';
import { type Limit, enforceSharedLimit } from '../platform/limits';
import type { Services } from '../platform/services';
import { onPaypalAddressChanged } from '../trade/payouts/address-changed';
import { mailCode, redeemCode } from './email-codes';

// These codes go to any address, so an account may not send them without end.
const perAccount: Limit = {
  name: 'paypal-codes',
  points: 10,
  seconds: 3600,
  message: 'An account can ask for 10 PayPal codes an hour. Try again later.',
};

export async function sendPaypalCode(
  services: Services,
  userId: string,
  address: string,
  ip: string | undefined,
): Promise<void> {
  await enforceSharedLimit(services, perAccount, userId);
  await mailCode(services, { purpose: 'paypal', owner: userId, address, ip });
}

export async function linkPaypalAddress(services: Services, userId: string, code: string): Promise<void> {
  const paypalEmail = await redeemCode(services, 'paypal', userId, code);
  await services.db.$transaction(async (tx) => {
    const before = await tx.user.findUniqueOrThrow({ where: { id: userId } });
    await onPaypalAddressChanged(services, tx, userId);
    await tx.user.updateMany({ where: { id: userId, deleted: false }, data: { paypalEmail } });
    if (!before.paypalEmail || before.paypalEmail === paypalEmail) return;
    await queueMail(services, tx, {
      to: before.email,
      subject: 'Your PayPal address was changed',
      text: `Your Campus Market sales are now paid to ${paypalEmail}.\n\nIf that wasn't you, change it back under Profile at once and tell your campus's operator.`,
    });
  });
}
