import { type Me, meSchema } from '@campus-market/core/accounts';
import { campusView } from '../access/campuses';
import { pickupOf } from '../access/pickup';
import { calendarDate } from '../platform/dates';
import type { Services } from '../platform/services';
import { lifetimePoints } from '../rewards/lifetime-points';
import { suspensionWords } from './suspension';

export async function readMe({ settings, db }: Services, id: string): Promise<Me> {
  const [user, earned] = await Promise.all([
    db.user.findUniqueOrThrow({ where: { id }, include: { campus: true } }),
    lifetimePoints(db, id),
  ]);
  // Parsing drops the columns that are not the student's to see.
  return meSchema.parse({
    ...user,
    suspensionNote: user.suspended ? suspensionWords(user.suspendedReason, settings.supportEmail) : undefined,
    lifetimePoints: earned,
    pickup: pickupOf(user),
    awayUntil: user.awayUntil && calendarDate(user.awayUntil),
    createdAt: user.createdAt.toISOString(),
    campus: campusView(user.campus),
  } satisfies Me);
}
