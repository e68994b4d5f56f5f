import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../package.json';
import { assets } from '../server/src/platform/assets';

interface Step {
  name: string;
  progress: string;
  inputs: string[];
  output: string;
  run(): Promise<unknown>;
}

const STAMPS = '.cache/build';
// Hundreds of small files each, so they start much faster inside the bundle.
const INLINED = ['date-fns', '@date-fns/tz', 'zod'];

async function bundleServer(): Promise<void> {
  const { build } = await import('esbuild');
  mkdirSync('dist', { recursive: true });
  for (const name of readdirSync('dist')) if (name !== 'web') rmSync(join('dist', name), { recursive: true });
  await build({
    entryPoints: ['server/src/cli/main.ts', 'server/src/catalog/photos/render-photo.ts'],
    entryNames: '[name]',
    outdir: 'dist',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    define: { 'process.env.BUNDLED': '"yes"' },
    external: Object.keys(manifest.dependencies).filter((name) => !INLINED.includes(name)),
  });
}

const steps: Step[] = [
  {
    name: 'prisma',
    progress: 'Generating the database client…',
    inputs: ['server/prisma/schema'],
    output: 'server/src/platform/generated',
    run: () => import('./generate'),
  },
  {
    name: 'server',
    progress: 'Building the server…',
    inputs: ['core/src', 'server/src', 'server/prisma', 'sandbox/src', 'scripts/build.ts'],
    output: 'dist/main.js',
    run: bundleServer,
  },
  {
    name: 'web',
    progress: 'Building the app (a few minutes the first time)…',
    inputs: ['core/src', 'mobile', 'scripts/build-web.ts'],
    output: 'dist/web/index.html',
    run: async () => (await import('./build-web')).buildWeb(assets.web),
  },
];

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter(
    (name) =>
      !/^(node_modules|\.expo|expo-env\.d\.ts|testing(\.ts)?|jest\..*|ios|android)$|\.test\.tsx?$/.test(name),
  );
  return names.sort().flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint({ inputs, name: step }: Step): string {
  const appSettings = Object.entries(process.env).filter(([name]) => /^(EXPO_PUBLIC_|BROTLI_)/.test(name));
  const hash = createHash('sha256').update(JSON.stringify(step === 'web' ? appSettings : []));
  for (const file of ['package-lock.json', ...inputs].flatMap(filesUnder))
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

const wanted = process.argv.slice(2);
mkdirSync(STAMPS, { recursive: true });
for (const step of steps.filter(({ name }) => wanted.length === 0 || wanted.includes(name))) {
  const stamp = join(STAMPS, step.name);
  const current = fingerprint(step);
  if (existsSync(step.output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) continue;
  // Not on stdout, which "npm pack" keeps for the tarball's name.
  console.error(step.progress);
  rmSync(stamp, { force: true });
  await step.run();
  writeFileSync(stamp, current);
}
