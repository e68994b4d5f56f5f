import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { generateSW } from 'workbox-build';
import { writeCompressedCopies } from './compress';

const MOBILE_DIR = fileURLToPath(new URL('../mobile', import.meta.url));
const PHOTOS_KEPT = 400;

async function exportApp(outDir: string): Promise<void> {
  const expo = createRequire(path.join(MOBILE_DIR, 'package.json')).resolve('expo/bin/cli');
  await promisify(execFile)(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', outDir], {
    cwd: MOBILE_DIR,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      WEB_BASE_URL: '/app',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}

async function writeServiceWorker(outDir: string): Promise<void> {
  await generateSW({
    swDest: path.join(outDir, 'sw.js'),
    globDirectory: outDir,
    globPatterns: ['**/*.{js,css,html,ttf,png,ico}'],
    // The default would skip the icon font, which is exported under assets/**/node_modules.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/app/index.html',
    importScripts: ['notification-click.js'],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
    runtimeCaching: [
      {
        urlPattern: /\/photos\//,
        handler: 'CacheFirst',
        options: { cacheName: 'photos', expiration: { maxEntries: PHOTOS_KEPT, purgeOnQuotaError: true } },
      },
    ],
  });
}

/** Builds the app for browsers, ready to be served under /app. Replaces whatever is in `outDir`. */
export async function buildWeb(outDir: string): Promise<void> {
  const folder = path.resolve(outDir);
  await exportApp(folder);
  await writeServiceWorker(folder);
  await writeCompressedCopies(folder);
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  await buildWeb(process.argv[2] ?? path.join(MOBILE_DIR, '../dist/web'));
}
