import type { ListingCard } from '@campus-market/core/listings';
import type { FeedPage } from '@campus-market/core/search';

interface Caller {
  get(path: string): Promise<{ status: number; body: unknown }>;
}

export async function feedPage(caller: Caller, query: Record<string, string> = {}): Promise<FeedPage> {
  const { status, body } = await caller.get(`/listings?${new URLSearchParams(query)}`);
  if (status !== 200) throw new Error(`${JSON.stringify(query)} answered ${status}: ${JSON.stringify(body)}`);
  return body as FeedPage;
}

/** Follows the cursors from `query` to the end. */
export async function everyCard(caller: Caller, query: Record<string, string> = {}): Promise<ListingCard[]> {
  const { items, nextCursor } = await feedPage(caller, query);
  return nextCursor ? [...items, ...(await everyCard(caller, { ...query, cursor: nextCursor }))] : items;
}

export async function uploadPhoto(
  url: string,
  token: string,
  bytes: Uint8Array,
  field = 'photo',
): Promise<Response> {
  const body = new FormData();
  body.set(field, new Blob([new Uint8Array(bytes)]), 'upload');
  return fetch(`${url}/photos`, { method: 'POST', headers: { authorization: `Bearer ${token}` }, body });
}
