import { Prisma } from './generated/client';

export type Sql = Prisma.Sql;

/** Values become parameters, and fragments nest. `raw` is for text written in the source, never for input. */
export const { sql, raw, join, empty } = Prisma;
