import { emit } from '../../../notices/emit';
import { workThrough } from '../../../platform/due-work';
import type { Services } from '../../../platform/services';
import { asOne, lockHandOff } from '../../orders/hand-off-record';
import { meetupSoon } from './events';
import { awaitsMeetup } from './planning';

function remind(services: Services, chatId: string): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const orders = await lockHandOff(tx, chatId);
    const now = services.clock.now();
    const due = await tx.meetup.updateManyAndReturn({
      where: { chatId, remindAt: { lte: now } },
      data: { remindAt: null },
    });
    for (const meetup of due.filter(({ startsAt }) => startsAt >= now)) {
      const items = orders.filter(
        (order) => order.meetup?.purpose === meetup.purpose && awaitsMeetup(order, now),
      );
      if (items.length > 0) await emit(services, tx, meetupSoon(asOne(items), meetup));
    }
  });
}

export async function remindOfMeetups(services: Services): Promise<void> {
  const due = await services.db.meetup.findMany({ where: { remindAt: { lte: services.clock.now() } } });
  await workThrough(
    services,
    due.map(({ chatId }) => ({ id: chatId })),
    remind,
  );
}
