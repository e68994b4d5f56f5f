import type { EndpointKey, IsPublic, ParamsOf, Received, Reply } from '@campus-market/core/api/types';
import type { Request, Response } from 'express';
import type { Services } from '../services';
import { endpointAt, type KeyedEndpoint } from './endpoints';
import type { WrittenJson } from './written-json';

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

export interface Call<Key extends EndpointKey> {
  services: Services;
  student: IsPublic<Key> extends true ? undefined : Student;
  params: ParamsOf<Key>;
  query: Received<Key, 'query'>;
  body: Received<Key, 'body'>;
  request: Request;
  response: Response;
}

export interface Route extends KeyedEndpoint {
  handle(call: Record<keyof Call<EndpointKey>, unknown>): unknown;
}

/** Serves an endpoint of the table. A handler sends a file or a redirect by itself, and returns any other reply. */
export function route<Key extends EndpointKey>(
  key: Key,
  handle: NoInfer<
    (call: Call<Key>) => Reply<Key, void> | Promise<Reply<Key, void> | WrittenJson<Reply<Key>>>
  >,
): Route {
  return { ...endpointAt(key), handle };
}
