import { join } from 'node:path';
import { openBus } from './bus';
import type { Clock } from './clock';
import { migrate, openDatabase } from './database';
import { createLog } from './log';
import { createMailer } from './mailer';
import { createPayPal } from './paypal/client';
import { type PhotoStore, createFolderPhotoStore } from './photo-store';
import { openQueue } from './queue';
import type { Services } from './services';
import type { Settings } from './settings';

async function openPhotoStore({ s3, dataDir }: Settings): Promise<PhotoStore> {
  if (!s3) return createFolderPhotoStore(join(dataDir, 'photos'));
  return (await import('./photo-store-s3')).createS3PhotoStore(s3);
}

/** Connects to everything and migrates the database. Each thing opened adds its undoing to `onClose`. */
export async function openServices(
  settings: Settings,
  { clock, workers }: { clock: Clock; workers: boolean },
  onClose: (close: () => unknown) => void,
): Promise<Services> {
  const log = createLog(settings.logLevel);
  const { close, ...database } = await openDatabase(settings, log);
  onClose(close);
  await migrate(database.sql);

  const bus = await openBus(settings.databaseUrl, database.query, log);
  onClose(bus.close);
  const mailer = createMailer(settings.smtpUrl, settings.mailFrom);
  onClose(mailer.close);
  const queue = await openQueue(database.sql, log, { workers });
  onClose(() => queue.boss.stop({ close: false, timeout: 10_000 }));

  const photoStore = await openPhotoStore(settings);
  return {
    ...database,
    settings,
    clock,
    log,
    bus,
    mailer,
    queue,
    photoStore,
    paypal: createPayPal(settings.paypal),
  };
}
