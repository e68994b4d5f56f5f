import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { createBatchedLog } from '../log';

/** Logs the route's pattern and never the address, whose query can hold a search or an email. */
export function requestLog(mainLog: Logger): RequestHandler {
  const log = mainLog.isLevelEnabled('info') && createBatchedLog(mainLog.level);
  return (request, response, next) => {
    const requestId = randomUUID();
    response.setHeader('X-Request-Id', requestId);
    if (log) {
      const started = performance.now();
      response.once('finish', () => {
        const route = (request.route as { path?: string } | undefined)?.path;
        const ms = Math.round(performance.now() - started);
        log.info({ requestId, method: request.method, route, status: response.statusCode, ms }, 'request');
      });
    }
    next();
  };
}
