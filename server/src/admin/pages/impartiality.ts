import { isParty } from '../../access/admin-call';
import { ApiError } from '../../platform/http/errors';
import type { Visit } from './page';

export async function refuseOwnCase({ services, adminEmail }: Visit, userIds: string[]): Promise<void> {
  if (await isParty(services.db, adminEmail, userIds)) {
    throw new ApiError(422, 'own_case', 'This concerns your own account, so another admin must decide it.');
  }
}
