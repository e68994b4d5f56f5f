import type { PaypalCodes } from '@campus-market/core/accounts';
import { emit } from '../notices/emit';
import { queueMail } from '../notices/mail-job';
import type { User } from '../platform/generated/client';
import { invalidField } from '../platform/http/errors';
import { type Limit, enforceSharedLimit } from '../platform/limits';
import type { Services } from '../platform/services';
import { onPaypalAddressChanged } from '../trade/payouts/address-changed';
import { checkCode, mailCode, spentCode } from './email-codes';
import { takeOverStanding } from './kept-standing';

// These codes go to any address, so an account may not send them without end.
const perAccount: Limit = {
  name: 'paypal-codes',
  points: 10,
  seconds: 3600,
  message: 'An account can ask for 10 PayPal codes an hour. Try again later.',
};

const replaces = ({ paypalEmail }: User, address: string): boolean =>
  paypalEmail !== null && paypalEmail !== address;

/** Replacing an address also takes a code from the campus mailbox, so that a stolen sign-in cannot redirect money. */
export async function sendPaypalCodes(services: Services, owner: string, address: string): Promise<void> {
  await enforceSharedLimit(services, perAccount, owner);
  const user = await services.db.user.findUniqueOrThrow({ where: { id: owner } });
  await mailCode(services, { purpose: 'paypal', owner, address });
  if (replaces(user, address))
    await mailCode(services, { purpose: 'paypal_change', owner, address, to: user.email });
}

export async function linkPaypalAddress(
  services: Services,
  owner: string,
  { code, campusCode }: PaypalCodes,
): Promise<void> {
  const { address } = await checkCode(services, { purpose: 'paypal', owner }, code);
  const user = await services.db.user.findUniqueOrThrow({ where: { id: owner } });
  if (replaces(user, address)) {
    if (!campusCode) {
      const message = 'To replace your PayPal address, also enter the code sent to your college email.';
      throw invalidField('campusCode', message, 'campus_code_required');
    }
    await checkCode(services, { purpose: 'paypal_change', owner, address }, campusCode, 'campusCode');
  }

  await services.db.$transaction(async (tx) => {
    const spent = await tx.emailCode.deleteMany({ where: { owner } });
    await onPaypalAddressChanged(services, tx, owner);
    await takeOverStanding(services, tx, user, address);
    const linked = await tx.user.updateMany({
      where: { id: owner, deleted: false, paypalEmail: user.paypalEmail },
      data: { paypalEmail: address },
    });
    if (spent.count === 0 || linked.count === 0) throw spentCode();
    await emit(services, tx, { type: 'account', students: [owner] });
    if (!replaces(user, address)) return;
    await queueMail(services, tx, {
      to: user.email,
      subject: 'Your PayPal address was changed',
      text: `Your Campus Market sales are now paid to ${address}.\n\nIf that wasn't you, sign out other devices and change it back under Profile at once, and tell your campus's operator.`,
    });
  });
}
