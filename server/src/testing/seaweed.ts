import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'minio';
import { vi } from 'vitest';
import { freePort } from '../../../scripts/free-port';

const LOOPBACK = '127.0.0.1';
const BUCKET = 'photos';
const KEYS = { accessKey: 'test-access', secretKey: 'test-secret' };
const LISTENERS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [
  `${part}.port`,
  `${part}.port.grpc`,
]);

/** A real SeaweedFS (`weed`, from PATH) on loopback, with one bucket that needs its keys. */
export async function startSeaweed() {
  const folder = await mkdtemp(join(tmpdir(), 'campus-market-s3-'));
  const identities = [{ name: 'test', credentials: [KEYS], actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));
  const ports = await Promise.all(LISTENERS.map(freePort));
  const flags = {
    ...Object.fromEntries(LISTENERS.map((name, at) => [name, ports[at]])),
    dir: folder,
    ip: LOOPBACK,
    'ip.bind': LOOPBACK,
    'master.peers': 'none',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 32,
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.iam': false,
    's3.ip.bind': LOOPBACK,
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const options = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const weed = spawn('weed', ['server', ...options], {
    cwd: folder,
    stdio: 'ignore',
    env: { ...process.env, TMPDIR: folder },
  });
  await once(weed, 'spawn').catch(() => {
    throw new Error('This test needs SeaweedFS: put its `weed` on PATH (conda-forge has it as seaweedfs).');
  });
  const exited = once(weed, 'exit');

  async function stop() {
    weed.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true, force: true });
  }

  const client = new Client({ endPoint: LOOPBACK, port: flags['s3.port'], useSSL: false, ...KEYS });
  try {
    await vi.waitFor(
      async () => {
        if (!(await client.bucketExists(BUCKET))) await client.makeBucket(BUCKET);
        await client.putObject(BUCKET, 'ready', 'yes');
      },
      { timeout: 90_000, interval: 250 },
    );
    await client.removeObject(BUCKET, 'ready');
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    settings: {
      S3_ENDPOINT: `http://${LOOPBACK}:${flags['s3.port']}`,
      S3_BUCKET: BUCKET,
      S3_ACCESS_KEY: KEYS.accessKey,
      S3_SECRET_KEY: KEYS.secretKey,
      // In its first 20 seconds, SeaweedFS can pause all writes once, for about 13.
      OUTSIDE_TIMEOUT_SECONDS: '30',
    },
    keys: async () => (await client.listObjectsV2(BUCKET, '', true).toArray()).map(({ name }) => name),
    stop,
  };
}
