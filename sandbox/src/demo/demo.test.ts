import { campusFormSchema } from '@campus-market/core/campuses';
import { listingInputSchema } from '@campus-market/core/listings';
import { rentalTerm } from '@campus-market/core/rentals';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { demoCampuses } from './campuses';
import { renderPicture } from './pictures/render';
import { currentStock, tradedStock } from './stock/samples';

test('whatever the day, every demo campus is valid and has over a month of term left', () => {
  const days = fc.date({ min: new Date('2026-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  const hasLongTerm = (now) =>
    demoCampuses(now).every((campus) => rentalTerm(campusFormSchema.parse(campus), now).daysLeft > 31);
  fc.assert(fc.property(days, hasLongTerm), { seed: 1 });
});

test('every sample passes the rules for a real listing', () => {
  const photos = [crypto.randomUUID()];
  const refused = [...currentStock(), ...tradedStock()].filter(
    ({ listing }) => !listingInputSchema.safeParse({ ...listing, photos }).success,
  );
  expect(refused).toEqual([]);
});

test('no two listings on offer share a picture', async () => {
  const pictures = await Promise.all(
    currentStock().map(({ subject }, variant) => renderPicture(subject, { variant, view: 0, pixels: 48 })),
  );
  expect(new Set(pictures.map((picture) => picture.toString('base64'))).size).toBe(pictures.length);
  expect(await sharp(pictures[0]).metadata()).toMatchObject({ format: 'jpeg', width: 48, height: 48 });
});
