import { apiClient } from '../../testing/client';

/**
 * One good request for every route, as the buyer unless `as` says otherwise.
 * A new route fails the guard tests until it has a line in a file of that folder.
 */
export const EXAMPLES = Object.assign(
  {},
  ...Object.values(import.meta.glob('./examples/*.ts', { eager: true, import: 'examples' })),
);

export const nameOf = (route) => route.key;

export async function exampleOf(route, scene) {
  return { as: 'buyer', ...(await EXAMPLES[nameOf(route)](scene)) };
}

/** `id` and a `query` given as text go out as they are, so that they can be malformed. */
export function send(url, token, route, { id, query, body }) {
  const search = typeof query === 'string' ? query : String(new URLSearchParams(query));
  return apiClient(url, token)[route.method](`${route.path.replace(/:\w+/, () => id)}?${search}`, body);
}
