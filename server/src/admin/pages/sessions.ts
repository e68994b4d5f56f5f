import { createHash, randomBytes } from 'node:crypto';
import { addHours } from 'date-fns';
import type { CookieOptions, Request, Response } from 'express';
import type { Services } from '../../platform/services';
import { ADMIN_ROOT } from './page';

const SESSION_COOKIE = 'admin_session';
const ENDED_COOKIE = 'admin_session_ended';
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

/** The admin page that a form was sent from, or '' if the browser does not say. */
export function referringPage(request: Request): string {
  return /^https?:\/\/[^/]+\/admin((\/[\w-]+)+)/.exec(request.get('referer') ?? '')?.[1] ?? '';
}

/** Leads to the sign-in and then back. Whoever sent a form is told there that it was not taken. */
export function askToSignIn(services: Services, response: Response): void {
  const { req: request } = response;
  const sentForm = request.method === 'POST';
  if (sentForm) response.cookie(ENDED_COOKIE, '1', { ...cookieOptions(services), maxAge: 60_000 });
  const next = sentForm ? referringPage(request) : request.path;
  response.redirect(
    303,
    `${ADMIN_ROOT}/sign-in${next.length > 1 ? `?next=${encodeURIComponent(next)}` : ''}`,
  );
}

export function takeEndedNotice(services: Services, response: Response): string | undefined {
  if (!response.req.cookies[ENDED_COOKIE]) return undefined;
  response.clearCookie(ENDED_COOKIE, cookieOptions(services));
  return 'Your session had ended, so that form was not saved and nothing was changed. Sign in, then send it again.';
}
