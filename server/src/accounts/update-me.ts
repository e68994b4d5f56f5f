import type { UpdateMe } from '@campus-market/core/accounts';
import { tidyFreeTimes } from '@campus-market/core/free-times';
import type { Pickup } from '@campus-market/core/pickup';
import { areaProblem } from '@campus-market/core/pickup-area';
import { daysUntil } from '@campus-market/core/rentals';
import { pickupOf } from '../access/pickup';
import { setAwayUntil } from '../catalog/listings/absences';
import { resumeListingsOf } from '../catalog/listings/pausing';
import { emit } from '../notices/emit';
import type { Tx } from '../platform/database';
import { invalidField } from '../platform/http/errors';
import type { Services } from '../platform/services';

async function savePickup(services: Services, tx: Tx, id: string, pickup: Pickup | null): Promise<void> {
  const { campus, ...user } = await tx.user.findUniqueOrThrow({ where: { id }, include: { campus: true } });
  const { area = null, times = [], lastDay = null } = pickup ?? {};
  const listed = [...campus.areas, ...campus.meetupSpots].find(
    (name) => name.toLowerCase() === area?.toLowerCase(),
  );
  const problem = area && !listed && areaProblem(area);
  if (problem) throw invalidField('pickup', problem);

  if (lastDay !== (pickupOf(user)?.lastDay ?? null)) {
    if (lastDay && daysUntil(lastDay, campus.timeZone, services.clock.now()) < 0) {
      throw invalidField('pickup', 'Your last day cannot be in the past.');
    }
    await resumeListingsOf(services, tx, id, 'last_day');
  }
  await tx.user.updateMany({
    where: { id, deleted: false },
    data: {
      pickupAsked: true,
      pickupArea: listed ?? area,
      pickupTimes: tidyFreeTimes(times),
      lastDay: lastDay && new Date(lastDay),
    },
  });
}

export function updateMe(
  services: Services,
  id: string,
  { pickup, awayUntil, ...settings }: UpdateMe,
): Promise<void> {
  return services.db.$transaction(async (tx) => {
    if (awayUntil !== undefined) await setAwayUntil(services, tx, id, awayUntil);
    if (pickup !== undefined) await savePickup(services, tx, id, pickup);
    await tx.user.updateMany({ where: { id, deleted: false }, data: settings });
    await emit(services, tx, { type: 'account', students: [id] });
  });
}
