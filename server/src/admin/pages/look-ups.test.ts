import { parse } from 'csv-parse/sync';
import { afterAll, expect, test } from 'vitest';
import { buy, handOff } from '../../testing/trade';
import { startWorld } from '../../testing/world';
import { adminBrowser, operatorDesk } from './testing';

const world = await startWorld();
const { admin, campus, trade } = await operatorDesk(world);
afterAll(world.stop);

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
