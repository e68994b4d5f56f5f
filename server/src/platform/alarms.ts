import type { Logger } from 'pino';
import type { Mailer } from './mailer';
import type { Settings } from './settings';

const SUBJECTS = {
  database: 'The database is failing',
  disk: 'The disk is full or read-only',
  photos: 'The photo store is failing',
  mail: 'The mail server is failing',
};
type Part = keyof typeof SUBJECTS;

/** Tells the admins that something outside is failing. It uses neither database nor queue, as those may be it. */
export interface Alarms {
  raise(part: Part, cause: unknown): void;
  /** The parts that have failed in the last minutes. */
  recent(): Part[];
  close(): void;
}

const MINUTE_MS = 60_000;
const RECENT_MS = 5 * MINUTE_MS;
const MAIL_AGAIN_MS = 60 * MINUTE_MS;

export function createAlarms(settings: Settings, mailer: Mailer, log: Logger): Alarms {
  const failedAt = new Map<Part, number>();
  const mailedAt = new Map<Part, number>();
  const unsent = new Map<string, () => Promise<void>>();
  const retries = setInterval(() => unsent.forEach((send) => void send()), MINUTE_MS).unref();

  function mail(to: string, part: Part, text: string): void {
    const key = `${part} ${to}`;
    const send = (): Promise<void> => {
      unsent.delete(key);
      return mailer.send({ to, subject: SUBJECTS[part], text }).catch(() => void unsent.set(key, send));
    };
    void send();
  }

  return {
    raise(part, cause) {
      const now = Date.now();
      failedAt.set(part, now);
      if (now - (mailedAt.get(part) ?? 0) < MAIL_AGAIN_MS) return;
      mailedAt.set(part, now);
      log.warn({ err: cause, part }, 'alarm raised');
      const reason = cause instanceof Error ? cause.message.trim() : String(cause);
      const text = `At ${new Date(now).toUTCString()}: ${reason}\n\n"campus-market doctor" shows whether it still is.`;
      for (const to of settings.adminEmails) mail(to, part, text);
    },
    recent: () => [...failedAt].filter(([, at]) => Date.now() - at < RECENT_MS).map(([part]) => part),
    close: () => clearInterval(retries),
  };
}
