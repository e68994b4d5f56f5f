import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const wasm = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

/** A book's back with its EAN-13 barcode in a corner, tilted and a little out of focus. */
export async function backCoverPhoto(code: string): Promise<Buffer> {
  const { svg } = await writeBarcode(code, { format: 'EAN13' });
  const label = await sharp(Buffer.from(svg))
    .resize(420, 220, { fit: 'fill' })
    .extend({ top: 20, bottom: 20, left: 20, right: 20, background: 'white' })
    .png()
    .toBuffer();
  const tilted = await sharp(label).rotate(-6, { background: '#0000' }).toBuffer();
  const cover = await sharp({ create: { width: 900, height: 1200, channels: 3, background: '#1c3550' } })
    .composite([{ input: tilted, left: 330, top: 660 }])
    .jpeg()
    .toBuffer();
  return sharp(cover).blur(1).linear(0.8, 20).jpeg({ quality: 70 }).toBuffer();
}
