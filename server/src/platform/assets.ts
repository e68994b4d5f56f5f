import { join } from 'node:path';

const PACKAGE_ROOT = join(import.meta.dirname, process.env.BUNDLED ? '..' : '../../..');

/** What the server reads at run time. `files` in package.json must cover each. */
export const assets = {
  migrations: join(PACKAGE_ROOT, 'server/prisma/migrations'),
  views: join(PACKAGE_ROOT, 'server/src/admin/views'),
  web: join(PACKAGE_ROOT, 'dist/web'),
  photoRenderer: join(PACKAGE_ROOT, 'dist/render-photo.js'),
};
