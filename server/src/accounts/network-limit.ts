import { fingerprint } from '../access/fingerprint';
import { alertAdmins } from '../notices/alert-admins';
import { ApiError } from '../platform/http/errors';
import { type Limit, enforceSharedLimit, refundSharedLimit } from '../platform/limits';
import type { Services } from '../platform/services';

// A whole campus can share one IP address.
const perNetwork: Limit = {
  name: 'codes-network',
  points: 5000,
  seconds: 3600,
  message: 'This network has asked for 5,000 codes this hour. Switch to mobile data, or try again later.',
};
/** Past that limit, a code for one address and a refusal for another show who has an account. */
const tellingReplies: Limit = {
  name: 'code-flood-replies',
  points: 100,
  seconds: perNetwork.seconds,
  message:
    'This network has asked for 5,000 codes this hour. If you have an account, check your email for a sign-in link. Or switch to mobile data.',
};
const oneAlert: Limit = { ...perNetwork, name: 'code-flood-alerts', points: 1 };

async function refusalBy(services: Services, limit: Limit, key: string): Promise<ApiError | undefined> {
  try {
    await enforceSharedLimit(services, limit, key);
    return undefined;
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
  }
}

interface Senders {
  sendCode: () => Promise<void>;
  sendLink: () => Promise<void>;
}

/** Sends a code unless this network has spent its own. An address with an account still gets one, or else a link. */
export async function withinNetworkLimit(
  services: Services,
  { ip, email }: { ip: string | undefined; email: string },
  { sendCode, sendLink }: Senders,
): Promise<void> {
  const network = fingerprint(services, ip ?? '');
  const refusal = await refusalBy(services, perNetwork, network);
  if (refusal) {
    if (!(await refusalBy(services, oneAlert, network))) {
      await alertAdmins(
        services,
        services.db,
        'One network has asked for 5,000 sign-in codes',
        `The network at ${ip} has passed its hourly limit. Students with an account can still sign in from it; new ones must wait up to an hour, or use another network.`,
      );
    }
    const hasAccount = (await services.db.user.count({ where: { email } })) > 0;
    const sameForAll = await refusalBy(services, tellingReplies, network);
    // Not awaited: neither the reply nor its delay may show who has an account.
    if (sameForAll && hasAccount)
      sendLink().catch((err: unknown) => services.log.warn({ err }, 'no sign-in link mailed'));
    if (sameForAll || !hasAccount) throw sameForAll ?? refusal;
  }
  try {
    await sendCode();
  } catch (error) {
    // One phone that keeps asking must not use up its whole campus's codes.
    await refundSharedLimit(services, perNetwork, network);
    throw error;
  }
}
