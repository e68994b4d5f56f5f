import { ensureChromium } from './chromium';
import { succeeds } from './run';
import { WORKERS } from './workers';

const SUITES = {
  'Rules and API': `vitest run --maxWorkers ${WORKERS}`,
  'App, as iOS and Android': 'npm test -s -w mobile',
  'Browser journeys': 'playwright test --project journeys',
};

if (!(await ensureChromium())) {
  console.error(
    'The browser tests need Chromium or Chrome. Install one ("sudo apt install chromium", ' +
      '"brew install --cask google-chrome"), or set CHROMIUM_PATH.',
  );
  process.exit(1);
}

const failed: string[] = [];
for (const [name, command] of Object.entries(SUITES)) {
  console.log(`\n${name}`);
  if (!(await succeeds(command))) failed.push(name);
}
console.log(failed.length === 0 ? '\nEvery suite passed.' : `\nFailed: ${failed.join('; ')}`);
process.exitCode = failed.length === 0 ? 0 : 1;
