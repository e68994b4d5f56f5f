import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

export interface Pixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  require(workerData.decoder)({ buffer: require('node:fs').readFileSync(workerData.path) })
    .then((pixels) => parentPort.postMessage(pixels, [pixels.data.buffer]));
`;
const TIME_LIMIT_MS = 60_000;

/**
 * sharp's builds cannot decode HEIC. The WebAssembly decoder blocks its thread and never gives memory
 * back, so each photo gets a thread of its own. The pixels come out upright, as RGBA.
 */
export async function decodeHeic(path: string): Promise<Pixels> {
  const decoder = createRequire(import.meta.url).resolve('heic-decode');
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { decoder, path },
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
