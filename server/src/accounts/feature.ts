import { endSignIn } from '../access/sign-ins';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import type { Services } from '../platform/services';
import { deleteAccount } from './delete-account';
import { sendSignInCode, signInWithCode } from './email-sign-in';
import { readMe } from './me';
import { linkPaypalAddress, sendPaypalCode } from './paypal-address';

async function forgetExpired({ db, clock }: Services): Promise<void> {
  const expired = { expiresAt: { lt: clock.now() } };
  await db.emailCode.deleteMany({ where: expired });
  await db.signIn.deleteMany({ where: expired });
  // The limiter keeps the system's time.
  await db.rateLimit.deleteMany({ where: { expire: { lt: new Date() } } });
}

export const accountsFeature: Feature = {
  routes: [
    route('POST /auth/start', ({ services, body, request }) =>
      sendSignInCode(services, body.email, request.ip),
    ),
    route('POST /auth/verify', ({ services, body }) => signInWithCode(services, body.email, body.code)),
    route('POST /auth/sign-out', ({ services, student }) => endSignIn(services, student)),
    route('GET /me', ({ services, student }) => readMe(services, student.id)),
    route('PATCH /me', async ({ services, student, body }) => {
      await services.db.user.updateMany({ where: { id: student.id, deleted: false }, data: body });
      return readMe(services, student.id);
    }),
    route('DELETE /me', ({ services, student }) => deleteAccount(services, student.id)),
    route('PUT /me/paypal', ({ services, student, body, request }) =>
      sendPaypalCode(services, student.id, body.email, request.ip),
    ),
    route('POST /me/paypal/verify', async ({ services, student, body }) => {
      await linkPaypalAddress(services, student.id, body.code);
      return readMe(services, student.id);
    }),
  ],
  sweeps: [{ name: 'forget-expired-sign-ins', every: 'hour', run: forgetExpired }],
};
