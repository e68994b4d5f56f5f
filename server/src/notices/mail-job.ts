import type { Tx } from '../platform/database';
import { defineJob, onJob } from '../platform/jobs';
import { isMissingMailbox, type Mail } from '../platform/mailer';
import type { Services } from '../platform/services';

const mailJob = defineJob<Mail>('send-mail', 'mail');

export function queueMail(services: Services, tx: Tx, mail: Mail): Promise<void> {
  return services.queue.send(tx, mailJob, mail);
}

/** Throws, so that the job is retried, unless a student's mailbox does not exist. */
export function deliver({ mailer, log, settings }: Services, mail: Mail, urgency?: 'bulk'): Promise<void> {
  return mailer.send(mail, urgency).catch((err: unknown) => {
    if (!isMissingMailbox(err) || settings.adminEmails.includes(mail.to)) throw err;
    log.warn({ err }, 'mail refused for good');
  });
}

export const sendQueuedMail = onJob(mailJob, deliver);
