import type { Server } from 'node:http';
import type { Router } from 'express';
import type { Route } from './http/route';
import type { JobHandler, Sweep } from './jobs';
import type { Services } from './services';

/** What one feature folder adds to the service. */
export interface Feature {
  routes?: Route[];
  jobs?: JobHandler[];
  sweeps?: Sweep[];
  /** Pages outside the JSON API. */
  router?(services: Services): Router;
  /** Starts listening for sockets, and returns how to stop. */
  attach?(services: Services, server: Server): () => Promise<void>;
}
