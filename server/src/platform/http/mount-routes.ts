import type { Express, Request } from 'express';
import { localLimit } from '../limits';
import type { Services } from '../services';
import { endpoints } from './endpoints';
import { ApiError, notFound } from './errors';
import { parseInput } from './input';
import { readBody } from './read-body';
import type { Route, Student } from './route';
import { jsonOf } from './written-json';

export type Authenticate = (services: Services, token: string) => Promise<Student | null>;

function parseParams({ params }: Route, request: Request): unknown {
  const result = params?.safeParse(request.params);
  if (result && !result.success) throw notFound('record');
  return result?.data;
}

function assertEachServedOnce(routes: Route[]): void {
  for (const { key } of endpoints) {
    const { length } = routes.filter((route) => route.key === key);
    if (length !== 1) throw new Error(`${key} has ${length} handlers, and needs one.`);
  }
}

export function mountRoutes(
  app: Express,
  services: Services,
  routes: Route[],
  authenticate: Authenticate,
): void {
  assertEachServedOnce(routes);
  const writes = localLimit({
    name: 'writes',
    points: 600,
    seconds: 60,
    message: 'An account can make 600 changes a minute. Wait a moment and try again.',
  });

  async function admit(request: Request): Promise<Student> {
    const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const student = token ? await authenticate(services, token) : null;
    if (!student) throw new ApiError(401, 'unauthorized', 'Sign in to continue.');
    if (request.method !== 'GET') await writes.enforce(student.id);
    return student;
  }

  for (const route of routes) {
    const statuses = Object.keys(route.replies).map(Number);
    app[route.method](route.path, async (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      const student = route.public ? undefined : await admit(request);
      if (route.body || route.rawBody) await readBody(request, response, route.rawBody ? 'bytes' : 'json');

      const reply = await route.handle({
        services,
        student,
        request,
        response,
        params: parseParams(route, request),
        query: route.query && parseInput(route.query, request.query),
        body: route.body && parseInput(route.body, (request.body ?? {}) as object),
      });
      if (response.headersSent) return;
      const { status, body } =
        statuses.length > 1
          ? (reply as { status: number; body: unknown })
          : { status: statuses[0]!, body: reply };
      response.status(status);
      if (route.replies[status] === null) response.end();
      else response.setHeader('Content-Type', 'application/json; charset=utf-8').end(jsonOf(body));
    });
  }
}
