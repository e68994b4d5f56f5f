import type { Router } from 'express';
import type { Route } from './http/route';
import type { JobHandler, Sweep } from './jobs';
import type { Services } from './services';
import type { SocketEndpoint } from './sockets/serve-sockets';

/** What one feature folder adds to the service. */
export interface Feature {
  routes?: Route[];
  jobs?: JobHandler[];
  sweeps?: Sweep[];
  /** Finishes what a migration left to do, before the first request. */
  prepare?(services: Services): Promise<void>;
  /** Pages outside the JSON API. */
  router?(services: Services): Router;
  /** Subscribes to the bus, and returns how to stop. */
  watch?(services: Services): () => unknown;
  socket?(services: Services): SocketEndpoint;
}
