import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { fingerprint } from '../access/fingerprint';
import type { CodePurpose } from '../platform/generated/client';
import { ApiError, invalidField } from '../platform/http/errors';
import { type Limit, enforceSharedLimit, refundSharedLimit } from '../platform/limits';
import type { Services } from '../platform/services';

const LIFE_MINUTES = 10;
const ATTEMPTS = 5;

const perAddress: Limit = {
  name: 'codes-address',
  points: 5,
  seconds: 3600,
  message: 'An address can be sent 5 codes an hour. Use the last one, or try again later.',
};
// A whole campus can share one IP address.
const perNetwork: Limit = {
  name: 'codes-network',
  points: 5000,
  seconds: 3600,
  message: 'This network has asked for 5,000 codes this hour. Try again later.',
};

const use: Record<CodePurpose, string> = {
  sign_in: 'sign in to Campus Market',
  paypal: 'have your Campus Market sales paid to this PayPal address',
  admin: 'sign in to the Campus Market admin pages',
};

export interface CodeRequest {
  purpose: CodePurpose;
  /** Whose code it is. A new code for the same purpose and owner voids the last. */
  owner: string;
  address: string;
  ip: string | undefined;
  link?: string;
}

/** Mails at once and not through the queue, so that the code itself is never stored. */
export async function mailCode(
  services: Services,
  { purpose, owner, address, ip, link }: CodeRequest,
): Promise<void> {
  const network = fingerprint(services, ip ?? '');
  await enforceSharedLimit(services, perNetwork, network);
  await enforceSharedLimit(services, perAddress, fingerprint(services, address)).catch(
    async (refusal: unknown) => {
      // One phone that keeps asking must not use up its whole campus's codes.
      await refundSharedLimit(services, perNetwork, network);
      throw refusal;
    },
  );

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const paragraphs = [
    `Your code is ${code}`,
    `Enter it within ${LIFE_MINUTES} minutes to ${use[purpose]}.${link ? `\n${link}` : ''}`,
    "If you didn't ask for it, ignore this message. Nobody from Campus Market will ever ask you for a code.",
  ];
  try {
    await services.mailer.send({
      to: address,
      subject: 'Your Campus Market code',
      text: paragraphs.join('\n\n'),
    });
  } catch (error) {
    services.log.error({ err: error }, 'could not mail a code');
    await refundSharedLimit(services, perAddress, fingerprint(services, address));
    throw new ApiError(
      503,
      'mail_unavailable',
      "We couldn't send the email. Check the address and try again.",
    );
  }

  // Stored only once it is sent: a failed mail must neither void the last code nor buy fresh guesses.
  const stored = {
    address,
    codeHash: fingerprint(services, purpose, owner, code),
    attempts: 0,
    expiresAt: addMinutes(services.clock.now(), LIFE_MINUTES),
  };
  await services.db.emailCode.upsert({
    where: { purpose_owner: { purpose, owner } },
    create: { purpose, owner, ...stored },
    update: stored,
  });
}

export function spentCode(): ApiError {
  return invalidField(
    'code',
    'This code has expired or was already used. Ask for a new one.',
    'code_expired',
  );
}

/** Spends a code and returns the address it was mailed to. */
export async function redeemCode(
  services: Services,
  purpose: CodePurpose,
  owner: string,
  code: string,
): Promise<string> {
  const { db, clock } = services;
  // The attempt is counted before the comparison, so that parallel guesses cannot share one.
  const [stored] = await db.emailCode.updateManyAndReturn({
    where: { purpose, owner, attempts: { lt: ATTEMPTS }, expiresAt: { gt: clock.now() } },
    data: { attempts: { increment: 1 } },
  });
  if (!stored) throw spentCode();

  const codeHash = fingerprint(services, purpose, owner, code);
  if (stored.codeHash !== codeHash) {
    const left = ATTEMPTS - stored.attempts;
    const next = left === 0 ? 'Ask for a new one.' : `${left} ${left === 1 ? 'try' : 'tries'} left.`;
    throw invalidField('code', `That code is not right. ${next}`, 'wrong_code');
  }
  const { count } = await db.emailCode.deleteMany({ where: { purpose, owner, codeHash } });
  if (count === 0) throw spentCode();
  return stored.address;
}
