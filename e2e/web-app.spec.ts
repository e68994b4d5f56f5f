import { expect } from '@playwright/test';
import { wholeChromium } from '../scripts/chromium';
import { expectAccessible } from './support/accessibility';
import { serverUrl } from './support/addresses';
import { test } from './support/fixtures';
import { newStudent } from './support/students';
import { newListing } from './support/trades';

test.use({ launchOptions: wholeChromium() });

test('the web app can be installed, and a shared link previews the app but not the listing', async ({
  open,
  request,
}) => {
  const student = await newStudent();
  const listing = await newListing(student, { title: 'Secret sofa' });
  const html = await (await request.get(`/app/listing/${listing.id}`)).text();
  expect(html).toContain('og:title" content="Campus Market"');
  expect(html).toContain(`og:image" content="${serverUrl()}/app/preview.png"`);
  expect(html).not.toContain('sofa');
  await expect(await request.get('/app/preview.png')).toBeOK();

  const page = await open(student, '/profile');
  await expect(page.getByText('Add to your home screen')).toBeVisible();
  const devtools = await page.context().newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  const manifest = JSON.parse(data ?? '');
  expect([errors, manifest.display]).toEqual([[], 'standalone']);
  for (const { src } of manifest.icons) await expect(await request.get(`/app/${src}`)).toBeOK();
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('a browser that allows notifications registers, and shows a test one', async ({ open }) => {
  const student = await newStudent('state.edu', { paypal: false });
  const page = await open(student, '/notifications', {
    serviceWorkers: 'allow',
    permissions: ['notifications'],
  });
  // A headless browser has no tray to look in, so note what it accepts.
  await page.evaluate(`(() => {
    const show = ServiceWorkerRegistration.prototype.showNotification;
    ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
      await show.call(this, title, options);
      window.accepted = options.body;
    };
  })()`);
  await page.getByRole('button', { name: 'Send a test' }).click();
  await expect.poll(() => page.evaluate('window.accepted')).toBe('Notifications work on this device.');
  expect(await page.evaluate('JSON.stringify(localStorage)')).toMatch(/push-token":"local:/);
});

test('the terms open from Welcome, before signing in', async ({ page, context }) => {
  await page.goto('/app/');
  const [terms] = await Promise.all([
    context.waitForEvent('page'),
    page.getByRole('button', { name: 'Terms' }).click(),
  ]);
  await expect(terms.getByText('These are prohibited')).toBeVisible();
  await terms.getByRole('link', { name: 'Privacy' }).click();
  await expect(terms.getByRole('heading', { name: 'What we keep' })).toBeVisible();
  await expectAccessible(terms);
});

test('a script that an upgrade took away reloads the app on that screen, once', async ({
  open,
  allowConsoleError,
}) => {
  allowConsoleError(/Missing file|AsyncRequireError|Loading module/);
  const page = await open(await newStudent('state.edu', { paypal: false }));
  let missing = true;
  await page.route('**/later-screens-*.js', (route) =>
    missing ? route.fulfill({ status: 404 }) : route.continue(),
  );
  await page.reload();
  void page.waitForRequest((request) => request.isNavigationRequest()).then(() => (missing = false));
  await Promise.all([page.waitForEvent('load'), page.getByRole('tab', { name: 'Rewards' }).click()]);
  await expect(page.getByRole('heading', { name: 'Rewards' })).toBeVisible();

  missing = true;
  await page.reload();
  await expect(page.getByText("This screen couldn't load")).toBeVisible();
});
