import { join } from 'node:path';

/** Folders that the server reads at run time, relative to the repository. The build copies them into dist/. */
export const assetSources = {
  migrations: 'server/prisma/migrations',
  views: 'server/src/admin/views',
  web: 'dist/web',
} as const;

export function assetPath(name: keyof typeof assetSources): string {
  return process.env.BUNDLED
    ? join(import.meta.dirname, name)
    : join(import.meta.dirname, '../../..', assetSources[name]);
}
