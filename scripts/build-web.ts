import { execFile } from 'node:child_process';
import { hash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { build } from 'esbuild';
import { writeCompressedCopies } from './compress';

const MOBILE_DIR = fileURLToPath(new URL('../mobile', import.meta.url));
const KEPT_OFFLINE = /\.(js|css|html|ttf|png|ico)$/;
const FOR_OTHER_APPS = /^(icon-|preview)/;
const FOR_BROWSERS = { bundle: true, minify: true, target: 'safari15' };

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

/** Written into the page, so that the feed is asked for with no round trip first. */
async function writeFirstLook(outDir: string): Promise<void> {
  const { outputFiles } = await build({
    ...FOR_BROWSERS,
    entryPoints: [path.join(MOBILE_DIR, 'first-look/main.ts')],
    resolveExtensions: ['.web.ts', '.ts'],
    define: { 'process.env.EXPO_PUBLIC_API_URL': JSON.stringify(process.env.EXPO_PUBLIC_API_URL ?? '') },
    write: false,
  });
  const page = path.join(outDir, 'index.html');
  const script = `<script>${outputFiles[0]?.text}</script>`;
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace('<!-- first look -->', () => script),
  );
}

async function writeServiceWorker(outDir: string): Promise<void> {
  const files = readdirSync(outDir, { recursive: true, encoding: 'utf8' })
    .filter((name) => KEPT_OFFLINE.test(name) && !FOR_OTHER_APPS.test(name))
    .map((name) => ({
      url: name.replaceAll(path.sep, '/'),
      // A file with a hash in its name needs no revision, and so can come from the browser's own cache.
      revision: /[\da-f]{32}/.test(name) ? null : hash('md5', readFileSync(path.join(outDir, name))),
    }));
  await build({
    entryPoints: [path.join(MOBILE_DIR, 'service-worker/worker.ts')],
    outfile: path.join(outDir, 'sw.js'),
    ...FOR_BROWSERS,
    define: { APP_FILES: JSON.stringify(files) },
  });
}

/** Builds the app for browsers, ready to be served under /app. Replaces whatever is in `outDir`. */
export async function buildWeb(outDir: string): Promise<void> {
  const folder = path.resolve(outDir);
  await exportApp(folder);
  await writeFirstLook(folder);
  await writeServiceWorker(folder);
  await writeCompressedCopies(folder);
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  await buildWeb(process.argv[2] ?? path.join(MOBILE_DIR, '../dist/web'));
}
