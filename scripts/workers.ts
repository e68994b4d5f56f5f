import { availableParallelism } from 'node:os';

/** How many test files run at once. Each keeps a server and a database busy too. */
export const WORKERS = availableParallelism() >= 4 ? 3 : 2;
