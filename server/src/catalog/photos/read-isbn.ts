import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Sharp } from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// The reader would otherwise fetch its WebAssembly from a CDN.
const wasm = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

/** The ISBN of the book whose barcode is in a photo. A photo of several books names none. */
export async function readIsbn(photo: Sharp): Promise<string | undefined> {
  const { data, info } = await photo.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  const codes = await readBarcodes(
    { data: pixels, width: info.width, height: info.height, colorSpace: 'srgb' },
    { formats: ['EAN13'] },
  );
  const [isbn, another] = new Set(codes.flatMap(({ text }) => /^97[89]\d{10}/.exec(text) ?? []));
  return another ? undefined : isbn;
}
