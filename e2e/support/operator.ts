import { expect, type Page } from '@playwright/test';
import { expectAccessible } from './accessibility';
import { codeMailedTo, mailTo } from './sandbox';

export const OPERATOR = 'journeys-admin@state.edu';

const LAPTOP = { width: 1280, height: 800 };
const SMALL_PHONE = { width: 320, height: 640 };

/** From the sign-in page, by mailed code. */
export async function signInAsOperator(page: Page): Promise<void> {
  const earlier = (await mailTo(OPERATOR)).length;
  await page.getByLabel('Admin email').fill(OPERATOR);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code').fill(await codeMailedTo(OPERATOR, earlier));
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function expectUsable(page: Page): Promise<void> {
  await expectAccessible(page);
  await page.setViewportSize(SMALL_PHONE);
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBeLessThanOrEqual(SMALL_PHONE.width);
  await page.setViewportSize(LAPTOP);
}
