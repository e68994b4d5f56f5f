import type { Tx } from '../../platform/database';
import type { Services } from '../../platform/services';
import type { Topic } from '../event';
import { queueMail } from '../mail-job';

/** A mail to a student, before it is laid out. */
export interface Letter {
  to: string;
  userId: string;
  topic: Topic;
  subject: string;
  lines: string[];
  link?: string;
}

export function queueLetter(services: Services, tx: Tx, letter: Letter): Promise<void> {
  const { to, subject, lines, link = '/inbox' } = letter;
  const text = [...lines, `${services.settings.publicUrl}/app${link}`].join('\n\n');
  return queueMail(services, tx, { to, subject, text });
}
