import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startSandbox } from '@campus-market/sandbox/sandbox';
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import sharp from 'sharp';
import { startSignIn } from '../access/sign-ins';
import { randomUsername } from '../accounts/usernames';
import { sandboxEnvironment } from '../cli/sandbox-environment';
import { createMovableClock } from '../platform/clock';
import { type Environment, readSettings } from '../platform/settings';
import { startService } from '../service';
import { apiClient, bodyOf } from './client';
import { migratedDatabase, type TestDatabase } from './databases';
import { forbidSecondConnections } from './one-connection';
import { startServerProcess } from './server-process';

const unique = () => randomUUID().slice(0, 8);

type Seller = ReturnType<typeof apiClient> & { id: string };

interface WorldOptions {
  workers?: boolean;
  environment?: Environment;
  /** Data that an earlier version stored, in place of a fresh database. Time carries on from `at`. */
  stored?: { at: Date; restore(dataDir: string): Promise<TestDatabase> };
}

/** The real server on a fresh database, with the sandbox as its outside world and a clock that tests can move. */
export async function startWorld({ workers = false, environment: overrides, stored }: WorldOptions = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'campus-market-test-'));
  const database = await (stored?.restore ?? migratedDatabase)(dataDir);
  const clock = createMovableClock();
  if (stored) clock.travelTo(stored.at);
  const sandbox = await startSandbox({ port: 0, dataDir: stored && dataDir, now: clock.now });
  const environment = {
    ...sandboxEnvironment(sandbox),
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: database.url,
    JWT_SECRET: randomUUID(),
    ADMIN_EMAILS: 'admin@state.edu',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    ...overrides,
  };
  async function serve(PORT: string) {
    const started = await startService(readSettings({ ...environment, PORT }), { clock, workers });
    forbidSecondConnections(started.services);
    return started;
  }
  let service = await serve(environment.PORT);
  const { url } = service;
  const outside = apiClient(sandbox.url);
  const processes: { kill(): Promise<unknown> }[] = [];
  const photoByStudent = new Map();

  const world = {
    url,
    sandbox,
    environment,
    anonymous: apiClient(url),
    clock: { ...clock, advance: (duration: Duration) => clock.travelTo(add(clock.now(), duration)) },
    get services() {
      return service.services;
    },
    runDueWork: () => service.workers.runDueWork(),
    drainJobs: () => service.workers.drain(),
    faults: async (faults: object) => bodyOf(await outside.put('/faults', faults)),
    ledger: async () => bodyOf(await outside.get('/ledger.json')),
    mail: async (to: string) => bodyOf(await outside.get(`/inbox.json?to=${encodeURIComponent(to)}`)),
    codeMailedTo: async (to: string) => (await world.mail(to))[0].text.match(/\d{6}/)[0],

    campus: (fields = {}) =>
      world.services.db.campus.create({
        data: {
          name: 'Test College',
          emailDomains: [`college-${unique()}.edu`],
          status: 'active',
          termName: 'Spring',
          semesterEndDate: add(clock.now(), { days: 100 }),
          timeZone: 'America/Los_Angeles',
          meetupSpots: ['Library steps', 'Student union'],
          ...fields,
        },
      }),

    /** A signed-in student. Signing up by mail has tests of its own; the rest skip it for speed. */
    async student(campus: { id: string; emailDomains: string[] }, { paypal = true } = {}) {
      const name = `student-${unique()}`;
      const user = await world.services.db.user.create({
        data: {
          authId: randomUUID(),
          email: `${name}@${campus.emailDomains[0]}`,
          username: randomUsername(),
          campusId: campus.id,
          paypalEmail: paypal ? `${name}@paypal.example` : null,
          createdAt: clock.now(),
        },
      });
      const token = await startSignIn(world.services, user);
      const { id, username, email, paypalEmail, campusId } = user;
      const on = (address: string) => ({
        id,
        username,
        email,
        paypalEmail,
        campusId,
        token,
        on,
        ...apiClient(address, token),
      });
      return on(url);
    },

    async photo(student: Seller) {
      const bytes = await sharp({ create: { width: 64, height: 48, channels: 3, background: '#32BCAD' } })
        .jpeg()
        .toBuffer();
      const form = new FormData();
      form.set('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
      return bodyOf(await student.post('/photos', form));
    },

    async listing(seller: Seller, fields = {}) {
      if (!photoByStudent.has(seller.id)) photoByStudent.set(seller.id, world.photo(seller));
      const listing = {
        category: 'furniture',
        mode: 'sale',
        title: 'Oak desk',
        description: 'Sturdy, with two drawers.',
        condition: 'good',
        priceCents: 5000,
        photos: [(await photoByStudent.get(seller.id)).id],
        ...fields,
      };
      return bodyOf(await seller.post('/listings', listing));
    },

    async restart(meanwhile?: () => Promise<void>) {
      await service.stop();
      await meanwhile?.();
      service = await serve(new URL(url).port);
    },

    /** A second server on the same PostgreSQL. It runs jobs, and keeps the real time. */
    async addProcess(extra = {}) {
      const other = await startServerProcess({ ...environment, PUBLIC_URL: url, ...extra });
      processes.push(other);
      return other;
    },

    async stop() {
      await Promise.all(processes.map((other) => other.kill()));
      await service.stop();
      await Promise.all([sandbox.stop(), database.drop()]);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
  return world;
}
