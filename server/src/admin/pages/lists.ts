import { cursorQuery, PAGE_SIZE } from '@campus-market/core/common';
import type { Request } from 'express';
import * as z from 'zod';
import { parseInput } from '../../platform/http/input';
import { newestFirst, olderThan } from '../../platform/paging';

const listQuery = cursorQuery.extend({ status: z.enum(['open', 'closed']).default('open') });

export const WITH_STATUS = { open: { closedAt: null }, closed: { closedAt: { not: null } } };

export function listQueryOf(request: Request): z.output<typeof listQuery> {
  return parseInput(listQuery, request.query);
}

/** What `findMany` needs to read the page that was asked for, as `toPage` takes it. */
export function askedPage<const Where extends object>(
  request: Request,
  where: Where,
): { where: Where; orderBy: typeof newestFirst; take: number } {
  const { cursor } = listQueryOf(request);
  return { where: { ...where, ...olderThan(cursor) }, orderBy: newestFirst, take: PAGE_SIZE + 1 };
}
