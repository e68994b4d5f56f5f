import type { Me } from '@campus-market/core/accounts';
import { campusView } from '../access/campuses';
import type { Services } from '../platform/services';

export async function readMe(services: Services, id: string): Promise<Me> {
  const { campus, createdAt, ...user } = await services.db.user.findUniqueOrThrow({
    where: { id },
    select: {
      id: true,
      email: true,
      username: true,
      campusId: true,
      paypalEmail: true,
      pointsBalance: true,
      creditCents: true,
      suspended: true,
      notifyOrders: true,
      notifyMessages: true,
      notifyAlerts: true,
      notifyByEmail: true,
      createdAt: true,
      campus: true,
    },
  });
  return { ...user, createdAt: createdAt.toISOString(), campus: campusView(campus) };
}
