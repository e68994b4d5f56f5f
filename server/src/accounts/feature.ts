import { endSignIns, forgetExpiredSignIns } from '../access/sign-ins';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { forgetExpiredCounts } from '../platform/limits';
import type { Services } from '../platform/services';
import { deleteAccount } from './delete-account';
import { forgetExpiredCodes } from './email-codes';
import { sendSignInCode, signIn } from './email-sign-in';
import { forgetAddresses } from './kept-standing';
import { readMe } from './me';
import { linkPaypalAddress, sendPaypalCodes } from './paypal-address';
import { studentRoutes } from './student-routes';
import { unsubscribePages } from './unsubscribe';
import { updateMe } from './update-me';

async function forgetExpired(services: Services): Promise<void> {
  await forgetExpiredSignIns(services);
  await forgetExpiredCounts(services);
}

export const accountsFeature: Feature = {
  routes: [
    route('POST /auth/start', ({ services, body, request }) =>
      sendSignInCode(services, body.email, request.ip),
    ),
    route('POST /auth/verify', ({ services, body }) => signIn(services, body)),
    route('POST /auth/sign-out', ({ services, student: { id, signInId }, body }) =>
      endSignIns(services, id, body.others ? { not: signInId } : signInId),
    ),
    route('GET /me', ({ services, student }) => readMe(services, student.id)),
    route('PATCH /me', async ({ services, student, body }) => {
      await updateMe(services, student.id, body);
      return readMe(services, student.id);
    }),
    route('DELETE /me', ({ services, student }) => deleteAccount(services, student.id)),
    route('PUT /me/paypal', ({ services, student, body }) =>
      sendPaypalCodes(services, student.id, body.email),
    ),
    route('POST /me/paypal/verify', async ({ services, student, body }) => {
      await linkPaypalAddress(services, student.id, body);
      return readMe(services, student.id);
    }),
    ...studentRoutes,
  ],
  router: unsubscribePages,
  sweeps: [
    { name: 'forget-expired-sign-ins', every: 'hour', run: forgetExpired },
    { name: 'forget-expired-codes', every: 'hour', run: forgetExpiredCodes },
    { name: 'forget-addresses', every: 'hour', run: forgetAddresses },
  ],
};
