import { defineConfig } from '@playwright/test';
import { chromiumWith } from './scripts/chromium';
import { WORKERS } from './scripts/workers';

export default defineConfig<object, { demo: boolean }>({
  testDir: 'e2e',
  projects: [
    { name: 'journeys', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  // Each worker has a server of its own, so one journey's faults and clock never reach another.
  workers: WORKERS,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    // An installed package has only its own commands.
    demo: Boolean(process.env.E2E_COMMAND),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // No page lives long enough to repay its optimising.
    launchOptions: chromiumWith('--js-flags=--no-turbofan --no-maglev'),
  },
});
