import { once } from 'node:events';
import { type Server, createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { authenticate, RECHECK_SOCKETS } from './access/sign-ins';
import { createApp } from './app';
import { features } from './features';
import { type Clock, systemClock } from './platform/clock';
import { createClosers } from './platform/closers';
import { openServices } from './platform/open-services';
import type { Services } from './platform/services';
import type { Settings } from './platform/settings';
import { serveSockets } from './platform/sockets/serve-sockets';
import { type Workers, createWorkers } from './platform/workers';

export interface Service {
  services: Services;
  workers: Workers;
  /** The address on this machine, whatever PUBLIC_URL says. */
  url: string;
  stop(): Promise<void>;
}

const SHUTDOWN_GRACE_MS = 25_000;
// Longer than a proxy's usual 60 seconds, so that the proxy closes an idle connection first.
const KEEP_ALIVE_MS = 65_000;

async function finishRequests(server: Server): Promise<void> {
  const closed = new Promise((resolve) => server.close(resolve));
  const sweepIdle = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await closed;
  clearInterval(sweepIdle);
  clearTimeout(deadline);
}

function localUrl(server: Server): string {
  const { address, port } = server.address() as AddressInfo;
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return `http://${address.includes(':') ? `[${address}]` : address}:${port}`;
}

/** With `workers: false`, jobs and sweeps run only when `workers` is told to run them. */
export async function startService(
  settings: Settings,
  { clock = systemClock, workers: runsWorkers = true }: { clock?: Clock; workers?: boolean } = {},
): Promise<Service> {
  const closers = createClosers();
  try {
    const services = await openServices({ ...settings }, { clock, workers: runsWorkers }, closers.add);
    for (const { prepare } of features) await prepare?.(services);
    const workers = createWorkers(
      services,
      features.flatMap(({ jobs }) => jobs ?? []),
      features.flatMap(({ sweeps }) => sweeps ?? []),
    );
    closers.add(workers.stop);

    const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(services));
    await once(server.listen({ port: settings.port, host: settings.host, backlog: 4096 }), 'listening');
    closers.add(() => finishRequests(server));
    const url = localUrl(server);
    services.settings.publicUrl ||= url;
    for (const { watch } of features) if (watch) closers.add(watch(services));
    const sockets = features.flatMap(({ socket }) => socket?.(services) ?? []);
    closers.add(serveSockets(services, server, sockets, { authenticate, recheckChannel: RECHECK_SOCKETS }));

    if (runsWorkers) {
      // pg-boss does not await the saving of a job's outcome, so a database restart would end the process.
      const logRejection = (err: unknown): void => services.log.error({ err }, 'unhandled rejection');
      process.on('unhandledRejection', logRejection);
      await workers.start();
    }
    return { services, workers, url, stop: closers.closeAll };
  } catch (error) {
    await closers.closeAll();
    throw error;
  }
}
