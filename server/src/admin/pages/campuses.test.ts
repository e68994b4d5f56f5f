import { afterAll, expect, test } from 'vitest';
import { startWorld } from '../../testing/world';
import { ADMIN, operatorDesk, signedInAdmin } from './testing';

const world = await startWorld();
const { db } = world.services;
const { admin, campus, later } = await operatorDesk(world);
afterAll(world.stop);

const fieldsOf = ({ name, emailDomains, status, termName, semesterEndDate, timeZone }) => ({
  ...{ name, status, termName, timeZone, meetupSpots: '' },
  emailDomains: emailDomains.join(),
  semesterEndDate: semesterEndDate.toISOString().slice(0, 10),
});
const edit = async (place, changes) =>
  (await admin.form(`/campuses/${place.id}`, /campuses\/[\w-]+$/))({ ...fieldsOf(place), ...changes });
const stored = ({ id }) => db.campus.findUnique({ where: { id } });

test.each(['gmail.com', '@Yahoo.co.uk', 'ac.uk', '*.edu.au', 'k12.ca.us'])(
  '%s is refused',
  async (emailDomains) => {
    expect(await edit(campus, { emailDomains })).toMatchObject({
      status: 422,
      text: expect.stringContaining("college's own"),
    });
  },
);

test('removing a domain in use says who would be locked out, and needs a yes', async () => {
  const place = await world.campus({ emailDomains: ['old.mac.edu', 'new.edu'] });
  const student = await world.student(place);
  expect((await edit(place, { emailDomains: 'mac.edu' })).status).toBe(200);
  const warning = await edit(place, { emailDomains: 'new.edu' });
  expect(warning.text).toContain(`1 student could no longer sign in: ${student.username}`);
  expect((await stored(place)).emailDomains).toEqual(['mac.edu']);
  await edit(place, {
    emailDomains: 'new.edu',
    lockOut: warning.html.match(/name="lockOut" value="(\d+)"/)[1],
  });
  expect((await stored(place)).emailDomains).toEqual(['new.edu']);
});

test('a queued term starts when this one ends, and an old tab does not bring the old one back', async () => {
  const place = await world.campus({
    name: 'Queue College',
    semesterEndDate: new Date(+world.clock.now() + 3 * 86_400_000),
  });
  expect((await edit(place, { nextTermName: 'Summer' })).text).toContain('last day too');
  expect((await edit(place, { nextTermName: 'Summer', nextTermEndDate: '2020-01-01' })).text).toContain(
    'end after this one',
  );
  await edit(place, { nextTermName: 'Summer', nextTermEndDate: '2099-08-01' });
  await later({ days: 1 });
  expect([(await stored(place)).termName, (await admin.get('')).text.includes('Queue College ends')]).toEqual(
    ['Spring', false],
  );

  world.clock.advance({ days: 4 });
  await signedInAdmin(world, ADMIN, admin);
  const oldTab = await admin.form(`/campuses/${place.id}`, /campuses\/[\w-]+$/);
  await world.runDueWork();
  expect((await oldTab(fieldsOf(place))).text).toContain('Started Summer');
  expect(await stored(place)).toMatchObject({
    termName: 'Summer',
    semesterEndDate: new Date('2099-08-01'),
    nextTermName: null,
  });
});
