import type { Photo } from '@campus-market/core/listings';
import pLimit, { type LimitFunction } from 'p-limit';
import { Tinypool } from 'tinypool';
import { assets } from '../../platform/assets';
import { ApiError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { photoFiles, photoOf } from './photo-urls';
import type { ReceivedPhoto, Rendering } from './render-photo';

// Decoding has a process of its own, without our settings: its memory goes back when it is idle,
// and a file that crashes a decoder interrupts no payment. Uploads wait their turn on disk.
const darkroom = new Tinypool({
  filename: assets.photoRenderer,
  name: 'renderPhoto',
  runtime: 'child_process',
  serialization: 'advanced',
  minThreads: 0,
  maxThreads: 1,
  concurrentTasksPerWorker: 2,
  idleTimeout: 60_000,
  execArgv: [],
  // Against fragmentation on Linux: few arenas, as sharp advises, and large blocks given back at once.
  env: { MALLOC_ARENA_MAX: '2', MALLOC_MMAP_THRESHOLD_: '262144' },
});

// An idle decoder's end, by Ctrl-C for one, loses nothing: the next upload starts another.
darkroom.on('error', () => darkroom.cancelPendingTasks());

async function render({ log }: Services, received: ReceivedPhoto): Promise<Rendering> {
  try {
    return (await darkroom.run(received)) as Rendering;
  } catch (error) {
    log.warn({ err: error }, 'photo decoder stopped');
    // The pool starts no new process for uploads that are already waiting.
    darkroom.cancelPendingTasks();
    throw new ApiError(
      503,
      'photo_interrupted',
      'We were interrupted while preparing this photo. Try again.',
    );
  }
}

const lines = new Map<string, { inTurn: LimitFunction; waiting: number }>();

/** An account has one photo with the decoder at a time, so its others wait behind everyone else's. */
async function renderInTurn(
  services: Services,
  ownerId: string,
  received: ReceivedPhoto,
): Promise<Rendering> {
  const line = lines.get(ownerId) ?? { inTurn: pLimit(1), waiting: 0 };
  lines.set(ownerId, line);
  line.waiting++;
  try {
    return await line.inTurn(render, services, received);
  } finally {
    if (--line.waiting === 0) lines.delete(ownerId);
  }
}

export async function storePhoto(
  services: Services,
  ownerId: string,
  received: ReceivedPhoto,
): Promise<Photo & { isbn?: string }> {
  const rendering = await renderInTurn(services, ownerId, received);
  if ('refusal' in rendering) throw new ApiError(...rendering.refusal);
  const { full, thumb, thumbhash, isbn } = rendering;
  const now = services.clock.now();
  // The row comes first: if writing a file fails, the clean-up still finds what was left.
  const { id } = await services.db.photo.create({
    data: { ownerId, thumbhash, unusedSince: now, createdAt: now },
  });
  const files = photoFiles(id);
  await Promise.all([services.photoStore.put(files.full, full), services.photoStore.put(files.thumb, thumb)]);
  return { ...photoOf(id), isbn };
}
