import { randomBytes, randomInt } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import { fingerprint } from '../access/fingerprint';
import { lockNames } from '../platform/database';
import type { CodePurpose, EmailCode } from '../platform/generated/client';
import { ApiError, invalidField } from '../platform/http/errors';
import { type Limit, enforceSharedLimit, refundSharedLimit } from '../platform/limits';
import type { Services } from '../platform/services';
import { sql } from '../platform/sql';
import { CODE_MINUTES, codeMail, linkMail } from './code-mail';

/** As long as the limit below, so that whoever is refused a code holds a link that works. */
const LINK_MINUTES = 60;
const ATTEMPTS = 5;

const perAddress = (instead: string): Limit => ({
  name: 'codes-address',
  points: 5,
  seconds: LINK_MINUTES * 60,
  message: `An address can be sent 5 codes an hour. ${instead}, or try again later.`,
});

interface CodeRequest {
  purpose: CodePurpose;
  /** Whose code it is. */
  owner: string;
  /** The address that the code vouches for. */
  address: string;
  /** Where it is mailed, if not to `address`. */
  to?: string;
  /** The page that signs in with a link's token. */
  link?(token: string): string;
  /** Leaves no code to guess at, and is counted apart, so that no later reply shows that it was mailed. */
  linkOnly?: boolean;
}

/** Letters only, so that the code stays the only number for a phone to offer. */
function randomLinkToken(): string {
  return String.fromCharCode(...randomBytes(40).map((byte) => 'a'.charCodeAt(0) + (byte % 16)));
}

/** Mails at once and not through the queue, so that neither the code nor the link is ever stored. */
export async function mailCode(
  services: Services,
  { purpose, owner, address, to = address, link, linkOnly }: CodeRequest,
): Promise<void> {
  const limit = perAddress(link ? 'Tap the link in the last email to sign in' : 'Use the last one');
  const limitKey = fingerprint(services, linkOnly ? 'link' : purpose, owner, to);
  await enforceSharedLimit(services, limit, limitKey);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const token = randomLinkToken();
  const url = link?.(token);
  const mail = url && linkOnly ? linkMail(purpose, url) : codeMail(purpose, code, url);
  try {
    await services.mailer.send({ to, ...mail }, 'code');
  } catch (error) {
    services.log.error({ err: error }, 'could not mail a code');
    await refundSharedLimit(services, limit, limitKey);
    throw new ApiError(
      503,
      'mail_unavailable',
      "We couldn't send the email. Check the address and try again.",
    );
  }

  // Stored only once it is sent: a failed mail must not buy fresh guesses.
  await services.db.emailCode.create({
    data: {
      purpose,
      owner,
      address,
      codeHash: fingerprint(services, purpose, owner, code),
      linkHash: link && fingerprint(services, purpose, token),
      attempts: linkOnly ? ATTEMPTS : 0,
      sentAt: services.clock.now(),
    },
  });
}

export function spentCode(field = 'code'): ApiError {
  return invalidField(field, 'This code has expired or was already used. Ask for a new one.', 'code_expired');
}

type Whose = Pick<EmailCode, 'purpose' | 'owner'> & { address?: string };

/** Finds the typed code among those that still work, without spending it. A wrong guess counts against each. */
export async function checkCode(
  services: Services,
  whose: Whose,
  code: string,
  field = 'code',
): Promise<EmailCode> {
  const { db, clock } = services;
  const codeHash = fingerprint(services, whose.purpose, whose.owner, code);
  const live = await db.$transaction(async (tx) => {
    // Guesses take turns, so that parallel ones cannot share an attempt.
    await lockNames(tx, `code ${whose.owner}`);
    const where = {
      ...whose,
      attempts: { lt: ATTEMPTS },
      sentAt: { gt: subMinutes(clock.now(), CODE_MINUTES) },
    };
    const right = await tx.emailCode.findMany({ where: { ...where, codeHash } });
    return right.length > 0
      ? right
      : tx.emailCode.updateManyAndReturn({ where, data: { attempts: { increment: 1 } } });
  });
  const [first] = live;
  if (!first) throw spentCode(field);
  if (first.codeHash === codeHash) return first;

  const left = ATTEMPTS - Math.min(...live.map(({ attempts }) => attempts));
  const whenNoneLeft = first.linkHash
    ? 'Tap the link in the email, or ask for a new code.'
    : 'Ask for a new one.';
  const next = left === 0 ? whenNoneLeft : `${left} ${left === 1 ? 'try' : 'tries'} left.`;
  throw invalidField(field, `That code is not right. ${next}`, 'wrong_code');
}

/** Spends a code, and the link that came with it. */
export async function redeemCode(services: Services, whose: Whose, code: string): Promise<void> {
  const { id } = await checkCode(services, whose, code);
  const { count } = await services.db.emailCode.deleteMany({ where: { id } });
  if (count === 0) throw spentCode();
}

/** Spends a link, whatever was guessed at its code, and returns the address it was mailed to. */
export async function redeemLink(services: Services, purpose: CodePurpose, token: string): Promise<string> {
  const [spent] = await services.rows<{ address: string }>(
    sql`DELETE FROM email_codes
        WHERE link_hash = ${fingerprint(services, purpose, token)}
          AND sent_at > ${subMinutes(services.clock.now(), LINK_MINUTES)}
        RETURNING address`,
  );
  if (spent) return spent.address;
  throw new ApiError(422, 'code_expired', 'This link has expired or was already used. Ask for a new code.');
}

export async function forgetExpiredCodes({ db, clock }: Services): Promise<void> {
  await db.emailCode.deleteMany({ where: { sentAt: { lt: subMinutes(clock.now(), LINK_MINUTES) } } });
}
