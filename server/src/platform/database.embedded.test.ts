import { afterAll, expect, it } from 'vitest';
import { startWorld } from '../testing/world';
import { sql } from './sql';

const world = await startWorld();
afterAll(world.stop);

it('a prepared statement still runs after an SQL error, in a transaction or not', async () => {
  const { db, rows } = world.services;
  const share = (by, tx?) => rows(sql`SELECT 6 / ${by}::int AS each`, tx);
  const ways = [share, (by) => db.$transaction((tx) => share(by, tx))];
  for (const failing of ways) {
    await expect(failing(0)).rejects.toThrow('division by zero');
    await expect(rows(sql`SELECT FROM nowhere`)).rejects.toThrow('does not exist');
    for (const run of ways) expect(await run(2)).toEqual([{ each: 3 }]);
  }
});
