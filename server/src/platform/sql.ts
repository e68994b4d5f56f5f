import { Prisma } from './generated/client';

export type Sql = Prisma.Sql;

/** Values become parameters, and fragments nest. `raw` is for text written in the source, never for input. */
export const { sql, raw, join, empty } = Prisma;

/** For `= ANY (…)`. Behind a SELECT the planner cannot count them, and so keeps one plan in place of making one each time. */
export const fewIds = (ids: string[]): Sql => sql`(SELECT ${ids}::uuid[])::uuid[]`;

export const columnOf = (field: string): string => field.replace(/[A-Z]/g, '_$&').toLowerCase();
