import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';
import { backCoverPhoto } from '../../testing/back-cover';
import { startWorld } from '../../testing/world';
import { newCampus } from '../listings/testing';
import { uploadPhoto } from '../testing';

const world = await startWorld();
afterAll(world.stop);
const { seller, buyer } = await newCampus(world);

const plain = (width = 60, height = 40, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });
const JPEG = await plain().jpeg().toBuffer();
const NOISY_JPEG = await sharp({
  create: {
    width: 200,
    height: 200,
    channels: 3,
    background: 'grey',
    noise: { type: 'gaussian', mean: 128, sigma: 30 },
  },
})
  .jpeg()
  .toBuffer();

const upload = async (bytes) => JSON.parse(await (await uploadPhoto(world.url, seller.token, bytes)).text());
const download = async (path: string) => Buffer.from(await (await fetch(world.url + path)).arrayBuffer());

it('turns a sideways JPEG upright, shrinks it, and serves none of its metadata', async () => {
  const redLeftHalf = await plain(1500, 2000, 'red').png().toBuffer();
  const sideways = await plain(3000, 2000)
    .composite([{ input: redLeftHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Artist: 'Ann Private' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 6/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  expect(await sharp(sideways).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

  const photo = await upload(sideways);
  for (const [path, width, height] of [
    [photo.url, 1067, 1600],
    [photo.thumbUrl, 400, 400],
  ] as const) {
    const served = sharp(await download(path));
    const { exif, xmp, iptc, icc, orientation, ...size } = await served.metadata();
    expect([exif, xmp, iptc, icc, orientation].filter(Boolean)).toEqual([]);
    expect(size).toMatchObject({ width, height });
    const [topRightRed] = await served
      .extract({ left: width - 5, top: 5, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(topRightRed).toBeGreaterThan(200);
  }
});

it('refuses what is not a whole photo, or is too large, and stores nothing', async () => {
  const stored = () => world.services.db.photo.count({ where: { ownerId: buyer.id } });
  const before = await stored();
  const whole = await plain(800, 600).png({ compressionLevel: 0 }).toBuffer();
  const huge = Buffer.from(JPEG);
  // The frame header holds the height and the width.
  huge.set([0x23, 0x28, 0x23, 0x28], huge.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  const refusals: [Buffer, number, string, string?][] = [
    [Buffer.alloc(0), 422, 'photo_unreadable'],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 422, 'photo_unreadable'],
    [whole.subarray(0, whole.length / 2), 422, 'photo_unreadable'],
    [NOISY_JPEG.subarray(0, -400), 422, 'photo_unreadable'],
    [JPEG, 422, 'photo_required', 'picture'],
    [await plain(16_385, 1).png().toBuffer(), 413, 'photo_too_large'],
    [huge, 413, 'photo_too_large'],
    [Buffer.alloc(20 * 1024 * 1024 + 1), 413, 'photo_too_large'],
    [Buffer.alloc(21 * 1024 * 1024), 413, 'photo_too_large'],
  ];
  for (const [bytes, status, code, field] of refusals) {
    const reply = await uploadPhoto(world.url, buyer.token, bytes, field);
    expect([reply.status, await reply.json()]).toMatchObject([status, { error: { code } }]);
  }
  expect(await stored()).toBe(before);
  expect((await fetch(`${world.url}/photos/..%2Fsecret.jpg`)).status).toBe(404);
});

it('accepts what phones and browsers show whole', async () => {
  const shown = {
    avif: await plain().avif({ effort: 0 }).toBuffer(),
    'moving gif': await sharp([JPEG, await plain(60, 40, 'red').png().toBuffer()], {
      join: { animated: true },
    })
      .gif()
      .toBuffer(),
    'interlaced 16-bit png': await plain().toColourspace('rgb16').png({ progressive: true }).toBuffer(),
    'cmyk jpeg': await plain().withIccProfile('cmyk').toColourspace('cmyk').jpeg().toBuffer(),
    'jpeg with a video after it': Buffer.concat([JPEG, Buffer.alloc(5000, 'ftypmp42')]),
    'jpeg without its closing mark': JPEG.subarray(0, -2),
    'png without its closing chunk': (await plain().png().toBuffer()).subarray(0, -12),
  };
  for (const [kind, bytes] of Object.entries(shown)) {
    const photo = await upload(bytes);
    expect(photo, kind).toHaveProperty('url');
    const { data, info } = await sharp(await download(photo.url))
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(info, kind).toMatchObject({ width: 60, height: 40 });
    expect(Math.abs(data[1] - 128), kind).toBeLessThan(20);
  }
});

it("reads the ISBN from a tilted, soft photo of a book's back, when asked", async () => {
  const isbnIn = async (bytes, query = '?find=isbn') => {
    const form = new FormData();
    form.set('photo', new Blob([bytes]));
    return (await seller.post(`/photos${query}`, form)).body.isbn;
  };
  const book = await backCoverPhoto('9781285741550');
  expect([
    await isbnIn(book),
    await isbnIn(book, ''),
    await isbnIn(await backCoverPhoto('4006381333931')),
  ]).toEqual(['9781285741550', undefined, undefined]);
});

it("refuses a 64-megapixel interlaced PNG by its header alone, naming its kind's limit", async () => {
  const png = await plain().toColourspace('rgb16').png({ progressive: true }).toBuffer();
  png.writeUInt32BE(8000, 16);
  png.writeUInt32BE(8000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  expect((await upload(png)).error).toEqual({
    code: 'photo_too_large',
    message: 'A 16-bit PNG can have at most 12 megapixels.',
  });
});

it("lets another student's photo pass one account's waiting uploads", async () => {
  const slow = await plain(2000, 1500).png({ progressive: true, compressionLevel: 1 }).toBuffer();
  let finished = 0;
  const crowd = Array.from({ length: 5 }, () => upload(slow).then(() => finished++));
  await Promise.race(crowd);
  await world.photo(buyer);
  expect(finished).toBeLessThan(4);
  await Promise.all(crowd);
});

it('deletes the temporary file of a killed upload, and not that of one under way', async () => {
  const [abandoned, current] = [1, 2].map(() => join(tmpdir(), `campus-market-upload-${randomUUID()}`));
  await Promise.all([writeFile(abandoned, JPEG), writeFile(current, JPEG)]);
  await utimes(abandoned, 0, 0);
  await world.runDueWork();
  expect([abandoned, current].map(existsSync)).toEqual([false, true]);
  await rm(current);
});
