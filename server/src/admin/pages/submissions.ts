import { createHash, randomUUID } from 'node:crypto';
import type { Request } from 'express';
import * as z from 'zod';
import { lockNames, type Tx } from '../../platform/database';
import { ApiError } from '../../platform/http/errors';
import type { Outcome, Visit } from './page';

const stampSchema = z.object({ once: z.guid(), seen: z.iso.datetime() });

/** Every form carries it: `once` names the showing of its page, and `seen` dates the latest action by then. */
type Stamp = z.infer<typeof stampSchema>;

const stampOn = (request: Request): Stamp | undefined => stampSchema.safeParse(request.body).data;

/** A refused form that is shown again is no fresher than it was. */
export async function stampFor({ services, request }: Visit): Promise<Stamp> {
  const { _max: latest } = await services.db.adminAction.aggregate({ _max: { createdAt: true } });
  return stampOn(request) ?? { once: randomUUID(), seen: (latest.createdAt ?? new Date(0)).toISOString() };
}

export function submissionOf(request: Request): string | undefined {
  return (
    stampOn(request) &&
    createHash('sha256')
      .update(JSON.stringify([request.path, request.body]))
      .digest('hex')
  );
}

/** The second click on a form leads where the first did, whether it comes after it or races it. */
export async function handleOnce(visit: Visit, handle: (visit: Visit) => Promise<Outcome>): Promise<Outcome> {
  const submission = submissionOf(visit.request);
  if (!submission) return handle(visit);
  const firstOutcome = async (): Promise<Outcome | null> => {
    const action = await visit.services.db.adminAction.findUnique({ where: { submission } });
    return action && { goTo: `${action.path}?done=${action.id}` };
  };
  const earlier = await firstOutcome();
  if (earlier) return earlier;
  const attempt = handle(visit);
  await attempt.catch(() => {});
  return (await firstOutcome()) ?? attempt;
}

export function changedMeanwhile(what: string): ApiError {
  return new ApiError(
    403,
    'stale_form',
    `This page is out of date, so nothing was changed. ${what} Open it again.`,
  );
}

/** Refuses a form from a page older than the latest action on the record at `path`. */
export async function assertFresh({ services, request }: Visit, tx: Tx, path: string): Promise<void> {
  const seen = stampOn(request)?.seen;
  const isList = path.lastIndexOf('/') === 0;
  if (!seen || isList) return;
  await lockNames(tx, `admin ${path}`);
  const newer = await tx.adminAction.findFirst({
    where: { path, createdAt: { gt: seen } },
    orderBy: { createdAt: 'desc' },
  });
  if (newer) throw changedMeanwhile(`Since you opened it: ${newer.summary}.`);
}
