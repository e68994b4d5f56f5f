import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { button, shown } from './buying/steps';
import { test } from './support/fixtures';
import { signedInStudent } from './support/students';

const PHOTOS_LOADED = '[...document.images].every((image) => image.complete)';

async function capture(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(1000);
  await page.waitForFunction(PHOTOS_LOADED);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(`docs/screenshots/${name}.png`);
}

test.use({ demo: true, timezoneId: 'America/New_York' });

test("the README's pictures, from the demo", async ({ open }) => {
  const page = await open(await signedInStudent('demo@state.edu'), '/rewards', { deviceScaleFactor: 2 });
  await expect(shown(page, '520')).not.toHaveCount(0);
  await capture(page, 'rewards');

  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByRole('link').first()).toBeVisible();
  await capture(page, 'feed');

  await page.goto('/app/search?q=math151');
  await expect(page.getByRole('link', { name: 'Buy from' }).first()).toBeVisible();
  await capture(page, 'search');

  await page.goto('/app/orders?role=buying');
  await page.getByRole('button', { name: '3 items:' }).first().click();
  await expect(button(page, 'Add to calendar')).toBeVisible();
  await capture(page, 'order');
});
