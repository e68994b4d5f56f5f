import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { heicAsJpeg } from './decode-heic';
import { renderPhoto } from './render-photo';

const FOLDER = join(process.env.REFERENCE_DIR, 'data/photos');

async function rendered(name) {
  const rendering = await renderPhoto({ path: join(FOLDER, name) });
  if ('refusal' in rendering) throw new Error(`${name}: ${rendering.refusal}`);
  return rendering.full;
}

async function colourfulness(image) {
  const pixels = await sharp(image).resize(100, 100).raw().toBuffer();
  let sum = 0;
  for (let at = 0; at < pixels.length; at += 3) {
    const pixel = pixels.subarray(at, at + 3);
    sum += Math.max(...pixel) - Math.min(...pixel);
  }
  return sum;
}

it.each(readdirSync(FOLDER).filter((name) => !/^orientation-[^6]|heic$/.test(name)))(
  'accepts %s, and keeps none of its metadata',
  async (name) => {
    expect(await sharp(await rendered(name)).metadata()).not.toHaveProperty('exif');
  },
);

it("converts an iPhone's Display P3 colours to sRGB", async () => {
  const unconverted = await heicAsJpeg(join(FOLDER, 'iphone-gps.heic'), 400);
  const gain = (await colourfulness(await rendered('iphone-gps.heic'))) / (await colourfulness(unconverted));
  expect(gain).toBeGreaterThan(1.1);
  expect(gain).toBeLessThan(1.3);
});
