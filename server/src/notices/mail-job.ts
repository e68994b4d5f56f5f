import type { Tx } from '../platform/database';
import { defineJob, onJob } from '../platform/jobs';
import type { Mail } from '../platform/mailer';
import type { Services } from '../platform/services';

const mailJob = defineJob<Mail>('send-mail', 'mail');

export function queueMail(services: Services, tx: Tx, mail: Mail): Promise<void> {
  return services.queue.send(tx, mailJob, mail);
}

export const sendQueuedMail = onJob(mailJob, ({ mailer, log }, mail) =>
  mailer.send(mail).catch((err: { command?: string; responseCode?: number }) => {
    const noSuchMailbox = err.command === 'RCPT TO' && err.responseCode === 550;
    if (!noSuchMailbox) throw err;
    log.warn({ err }, 'mail refused for good');
  }),
);
