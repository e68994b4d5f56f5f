import { createHash, randomBytes } from 'node:crypto';
import { addHours } from 'date-fns';
import type { CookieOptions, Request, Response } from 'express';
import type { Services } from '../../platform/services';
import { ADMIN_ROOT } from './page';

const SESSION_COOKIE = 'admin_session';
const SESSION_HOURS = 12;

/** Lax, so that a link in an alert mail opens signed in. Forms carry their own token against forgery. */
export function cookieOptions({ settings }: Services): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'lax',
    path: ADMIN_ROOT,
    secure: settings.publicUrl.startsWith('https:'),
  };
}

function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function sessionKeyOf(request: Request): string {
  const token: unknown = request.cookies[SESSION_COOKIE];
  return hashOf(typeof token === 'string' ? token : '');
}

/** The list of admins is checked on every request, so taking an address off it ends that admin's sessions. */
export async function signedInAdmin(services: Services, request: Request): Promise<string | undefined> {
  const session = await services.db.adminSession.findFirst({
    where: {
      tokenHash: sessionKeyOf(request),
      expiresAt: { gt: services.clock.now() },
      email: { in: services.settings.adminEmails },
    },
  });
  return session?.email;
}

export async function startSession(services: Services, response: Response, email: string): Promise<void> {
  const token = randomBytes(32).toString('base64url');
  const now = services.clock.now();
  await services.db.adminSession.deleteMany({ where: { expiresAt: { lte: now } } });
  await services.db.adminSession.create({
    data: { tokenHash: hashOf(token), email, expiresAt: addHours(now, SESSION_HOURS) },
  });
  response.cookie(SESSION_COOKIE, token, cookieOptions(services));
}

export async function endSession(services: Services, response: Response): Promise<void> {
  await services.db.adminSession.deleteMany({ where: { tokenHash: sessionKeyOf(response.req) } });
  response.clearCookie(SESSION_COOKIE, cookieOptions(services));
}
