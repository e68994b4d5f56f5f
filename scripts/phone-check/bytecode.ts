import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expo, MOBILE, RELEASE } from './expo';

const HERMES_MAGIC = 'c61fbc03c103191f';

export async function checkBytecode(scratch: string): Promise<string> {
  const folder = join(scratch, 'bundles');
  const command = ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder];
  await assert.rejects(expo(MOBILE, { EXPO_PUBLIC_API_URL: '' }, command), /A release needs its server/);
  await expo(MOBILE, RELEASE, command);

  const { fileMetadata } = JSON.parse(await readFile(join(folder, 'metadata.json'), 'utf8'));
  const sizes = ['ios', 'android'].map(async (platform) => {
    const bundle = await readFile(join(folder, fileMetadata[platform].bundle));
    assert.equal(
      bundle.toString('hex', 0, 8),
      HERMES_MAGIC,
      `The ${platform} bundle is not Hermes bytecode.`,
    );
    assert.ok(
      bundle.includes(RELEASE.EXPO_PUBLIC_API_URL),
      `The ${platform} bundle lacks its server's address.`,
    );
    return `${platform} ${(bundle.length / 1e6).toFixed(1)} MB`;
  });
  return (await Promise.all(sizes)).join(', ');
}
