import { randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { routes } from '../app';
import { raw, sql } from '../platform/sql';
import { bodyOf } from '../testing/client';
import { buy } from '../testing/trade';
import { startWorld } from '../testing/world';
import { joinChat } from '../trade/hand-offs/chat/testing';
import { exampleOf, EXAMPLES, nameOf, send } from './testing/requests';
import { meetupAt, setScene } from './testing/scene';

const named = (some) => some.map((route) => [nameOf(route), route]);
const studentRoutes = routes.filter((route) => !route.public);

let world, shared, deadTokens;

beforeAll(async () => {
  world = await startWorld();
  shared = await setScene(world);
  const campus = await world.campus();
  const [signedOut, deleted] = [await world.student(campus), await world.student(campus)];
  bodyOf(await signedOut.post('/auth/sign-out'));
  bodyOf(await deleted.delete('/me'));
  const claims = jwt.decode(shared.people.buyer.token);
  deadTokens = {
    missing: undefined,
    signedOut: signedOut.token,
    deleted: deleted.token,
    otherSecret: jwt.sign(claims, randomUUID()),
    unsigned: jwt.sign(claims, null, { algorithm: 'none' }),
  };
});
afterAll(() => world.stop());

/** A digest of every row of every table, so that "nothing changed" needs no list of what could. */
async function everything() {
  const { rows } = world.services;
  const tables = await rows(
    sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits'`,
  );
  const digests = tables.map(
    ({ tablename }) => `(SELECT sum(hashtext(t::text)) FROM ${tablename} t) AS ${tablename}`,
  );
  return rows(raw(`SELECT ${digests.join(', ')}`));
}

function expectNoSecrets(reply, reader, { people, order }) {
  const others = Object.values(people).filter((person) => person !== people[reader]);
  const secrets = others.flatMap(({ email, paypalEmail }) => [email, paypalEmail]);
  if (reader !== 'buyer') secrets.push(`"${order.handoffCode}"`);
  const text = JSON.stringify(reply.body);
  expect(
    secrets.filter((secret) => text.includes(secret)),
    `shown to the ${reader}`,
  ).toEqual([]);
}

it('has an example of every route, and of no other', () => {
  expect(Object.keys(EXAMPLES).sort()).toEqual(routes.map(nameOf).sort());
});

it('opens only these routes to callers without a token', () => {
  expect(
    routes
      .filter((route) => route.public)
      .map(nameOf)
      .sort(),
  ).toEqual([
    'GET /health',
    'GET /openapi.json',
    'GET /paypal/cancel',
    'GET /paypal/return',
    'GET /photos/:file',
    'POST /auth/start',
    'POST /auth/verify',
    'POST /paypal/webhook',
  ]);
});

it.each(named(routes))('%s serves those it belongs to, and nobody else', async (_name, route) => {
  const scene = route.method === 'get' ? shared : await setScene(world);
  const example = await exampleOf(route, scene);
  const call = (token) => send(world.url, token, route, example);
  const callAs = async (reader) => {
    const reply = await call(scene.people[reader].token);
    expectNoSecrets(reply, reader, scene);
    return reply;
  };

  const before = await everything();
  if (!route.public) {
    for (const [kind, token] of Object.entries(deadTokens))
      expect((await call(token)).status, kind).toBe(401);
    if (route.params)
      expect(example.others, 'a route that names a record must say who else may reach it').toBeDefined();
  }
  for (const [reader, status] of Object.entries(example.others ?? {})) {
    if (status) expect((await callAs(reader)).status, reader).toBe(status);
  }
  expect(await everything()).toEqual(before);

  // The same request from its owner succeeds, so the refusals above were about who asked.
  const { status, body } = await callAs(example.as);
  expect(status < 400 ? undefined : status, JSON.stringify(body)).toBe(example.status);
});

it.each(named(studentRoutes.filter(({ method }) => method === 'get')))(
  '%s shows nobody another person’s addresses or records',
  async (_name, route) => {
    const example = await exampleOf(route, shared);
    const { order, checkout, savedSearch, notice, listing, people } = shared;
    const privateIds = [order.id, checkout.id, savedSearch.id, notice.id];
    const unseen = {
      buyer: [],
      seller: privateIds.slice(1),
      classmate: privateIds,
      outsider: [...privateIds, listing.id, listing.title],
    };

    for (const [reader, hidden] of Object.entries(unseen)) {
      const reply = await send(world.url, people[reader].token, route, {
        ...example,
        query: { ...example.query, campus: '' },
      });
      expectNoSecrets(reply, reader, shared);
      expect(
        hidden.filter((text) => JSON.stringify(reply.body).includes(text)),
        reader,
      ).toEqual([]);
    }
  },
);

it('opens a chat only to the two sides of its order', async () => {
  const { people, order } = shared;
  for (const token of Object.values(deadTokens))
    await expect(joinChat(world.url, { token }, order.id)).rejects.toThrow('401');
  for (const stranger of [people.classmate, people.outsider]) {
    await expect(joinChat(world.url, stranger, order.id)).rejects.toThrow('404');
  }
  const { history, socket } = await joinChat(world.url, people.buyer, order.id);
  socket.close();
  expect(history.messages).toHaveLength(1);
  expectNoSecrets({ body: history }, 'buyer', shared);
});

describe('text with markup, quotes and line breaks', () => {
  const TITLE = `<b>"Desk"</b>'); DROP TABLE users;-- \${x}`;
  const PLACE = 'Hall; B, \\ <i>\r\nEND:VEVENT\r\nSUMMARY:Other\rBcc: x';
  let seller, buyer, order;

  beforeAll(async () => {
    ({ seller, buyer } = (await setScene(world)).people);
    order = await buy(buyer, await world.listing(seller, { title: TITLE }));
    bodyOf(await buyer.put(`/orders/${order.id}/meetup`, meetupAt(world, PLACE)));
  });

  it('stays text in replies and in mail', async () => {
    expect(order.listing.title).toBe(TITLE);
    await expect
      .poll(async () => {
        await world.drainJobs();
        return (await world.mail(seller.email)).some(({ subject, text }) =>
          `${subject} ${text}`.includes(TITLE),
        );
      })
      .toBe(true);
  });

  it('adds no line to a calendar file', async () => {
    const file = bodyOf(await seller.get(`/orders/${order.id}/meetup.ics`));
    const lines = file.replace(/\r\n[ \t]/g, '').split(/\r\n|\r|\n/);
    expect(lines.filter((line) => /^(END:VEVENT|SUMMARY|Bcc)/.test(line))).toHaveLength(2);
    expect(lines.find((line) => line.startsWith('LOCATION:'))).toContain(String.raw`Hall\; B\, \\ <i>`);
  });
});
