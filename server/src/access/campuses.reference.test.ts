import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { campusFormSchema } from '@campus-market/core/campuses';
import pLimit from 'p-limit';
import { afterAll, expect, it } from 'vitest';
import { bodyOf } from '../testing/client';
import { startWorld } from '../testing/world';
import { assertCollegeDomains } from './campus-domains';
import { campusOfEmail, saveCampus } from './campuses';

const colleges = JSON.parse(readFileSync(join(process.env.REFERENCE_DIR, 'data/campuses.json'), 'utf8'));
const term = {
  status: 'active',
  termName: 'Spring',
  semesterEndDate: '2099-05-14',
  timeZone: 'UTC',
  meetupSpots: '',
};

const world = await startWorld();
afterAll(world.stop);

const campusIdOf = new Map();
for (const { name, domains } of colleges) {
  const { id } = await saveCampus(
    world.services,
    campusFormSchema.parse({ ...term, name, emailDomains: domains }),
  );
  for (const domain of domains) campusIdOf.set(domain, id);
}

it('every domain of every college signs in to its own campus', { timeout: 600_000 }, async () => {
  const inTurn = pLimit(16);
  const joined = await Promise.all(
    [...campusIdOf.keys()].map((domain) =>
      inTurn(async () => {
        const email = `student@${domain}`;
        bodyOf(await world.anonymous.post('/auth/start', { email }));
        const code = await world.codeMailedTo(email);
        return [domain, bodyOf(await world.anonymous.post('/auth/verify', { email, code })).user.campusId];
      }),
    ),
  );
  expect(joined.length).toBeGreaterThan(colleges.length);
  expect(joined).toEqual([...campusIdOf]);
});

it('no look-alike of a domain reaches its campus', { timeout: 600_000 }, async () => {
  const admitted = [];
  for (const [domain, id] of campusIdOf) {
    for (const alike of [`not${domain}`, `${domain}.example.com`, `${domain}x`]) {
      const campus = await campusOfEmail(world.services.db, `student@${alike}`);
      // "not" before mail.school.edu gives another subdomain of school.edu, which is rightly that campus's.
      const isSubdomain = campus?.emailDomains.some((owned) => alike.endsWith(`.${owned}`));
      if (campus?.id === id && !isSubdomain) admitted.push(alike);
    }
  }
  expect(admitted).toEqual([]);
  expect((await world.anonymous.post('/auth/start', { email: 'student@notxavier.edu' })).status).toBe(422);
});

it("no college's domain is taken for a mail provider's or a shared ending", async () => {
  const refused = [];
  for (const domain of campusIdOf.keys())
    await assertCollegeDomains([domain]).catch(() => refused.push(domain));
  expect(refused).toEqual([]);
});
