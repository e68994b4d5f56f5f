import { PAGE_SIZE, type Page, id } from '@campus-market/core/common';
import * as z from 'zod';
import { ApiError } from './http/errors';

interface Dated {
  id: string;
  createdAt: Date;
}

export function encodeCursor(values: unknown): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

export function decodeCursor<Schema extends z.ZodType>(schema: Schema, cursor: string): z.output<Schema> {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    const message = 'This cursor is not one that the server gave out. Start again from the first page.';
    throw new ApiError(422, 'invalid_cursor', message, { fields: { cursor: message } });
  }
}

const datedCursor = z.tuple([z.int().min(0).max(Date.UTC(9999, 0)), id]);

export const newestFirst = [{ createdAt: 'desc' as const }, { id: 'desc' as const }];

/** The rows after a cursor in `newestFirst` order. The plain bound beside the OR lets the index seek. */
export function olderThan(cursor: string | undefined): {
  createdAt?: { lte: Date };
  AND?: { OR: ({ createdAt: { lt: Date } } | { id: { lt: string } })[] };
} {
  if (!cursor) return {};
  const [time, lastId] = decodeCursor(datedCursor, cursor);
  const createdAt = new Date(time);
  return {
    createdAt: { lte: createdAt },
    AND: { OR: [{ createdAt: { lt: createdAt } }, { id: { lt: lastId } }] },
  };
}

/** Takes up to `PAGE_SIZE + 1` rows: the extra one shows that there is a next page. */
export function toPage<Row extends Dated, Item>(rows: Row[], view: (row: Row) => Item): Page<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map((row) => view(row)),
    nextCursor: last ? encodeCursor([last.createdAt.getTime(), last.id]) : null,
  };
}
