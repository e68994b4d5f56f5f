import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import type { Duration } from 'date-fns';
import { serverUrl } from './addresses';
import { setFaults } from './sandbox';
import { backstage, startServer } from './server';
import type { Student } from './students';

/** Chromium itself logs every refusal and every call made offline. Those are answers, not faults. */
const ANSWERED =
  /^Failed to load resource: .*(status of 4\d\d|net::ERR_INTERNET_DISCONNECTED)|^WebSocket .*ERR_INTERNET_DISCONNECTED/;
const LOCAL = /^(data:|blob:|about:|https?:\/\/(127\.0\.0\.1|phone\.test)[:/])/;

interface Fixtures {
  /** Lets this test log console errors that match. */
  allowConsoleError: (pattern: RegExp) => void;
  /** Opens the app at `path` on a phone of its own, signed in as `student`. */
  open: (student: Student, path?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** Moves the clocks of the server and of every phone on, and runs the work that falls due. */
  later: (duration: Duration) => Promise<void>;
  watchdog: { watch: (context: BrowserContext) => Promise<void>; allowed: RegExp[] };
  clock: { aheadMs: number };
  /** Serves the app from an origin that the browser does not count as secure. */
  plainHttp: boolean;
}

interface WorkerFixtures {
  /** The real `campus-market demo` with its sample campus, which is slow to start and has no backstage. */
  demo: boolean;
  server: void;
}

function signedInAs({ token, call, ...user }: Student, origin = ''): BrowserContextOptions['storageState'] {
  const localStorage = [
    { name: 'session-token', value: token },
    { name: 'session-user', value: JSON.stringify(user) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** Fails on a console error, an uncaught exception, a missing file or a request to an outside host. */
export const test = base.extend<Fixtures, WorkerFixtures>({
  demo: [false, { scope: 'worker', option: true }],

  server: [
    async ({ demo }, provide) => {
      const stop = await startServer({ demo });
      await provide();
      await stop();
    },
    { scope: 'worker', auto: true, timeout: 300_000 },
  ],

  plainHttp: [false, { option: true }],

  baseURL: async ({ plainHttp, demo }, provide) => {
    if (demo || !plainHttp) return provide(serverUrl());
    const address = serverUrl().replace('127.0.0.1', 'phone.test');
    await backstage('setPublicUrl', address);
    await provide(address);
    await backstage('setPublicUrl', serverUrl());
  },

  clock: async ({}, provide) => {
    const clock = { aheadMs: 0 };
    await provide(clock);
    if (clock.aheadMs) await backstage('backToNow');
  },

  later: async ({ browser, clock }, provide) =>
    provide(async (duration) => {
      const now = await backstage('advanceClock', duration);
      clock.aheadMs = now - Date.now();
      await Promise.all(browser.contexts().map((context) => context.clock.setSystemTime(now)));
      await backstage('runDueWork');
    }),

  watchdog: [
    async ({}, provide) => {
      const problems: string[] = [];
      const allowed = [ANSWERED];
      const watch = async (context: BrowserContext): Promise<void> => {
        context.on('console', (message) => {
          if (message.type() === 'error') problems.push(`${message.text()} (${message.location().url})`);
        });
        context.on('weberror', (error) => problems.push(`Uncaught ${error.error().stack}`));
        context.on('response', (response) => {
          const isMissingFile = response.status() === 404 && response.url().includes('/app/');
          if (isMissingFile) problems.push(`Missing file ${response.url()}`);
        });
        context.on('request', (request) => {
          if (!LOCAL.test(request.url())) problems.push(`Outside request to ${request.url()}`);
        });
      };
      await provide({ watch, allowed });
      await setFaults({});
      expect(problems.filter((problem) => !allowed.some((pattern) => pattern.test(problem)))).toEqual([]);
    },
    { auto: true },
  ],

  context: async ({ context, watchdog }, provide) => {
    await watchdog.watch(context);
    await provide(context);
  },

  allowConsoleError: async ({ watchdog }, provide) => provide((pattern) => watchdog.allowed.push(pattern)),

  open: async ({ browser, watchdog, clock, baseURL }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (student, path = '/', options = {}) => {
      const context = await browser.newContext({ storageState: signedInAs(student, baseURL), ...options });
      contexts.push(context);
      await watchdog.watch(context);
      if (clock.aheadMs) await context.clock.setSystemTime(Date.now() + clock.aheadMs);
      const page = await context.newPage();
      await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
