import { fingerprint } from '../../access/fingerprint';
import type { Tx } from '../../platform/database';
import { defineJob, onJob } from '../../platform/jobs';
import type { Mail } from '../../platform/mailer';
import type { Services } from '../../platform/services';
import type { Topic } from '../event';
import { deliver } from '../mail-job';
import { layOut } from './letter-layout';

/** A mail to a student, before it is laid out. */
export interface Letter {
  to: string;
  userId: string;
  topic: Topic;
  subject: string;
  lines: string[];
  link?: string;
}

/** Leaving the alerts must not cost a student the news of a sale. */
export const MAILING_LISTS = ['alerts', 'all'] as const;
export type MailingList = (typeof MAILING_LISTS)[number];

const BUTTONS: Record<string, string> = {
  order: 'Open the order',
  listing: 'See the listing',
  dispute: 'Open the review',
  inbox: 'Open your inbox',
};

const letterJob = defineJob<Letter>('send-letter', 'mail');
const alertLetterJob = defineJob<Letter>('send-alert-letter', 'bulk-mail');

export function unsubscribeKey(services: Services, userId: string, list: MailingList): string {
  return fingerprint(services, 'unsubscribe', userId, list);
}

function mailOf(services: Services, { to, userId, topic, subject, lines, link = '/inbox' }: Letter): Mail {
  const { publicUrl } = services.settings;
  const label = BUTTONS[link.split(/[/?]/)[1] ?? ''] ?? 'Open Campus Market';
  const content = { subject, lines, button: { label, url: `${publicUrl}/app${link}` } };
  if (topic === 'account') return { to, subject, ...layOut(content) };

  const list = topic === 'alerts' ? 'alerts' : 'all';
  const url = `${publicUrl}/unsubscribe/${userId}/${list}/${unsubscribeKey(services, userId, list)}`;
  return {
    to,
    subject,
    ...layOut({
      ...content,
      unsubscribe: { label: list === 'all' ? 'Unsubscribe' : 'Unsubscribe from alerts', url },
    }),
    headers: { 'List-Unsubscribe': `<${url}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
  };
}

export function queueLetter(services: Services, tx: Tx, letter: Letter): Promise<void> {
  return services.queue.send(tx, letter.topic === 'alerts' ? alertLetterJob : letterJob, letter);
}

export const sendLetters = [
  onJob(letterJob, (services, letter) => deliver(services, mailOf(services, letter))),
  onJob(alertLetterJob, (services, letter) => deliver(services, mailOf(services, letter), 'bulk')),
];
