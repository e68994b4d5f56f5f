import { type Alarms, createAlarms } from './alarms';
import { openBus } from './bus';
import type { Clock } from './clock';
import { openDatabase } from './database';
import { createLog } from './log';
import { createMailer } from './mailer';
import { guardPhotoStore, openPhotoStore } from './open-photo-store';
import { createPayPal } from './paypal/client';
import { openQueue } from './queue';
import type { Services } from './services';
import type { Settings } from './settings';

/** Connects to everything and migrates the database. Each thing opened adds its undoing to `onClose`. */
export async function openServices(
  settings: Settings,
  { clock, workers }: { clock: Clock; workers: boolean },
  onClose: (close: () => unknown) => void,
): Promise<Services> {
  const log = createLog(settings.logLevel);
  const { close, pool, ...database } = await openDatabase(settings, log, { upgrade: true });
  onClose(close);

  const bus = await openBus(settings, database.rows, log);
  onClose(bus.close);
  const mailer = createMailer(settings, (error) => alarms.raise('mail', error));
  onClose(mailer.close);
  const alarms: Alarms = createAlarms(settings, mailer, log);
  onClose(alarms.close);
  const queue = await openQueue(pool, log, { workers, stallMs: settings.databaseTimeoutMs / 2 });
  onClose(queue.close);

  const photoStore = guardPhotoStore(await openPhotoStore(settings), settings.outsideTimeoutMs, alarms);
  return {
    ...database,
    settings,
    clock,
    log,
    bus,
    alarms,
    mailer,
    queue,
    photoStore,
    paypal: createPayPal(settings.paypal),
  };
}
