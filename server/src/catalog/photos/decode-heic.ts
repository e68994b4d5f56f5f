import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

export interface Pixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  require(workerData.decoder)({ buffer: workerData.file })
    .then((pixels) => parentPort.postMessage(pixels, [pixels.data.buffer]));
`;
const TIME_LIMIT_MS = 60_000;

/** A HEIC is a row of boxes that each state their size. The decoder would paint a missing end black. */
function isWhole(file: Buffer): boolean {
  let at = 0;
  while (at + 8 <= file.length) {
    const stated = file.readUInt32BE(at);
    // 0 means "to the end of the file", and 1 that a longer number follows.
    if (stated === 0) return true;
    at += Math.max(8, stated === 1 ? Number(file.readBigUInt64BE(at + 8)) : stated);
  }
  return at <= file.length;
}

/**
 * sharp's builds cannot decode HEIC. The WebAssembly decoder blocks its thread and never gives memory
 * back, so each photo gets a thread of its own. The pixels come out upright, as RGBA.
 */
export async function decodeHeic(path: string): Promise<Pixels> {
  const file = await readFile(path);
  if (!isWhole(file)) throw new Error('The HEIC file is cut short');
  const decoder = createRequire(import.meta.url).resolve('heic-decode');
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { decoder, file },
    // The decoder prints its complaints about a broken file; they must not reach the structured log.
    stdout: true,
    stderr: true,
  });
  try {
    const [pixels] = await once(worker, 'message', { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
    return pixels as Pixels;
  } finally {
    await worker.terminate();
  }
}
