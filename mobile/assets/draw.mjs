// Draws the icons, the splash mark and a shared link's picture from mark.svg: npm run icons -w mobile
import { Buffer } from 'node:buffer';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));

await sharp(beside('mark.svg')).png().toFile(beside('mark.png'));
await sharp(beside('mark.svg'), { density: 144 })
  .extract({ left: 256, top: 236, width: 1536, height: 1536 })
  .resize(1024)
  .flatten({ background: '#000000' })
  .png()
  .toFile(beside('icon.png'));

const small = (picture, name) => picture.png({ palette: true }).toFile(beside(name));
const onBlack = (picture) => picture.flatten({ background: '#000000' });

for (const size of [180, 192, 512])
  await small(sharp(beside('icon.png')).resize(size), `../public/icon-${size}.png`);
await small(onBlack(sharp(beside('mark.png')).resize(512)), '../public/icon-maskable.png');

// Android draws only the outline of a notification's icon.
const outline = await sharp(beside('mark.png'))
  .extract({ left: 212, top: 196, width: 600, height: 600 })
  .resize(96)
  .extractChannel('alpha')
  .toBuffer();
const white = { width: 96, height: 96, channels: 3, background: '#ffffff' };
await small(sharp({ create: white }).joinChannel(outline), 'notification.png');

const wordmark = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630" font-family="Helvetica, Arial, sans-serif">
  <rect width="1200" height="630"/>
  <text x="540" y="262" font-size="68" letter-spacing="26" fill="#fff">CAMPUS</text>
  <text x="536" y="372" font-size="112" font-weight="bold" fill="#fff">MARKET</text>
  <text x="542" y="432" font-size="29" font-weight="bold" letter-spacing="4" fill="#32BCAD">BUY · SELL · RENT BOOKS</text>
</svg>`;
const mark = await sharp(beside('mark.png')).resize(600).toBuffer();
await small(
  sharp(Buffer.from(wordmark)).composite([{ input: mark, left: 30, top: 24 }]),
  '../public/preview.png',
);
