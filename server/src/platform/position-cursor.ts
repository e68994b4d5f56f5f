import * as z from 'zod';
import { decodeCursor, encodeCursor } from './paging';

const PAST_THE_LAST = 2 ** 31 - 1;

/** For rows that are numbered in order: the page holds those below this position. */
export function positionBefore(cursor: string | undefined): number {
  return cursor ? decodeCursor(z.tuple([z.int32()]), cursor)[0] : PAST_THE_LAST;
}

/** Takes the newest rows, fetched one beyond the page to learn whether another page follows. */
export function positionCursor(rows: { position: number }[], pageSize: number): string | null {
  const last = rows[pageSize - 1];
  return last && rows.length > pageSize ? encodeCursor([last.position]) : null;
}
