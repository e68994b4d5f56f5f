import { signInCodeSchema, signInLinkSchema, startSignInSchema } from '@campus-market/core/accounts';
import { type Request, Router } from 'express';
import { LRUCache } from 'lru-cache';
import { mailCode, redeemCode, redeemLink } from '../../accounts/email-codes';
import { ApiError, invalidField } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { formOf, refused } from './forms';
import { ADMIN_ROOT, type Screen, show } from './page';
import { endSession, startSession, takeEndedNotice } from './sessions';

const EMAIL_SCREEN: Screen = { view: 'sign-in', title: 'Sign in', data: {} };
const CODE_SCREEN: Screen = { view: 'code', title: 'Enter your code', data: {} };

/** Only the admin's own pages, so that a link to sign in cannot lead anywhere else. */
function destination(next: unknown): string {
  return typeof next === 'string' && /^(\/[\w-]+)+$/.test(next) ? ADMIN_ROOT + next : ADMIN_ROOT;
}

async function mailAdminCode(services: Services, email: string): Promise<void> {
  const link = (token: string): string => `${services.settings.publicUrl}${ADMIN_ROOT}/code?link=${token}`;
  await mailCode(services, { purpose: 'admin', owner: email, address: email, link }).catch(
    (error: unknown) => {
      // Naming the limit would show that this address is an admin's. The next page says what to do at it.
      if (!(error instanceof ApiError && error.code === 'rate_limited')) throw error;
    },
  );
}

export function signInRoutes(services: Services): Router {
  // A double click sends the code twice, and the browser keeps only the second reply.
  const justSent = new LRUCache<string, Promise<unknown>>({ max: 100, ttl: 5000 });
  function spendOnce<Result>({ body }: Request, spend: () => Promise<Result>): Promise<Result> {
    const key = JSON.stringify(body);
    if (!justSent.has(key)) justSent.set(key, spend());
    return justSent.get(key, { allowStale: true }) as Promise<Result>;
  }

  return Router()
    .get('/sign-in', (request, response) => {
      show(response, {
        ...EMAIL_SCREEN,
        data: { values: { next: request.query.next }, problem: takeEndedNotice(services, response) },
      });
    })
    .post('/sign-in', async (request, response) => {
      try {
        const { email } = formOf(startSignInSchema, request);
        if (services.settings.adminEmails.includes(email)) await mailAdminCode(services, email);
        show(response, { ...CODE_SCREEN, data: { values: { ...(request.body as object), email } } });
      } catch (error) {
        show(response, refused(EMAIL_SCREEN, request, error));
      }
    })
    .post('/code', async (request, response) => {
      try {
        const { email, code } = formOf(signInCodeSchema, request);
        await spendOnce(request, () => redeemCode(services, { purpose: 'admin', owner: email }, code)).catch(
          (error: unknown) => {
            // "Tries left" would show that this address is an admin's.
            throw error instanceof ApiError
              ? invalidField('code', 'That code is not right, or has expired.')
              : error;
          },
        );
        await startSession(services, response, email);
        response.redirect(303, destination((request.body as { next?: unknown }).next));
      } catch (error) {
        show(response, refused(CODE_SCREEN, request, error));
      }
    })
    .get('/code', (request, response) => {
      // Only the button spends the link, as mail scanners open every address in a mail.
      show(response, { view: 'link', title: 'Sign in', data: { values: { linkToken: request.query.link } } });
    })
    .post('/link', async (request, response) => {
      try {
        const { linkToken } = formOf(signInLinkSchema, request);
        await startSession(
          services,
          response,
          await spendOnce(request, () => redeemLink(services, 'admin', linkToken)),
        );
        response.redirect(303, ADMIN_ROOT);
      } catch (error) {
        show(response, refused(EMAIL_SCREEN, request, error));
      }
    })
    .post('/sign-out', async (_request, response) => {
      await endSession(services, response);
      response.redirect(303, `${ADMIN_ROOT}/sign-in`);
    });
}
