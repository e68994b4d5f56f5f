import type { Services } from '../platform/services';
import { lockWallet, record } from './wallet';

/** A head start for tests, in place of the dozens of trades that would earn it. */
export async function givePoints(services: Services, userId: string, points: number): Promise<void> {
  await services.db.$transaction(async (tx) => {
    await record(services, tx, await lockWallet(services, tx, userId), {
      points: { delta: points, reason: 'buy' },
    });
  });
}
