import { randomUUID } from 'node:crypto';
import { type SignedIn, type VerifySignIn, accountAddress } from '@campus-market/core/accounts';
import { campusOfEmail } from '../access/campuses';
import { startSignIn } from '../access/sign-ins';
import type { User } from '../platform/generated/client';
import { ApiError } from '../platform/http/errors';
import type { Services } from '../platform/services';
import { openOrdersOf } from '../trade/orders/open-orders';
import { mailCode, redeemCode, redeemLink, spentCode } from './email-codes';
import { takeOverStanding } from './kept-standing';
import { readMe } from './me';
import { withinNetworkLimit } from './network-limit';
import { randomUsername } from './usernames';

const notLive = (): ApiError => new ApiError(422, 'campus_not_live', 'campus not live');

function mailSignInCode(services: Services, email: string, { linkOnly = false } = {}): Promise<void> {
  return mailCode(services, {
    purpose: 'sign_in',
    owner: email,
    address: email,
    link: (token) => `${services.settings.publicUrl}/app/code?link=${token}`,
    linkOnly,
  });
}

// The app stops at "not live", so the way in is this mail's link.
async function mailCodeIfOrdersOpen(services: Services, email: string): Promise<void> {
  const user = await services.db.user.findUnique({ where: { email } });
  if (!user || (await openOrdersOf(services.db, user.id, services.clock.now())).length === 0) return;
  await mailSignInCode(services, email);
}

export async function sendSignInCode(
  services: Services,
  typed: string,
  ip: string | undefined,
): Promise<void> {
  // The code goes to the account's own address: on some mail servers name+tag is somebody else's mailbox.
  const email = accountAddress(typed);
  const campus = await campusOfEmail(services.db, email);
  if (campus?.status === 'active') {
    const sendCode = (): Promise<void> => mailSignInCode(services, email);
    const sendLink = (): Promise<void> => mailSignInCode(services, email, { linkOnly: true });
    return withinNetworkLimit(services, { ip, email }, { sendCode, sendLink });
  }

  // Not awaited: neither the reply nor its delay may show who has an account.
  mailCodeIfOrdersOpen(services, email).catch((error: unknown) =>
    services.log.warn({ err: error }, 'no code mailed at a campus that is not live'),
  );
  throw notLive();
}

async function createUser(services: Services, email: string): Promise<User> {
  const campus = await campusOfEmail(services.db, email);
  if (campus?.status !== 'active') throw notLive();
  return services.db.$transaction(async (tx) => {
    const now = services.clock.now();
    const account = { email, campusId: campus.id, createdAt: now, termsAcceptedAt: now };
    let user: User | null = null;
    // A username that is taken inserts nothing, and another is drawn.
    while (!user) {
      const data = { ...account, authId: randomUUID(), username: randomUsername() };
      await tx.user.createMany({ data, skipDuplicates: true });
      user = await tx.user.findUnique({ where: { email } });
    }
    await takeOverStanding(services, tx, user, email);
    return user;
  });
}

/** Spends the code or link, and returns the address that it was mailed to. */
async function provenAddress(services: Services, proof: VerifySignIn): Promise<string> {
  if ('linkToken' in proof) return redeemLink(services, 'sign_in', proof.linkToken);
  const email = accountAddress(proof.email);
  await redeemCode(services, { purpose: 'sign_in', owner: email }, proof.code).catch(
    async (error: unknown) => {
      const live = (await campusOfEmail(services.db, email))?.status === 'active';
      // "Tries left" would show that a code was mailed, and so who has an account.
      throw !live && error instanceof ApiError ? spentCode() : error;
    },
  );
  return email;
}

export async function signIn(services: Services, proof: VerifySignIn): Promise<SignedIn> {
  const email = await provenAddress(services, proof);
  const user =
    (await services.db.user.findUnique({ where: { email } })) ?? (await createUser(services, email));
  return { token: await startSignIn(services, user), user: await readMe(services, user.id) };
}
