import type { Tx } from '../platform/database';
import type { User } from '../platform/generated/client';
import { notFound } from '../platform/http/errors';
import type { Student } from '../platform/http/route';

/** A student of another campus does not exist for this one. */
export async function classmateNamed(db: Tx, { campusId }: Student, username: string): Promise<User> {
  const user = await db.user.findUnique({ where: { username, campusId, deleted: false } });
  if (!user) throw notFound('student');
  return user;
}
