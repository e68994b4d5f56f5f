import { expect, type Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { newCampus } from './support/campuses';
import { test } from './support/fixtures';
import { codeMailedTo, mailTo } from './support/sandbox';
import { freshAddress, newStudent, signedInStudent } from './support/students';
import { newListing } from './support/trades';

const welcomeButton = (page: Page) => page.getByRole('button', { name: 'Sign up / Sign in' });

async function sendEmail(page: Page, email: string) {
  await page.getByLabel('College email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

test("acceptance 1: an address without a live campus is told it isn't live, and gets no code", async ({
  page,
}) => {
  await page.goto('/');
  await expect(welcomeButton(page)).toBeVisible();
  await expectAccessible(page);
  await welcomeButton(page).click();

  for (const email of ['user@example.com', 'user@closed.example.edu']) {
    await page.getByLabel('College email').fill(email);
    await expect(page.getByText("Your campus isn't live yet")).toBeHidden();
    await page.getByRole('button', { name: 'Send code' }).click();
    await expect(page.getByText("Your campus isn't live yet")).toBeVisible();
  }
  await expectAccessible(page);

  // Mail goes out in order, so a code for either address would have come before this student's.
  await newStudent('state.edu', { paypal: false });
  expect(await mailTo('user@example.com')).toEqual([]);
  expect(await mailTo('user@closed.example.edu')).toEqual([]);
});

test('acceptance 2: a code makes an account with a generated username, and others never see the email', async ({
  page,
  open,
}) => {
  const { domain } = await newCampus();
  const email = freshAddress(domain);
  await page.goto('/app/email');
  await sendEmail(page, ` ${email.toUpperCase()} `);
  const code = await codeMailedTo(email);

  await page.getByLabel('6-digit code').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('code');
  await expectAccessible(page);
  await page.getByLabel('6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.getByRole('tab', { name: 'Profile' }).click();
  const username = await page.getByText(/^[a-z]+-[a-z]+-\d{4}$/).innerText();

  const seller = await signedInStudent(email);
  const paypalEmail = freshAddress('pay.example.com');
  await seller.call('PUT', '/me/paypal', { email: paypalEmail });
  await seller.call('POST', '/me/paypal/verify', { code: await codeMailedTo(paypalEmail) });
  const listing = await newListing(seller);
  const classmate = await newStudent(domain, { paypal: false });
  const theirPhone = await open(classmate, `/listing/${listing.id}`);
  await expect(theirPhone.getByText(username)).toBeVisible();
  const allTheyGet = JSON.stringify([
    await theirPhone.content(),
    await classmate.call('GET', '/listings'),
    await classmate.call('GET', `/listings/${listing.id}`),
  ]);
  expect(allTheyGet).not.toContain(email);
  expect(allTheyGet).not.toContain(paypalEmail);
});

test('a shared link survives signing in, even if the app is reloaded on the way', async ({ page }) => {
  const { domain } = await newCampus();
  const listing = await newListing(await newStudent(domain));
  const email = freshAddress(domain);
  await page.goto(`/app/listing/${listing.id}`);
  await welcomeButton(page).click();
  await sendEmail(page, email);
  const code = await codeMailedTo(email);
  await expect(page.getByLabel('6-digit code')).toBeVisible();

  await page.reload();
  await page.getByLabel('6-digit code').fill(code);
  await expect(page.getByRole('button', { name: 'Buy now' })).toBeVisible();
  await expect(page).toHaveURL(`/app/listing/${listing.id}`);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Campus Market' })).toBeVisible();
});

test("a mail's link signs in at a tap, once, and that device can sign out a lost one", async ({
  page,
  open,
}) => {
  const student = await newStudent('state.edu', { paypal: false });
  const lost = await open(student);
  await expect(lost.getByRole('heading', { name: 'Campus Market' })).toBeVisible();
  await student.call('POST', '/auth/start', { email: student.email });
  const [link] = (await mailTo(student.email))[0].text.match(/http\S+/)!;

  await page.goto(link);
  await expect(page.getByText('Sign in on this device?')).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText(`Signed in as ${student.email}`)).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Safety' }).click();
  await page.getByRole('button', { name: 'Sign out other devices' }).click();

  await expect(welcomeButton(lost)).toBeVisible();
  await lost.goto(link);
  await lost.getByRole('button', { name: 'Sign in' }).click();
  await expect(lost.getByText('This link no longer works')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Nobody.')).toBeVisible();
});
