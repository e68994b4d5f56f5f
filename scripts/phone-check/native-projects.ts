import assert from 'node:assert/strict';
import { cp, readFile, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expo, MOBILE, RELEASE, ROOT } from './expo';

const plist = (createRequire(import.meta.url)('@expo/plist') as typeof import('@expo/plist')).default;

const STORE = { ...RELEASE, APP_ID: 'edu.example.market', APPLE_TEAM_ID: 'ABCDE12345' };
const DEVELOPMENT = { EXPO_PUBLIC_API_URL: '', APP_ID: '', APPLE_TEAM_ID: '' };
// expo-calendar stops the app at start-up without the reminders' texts, though it never shows them.
const IOS_TEXTS = [
  'Calendars',
  'CalendarsFullAccess',
  'Camera',
  'LocalNetwork',
  'PhotoLibrary',
  'Reminders',
  'RemindersFullAccess',
];
const ANDROID_PERMISSIONS = [
  'CAMERA',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

interface Projects {
  info: Record<string, unknown>;
  entitlements: Record<string, unknown>;
  manifest: string;
  gradle: string;
}

/** Generates both native projects in a copy, which needs neither SDK. */
async function prebuild(copy: string, settings: Record<string, string>): Promise<Projects> {
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets'])
    await cp(join(MOBILE, name), join(copy, name), { recursive: true });
  await symlink(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  await expo(copy, settings, ['prebuild', '--no-install', '--platform', 'all']);

  const read = (path: string): Promise<string> => readFile(join(copy, path), 'utf8');
  return {
    info: plist.parse(await read('ios/CampusMarket/Info.plist')),
    entitlements: { ...plist.parse(await read('ios/CampusMarket/CampusMarket.entitlements')) },
    manifest: await read('android/app/src/main/AndroidManifest.xml'),
    gradle: await read('android/app/build.gradle'),
  };
}

function checkIos({ info, entitlements }: Projects): void {
  assert.deepEqual(entitlements, {
    'com.apple.developer.associated-domains': ['applinks:market.example.edu'],
  });
  assert.equal(info.ITSAppUsesNonExemptEncryption, false);
  assert.match(JSON.stringify(info.CFBundleURLTypes), /"campusmarket"/);
  const texts = Object.keys(info).flatMap((key) => /^NS(\w+)UsageDescription$/.exec(key)?.[1] ?? []);
  assert.deepEqual(texts.sort(), IOS_TEXTS);
  assert.doesNotMatch(
    JSON.stringify(info),
    /Allow \$\(PRODUCT_NAME\)/,
    'Apple refuses stock permission texts.',
  );
}

function checkAndroid({ manifest, gradle }: Projects): void {
  const asked = [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"[^>]*>/g)]
    .filter(([tag]) => !tag.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.deepEqual(asked.sort(), ANDROID_PERMISSIONS);
  assert.match(manifest, /autoVerify="true"[^]*host="market\.example\.edu" android:pathPrefix="\/app\/"/);
  assert.match(manifest, /expo\.modules\.notifications\.default_notification_icon/);
  assert.match(gradle, /applicationId '?"?edu\.example\.market/);
}

export async function checkNativeProjects(scratch: string): Promise<string> {
  const store = await prebuild(join(scratch, 'store'), STORE);
  checkIos(store);
  checkAndroid(store);
  const { entitlements } = await prebuild(join(scratch, 'development'), DEVELOPMENT);
  assert.deepEqual(entitlements, {}, 'A free Apple team could not sign the development build.');
  return 'for the stores and for development';
}
