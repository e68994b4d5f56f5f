// Draws the icon and the splash mark from mark.svg: npm run icons -w mobile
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
