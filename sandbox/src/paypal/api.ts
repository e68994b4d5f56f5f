import { randomUUID } from 'node:crypto';
import express, { Router } from 'express';
import type { Faults } from '../faults';
import { captureRoutes } from './captures';
import { disputeRoutes } from './disputes';
import { orderRoutes } from './orders';
import { payoutRoutes } from './payouts';
import { refundRoutes } from './refunds';
import { found, Refusal } from './refusals';
import { reportingRoutes } from './reporting';
import { ACCOUNT, type StandIn } from './stand-in';

const API_PATHS = ['/v1', '/v2'];
const TOKEN_SECONDS = 9 * 60 * 60;

const PATH_OF: Record<NonNullable<Faults['forbidden']>, string> = {
  disputes: '/v1/customer/disputes',
  reporting: '/v1/reporting',
  payouts: '/v1/payments/payouts',
};

function refusalUnder({ paypal, forbidden }: Faults, path: string): Refusal | undefined {
  if (paypal === 'down') return new Refusal(503, 'SERVICE_UNAVAILABLE');
  if (paypal === 'rate_limited') return new Refusal(429, 'RATE_LIMIT_REACHED');
  return forbidden && path.startsWith(PATH_OF[forbidden]) ? new Refusal(403, 'NOT_AUTHORIZED') : undefined;
}

/** PayPal's own routes. A restart ends the access token, so callers meet a 401 now and then, as they would live. */
export function apiRoutes(standIn: StandIn): Router {
  const accessToken = randomUUID();
  const basic = `Basic ${Buffer.from(`${ACCOUNT.clientId}:${ACCOUNT.clientSecret}`).toString('base64')}`;

  return Router()
    .use(API_PATHS, (request, _response, next) => {
      next(refusalUnder(standIn.conditions.faults, request.originalUrl));
    })
    .post('/v1/oauth2/token', express.urlencoded(), (request, response) => {
      if (request.get('Authorization') !== basic) {
        response
          .status(401)
          .json({ error: 'invalid_client', error_description: 'Unknown client id or secret' });
      } else if (request.body?.grant_type !== 'client_credentials') {
        response
          .status(400)
          .json({ error: 'unsupported_grant_type', error_description: 'Use client_credentials' });
      } else {
        response.json({ access_token: accessToken, token_type: 'Bearer', expires_in: TOKEN_SECONDS });
      }
    })
    .use(API_PATHS, (request, _response, next) => {
      const known = request.get('Authorization') === `Bearer ${accessToken}`;
      next(known ? undefined : new Refusal(401, 'AUTHENTICATION_FAILURE'));
    })
    .post(
      '/v1/notifications/verify-webhook-signature',
      express.text({ type: 'json' }),
      (request, response) => {
        response.json({ verification_status: standIn.webhooks.verify(request.body) ? 'SUCCESS' : 'FAILURE' });
      },
    )
    .get('/v1/notifications/webhooks/:id', (request, response) => {
      response.json(found(standIn.webhooks.registration(request.params.id)));
    })
    .use(API_PATHS, express.json())
    .use(orderRoutes(standIn), captureRoutes(standIn), refundRoutes(standIn), payoutRoutes(standIn))
    .use(disputeRoutes(standIn), reportingRoutes(standIn));
}
