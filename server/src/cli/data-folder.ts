import { mkdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { lock } from 'proper-lockfile';
import { StartupError } from '../platform/startup-error';

// A killed process leaves its lock behind. It counts as abandoned once it has gone this long without a touch.
const STALE_MS = 10_000;

/** Takes the data folder for this process alone, and returns how to let go. */
export async function lockDataFolder(folder: string): Promise<() => Promise<void>> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const lockfilePath = join(folder, 'lock');
  const touchedAt = (): Promise<number | undefined> =>
    stat(lockfilePath).then(
      ({ mtimeMs }) => mtimeMs,
      () => undefined,
    );
  const firstTouch = await touchedAt();
  for (;;) {
    try {
      return await lock(folder, { lockfilePath, stale: STALE_MS, update: 1000 });
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
      if ((await touchedAt()) !== firstTouch) {
        throw new StartupError(
          `The data folder ${folder} is in use. Stop the other campus-market, or set DATA_DIR.`,
        );
      }
      await pause(250);
    }
  }
}
