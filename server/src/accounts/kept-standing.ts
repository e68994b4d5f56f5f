import { randomUUID } from 'node:crypto';
import { fingerprint } from '../access/fingerprint';
import type { Tx } from '../platform/database';
import type { User } from '../platform/generated/client';
import type { Services } from '../platform/services';
import { recentCancelsBy } from '../trade/orders/cancel-limit';

// Deleting an account and signing up again must not shed a suspension, an open report or recent cancels.
const MARK_PREFIX = 'kept:';

const markOf = (services: Services, email: string): string =>
  MARK_PREFIX + fingerprint(services, 'standing', email);

/** Tied to the address only where something stands against the student. Any other account is forgotten whole. */
export async function authIdOnceDeleted(services: Services, tx: Tx, user: User): Promise<string> {
  const ids = [user.id, ...user.earlierIds];
  const standsAgainst =
    user.suspended ||
    (await tx.report.count({ where: { reportedId: { in: ids }, status: 'open' } })) > 0 ||
    (await tx.order.count({ where: recentCancelsBy(ids, services.clock.now()) })) > 0;
  return standsAgainst ? markOf(services, user.email) : randomUUID();
}

/** What a new account takes over from the deleted one with its address. */
export async function takeOverStanding(
  services: Services,
  tx: Tx,
  email: string,
): Promise<Pick<User, 'suspended' | 'earlierIds'> | undefined> {
  const [earlier] = await tx.user.updateManyAndReturn({
    where: { authId: markOf(services, email) },
    data: { authId: randomUUID() },
  });
  return earlier && { suspended: earlier.suspended, earlierIds: [...earlier.earlierIds, earlier.id] };
}

/** The account that answers for this one today: itself, its successor, or none once it is forgotten. */
export async function answeringAccount(db: Tx, userId: string): Promise<User | null> {
  return db.user.findFirst({
    where: {
      AND: [
        { OR: [{ id: userId }, { earlierIds: { has: userId } }] },
        { OR: [{ deleted: false }, { authId: { startsWith: MARK_PREFIX } }] },
      ],
    },
  });
}
