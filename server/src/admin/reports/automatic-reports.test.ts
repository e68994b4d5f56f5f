import { afterAll, expect, it } from 'vitest';
import { startWorld } from '../../testing/world';
import { ADMIN, signedInAdmin } from '../pages/testing';

const world = await startWorld();
afterAll(world.stop);
const seller = await world.student(await world.campus());

async function reportsOn({ id }) {
  await world.drainJobs();
  return world.services.db.report.findMany({ where: { listingId: id } });
}

it('flags offensive text for the admin, however it is spelled and whenever it is added, and once', async () => {
  const rude = await world.listing(seller, { title: 'Big Sh1tty desk' });
  const [report] = await reportsOn(rude);
  expect(report).toMatchObject({
    reason: 'offensive',
    reportedId: seller.id,
    text: expect.stringContaining('sh1t'),
  });
  expect((await seller.get(`/listings/${rude.id}`)).body.status).toBe('active');

  const edited = await world.listing(seller, {
    category: 'books',
    title: 'Moby-Dick',
    author: 'E. E. Cummings',
  });
  expect(await reportsOn(edited)).toEqual([]);
  await seller.patch(`/listings/${edited.id}`, { edition: 'fuuuck off' });
  const [later] = await reportsOn(edited);
  expect(await world.mail(ADMIN)).toMatchObject([{ subject: 'New report: Offensive' }]);

  const admin = await signedInAdmin(world);
  expect((await admin.get('/reports')).text).toContain('Big Sh1tty desk');
  expect((await admin.get(`/reports/${report.id}`)).text).toContain('The word check');
  await admin.post(`/reports/${report.id}`, { decision: 'close' });
  await seller.patch(`/listings/${rude.id}`, { priceCents: 4000 });
  expect(await reportsOn(rude)).toMatchObject([{ status: 'closed' }]);

  await admin.post(`/reports/${later.id}`, { decision: 'remove_listing', note: 'Rude.', reason: 'Rude.' });
  expect(await world.services.db.listing.findUnique({ where: { id: edited.id } })).toMatchObject({
    status: 'removed',
  });
});
