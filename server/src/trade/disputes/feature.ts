import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { remindAdmins, reviewStaleOrders } from './call-in-admin';
import { disputeCase } from './dispute-case';
import { addStatement } from './statements';
import { confirmTakenBack } from './take-back';

export const disputesFeature: Feature = {
  routes: [
    route('GET /orders/:id/dispute', ({ services, student, params }) =>
      disputeCase(services, student.id, params.id),
    ),
    route('POST /orders/:id/dispute/statements', async ({ services, student, params, body }) => {
      await addStatement(services, student.id, params.id, body);
      return disputeCase(services, student.id, params.id);
    }),
    route('POST /orders/:id/dispute/returned', async ({ services, student, params }) => {
      await confirmTakenBack(services, student.id, params.id);
      return disputeCase(services, student.id, params.id);
    }),
  ],
  sweeps: [
    { name: 'review-stale-orders', every: 'hour', run: reviewStaleOrders },
    { name: 'remind-of-disputes', every: 'hour', run: remindAdmins },
  ],
};
