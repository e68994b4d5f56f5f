import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { Builder, By, type WebDriver, type WebElement } from 'selenium-webdriver';
import type { Closers } from '../../server/src/platform/closers';
import { freePort } from '../free-port';
import { succeeds } from '../run';

const WAIT_MS = 60_000;

/** Safari's engine, as Debian builds it. */
export async function openWebKit(closers: Closers): Promise<WebDriver> {
  if (!(await succeeds('command -v WebKitWebDriver && command -v xvfb-run', { stdio: 'ignore' })))
    throw new Error('WebKit is needed: "apt install webkit2gtk-driver xvfb xauth".');
  const port = await freePort();
  const display = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
    env: { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
  });
  await once(display, 'spawn');
  closers.add(() => process.kill(-display.pid!));

  const address = `http://127.0.0.1:${port}`;
  while (display.exitCode === null && !(await fetch(`${address}/status`).catch(() => null))) await pause(200);
  const browser = await new Builder()
    .usingServer(address)
    .withCapabilities({ browserName: 'MiniBrowser' })
    .build();
  closers.add(() => browser.quit());
  return browser;
}

/** Waits for something on screen, since the screens beneath it stay in the document, and then acts on it. */
async function actOn(
  browser: WebDriver,
  xpath: string,
  act: (element: WebElement) => unknown,
): Promise<void> {
  async function attempt(): Promise<boolean> {
    for (const element of (await browser.findElements(By.xpath(xpath))).reverse()) {
      if (!(await element.isDisplayed())) continue;
      await act(element);
      return true;
    }
    return false;
  }
  await browser
    .wait(() => attempt().catch(() => false), WAIT_MS)
    .catch(async () => {
      throw new Error(`No ${xpath} in:\n${await browser.findElement(By.css('body')).getText()}`);
    });
}

export const tap = (browser: WebDriver, name: string): Promise<void> =>
  actOn(
    browser,
    `//*[self::button or self::a or @role][not(@aria-disabled="true")][@aria-label="${name}" or starts-with(@aria-label, "${name},") or .//text()="${name}"]`,
    (control) => control.click(),
  );

export const type = (browser: WebDriver, label: string, text: string): Promise<void> =>
  actOn(browser, `//*[self::input or self::textarea][@aria-label="${label}"]`, (field) =>
    field.sendKeys(text),
  );

export const choose = (browser: WebDriver, label: string, value: string): Promise<void> =>
  actOn(browser, `//select[@aria-label="${label}"]`, (list) =>
    list.findElement(By.css(`[value=${value}]`)).click(),
  );

export const see = (browser: WebDriver, text: string): Promise<void> =>
  actOn(browser, `//*[contains(text(), "${text}")]`, () => {});
