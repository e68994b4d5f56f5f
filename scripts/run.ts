import { type SpawnOptions, spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a command line with the terminal attached, and says whether it succeeded. */
export async function succeeds(command: string, options: SpawnOptions = {}): Promise<boolean> {
  const [code] = await once(spawn(command, { shell: true, stdio: 'inherit', ...options }), 'exit');
  return code === 0;
}
