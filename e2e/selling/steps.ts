import type { OwnListing } from '@campus-market/core/selling';
import type { Locator, Page } from '@playwright/test';
import { button } from '../buying/steps';
import type { Student } from '../support/students';

export { button };
export const field = (page: Page, name: string): Locator => page.getByRole('textbox', { name, exact: true });
export const picker = (page: Page, name: string): Locator => page.getByRole('combobox', { name });

export async function listingsOf(student: Student): Promise<OwnListing[]> {
  return (await student.call<{ items: OwnListing[] }>('GET', '/me/listings')).items;
}

export async function choosePhotos(page: Page, buffers: Buffer[], through = 'Choose photos'): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, through).click()]);
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}
