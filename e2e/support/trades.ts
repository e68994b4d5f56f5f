import sharp from 'sharp';
import type { Student } from './students';

interface Listed {
  id: string;
  title: string;
}

export function samplePhoto(background = '#8a6d4b'): Promise<Buffer> {
  return sharp({ create: { width: 320, height: 320, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export async function uploadPhoto(student: Student, background?: string): Promise<string> {
  const form = new FormData();
  form.set(
    'photo',
    new Blob([new Uint8Array(await samplePhoto(background))], { type: 'image/jpeg' }),
    'a.jpg',
  );
  return (await student.call<{ id: string }>('POST', '/photos', form)).id;
}

/** Lists a $50 desk, or whatever `fields` say. */
export async function newListing(seller: Student, fields: Record<string, unknown> = {}): Promise<Listed> {
  return seller.call('POST', '/listings', {
    category: 'furniture',
    mode: 'sale',
    title: 'Oak writing desk',
    description: 'Solid and steady, with one drawer.',
    condition: 'good',
    priceCents: 5000,
    photos: fields.photos ?? [await uploadPhoto(seller)],
    ...fields,
  });
}

/** Pays for a listing or several on the sandbox's card page, and gives the first order. */
export async function buy(
  buyer: Student,
  listing: Listed | Listed[],
  { useCredit = false } = {},
): Promise<{ id: string }> {
  const checkout = await buyer.call<{ id: string; approveUrl: string | null }>('POST', '/checkouts', {
    listingIds: [listing].flat().map(({ id }) => id),
    useCredit,
  });
  if (checkout.approveUrl) {
    const body = new URLSearchParams({ outcome: 'approve' });
    await fetch(checkout.approveUrl, { method: 'POST', body, redirect: 'manual' });
  }
  return buyer.call('POST', '/orders', { checkoutId: checkout.id });
}

/** Both sides confirm. The order completes a moment later, when its payout settles. */
export async function handOff(order: { id: string }, buyer: Student, seller: Student): Promise<void> {
  await seller.call('POST', `/orders/${order.id}/confirm`, {});
  await buyer.call('POST', `/orders/${order.id}/confirm`, {});
}
