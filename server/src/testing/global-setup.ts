import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import manifest from '../../../package.json';
import { createCluster } from '../platform/embedded-database';

// Making an embedded database takes seconds, so tests copy one that is made once.
export default async function setup(project) {
  if (process.env.TEST_DATABASE_URL) return;
  const cluster = resolve('.cache', `empty-cluster-${manifest.dependencies['@electric-sql/pglite']}`);
  await mkdir('.cache', { recursive: true });
  if (!existsSync(cluster)) await createCluster(cluster);
  project.provide('emptyCluster', cluster);
}
