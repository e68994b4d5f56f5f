import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { button, shown } from './buying/steps';
import { test } from './support/fixtures';

const STORED: Record<string, string> = JSON.parse(
  readFileSync('mobile/src/testing/stored-by-0.1.0.json', 'utf8'),
);

test('with no signal, the app opens the orders, chat and drafts that release 0.1.0 stored', async ({
  page,
}) => {
  await page.clock.setSystemTime(Date.parse(JSON.parse(STORED['session-user']!).createdAt) + 3_600_000);
  await page.addInitScript(
    `Object.assign(localStorage, ${JSON.stringify({ ...STORED, 'session-token': 'kept' })})`,
  );
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort('internetdisconnected'),
  );
  await page.routeWebSocket(/./, (socket) => socket.close());

  await page.goto('/app/orders?role=buying');
  await page.getByRole('button', { name: 'Oak writing desk' }).click();
  await expect(shown(page, 'Is tomorrow any good?')).toBeVisible();
  await expect(shown(page, 'Suggested')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('I can bring a trolley');

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Sell' }).click();
  await expect(page.getByRole('textbox', { name: 'Title', exact: true })).toHaveValue('Navy wool coat');
});
