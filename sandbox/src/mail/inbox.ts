import { randomUUID } from 'node:crypto';
import type { Journal } from '../journal';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface ReceivedMail extends Mail {
  receivedAt: string;
}

export interface Inbox {
  add(mail: Mail): void;
  /** Newest first; everybody's when no address is given. */
  read(address?: string): ReceivedMail[];
  empty(): void;
}

/** A "+" typed into a URL arrives as a space, so either starts the tag. */
function mailboxOf(address: string): string {
  return address
    .trim()
    .toLowerCase()
    .replace(/[+ ][^@]*@/, '@');
}

export function openInbox(journal: Journal): Inbox {
  const everything = journal.table<ReceivedMail>('mail');
  const mailboxes = new Map<string, ReceivedMail[]>();

  function file(mail: ReceivedMail): void {
    const name = mailboxOf(mail.to);
    const mailbox = mailboxes.get(name) ?? [];
    mailbox.push(mail);
    mailboxes.set(name, mailbox);
  }

  everything.all().forEach(file);

  return {
    add(mail) {
      const received = { ...mail, receivedAt: new Date().toISOString() };
      everything.set(randomUUID(), received);
      file(received);
    },

    empty() {
      everything.clear();
      mailboxes.clear();
    },

    read: (address) => (address ? (mailboxes.get(mailboxOf(address)) ?? []) : everything.all()).toReversed(),
  };
}
