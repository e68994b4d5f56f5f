import type { Feature } from '../platform/feature';
import { ApiError } from '../platform/http/errors';
import { route } from '../platform/http/route';
import { earningsByMonth } from './earnings';
import { walletPage } from './history';
import { redeemPoints } from './redeem';

const MAX_KEY_LENGTH = 255;

export const rewardsFeature: Feature = {
  routes: [
    route('GET /points', ({ services, student, query }) => walletPage(services, student.id, query)),
    route('GET /points/months', ({ services, student }) => earningsByMonth(services, student.id)),
    route('POST /points/redeem', ({ services, student, body, request }) => {
      const requestKey = request.get('Idempotency-Key') || undefined;
      if (requestKey && requestKey.length > MAX_KEY_LENGTH) {
        const message = `An Idempotency-Key can have up to ${MAX_KEY_LENGTH} characters.`;
        throw new ApiError(422, 'idempotency_key_too_long', message);
      }
      return redeemPoints(services, student.id, { points: body.points, requestKey });
    }),
  ],
};
