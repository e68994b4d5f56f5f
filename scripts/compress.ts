import { createHash } from 'node:crypto';
import { copyFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const KEPT = join(import.meta.dirname, '../.cache/compressed');
const COMPRESSIBLE = /\.(js|css|html|ttf|wasm)$/;
// While developing, 5 is far quicker and a little larger.
const QUALITY = process.env.BROTLI_QUALITY ?? '11';
const ENCODERS = {
  br: (bytes: Buffer): Promise<Buffer> =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: Number(QUALITY) } }),
  gz: (bytes: Buffer): Promise<Buffer> => promisify(gzip)(bytes, { level: 9 }),
};

/** Puts a .br and a .gz beside each file. Brotli is slow, so the last build's are kept, by content. */
export async function writeCompressedCopies(folder: string): Promise<void> {
  await mkdir(KEPT, { recursive: true });
  const earlier = await readdir(KEPT);
  const copies = new Map<string, Promise<void>>();

  async function keep(name: string, encoded: Promise<Buffer>): Promise<void> {
    await writeFile(join(KEPT, `${name}.new`), await encoded);
    await rename(join(KEPT, `${name}.new`), join(KEPT, name));
  }

  async function compress(file: string): Promise<void> {
    const bytes = await readFile(file);
    for (const [extension, encode] of Object.entries(ENCODERS)) {
      const name = `${createHash('sha256').update(QUALITY).update(bytes).digest('hex')}.${extension}`;
      if (!copies.has(name))
        copies.set(name, earlier.includes(name) ? Promise.resolve() : keep(name, encode(bytes)));
      await copies.get(name);
      await copyFile(join(KEPT, name), `${file}.${extension}`);
    }
  }

  const names = (await readdir(folder, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
  await Promise.all(names.map((name) => compress(join(folder, name))));
  await Promise.all(earlier.filter((name) => !copies.has(name)).map((name) => rm(join(KEPT, name))));
}
