import type { Request, Response } from 'express';
import type * as z from 'zod';
import type { Services } from '../services';

/** The caller, as their token and account stand at this moment. */
export interface Student {
  id: string;
  username: string;
  campusId: string;
  signInId: string;
  suspended: boolean;
  campusActive: boolean;
  /** Those whom this student has blocked, and those who have blocked them. */
  blockedIds: string[];
}

interface Call<Params, Query, Body> {
  services: Services;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

interface RouteShape<Params, Query, Body> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  reply?: z.ZodType;
  status?: number;
  /** Leaves the bytes as sent in `request.body`. */
  rawBody?: boolean;
}

/** A handler returns the reply, nothing for a 204, or sends by itself. */
type Handler<Input> = (call: Input) => unknown;

export type Route = RouteShape<unknown, unknown, unknown> &
  (
    | { access: 'public'; handle: Handler<Call<unknown, unknown, unknown>> }
    | { access: 'student'; handle: Handler<Call<unknown, unknown, unknown> & { student: Student }> }
  );

export function route<Params, Query, Body>(
  definition: RouteShape<Params, Query, Body> & {
    handle: Handler<Call<Params, Query, Body> & { student: Student }>;
  },
): Route {
  return { ...definition, access: 'student' } as Route;
}

export function publicRoute<Params, Query, Body>(
  definition: RouteShape<Params, Query, Body> & { handle: Handler<Call<Params, Query, Body>> },
): Route {
  return { ...definition, access: 'public' } as Route;
}
