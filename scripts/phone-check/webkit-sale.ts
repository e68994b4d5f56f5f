import assert from 'node:assert/strict';
import { join } from 'node:path';
import { By, until, type WebDriver } from 'selenium-webdriver';
import sharp from 'sharp';
import { createClosers } from '../../server/src/platform/closers';
import { type Stage, startStage } from '../../server/src/testing/backstage-client';
import { apiClient } from '../../server/src/testing/client';
import { ROOT } from './expo';
import { choose, openWebKit, see, tap, type } from './webkit';

const PAYPAL = 'seller@paypal.example';

async function sell(browser: WebDriver, { url, sandboxUrl }: Stage, photo: string): Promise<void> {
  const sandbox = apiClient(sandboxUrl);

  async function prove(label: string, address: string): Promise<void> {
    await type(browser, label, address);
    await tap(browser, 'Send code');
    await see(browser, 'Check your email');
    const [mail] = (await sandbox.get(`/inbox.json?to=${address}`)).body;
    await type(browser, '6-digit code', mail.text.match(/\b\d{6}\b/)[0]);
  }

  async function signIn(email: string): Promise<void> {
    await browser.get(`${url}/help`);
    await browser.executeScript('localStorage.clear()');
    await browser.get(`${url}/app/`);
    await tap(browser, 'Sign up / Sign in');
    await prove('College email', email);
    await see(browser, 'Orders');
  }

  await signIn('seller@state.edu');
  await browser.get(`${url}/app/paypal`);
  await prove('PayPal email', PAYPAL);
  await tap(browser, 'Sell');
  // WebDriver cannot answer the system's file dialog, so it gives the file to the input itself.
  await browser.executeScript(`addEventListener('cancel', (event) => event.stopPropagation(), true)`);
  await tap(browser, 'Choose photos');
  await browser.wait(until.elementLocated(By.css('input[type=file]')), 10_000).sendKeys(photo);
  await choose(browser, 'Category', 'furniture');
  await choose(browser, 'Condition', 'good');
  await type(browser, 'Title', 'Pine desk');
  await type(browser, 'Description', 'Two drawers, no wobble.');
  await type(browser, 'Price', '50');
  await tap(browser, 'Publish');
  await see(browser, 'Edit');

  await signIn('buyer@state.edu');
  await tap(browser, 'Pine desk');
  await tap(browser, 'Buy now');
  await tap(browser, 'Pay $50.00');
  await see(browser, 'Decline');
  await tap(browser, 'Pay');
  await type(browser, 'Message', 'See you soon');
  await tap(browser, 'Send');
  const order = await browser.getCurrentUrl();
  await tap(browser, 'Confirm pick-up');
  await tap(browser, 'Confirm and pay the seller');
  await see(browser, 'You confirmed pick-up');

  await signIn('seller@state.edu');
  await browser.get(order);
  await see(browser, 'See you soon');
  await tap(browser, 'Confirm drop-off');
  await tap(browser, 'Yes, confirm');
  await see(browser, '$45.75 paid to your PayPal');
  assert.deepEqual((await sandbox.get('/ledger.json')).body.payouts, [{ receiver: PAYPAL, cents: 4575 }]);
}

export async function checkWebKitSale(scratch: string): Promise<string> {
  const closers = createClosers();
  try {
    const photo = join(scratch, 'desk.jpg');
    await sharp({ create: { width: 2400, height: 1800, channels: 3, background: '#8a6d4b' } }).toFile(photo);
    const stage = await startStage(ROOT);
    closers.add(stage.stop);
    const browser = await openWebKit(closers);
    await sell(browser, stage, photo);
    return `WebKitGTK ${(await browser.getCapabilities()).getBrowserVersion()}`;
  } finally {
    await closers.closeAll();
  }
}
