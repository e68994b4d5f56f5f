import type { Logger } from 'pino';
import type { Alarms } from './alarms';
import type { Bus } from './bus';
import type { Clock } from './clock';
import type { Database } from './database';
import type { Mailer } from './mailer';
import type { PayPal } from './paypal/client';
import type { PhotoStore } from './photo-store';
import type { Queue } from './queue';
import type { Settings } from './settings';

/** Everything outside the process that feature code may touch. */
export interface Services extends Pick<Database, 'db' | 'rows'> {
  settings: Settings;
  clock: Clock;
  queue: Queue;
  mailer: Mailer;
  paypal: PayPal;
  photoStore: PhotoStore;
  bus: Bus;
  alarms: Alarms;
  log: Logger;
}
