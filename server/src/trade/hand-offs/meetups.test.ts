import { addHours } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { noticesOf, read, refusal, useMarket } from '../../testing/market';

const market = useMarket();

describe('meet-ups', () => {
  const inHours = (hours) => addHours(market.world.clock.now(), hours).toISOString();

  test('propose, counter, accept, remind, miss', async () => {
    const { buyer, seller, path } = await market.sale();
    const proposed = (await buyer.put(`${path}/meetup`, { place: 'Library steps', startsAt: inHours(3) }))
      .body;
    expect([proposed.nextStep, (await read(seller, path)).nextStep]).toEqual([
      'await_meetup_answer',
      'answer_meetup',
    ]);
    await seller.put(`${path}/meetup`, { place: 'Hall B, room 214', startsAt: inHours(5) });
    expect(refusal(await buyer.post(`${path}/meetup/accept`, { revision: 1 }))).toEqual([
      412,
      'meetup_changed',
    ]);
    expect(refusal(await seller.post(`${path}/meetup/accept`, { revision: 2 }))).toEqual([
      422,
      'not_allowed',
    ]);
    expect((await buyer.post(`${path}/meetup/accept`, { revision: 2 })).body).toMatchObject({
      nextStep: 'meet',
      meetup: { state: 'agreed', place: 'Hall B, room 214', purpose: 'handoff' },
    });

    await market.later({ hours: 3 });
    expect(await noticesOf(seller, 'meetup_reminder')).toHaveLength(0);
    await market.later({ minutes: 61 });
    await market.later({ hours: 2 });
    expect(await noticesOf(seller, 'meetup_reminder')).toHaveLength(1);
    expect(await read(buyer, path)).toMatchObject({ nextStep: 'reschedule', meetup: { state: 'missed' } });
    expect((await buyer.post(`${path}/cancel`)).body.meetup).toBeNull();
    expect((await buyer.put(`${path}/meetup`, { place: 'Quad', startsAt: inHours(1) })).status).toBe(422);
  });

  test('a past time and contact details are refused at their fields', async () => {
    const { buyer, path } = await market.sale();
    const faultyFields = async (fields) =>
      Object.keys(
        (await buyer.put(`${path}/meetup`, { place: 'Quad', startsAt: inHours(1), ...fields })).body.error
          .fields,
      );
    expect(await faultyFields({ place: 'call 555-201-8890' })).toEqual(['place']);
    for (const startsAt of [inHours(-1), inHours(24 * 200), 'noon'])
      expect(await faultyFields({ startsAt })).toEqual(['startsAt']);
  });

  test('the calendar file has the time in UTC, and typed text stays text', async () => {
    const { buyer, seller, path } = await market.sale();
    const startsAt = inHours(30).replace(/\d\d\.\d+Z/, '00Z');
    expect((await seller.get(`${path}/meetup.ics`)).status).toBe(404);
    await buyer.put(`${path}/meetup`, { place: 'Quad; north, east\rURL:a\nEND:VEVENT', startsAt });
    const { body, headers } = await seller.get(`${path}/meetup.ics`);
    const lines = body.split(/\r\n|\r|\n/);
    expect(headers.get('content-type')).toContain('text/calendar');
    expect(lines).toContain(`DTSTART:${startsAt.replace(/[-:]/g, '')}`);
    expect(lines).toContain('LOCATION:Quad\\; north\\, east URL:a END:VEVENT');
    expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(1);
  });
});
