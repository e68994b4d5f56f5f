import { accountAddress } from '@campus-market/core/accounts';
import { ApiError } from '../platform/http/errors';
import type { Visit } from './page';

/** Whether one of these students is the admin's own account. */
export async function involvesAdmin({ services, adminEmail }: Visit, userIds: string[]): Promise<boolean> {
  const students = await services.db.user.findMany({
    where: { id: { in: userIds } },
    select: { email: true },
  });
  return students.some(({ email }) => accountAddress(email) === accountAddress(adminEmail));
}

export async function assertImpartial(visit: Visit, userIds: string[]): Promise<void> {
  if (await involvesAdmin(visit, userIds)) {
    throw new ApiError(422, 'own_case', 'This concerns your own account, so another admin must decide it.');
  }
}
