import type { Job, Lane } from './queue';
import type { Services } from './services';

export interface JobHandler {
  name: string;
  run(services: Services, data: unknown): Promise<unknown>;
}

/** Periodic work that compares stored times with the clock. */
export interface Sweep {
  name: string;
  every: 'minute' | 'hour';
  run(services: Services): Promise<unknown>;
}

export function defineJob<Data>(name: string, lane: Lane): Job<Data> {
  return { name, lane };
}

/** A job can run more than once, so its handler must be repeatable. A throw retries it with backoff. */
export function onJob<Data>(
  job: Job<Data>,
  run: (services: Services, data: Data) => Promise<unknown>,
): JobHandler {
  return { name: job.name, run: (services, data) => run(services, data as Data) };
}
