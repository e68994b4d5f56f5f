import { type KeyObject, createSecretKey } from 'node:crypto';
import DataLoader from 'dataloader';
import { addDays } from 'date-fns/addDays';
import { subMinutes } from 'date-fns/subMinutes';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import type { Student } from '../platform/http/route';
import type { Services } from '../platform/services';
import { type Sql, sql } from '../platform/sql';
import { BLOCKED_IDS } from './blocked-ids';

/** Bus channel. */
export const RECHECK_SOCKETS = 'recheck-sockets';

/** Has every process read these students again, and close the sockets of sign-ins that have ended. */
export async function recheckSockets({ bus }: Services, ...userIds: string[]): Promise<void> {
  for (const userId of userIds) await bus.publish(RECHECK_SOCKETS, { userId });
}

const LIFE_DAYS = 365;
/** How far `last_seen_at` may lag, so that few requests write it. */
const SEEN_MINUTES = 15;

const studentsBySignIn = (ids: readonly string[], now: Date): Sql => sql`
  SELECT u.id, u.username, u.campus_id AS "campusId", s.id AS "signInId", u.suspended,
         c.status = 'active' AS "campusActive",
         coalesce(u.last_seen_at > ${subMinutes(now, SEEN_MINUTES)}, false) AS "seenLately",
         ${BLOCKED_IDS} AS "blockedIds"
  FROM sign_ins s JOIN users u ON u.id = s.user_id JOIN campuses c ON c.id = u.campus_id
  WHERE s.id = ANY(${ids}::uuid[]) AND s.expires_at > ${now} AND NOT u.deleted`;

/** Skips a row that a payment has locked: the next request will mark it. */
async function markSeen(services: Services, userIds: string[]): Promise<void> {
  await services.rows(sql`
    UPDATE users SET last_seen_at = ${services.clock.now()}
    WHERE id IN (SELECT id FROM users WHERE id = ANY(${userIds}::uuid[]) FOR NO KEY UPDATE SKIP LOCKED)`);
}

interface Gate {
  key: KeyObject;
  /** Only the signature check is remembered. Whether a sign-in still stands is asked of the database each time. */
  signInIdByToken: LRUCache<string, string>;
  students: DataLoader<string, Student | null>;
}

const gates = new WeakMap<Services, Gate>();

function gateOf(services: Services): Gate {
  let gate = gates.get(services);
  if (!gate) {
    const loadStudents = async (ids: readonly string[]): Promise<(Student | null)[]> => {
      const rows = await services.rows<Student & { seenLately: boolean }>(
        studentsBySignIn(ids, services.clock.now()),
      );
      const returning = rows.filter(({ seenLately }) => !seenLately).map(({ id }) => id);
      if (returning.length > 0) await markSeen(services, returning);
      return ids.map((id) => rows.find(({ signInId }) => signInId === id) ?? null);
    };
    gate = {
      key: createSecretKey(services.settings.secret, 'utf8'),
      signInIdByToken: new LRUCache({ max: 5000 }),
      // Requests that arrive together share one query.
      students: new DataLoader(loadStudents, {
        cache: false,
        maxBatchSize: 100,
        batchScheduleFn: setImmediate,
      }),
    };
    gates.set(services, gate);
  }
  return gate;
}

function signInIdOf({ key, signInIdByToken }: Gate, token: string): string | undefined {
  const known = signInIdByToken.get(token);
  if (known) return known;
  try {
    const { jti } = jwt.verify(token, key, { algorithms: ['HS256'], audience: 'student' }) as jwt.JwtPayload;
    signInIdByToken.set(token, jti);
    return jti;
  } catch {
    return undefined;
  }
}

export async function authenticate(services: Services, token: string): Promise<Student | null> {
  const gate = gateOf(services);
  const signInId = signInIdOf(gate, token);
  return signInId ? gate.students.load(signInId) : null;
}

/** Stores a sign-in and returns the token that names it. */
export async function startSignIn(services: Services, user: { id: string; authId: string }): Promise<string> {
  const now = services.clock.now();
  const signIn = await services.db.signIn.create({
    data: { userId: user.id, createdAt: now, expiresAt: addDays(now, LIFE_DAYS) },
  });
  await markSeen(services, [user.id]);
  return jwt.sign({}, gateOf(services).key, { audience: 'student', subject: user.authId, jwtid: signIn.id });
}

/** Ends a student's sign-ins, or those of them that `id` picks, and closes their sockets. */
export async function endSignIns(
  services: Services,
  userId: string,
  id?: string | { not: string },
): Promise<void> {
  const { db } = services;
  await db.$transaction([
    db.signIn.deleteMany({ where: { userId, id } }),
    // The phone may pass to someone else.
    db.user.update({ where: { id: userId }, data: { pushToken: null } }),
  ]);
  await recheckSockets(services, userId);
}

export async function forgetExpiredSignIns({ db, clock }: Services): Promise<void> {
  await db.signIn.deleteMany({ where: { expiresAt: { lt: clock.now() } } });
}
