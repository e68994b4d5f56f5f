import { afterAll, expect, it } from 'vitest';
import { adminBrowser, signedInAdmin } from '../admin/pages/testing';
import { readSettings } from '../platform/settings';
import { startWorld } from '../testing/world';

const CERTIFICATE = Array(32).fill('AB').join(':');

const world = await startWorld({
  environment: { APPLE_TEAM_ID: 'abcde12345', ANDROID_CERT_SHA256: `${'ab'.repeat(32)}, ${CERTIFICATE}` },
});
afterAll(world.stop);
const page = async (path) => (await world.anonymous.get(path)).body;

it('shows the terms, privacy and help to anyone, with a contact', async () => {
  expect(await page('/terms')).toMatch(/These are prohibited[^]*not legal advice/);
  expect(await page('/privacy')).toMatch(/Deleting your account[^]*not legal advice/);
  expect(await page('/help')).toContain('mailto:hello@campus-market.example');
  expect(readSettings({ ...world.environment, SUPPORT_EMAIL: ' Help@Example.edu' }).supportEmail).toBe(
    'help@example.edu',
  );
});

it('records when a student accepted the terms', async () => {
  const email = `ann@${(await world.campus()).emailDomains[0]}`;
  await world.anonymous.post('/auth/start', { email });
  await world.anonymous.post('/auth/verify', { email, code: await world.codeMailedTo(email) });
  const { termsAcceptedAt, createdAt } = await world.services.db.user.findUnique({ where: { email } });
  expect(termsAcceptedAt).toEqual(createdAt);
});

it('lets only the operator replace a text, whose markup stays text, and bring back the default', async () => {
  const original = await page('/terms');
  const markdown =
    '## Our rules\r\n<script>alert(1)</script> [x](javascript:alert(1)) ![y](https://example.com/y.png)';
  const stranger = adminBrowser(world);
  await stranger.get('/sign-in');
  await stranger.post('/texts/terms', { markdown });
  expect(await page('/terms')).toBe(original);

  const admin = await signedInAdmin(world);
  expect((await admin.post('/texts/terms', { markdown })).text).toContain('Replaced the Terms page');
  const replaced = await page('/terms');
  expect(replaced).toContain('<h2>Our rules</h2>');
  expect(replaced).not.toMatch(/<script|href="javascript|<img/);

  const tooLong = await admin.post('/texts/terms', { markdown: '条'.repeat(50_001) });
  expect(tooLong).toMatchObject({ status: 422, text: expect.stringContaining('at most 50000') });
  expect(await page('/terms')).toBe(replaced);

  await admin.post('/texts/terms', { markdown: '' });
  expect(await page('/terms')).toBe(original);
});

it('tells iOS and Android which app may open its links', async () => {
  expect((await page('/.well-known/apple-app-site-association')).applinks.details).toEqual([
    { appIDs: ['ABCDE12345.app.campusmarket'], components: [{ '/': '/app' }, { '/': '/app/*' }] },
  ]);
  expect(await page('/.well-known/assetlinks.json')).toMatchObject([
    { target: { package_name: 'app.campusmarket', sha256_cert_fingerprints: [CERTIFICATE, CERTIFICATE] } },
  ]);
  expect(() => readSettings({ ...world.environment, ANDROID_CERT_SHA256: 'AB:CD' })).toThrow(
    'ANDROID_CERT_SHA256: must be SHA-256 fingerprints',
  );
});
