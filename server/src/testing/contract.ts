import { deepStrictEqual } from 'node:assert';
import * as z from 'zod';
import { endpoints, repliesOf } from '../platform/http/endpoints';

// A fixed path goes before a pattern that would match it too.
const contracts = endpoints
  .toSorted((one, other) => Number(Boolean(one.params)) - Number(Boolean(other.params)))
  .map((endpoint) => ({
    key: endpoint.key,
    pattern: new RegExp(`^${endpoint.key.replace(/:\w+/g, '[^/?]+')}(\\?|$)`),
    replies: repliesOf(endpoint),
  }));

export const contractOf = (method: string, path: string) =>
  contracts.find(({ pattern }) => pattern.test(`${method} ${path}`));

/** Throws unless the endpoint table describes this reply: its status, its error code and every field. */
export function assertInContract(
  method: string,
  path: string,
  { status, body }: { status: number; body: unknown },
) {
  const contract = contractOf(method, path);
  if (!contract) return;
  const described = contract.replies[status];
  const breach = `${contract.key} answered ${status} ${JSON.stringify(body)?.slice(0, 2000)}, which core/src/api does not describe`;
  if (described === undefined) throw new Error(breach);
  if (described === null || typeof described === 'string') return;

  const { data, error } = described.safeParse(body);
  if (error) throw new Error(`${breach}:\n${z.prettifyError(error)}`);
  // Parsing drops a field that the schema lacks.
  deepStrictEqual(body, data);
}
