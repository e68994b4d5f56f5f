import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(import.meta.dirname, '../..');
export const MOBILE = join(ROOT, 'mobile');
export const RELEASE = { EXPO_PUBLIC_API_URL: 'https://market.example.edu' };

export function expo(cwd: string, settings: Record<string, string>, command: string[]): Promise<unknown> {
  const cli = createRequire(join(MOBILE, 'package.json')).resolve('expo/bin/cli');
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  return promisify(execFile)(process.execPath, [cli, ...command], { cwd, env });
}
