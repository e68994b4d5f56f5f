import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { expect, it, onTestFinished } from 'vitest';
import { sqlToMatchSchema } from '../testing/schema-diff';
import { assets } from './assets';

it('the migrations make the Prisma schema, and a column that only one of them has is noticed', async () => {
  const pglite = await PGlite.create();
  onTestFinished(() => pglite.close());
  const folder = assets.migrations;
  for (const name of readdirSync(folder).sort()) await pglite.exec(readFileSync(join(folder, name), 'utf8'));
  expect(await sqlToMatchSchema(pglite)).toBe('-- This is an empty migration.');

  await pglite.exec('ALTER TABLE users ADD COLUMN nickname text');
  expect(await sqlToMatchSchema(pglite)).toContain('DROP COLUMN "nickname"');
});
