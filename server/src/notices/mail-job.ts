import type { Tx } from '../platform/database';
import { defineJob } from '../platform/jobs';
import type { Mail } from '../platform/mailer';
import type { Services } from '../platform/services';

export const mailJob = defineJob<Mail>('send-mail', 'mail');

export function queueMail(services: Services, tx: Tx, mail: Mail): Promise<void> {
  return services.queue.send(tx, mailJob, mail);
}
