import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { authenticate } from './access/sign-ins';
import { features } from './features';
import { healthRoute } from './health';
import { assets } from './platform/assets';
import { errorHandler } from './platform/http/error-handler';
import { notFound } from './platform/http/errors';
import { mountRoutes } from './platform/http/mount-routes';
import { requestLog } from './platform/http/request-log';
import { type Route, route } from './platform/http/route';
import { webApp } from './platform/http/web-app';
import type { Services } from './platform/services';

let openApi: object | undefined;

export const routes: Route[] = [
  ...features.flatMap((feature) => feature.routes ?? []),
  healthRoute,
  route(
    'GET /openapi.json',
    async () => (openApi ??= (await import('./platform/http/openapi')).openApiDocument()),
  ),
];

const pageHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // The API and crash reports may be at other addresses, chosen when the app is built.
      'connect-src': ['*', 'blob:', 'data:', 'ws:', 'wss:'],
      'img-src': ["'self'", 'blob:', 'data:'],
      'script-src': ["'self'", "'wasm-unsafe-eval'"],
      'upgrade-insecure-requests': null,
    },
  },
  // The app keeps hold of the payment window.
  crossOriginOpenerPolicy: false,
  // Under "no-referrer" a browser sends a form's origin as null.
  referrerPolicy: { policy: 'same-origin' },
});

// Tokens travel in a header and never in a cookie, so any origin may call the API.
const allowOtherOrigins = cors({ maxAge: 86_400 });

export function createApp(services: Services): Express {
  const app = express();
  app.set('trust proxy', services.settings.trustedProxies).disable('x-powered-by').disable('etag');
  app.use(requestLog(services.log));
  app.use((request, response, next) => {
    response.setHeader('X-Content-Type-Options', 'nosniff');
    if (request.headers.origin && !request.url.startsWith('/admin'))
      allowOtherOrigins(request, response, next);
    else next();
  });

  mountRoutes(app, services, routes, authenticate);

  app.use(pageHeaders);
  app.get('/', (_request, response) => response.redirect('/app'));
  app.use('/app', webApp(assets.web, services.settings));
  for (const { router } of features) if (router) app.use(router(services));

  app.use(() => {
    throw notFound('address');
  });
  app.use(errorHandler(services));
  return app;
}
