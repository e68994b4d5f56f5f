import { promisify } from 'node:util';
import express, { type Express, type Request, type RequestHandler } from 'express';
import { localLimit } from '../limits';
import type { Services } from '../services';
import { ApiError, notFound } from './errors';
import { parseInput } from './input';
import type { Route, Student } from './route';

export type Authenticate = (services: Services, token: string) => Promise<Student | null>;

// Any content type is read, so that a caller who forgets the header is not told that a field is missing.
const bodyOptions = { limit: '64kb', type: () => true };
const readJson = express.json(bodyOptions);
const readBytes = express.raw(bodyOptions);

function bodyReaders({ before, rawBody, body }: Route): RequestHandler[] {
  if (before) return before;
  if (rawBody) return [readBytes];
  return body ? [readJson] : [];
}

function parseParams({ params }: Route, request: Request): unknown {
  const result = params?.safeParse(request.params);
  if (result && !result.success) throw notFound('record');
  return result?.data;
}

export function mountRoutes(
  app: Express,
  services: Services,
  routes: Route[],
  authenticate: Authenticate,
): void {
  const limitWrites = localLimit({
    name: 'writes',
    points: 600,
    seconds: 60,
    message: 'An account can make 600 changes a minute. Wait a moment and try again.',
  });

  async function admit(request: Request): Promise<Student> {
    const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const student = token ? await authenticate(services, token) : null;
    if (!student) throw new ApiError(401, 'unauthorized', 'Sign in to continue.');
    if (request.method !== 'GET') await limitWrites(student.id);
    return student;
  }

  // Fixed paths go first, so that /orders/badge is not read as an order's id.
  const ordered = routes.toSorted((a, b) => Number(a.path.includes(':')) - Number(b.path.includes(':')));
  for (const route of ordered) {
    const readers = bodyReaders(route).map((reader) => promisify(reader));
    app[route.method](route.path, async (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      const student = route.access === 'student' ? await admit(request) : undefined;
      for (const read of readers) await read(request, response);

      response.status(route.status ?? 200);
      const reply = await route.handle({
        services,
        student: student as Student,
        request,
        response,
        params: parseParams(route, request),
        query: route.query && parseInput(route.query, request.query),
        body:
          route.body && !route.rawBody ? parseInput(route.body, (request.body ?? {}) as object) : undefined,
      });
      if (response.headersSent) return;
      if (reply === undefined) response.status(204).end();
      else response.type('application/json; charset=utf-8').end(JSON.stringify(reply));
    });
  }
}
