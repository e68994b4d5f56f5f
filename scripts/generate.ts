import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const prismaCli = createRequire(import.meta.url).resolve('prisma/build/index.js');

execFileSync(process.execPath, [prismaCli, 'generate', '--no-hints', '--schema', 'server/prisma/schema'], {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: {
    ...process.env,
    CHECKPOINT_DISABLE: '1',
    // Naming any executable stops Prisma from downloading an engine that generating never runs.
    PRISMA_SCHEMA_ENGINE_BINARY: process.execPath,
  },
});
