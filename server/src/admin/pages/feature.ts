import { join } from 'node:path';
import { id } from '@campus-market/core/common';
import cookieParser from 'cookie-parser';
import { doubleCsrf } from 'csrf-csrf';
import express, { type ErrorRequestHandler, type Request, type RequestHandler, Router } from 'express';
import { sendPhotoToAdmin } from '../../catalog/photos/send-photo';
import { assets } from '../../platform/assets';
import type { Feature } from '../../platform/feature';
import { ApiError, notFound } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { logRoutes } from './action-log';
import { campusRoutes } from './campuses';
import { chargebackRoutes } from './chargebacks';
import { COURSE_LIST_PATH, courseListRoutes, receiveCourseFile } from './course-list';
import { exportRoutes } from './exports';
import { findRoutes } from './find';
import { flagRoutes } from './flags';
import { listingRoutes } from './listings';
import { orderRoutes } from './orders';
import { overviewRoutes } from './overview';
import { ADMIN_ROOT, type AdminRoute, sendSpreadsheet, show } from './page';
import { paymentRoutes } from './payments';
import { reconciliationRoutes } from './reconciliation';
import { reportRoutes } from './reports';
import { rulingRoutes } from './rulings';
import { askToSignIn, cookieOptions, referringPage, sessionKeyOf, signedInAdmin } from './sessions';
import { signInRoutes } from './sign-in';
import { stuckPaymentRoutes } from './stuck-payments';
import { studentRoutes } from './students';
import { handleOnce, stampFor } from './submissions';
import { nextTermSweep, termWarningSweep } from './terms';
import { textRoutes } from './texts';
import { waitingPayoutRoutes } from './waiting-payouts';

const ROUTES = [
  overviewRoutes,
  campusRoutes,
  courseListRoutes,
  reportRoutes,
  orderRoutes,
  rulingRoutes,
  stuckPaymentRoutes,
  paymentRoutes,
  waitingPayoutRoutes,
  chargebackRoutes,
  reconciliationRoutes,
  flagRoutes,
  studentRoutes,
  listingRoutes,
  findRoutes,
  exportRoutes,
  textRoutes,
  logRoutes,
].flat();

/** The pages run no script, so markup that slipped past escaping could still do nothing. */
const HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; style-src 'self'; img-src 'self' data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
  'Cache-Control': 'no-store',
};

function forgeryGuard(services: Services): RequestHandler {
  const { doubleCsrfProtection, invalidCsrfTokenError } = doubleCsrf({
    getSecret: () => `admin-forms:${services.settings.secret}`,
    getSessionIdentifier: sessionKeyOf,
    getCsrfTokenFromRequest: (request) => (request.body as { csrf?: string } | undefined)?.csrf,
    cookieName: 'admin_csrf',
    cookieOptions: cookieOptions(services),
  });
  const stale = new ApiError(
    403,
    'stale_form',
    'This form is out of date, so nothing was changed. Reload its page and try again.',
  );
  return (request, response, next) => {
    doubleCsrfProtection(request, response, (error?: unknown) => {
      if (error !== invalidCsrfTokenError) return next(error);
      // Signing out in another tab spoils this one's forms too.
      signedInAdmin(services, request).then(
        (admin) => (admin ? next(stale) : askToSignIn(services, response)),
        next,
      );
    });
  };
}

/** The log entry that a form's redirect names, which the page shows as its confirmation. */
async function confirmation({ db }: Services, request: Request): Promise<string | undefined> {
  const done = id.safeParse(request.query.done);
  return done.success ? (await db.adminAction.findUnique({ where: { id: done.data } }))?.summary : undefined;
}

function signedIn(services: Services, handle: AdminRoute['handle']): RequestHandler {
  return async (request, response) => {
    const adminEmail = await signedInAdmin(services, request);
    if (!adminEmail) return askToSignIn(services, response);
    const visit = { services, adminEmail, request };
    Object.assign(response.locals, {
      adminEmail,
      stamp: await stampFor(visit),
      done: await confirmation(services, request),
    });
    const outcome = await handleOnce(visit, handle);
    if ('goTo' in outcome) response.redirect(303, ADMIN_ROOT + outcome.goTo);
    else if ('rows' in outcome) await sendSpreadsheet(response, outcome);
    else show(response, outcome);
  };
}

const errorPage: ErrorRequestHandler = (error: unknown, request, response, next): void => {
  if (!(error instanceof ApiError)) return next(error);
  const { status, message } = error;
  const { text, reason, note } = (request.body ?? {}) as Record<string, unknown>;
  show(response, {
    view: 'error',
    title: 'That did not work',
    status,
    data: {
      problem: message,
      typed: [text, reason, note].filter(Boolean),
      from: request.method === 'POST' ? referringPage(request) : '',
    },
  });
};

function pages(services: Services): Router {
  const router = Router()
    .get('/admin.css', (_request, response) =>
      response.sendFile(join(assets.views, 'admin.css'), { dotfiles: 'allow' }),
    )
    .use((_request, response, next) => {
      response.set(HEADERS);
      next();
    })
    .use(cookieParser())
    .post(COURSE_LIST_PATH, receiveCourseFile(services))
    .use(express.urlencoded({ limit: '512kb' }), forgeryGuard(services), signInRoutes(services));
  router.get('/photos/:file', async (request, response, next) => {
    if (await signedInAdmin(services, request))
      await sendPhotoToAdmin(services, response, request.params.file);
    else next();
  });
  for (const { method, path, handle } of ROUTES) router[method](path, signedIn(services, handle));
  return router.use(
    signedIn(services, () => Promise.reject(notFound('page'))),
    errorPage,
  );
}

export const adminFeature: Feature = {
  router: (services) => Router().use(ADMIN_ROOT, pages(services)),
  sweeps: [nextTermSweep, termWarningSweep],
};
