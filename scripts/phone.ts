import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';
import { succeeds } from './run';

const address =
  process.argv[2] ??
  Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
if (!address) {
  console.error(
    'This machine is on no network. Join one, or name its address: npm run phone -- 192.168.1.20',
  );
  process.exit(1);
}

const demo = spawn(process.execPath, ['bin/campus-market.js', 'demo', '--phone', address], {
  stdio: ['ignore', 'pipe', 'inherit'],
});
const stopped = once(demo, 'exit');
// Ctrl-C reaches both children by itself.
process.on('SIGINT', () => {});

let apiUrl: string | undefined;
demo.stdout.pipe(process.stdout);
for await (const line of createInterface(demo.stdout)) {
  apiUrl = /^\s*App\s+(\S+)\/app$/.exec(line)?.[1];
  if (apiUrl) break;
}
demo.stdout.resume();

if (apiUrl) {
  await succeeds('expo start --dev-client', {
    cwd: 'mobile',
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
  demo.kill();
}
[process.exitCode] = (await stopped) as [number];
