import { afterAll, expect, test } from 'vitest';
import { sql } from '../platform/sql';
import { rolledBack } from '../testing/rolled-back';
import { startWorld } from '../testing/world';
import { walletPage } from './history';

const world = await startWorld();
afterAll(world.stop);

test('a page of a long history reads few rows, even by a plan made for short ones', async () => {
  const { id } = await world.student(await world.campus());
  await rolledBack(world.services, async (rows) => {
    const READ = sql`SELECT (seq_tup_read + idx_tup_fetch)::int AS count
      FROM pg_stat_xact_user_tables WHERE relname = 'points_entries'`;
    const rowsRead = async () => (await rows(READ))[0].count;
    // As a replica, it lets 200 other students be made up.
    await rows(sql`SET LOCAL session_replication_role = replica`);
    await rows(sql`SET LOCAL plan_cache_mode = force_generic_plan`);
    await rows(sql`
      INSERT INTO points_entries (id, user_id, position, delta, balance_after, reason, created_at)
      SELECT gen_random_uuid(), CASE WHEN n <= 1000 THEN ${id}::uuid ELSE md5((n % 200)::text)::uuid END, n, 10, 10 * n, 'buy', now()
      FROM generate_series(1, 5000) n`);
    await rows(sql`ANALYZE points_entries`);
    const before = await rowsRead();
    const { items } = await walletPage({ ...world.services, rows }, id, { ledger: 'all' });
    expect(items[0].pointsAfter).toBe(10_000);
    expect((await rowsRead()) - before).toBeLessThan(100);
  });
});
