import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import pg from 'pg';
import type { Closers } from '../platform/closers';
import { withDeadline } from '../platform/deadline';
import { createMailer } from '../platform/mailer';
import { openPhotoStore } from '../platform/open-photo-store';
import { createPayPal, type PayPal } from '../platform/paypal/client';
import { whyNot } from '../platform/paypal/outcome';
import { tryPermissions } from '../platform/paypal/permissions';
import { connectionConfig } from '../platform/pool';
import { readSettings, type Settings } from '../platform/settings';

interface Patient {
  settings: Settings;
  paypal: PayPal;
  closers: Closers;
}

/** Says what it saw work, or throws what is wrong. */
type Examination = (patient: Patient) => Promise<string>;

const database: Examination = async ({ settings, closers }) => {
  const connect = async (): Promise<pg.Client> => {
    const client = new pg.Client(connectionConfig(settings.databaseUrl ?? '', settings)).on(
      'error',
      () => {},
    );
    closers.add(() => client.connection.stream.destroy());
    await client.connect();
    return client;
  };
  const [listener, sender] = await Promise.all([connect(), connect()]);
  await sender.query(
    'BEGIN; CREATE TABLE campus_market_doctor (); CREATE SCHEMA campus_market_doctor; ROLLBACK',
  );
  await listener.query('LISTEN campus_market_doctor');
  await Promise.all([
    withDeadline(
      once(listener, 'notification'),
      settings.outsideTimeoutMs,
      'LISTEN, which needs session pooling,',
    ),
    sender.query('NOTIFY campus_market_doctor'),
  ]);
  return 'connects, can create tables, and passes events between connections';
};

const photoStore: Examination = async ({ settings }) => {
  const store = await openPhotoStore(settings);
  const key = `doctor-${randomUUID()}`;
  await store.put(key, Buffer.from(key));
  const readBack = await store.get(key);
  await store.remove(key);
  if (readBack?.toString() !== key) throw new Error('a file that was written cannot be read back');
  return 'writes, reads and deletes';
};

const mail: Examination = async ({ settings, closers }) => {
  const { adminEmails } = settings;
  if (adminEmails.length === 0) throw new Error('ADMIN_EMAILS is empty, so nobody would get an alert');
  const mailer = createMailer(settings);
  closers.add(mailer.close);
  const text = 'Mail works. Open this message’s headers, and check that SPF, DKIM and DMARC each say "pass".';
  for (const to of adminEmails) await mailer.send({ to, subject: 'Campus Market test', text }, 'code');
  return `the relay took a test for ${adminEmails.join(', ')}`;
};

const paypalPermissions: Examination = async ({ paypal }) => {
  const permissions = await tryPermissions(paypal, new Date());
  const problems = permissions.flatMap(({ name, problem }) => (problem ? [`${name}: ${problem}`] : []));
  if (problems.length > 0) throw new Error(problems.join('; '));
  return permissions.map(({ name }) => name).join(', ');
};

const paypalWebhook: Examination = async ({ settings, paypal }) => {
  const registered = await paypal.getWebhook();
  if (registered.kind !== 'ok') throw new Error(`PAYPAL_WEBHOOK_ID cannot be read: ${whyNot(registered)}`);
  const { url, missingEvents } = registered.value;
  const ours = `${settings.publicUrl}/paypal/webhook`;
  if (url !== ours) throw new Error(`it points to ${url}, and should point to ${ours}`);
  if (missingEvents.length > 0) throw new Error(`it lacks the events ${missingEvents.join(', ')}`);
  return `sends every event needed to ${url}`;
};

const EXAMINATIONS = {
  Database: database,
  'Photo store': photoStore,
  Mail: mail,
  'PayPal permissions': paypalPermissions,
  'PayPal webhook': paypalWebhook,
};

/** Tries the settings of `serve`. It moves no money and changes no record. */
export async function doctor(closers: Closers): Promise<void> {
  const settings = readSettings(process.env, { live: true });
  const patient = { settings, paypal: createPayPal(settings.paypal), closers };
  const lines = Object.entries(EXAMINATIONS).map(([name, examine]) =>
    withDeadline(examine(patient), 6 * settings.outsideTimeoutMs, 'it').then(
      (seen) => `ok     ${name}: ${seen}`,
      ({ message, code }: NodeJS.ErrnoException) => {
        process.exitCode = 1;
        return `WRONG  ${name}: ${message || code}`;
      },
    ),
  );
  for (const line of lines) console.log(await line);
  await closers.closeAll();
}
