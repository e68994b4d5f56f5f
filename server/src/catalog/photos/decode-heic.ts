import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

// The pixels are shrunk where they lie in the decoder's memory: a copy of them would be 100 MB more.
const WORKER_SOURCE = `
  const { parentPort, workerData: { libraries, file, side } } = require('node:worker_threads');
  const [heif, sharp] = libraries.map(require);
  (async () => {
    const image = new heif.HeifDecoder().decode(file).find((each) => each.is_primary());
    const channels = image.has_alpha_channel() ? 4 : 3;
    const chroma = heif.heif_chroma[channels === 4 ? 'heif_chroma_interleaved_RGBA' : 'heif_chroma_interleaved_RGB'];
    const decoded = await heif.heif_js_decode_image2(image.handle, heif.heif_colorspace.heif_colorspace_RGB, chroma);
    const [{ data, width, height, stride }] = decoded.channels;
    const row = width * channels;
    for (let y = 1; y < height; y++) data.copyWithin(y * row, y * stride, y * stride + row);
    parentPort.postMessage(
      await sharp(Buffer.from(data.buffer, data.byteOffset, row * height), { raw: { width, height, channels } })
        .resize(side, side, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
        .toBuffer(),
    );
  })();
`;
const TIME_LIMIT_MS = 60_000;
const PROFILE_SEGMENT = Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1');

/** A HEIC is a row of boxes that each state their size. The decoder would paint a missing end black. */
function isWhole(file: Buffer): boolean {
  for (let at = 0; at + 16 <= file.length;) {
    const stated = file.readUInt32BE(at);
    // 0 means "to the end of the file", and 1 that a longer number follows.
    if (stated === 0) break;
    const holdsPixels = file.toString('latin1', at + 4, at + 8) === 'mdat';
    at += Math.max(8, stated === 1 ? Number(file.readBigUInt64BE(at + 8)) : stated);
    if (holdsPixels && at > file.length) return false;
  }
  return true;
}

/** sharp converts colours from a profile that a file carries, but cannot be given one for bare pixels. */
function withProfile(jpeg: Uint8Array, profile: Buffer): Buffer {
  const segment = Buffer.concat([PROFILE_SEGMENT, profile]).subarray(0, 0xffff);
  segment.writeUInt16BE(segment.length - 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}

/**
 * sharp's builds cannot decode HEIC, so this gives it an upright JPEG at most `side` long. The WebAssembly
 * decoder blocks its thread and never gives memory back, so each photo gets a thread of its own.
 */
export async function heicAsJpeg(path: string, side: number, profile?: Buffer): Promise<Uint8Array> {
  const file = await readFile(path);
  if (!isWhole(file)) throw new Error('The HEIC file is cut short');
  const require = createRequire(import.meta.url);
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: {
      libraries: [require.resolve('libheif-js/wasm-bundle'), require.resolve('sharp')],
      file,
      side,
    },
    // The decoder prints its complaints about a broken file; they must not reach the structured log.
    stdout: true,
    stderr: true,
  });
  try {
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    const [jpeg] = (await once(worker, 'message', { signal })) as [Uint8Array];
    return profile ? withProfile(jpeg, profile) : jpeg;
  } finally {
    await worker.terminate();
  }
}
