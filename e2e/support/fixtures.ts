import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import { serverUrl } from './addresses';
import { setFaults } from './sandbox';
import type { Student } from './students';

/** Chromium itself logs every refusal and every call made offline. Those are answers, not faults. */
const ANSWERED =
  /^Failed to load resource: .*(status of 4\d\d|net::ERR_INTERNET_DISCONNECTED)|^WebSocket .*ERR_INTERNET_DISCONNECTED/;
const LOCAL = /^(data:|blob:|about:|https?:\/\/127\.0\.0\.1[:/])/;

interface Fixtures {
  /** Lets this test log console errors that match. */
  allowConsoleError: (pattern: RegExp) => void;
  /** Opens the app at `path` on a phone of its own, signed in as `student`. */
  open: (student: Student, path?: string, options?: BrowserContextOptions) => Promise<Page>;
  watchdog: { watch: (context: BrowserContext) => Promise<void>; allowed: RegExp[] };
}

function signedInAs({ token, call, ...user }: Student): BrowserContextOptions['storageState'] {
  const localStorage = [
    { name: 'session-token', value: token },
    { name: 'session-user', value: JSON.stringify(user) },
  ];
  return { cookies: [], origins: [{ origin: serverUrl(), localStorage }] };
}

/** Fails on a console error, an uncaught exception, a missing file or a request to an outside host. */
export const test = base.extend<Fixtures>({
  baseURL: async ({}, provide) => provide(serverUrl()),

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
        await context.route(
          (url) => !LOCAL.test(url.href),
          (route) => {
            problems.push(`Outside request to ${route.request().url()}`);
            return route.abort();
          },
        );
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

  open: async ({ browser, watchdog }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (student, path = '/', options = {}) => {
      const context = await browser.newContext({ storageState: signedInAs(student), ...options });
      contexts.push(context);
      await watchdog.watch(context);
      const page = await context.newPage();
      await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
