import { randomUUID } from 'node:crypto';
import { type SignedIn, accountAddress } from '@campus-market/core/accounts';
import { campusOfEmail } from '../access/campuses';
import { startSignIn } from '../access/sign-ins';
import type { User } from '../platform/generated/client';
import { ApiError } from '../platform/http/errors';
import type { Services } from '../platform/services';
import { openOrdersOf } from '../trade/orders/open-orders';
import { mailCode, redeemCode, spentCode } from './email-codes';
import { takeOverStanding } from './kept-standing';
import { readMe } from './me';
import { randomUsername } from './usernames';

const notLive = (): ApiError => new ApiError(422, 'campus_not_live', 'campus not live');

// The app stops at "not live", so this mail carries the way to the code screen.
async function mailCodeIfOrdersOpen(
  services: Services,
  email: string,
  ip: string | undefined,
): Promise<void> {
  const user = await services.db.user.findUnique({ where: { email } });
  if (!user || (await openOrdersOf(services.db, user.id, services.clock.now())).length === 0) return;
  // Digits are escaped too, so that the code stays the only number for a phone to offer.
  const escaped = encodeURIComponent(email).replace(/%..|\d/g, (part) =>
    part.length === 1 ? `%3${part}` : part,
  );
  const link = `${services.settings.publicUrl}/app/code?email=${escaped}`;
  await mailCode(services, { purpose: 'sign_in', owner: email, address: email, ip, link });
}

export async function sendSignInCode(
  services: Services,
  typed: string,
  ip: string | undefined,
): Promise<void> {
  // The code goes to the account's own address: on some mail servers name+tag is somebody else's mailbox.
  const email = accountAddress(typed);
  const campus = await campusOfEmail(services.db, email);
  if (campus?.status === 'active')
    return mailCode(services, { purpose: 'sign_in', owner: email, address: email, ip });

  // Not awaited: neither the reply nor its delay may show who has an account.
  mailCodeIfOrdersOpen(services, email, ip).catch((error: unknown) =>
    services.log.warn({ err: error }, 'no code mailed at a campus that is not live'),
  );
  throw notLive();
}

async function createUser(services: Services, email: string, campusId: string): Promise<User> {
  return services.db.$transaction(async (tx) => {
    const standing = await takeOverStanding(services, tx, email);
    const account = { email, campusId, ...standing, createdAt: services.clock.now() };
    // A username that is taken inserts nothing, and another is drawn.
    for (;;) {
      const data = { ...account, authId: randomUUID(), username: randomUsername() };
      await tx.user.createMany({ data, skipDuplicates: true });
      const user = await tx.user.findUnique({ where: { email } });
      if (user) return user;
    }
  });
}

export async function signInWithCode(services: Services, typed: string, code: string): Promise<SignedIn> {
  const email = accountAddress(typed);
  const campus = await campusOfEmail(services.db, email);
  const live = campus?.status === 'active';
  await redeemCode(services, 'sign_in', email, code).catch((error: unknown) => {
    // "Tries left" would show that a code was mailed, and so who has an account.
    throw !live && error instanceof ApiError ? spentCode() : error;
  });

  let user = await services.db.user.findUnique({ where: { email } });
  if (!user) {
    if (!live) throw notLive();
    user = await createUser(services, email, campus.id);
  }
  return { token: await startSignIn(services, user), user: await readMe(services, user.id) };
}
