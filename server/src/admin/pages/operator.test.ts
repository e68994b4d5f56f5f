import { parse } from 'csv-parse/sync';
import { afterAll, describe, expect, test } from 'vitest';
import { bodyOf } from '../../testing/client';
import { buy, handOff } from '../../testing/trade';
import { startWorld } from '../../testing/world';
import { auditBooks } from '../audit/audit';
import { ADMIN, adminBrowser, signedInAdmin } from './testing';

const world = await startWorld({ environment: { SUPPORT_EMAIL: 'help@market.example' } });
const { db } = world.services;
const campus = await world.campus();
let admin = await signedInAdmin(world);
afterAll(world.stop);

const read = async (student, path) => bodyOf(await student.get(path));
const noticeOf = async (student, kind) =>
  (await read(student, '/notices')).items.find((notice) => notice.kind === kind);
const report = async (student, fields) =>
  bodyOf(await student.post('/reports', { text: 'Please look.', ...fields }));

async function trade(fields = {}) {
  const [seller, buyer] = await Promise.all([world.student(campus), world.student(campus)]);
  const order = await buy(buyer, await world.listing(seller, fields));
  const path = `/orders/${order.id}`;
  const status = async () => (await read(buyer, path)).status;
  const rule = async (resolution) => (await admin.form(path, /disputes|ruling/))({ resolution });
  return { seller, buyer, order, path, status, rule };
}

async function later(duration) {
  world.clock.advance(duration);
  await world.runDueWork();
  admin = await signedInAdmin(world);
}

test('any student, order or listing is found as it is really typed, and no address is shown', async () => {
  const { seller, order } = await trade({ title: 'Zoë’s Café table' });
  await world.listing(seller, { title: 'Plain stool' });
  const found = async (q) => {
    const { html } = await admin.get(`/find?${new URLSearchParams({ q })}`);
    expect(html.split('<main')[1].replace(q, '')).not.toMatch(/@(college|paypal)/);
    return html.match(/(students|orders|listings)\/[\da-f-]{36}(?=">)/g) ?? [];
  };
  const item = [`orders/${order.id}`, `listings/${order.listingId}`];
  for (const q of ["zoe's cafe", ' TABLE  café ', 'Zoë'.normalize('NFD'), 'ｃａｆｅ'])
    expect(await found(q), q).toEqual(item);
  for (const q of [
    order.id.toUpperCase(),
    `${world.url}/app/order/${order.id}`,
    order.paymentRef.toLowerCase(),
  ]) {
    expect(await found(q), q).toEqual([item[0]]);
  }
  for (const q of [seller.username, seller.email.toUpperCase(), seller.paypalEmail]) {
    expect(await found(q), q).toEqual(expect.arrayContaining([`students/${seller.id}`, ...item]));
  }
  for (const q of ['%', '_', "'; --", '\\']) expect(await found(q), q).toEqual([]);
  expect((await admin.get('/find?q=%00')).status).toBe(422);
});

test("a student's page suspends with a reason, reinstates, lifts a limit and ends sign-ins", async () => {
  const student = await world.student(campus);
  const send = async (action, fields) => (await admin.form(`/students/${student.id}`, action))(fields);
  expect((await send(/suspend/, { reason: ' ' })).text).toContain('The reason is required');
  await send(/suspend/, { reason: 'Selling exam answers' });
  const told = /Selling exam answers.*help@market.example/;
  expect((await noticeOf(student, 'suspended')).body).toMatch(told);
  expect((await read(student, '/me')).suspensionNote).toMatch(told);

  await send(/reinstate/);
  expect(await read(student, '/me')).not.toHaveProperty('suspensionNote');
  await send(/limits/, { kind: 'payouts', change: 'lift' });
  expect(await db.limitLift.findMany({ where: { userId: student.id } })).toMatchObject([{ kind: 'payouts' }]);
  expect((await send(/students.*sign-out/)).text).toMatch(
    /Signed in on 0 devices.*Lifted.*Reinstated.*Suspended/,
  );
  expect((await student.get('/me')).status).toBe(401);
});

describe('an order that nobody disputed', () => {
  test('can be held, which stops its hand-off, and released', async () => {
    const { buyer, seller, path, status, rule } = await trade();
    await rule('admin_hold');
    expect([await status(), (await buyer.post(`${path}/confirm`, {})).status]).toEqual(['disputed', 422]);
    await rule('resume');
    await rule('release');
    await world.drainJobs();
    expect(await status()).toBe('completed');
    expect((await noticeOf(seller, 'resolved')).body).toMatch(
      /\$45.75 goes ahead.*10 points.*counts as sold/,
    );
    expect((await noticeOf(buyer, 'resolved')).body).toMatch(/no refund.*10 points/);
  });

  test('can be refunded after its payout, and each side hears of the money, the points and the listing', async () => {
    const { buyer, seller, order, rule } = await trade();
    await handOff(world, order, buyer, seller);
    expect((await rule('refund')).html).toContain(`/admin/students/${seller.id}`);
    expect((await noticeOf(buyer, 'resolved')).body).toMatch(
      /\$50.00 is on its way.*taken back.*need not return/,
    );
    expect((await noticeOf(seller, 'resolved')).body).toMatch(
      /keep the \$45.75.*taken back.*stays off the feed/,
    );
    expect(await noticeOf(seller, 'disputed')).toBeUndefined();
  });

  test('is held when reported as a scam, unless it has been cancelled', async () => {
    const [live, ended] = [await trade(), await trade()];
    await ended.buyer.post(`${ended.path}/cancel`, {});
    const scam = async ({ buyer, order }) =>
      (await report(buyer, { orderId: order.id, reason: 'scam' })).disputeOpened;
    expect([await scam(live), await live.status(), await scam(ended)]).toEqual([true, 'disputed', false]);
  });

  test('shows a failed payout from its first failure, and still after a failed retry', async () => {
    const { buyer, seller, order, path, status } = await trade({ title: 'Unpaid rug' });
    const retry = async () => {
      await (
        await admin.form(path, /payout$/)
      )({ decision: 'retry' });
      await world.drainJobs();
    };
    await world.faults({ payout: 'fail' });
    await handOff(world, order, buyer, seller);
    expect((await admin.get('/payouts')).text).toContain('Unpaid rug');
    await retry();
    expect((await admin.get('/payouts')).text).toContain('Unpaid rug');
    await world.faults({});
    await retry();
    expect([await status(), (await admin.get('/payouts')).text.includes('Unpaid rug')]).toEqual([
      'completed',
      false,
    ]);
  });
});

describe('listings', () => {
  test('a reserved one can be removed, and stays removed after a cancel', async () => {
    const { buyer, seller, order, path } = await trade();
    await (
      await admin.form(`/listings/${order.listingId}`, /remove/)
    )({ reason: 'Stolen' });
    bodyOf(await buyer.post(`${path}/cancel`, {}));
    expect((await read(seller, `/listings/${order.listingId}`)).status).toBe('removed');
    expect((await noticeOf(seller, 'listing_removed')).body).toContain('Stolen');
    expect((await noticeOf(seller, 'cancelled')).body).not.toContain('back in the feed');
  });

  test('a report keeps its photos and price, each reporter hears the outcome, and the seller is a link away', async () => {
    const [seller, ...reporters] = await Promise.all([1, 2, 3].map(() => world.student(campus)));
    const listing = await world.listing(seller, { priceCents: 7700 });
    const [{ id }] = await Promise.all(
      reporters.map((student) => report(student, { listingId: listing.id })),
    );
    bodyOf(
      await seller.patch(`/listings/${listing.id}`, {
        priceCents: 500,
        photos: [(await world.photo(seller)).id],
      }),
    );
    await later({ days: 9 });

    const page = await (await admin.form(`/reports/${id}`, /reports/))({ decision: 'remove_listing' });
    expect(page.text).toMatch(/Price \$77.00.*Edited since.*\$5.00/);
    expect(page.html).toContain(`/admin/students/${seller.id}`);
    expect(page.html).toContain(listing.photos[0].url);
    expect((await admin.get(listing.photos[0].url)).headers.get('content-type')).toBe('image/jpeg');
    for (const student of reporters)
      expect((await noticeOf(student, 'report_closed')).body).toContain('removed the listing');
  });
});

describe('forms', () => {
  test('a double click acts once and reports no error', async () => {
    const { path, seller } = await trade();
    const forms = [
      [path, /ruling/, { resolution: 'refund' }, 'Refunded the buyer'],
      [`/students/${seller.id}`, /suspend/, { reason: 'Fraud' }, 'Suspended'],
    ];
    for (const [page, action, fields, done] of forms) {
      const send = await admin.form(page, action);
      for (const { status, html } of [
        ...(await Promise.all([send(fields), send(fields)])),
        await send(fields),
      ]) {
        expect([status, html.includes(`role="status">${done}`)]).toEqual([200, true]);
      }
      expect(await db.adminAction.count({ where: { path: page } })).toBe(1);
    }
  });

  test('a double click on the code signs in', async () => {
    const browser = adminBrowser(world);
    await (
      await browser.form('/sign-in', /sign-in/)
    )({ email: ADMIN });
    const fields = { email: ADMIN, code: await world.codeMailedTo(ADMIN) };
    const pages = await Promise.all([1, 2].map(() => browser.post('/code', fields)));
    expect(pages.map(({ path }) => path)).toEqual(['/admin', '/admin']);
  });

  test('an old tab undoes no newer change, and rules on no order that has moved on', async () => {
    const { seller, buyer, path, status } = await trade();
    const page = `/students/${seller.id}`;
    const oldRuling = await admin.form(path, /ruling/);
    await buyer.post(`${path}/confirm`, {});
    expect((await oldRuling({ resolution: 'refund', note: 'Never met' })).text).toMatch(
      /out of date.*Never met/,
    );
    expect(await status()).toBe('paid');

    await admin.post(`${page}/suspend`, { reason: 'First' });
    const oldTab = await admin.form(page, /reinstate/);
    await admin.post(`${page}/reinstate`);
    await admin.post(`${page}/suspend`, { reason: 'Second' });
    expect((await oldTab()).text).toContain(`Since you opened it: Suspended ${seller.username}`);
    expect((await read(seller, '/me')).suspended).toBe(true);
  });

  test('one sent after the session ended says so', async () => {
    const { id } = await world.student(campus);
    for (const end of [() => admin.post('/sign-out'), () => world.clock.advance({ hours: 13 })]) {
      const send = await admin.form(`/students/${id}`, /suspend/);
      await end();
      expect((await send({ reason: 'Late' })).text).toContain('Your session had ended');
      admin = await signedInAdmin(world);
    }
    expect(await db.user.count({ where: { id, suspended: true } })).toBe(0);
  });
});

describe('campuses', () => {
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
    expect([
      (await stored(place)).termName,
      (await admin.get('')).text.includes('Queue College ends'),
    ]).toEqual(['Spring', false]);

    world.clock.advance({ days: 4 });
    admin = await signedInAdmin(world);
    const oldTab = await admin.form(`/campuses/${place.id}`, /campuses\/[\w-]+$/);
    await world.runDueWork();
    expect((await oldTab(fieldsOf(place))).text).toContain('Started Summer');
    expect(await stored(place)).toMatchObject({
      termName: 'Summer',
      semesterEndDate: new Date('2099-08-01'),
      nextTermName: null,
    });
  });
});

test("orders and sellers' totals export as CSV, in which students' text stays text", async () => {
  const titles = ['=HYPERLINK("x","y")', '@SUM(1), "big" 书桌', '+1;-cmd'];
  const { seller, buyer, order } = await trade({ title: titles[0] });
  await handOff(world, order, buyer, seller);
  await handOff(
    world,
    await buy(buyer, await world.listing(seller, { title: titles[1], priceCents: 1005 })),
    buyer,
    seller,
  );
  await buy(buyer, await world.listing(seller, { title: titles[2] }));
  const year = world.clock.now().toLocaleDateString('en-US', { timeZone: campus.timeZone, year: 'numeric' });
  const rowsOf = async (name, of = year) =>
    parse((await admin.get(`/exports/${name}.csv?year=${of}`)).html, { columns: true }).filter(
      ({ Seller }) => Seller === seller.username,
    );

  expect((await rowsOf('orders')).map(({ Item }) => Item).sort()).toEqual(
    titles.map((title) => `'${title}`).sort(),
  );
  expect(await rowsOf('sellers')).toMatchObject([
    { 'Orders paid out': '2', Gross: '60.05', 'Platform fees': '4.80', 'Paid out': '54.75' },
  ]);
  expect(await rowsOf('sellers', '2020')).toEqual([]);
  expect((await admin.get('/exports/orders.csv?year=soon')).text).toContain('four digits');
  expect((await adminBrowser(world).get('/exports/orders.csv')).path).toContain('/sign-in');
});

describe('a dispute', () => {
  test("has both sides' statements and photos, which nobody else sees", async () => {
    const { buyer, seller, order, path } = await trade();
    const photo = await world.photo(buyer);
    await report(seller, { orderId: order.id, reason: 'buyer_wont_confirm', text: 'They took it.' });
    expect((await read(buyer, path)).disputeReasons).toContain('not_as_described');
    await report(buyer, {
      orderId: order.id,
      reason: 'not_as_described',
      text: 'It is torn.',
      photos: [photo.id],
    });
    const say = (student, body) => student.post(`${path}/dispute/statements`, body);
    await Promise.all([1, 2].map(() => say(seller, { text: 'Call me on 415-555-0134' })));
    expect((await say(seller, { text: 'Mine', photos: [photo.id] })).body.error.code).toBe('photo_not_found');
    await (
      await admin.form(path, /message/)
    )({ text: 'Where is the tear?' });

    const seen = await read(buyer, `${path}/dispute`);
    expect(seen).toMatchObject({
      reason: 'not_as_described',
      stage: 'deciding',
      advice: expect.stringContaining('Expect a decision by'),
    });
    expect(seen.statements.map(({ author, text }) => [author, text])).toEqual([
      ['seller', 'They took it.'],
      ['buyer', 'It is torn.'],
      ['seller', null],
      ['admin', 'Where is the tear?'],
    ]);
    expect(JSON.stringify(await read(buyer, '/notices'))).not.toContain('415-555');
    expect((await admin.get(path)).text).toMatch(/They took it.*It is torn.*415-555-0134/);
    for (const student of [buyer, seller])
      expect((await noticeOf(student, 'admin_wrote')).link).toBe(`/dispute/${order.id}`);

    const { url } = (await read(seller, `${path}/dispute`)).statements[1].photos[0];
    const classmate = await world.student(campus);
    const replies = [
      fetch(world.url + url),
      fetch(world.url + photo.url),
      classmate.get(`${path}/dispute`),
      say(classmate, { text: 'Hi' }),
    ];
    expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([200, 404, 404, 404]);
  });

  test('decided as "Refund once returned" refunds only when the seller has the item back', async () => {
    const { buyer, seller, order, path, status, rule } = await trade();
    const refunds = async () =>
      (await world.ledger()).refunds.filter(({ captureId }) => captureId === order.paymentRef);
    const takeBack = async (student) => (await student.post(`${path}/dispute/returned`)).status;
    await handOff(world, order, buyer, seller);
    await report(buyer, { orderId: order.id, reason: 'not_as_described' });
    expect(await takeBack(seller)).toBe(422);
    await rule('ask_return');
    expect((await noticeOf(buyer, 'return_asked')).body).toContain(`Give it back to ${seller.username} by`);
    expect([(await read(buyer, path)).nextStep, await takeBack(buyer)]).toEqual(['give_back', 422]);

    await later({ days: 8 });
    expect((await world.mail(ADMIN)).find(({ subject }) => subject === 'Disputes are due').text).toContain(
      `${order.id}: the seller has not confirmed`,
    );
    expect([await status(), await refunds()]).toEqual(['disputed', []]);
    expect(await Promise.all([takeBack(seller), takeBack(seller)])).toEqual([200, 200]);
    await world.drainJobs();
    expect([await status(), await refunds()]).toEqual([
      'cancelled',
      [{ captureId: order.paymentRef, cents: 5000 }],
    ]);
    expect((await buyer.post(`${path}/dispute/statements`, { text: 'Thanks' })).status).toBe(422);
  });

  test("over a late book takes the renter's complaint too, which the return then does not close", async () => {
    const place = await world.campus({ semesterEndDate: new Date(+world.clock.now() + 2 * 86_400_000) });
    const [seller, buyer] = await Promise.all([world.student(place), world.student(place)]);
    const order = await buy(buyer, await world.listing(seller, { category: 'books', mode: 'rent' }));
    await handOff(world, order, buyer, seller);
    world.clock.advance({ days: 5 });
    await report(seller, { orderId: order.id, reason: 'not_returned' });
    await report(buyer, { orderId: order.id, reason: 'not_as_described' });
    expect(bodyOf(await seller.post(`/orders/${order.id}/return`, { relist: false })).status).toBe(
      'disputed',
    );
  });
});

test('the books balance after all of it', async () => {
  await world.drainJobs();
  expect(await auditBooks(world.services)).toEqual([]);
});
