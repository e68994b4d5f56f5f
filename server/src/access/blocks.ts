import type { BlockList } from '@campus-market/core/students';
import { lockRow, type Tx } from '../platform/database';
import type { User } from '../platform/generated/client';
import { ApiError } from '../platform/http/errors';
import type { Student } from '../platform/http/route';
import type { Services } from '../platform/services';
import { classmateNamed } from './classmate';
import { recheckSockets } from './sign-ins';

/** Every request loads its student's blocks. */
const MOST_BLOCKS = 200;

export async function blockList(db: Tx, blockerId: string): Promise<BlockList> {
  const blocks = await db.block.findMany({
    where: { blockerId, blocked: { deleted: false } },
    orderBy: { createdAt: 'desc' },
    select: { blocked: { select: { username: true } } },
  });
  return { items: blocks.map(({ blocked }) => blocked) };
}

/** Emits nothing: the other student is not told. */
export async function block(services: Services, student: Student, username: string): Promise<void> {
  const { db, clock } = services;
  const { id: blockedId } = await classmateNamed(db, student, username);
  if (blockedId === student.id) throw new ApiError(422, 'not_allowed', "You can't block yourself.");
  await db.$transaction(async (tx) => {
    await lockRow(tx, 'users', student.id);
    await tx.block.createMany({
      data: { blockerId: student.id, blockedId, createdAt: clock.now() },
      skipDuplicates: true,
    });
    if ((await blockList(tx, student.id)).items.length > MOST_BLOCKS) {
      throw new ApiError(422, 'not_allowed', `You can block ${MOST_BLOCKS} students. Unblock one first.`);
    }
  });
  await recheckSockets(services, student.id, blockedId);
}

export async function unblock(services: Services, student: Student, username: string): Promise<void> {
  const { id: blockedId } = await classmateNamed(services.db, student, username);
  await services.db.block.deleteMany({ where: { blockerId: student.id, blockedId } });
  await recheckSockets(services, student.id, blockedId);
}

/** Whoever blocked a deleted account has blocked its successor. */
export async function passOnBlocks(tx: Tx, deletedIds: string[], successor: User): Promise<void> {
  const blocks = await tx.block.findMany({
    where: {
      blockedId: { in: deletedIds },
      blocker: { id: { not: successor.id }, campusId: successor.campusId },
    },
  });
  await tx.block.createMany({
    data: blocks.map((earlier) => ({ ...earlier, blockedId: successor.id })),
    skipDuplicates: true,
  });
}
