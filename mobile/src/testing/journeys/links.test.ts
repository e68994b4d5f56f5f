import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { openApp, reaches, sees, tap, tapLink, type } from './phone';
import { latestMail, newStudent, server } from './server';

const SITE = 'https://market.example.edu';

test('a link starts the app on its screen, or opens it in the running app, and Back leads to the tabs', async () => {
  const listing = await (await newStudent()).list({ title: 'Linked lamp' });
  const app = await openApp(await newStudent(), `${SITE}/app/inbox`);
  await sees('Inbox');
  // As the swipe and Android's button do.
  act(() => router.back());
  await reaches(app, '/');

  for (const link of [`${SITE}/app/listing/${listing.id}`, `campusmarket://listing/${listing.id}`]) {
    tapLink(link);
    await reaches(app, `/listing/${listing.id}`);
    await sees('Buy now');
    await tap('Back');
    await reaches(app, '/');
  }
});

test("a shared link waits through sign-up, which the mail's link finishes", async () => {
  const listing = await (await newStudent()).list({ title: 'Shared stool' });
  const email = `new-on-${Platform.OS}@state.edu`;
  const app = await openApp(undefined, `${SITE}/app/listing/${listing.id}`);
  await tap('Terms');
  expect(openBrowserAsync).toHaveBeenCalledWith(`${server.url}/terms`);

  await tap('Sign up / Sign in');
  await type('College email', email);
  await tap('Send code');
  await sees('Check your email');
  tapLink(SITE + /\/app\/code\S+/.exec(await latestMail(email))![0]);
  await tap('Sign in');

  await reaches(app, `/listing/${listing.id}`);
  await sees('Shared stool');
  act(() => router.back());
  await reaches(app, '/');
  expect(router.canGoBack()).toBe(false);
});

test('a sign-in that is ended elsewhere leads back to Welcome', async () => {
  const student = await newStudent();
  const app = await openApp(student, `${SITE}/app/inbox`);
  await sees('Inbox');
  await student.call('POST', '/auth/sign-out', {});
  await reaches(app, '/welcome');
});
