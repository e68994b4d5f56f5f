import {
  meSchema,
  paypalAddressSchema,
  paypalCodeSchema,
  signedInSchema,
  startSignInSchema,
  updateMeSchema,
  verifySignInSchema,
} from '@campus-market/core/accounts';
import { endSignIn } from '../access/sign-ins';
import type { Feature } from '../platform/feature';
import { publicRoute, route } from '../platform/http/route';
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
    publicRoute({
      method: 'post',
      path: '/auth/start',
      summary: 'Mail a sign-in code to a college address',
      body: startSignInSchema,
      handle: ({ services, body, request }) => sendSignInCode(services, body.email, request.ip),
    }),
    publicRoute({
      method: 'post',
      path: '/auth/verify',
      summary: 'Trade a code for a token; the first time, this creates the account',
      body: verifySignInSchema,
      reply: signedInSchema,
      handle: ({ services, body }) => signInWithCode(services, body.email, body.code),
    }),
    route({
      method: 'post',
      path: '/auth/sign-out',
      summary: 'End this token',
      handle: ({ services, student }) => endSignIn(services, student),
    }),
    route({
      method: 'get',
      path: '/me',
      summary: 'My account and campus',
      reply: meSchema,
      handle: ({ services, student }) => readMe(services, student.id),
    }),
    route({
      method: 'patch',
      path: '/me',
      summary: 'Change my notification settings or push token',
      body: updateMeSchema,
      reply: meSchema,
      async handle({ services, student, body }) {
        await services.db.user.updateMany({ where: { id: student.id, deleted: false }, data: body });
        return readMe(services, student.id);
      },
    }),
    route({
      method: 'delete',
      path: '/me',
      summary: 'Delete my account, unless it has open orders',
      handle: ({ services, student }) => deleteAccount(services, student.id),
    }),
    route({
      method: 'put',
      path: '/me/paypal',
      summary: 'Mail a code to the PayPal address that I want to link',
      body: paypalAddressSchema,
      handle: ({ services, student, body, request }) =>
        sendPaypalCode(services, student.id, body.email, request.ip),
    }),
    route({
      method: 'post',
      path: '/me/paypal/verify',
      summary: 'Link the PayPal address that this code was mailed to',
      body: paypalCodeSchema,
      reply: meSchema,
      async handle({ services, student, body }) {
        await linkPaypalAddress(services, student.id, body.code);
        return readMe(services, student.id);
      },
    }),
  ],
  sweeps: [{ name: 'forget-expired-sign-ins', every: 'hour', run: forgetExpired }],
};
