import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the address, whose query can hold a search or an email. */
export function requestLog(log: Logger): RequestHandler {
  const logsRequests = log.isLevelEnabled('info');
  return (request, response, next) => {
    const requestId = randomUUID();
    response.setHeader('X-Request-Id', requestId);
    if (logsRequests) {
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
