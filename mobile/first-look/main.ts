// Runs while the app's own script downloads, and fills the page's empty cards with the newest listings.
import { CONDITION_LABELS, MODE_LABELS } from '@campus-market/core/listing-labels';
import type { ListingCard } from '@campus-market/core/listings';
import type { FeedPage } from '@campus-market/core/search';
import { PER_SEMESTER, shortPrice } from '../src/parts/listing-wording';
import { apiUrl } from '../src/platform/api-url';
import { FIRST_LOOK_ID, type FirstLook } from '../src/platform/first-look';
import { TOKEN_KEY } from '../src/platform/token-key';

const IDLE_AFTER_MS = 500;

const cover = document.getElementById(FIRST_LOOK_ID);
const look: FirstLook = {};
globalThis.firstLook = look;

function fill(slot: HTMLElement, card: ListingCard): void {
  const words = {
    price: shortPrice(card.priceCents),
    unit: card.mode === 'rent' ? PER_SEMESTER : '',
    name: card.title,
    detail: card.detail ?? '',
    mode: MODE_LABELS[card.mode],
    condition: CONDITION_LABELS[card.condition],
  };
  const parts = Object.entries(words).map(([className, text]) => {
    const part = Object.assign(document.createElement('span'), { className });
    part.dataset.text = text;
    return part;
  });
  const photo = Object.assign(new Image(), { alt: '', fetchPriority: 'high' });
  if (card.photos[0]) photo.src = apiUrl(card.photos[0].thumbUrl);
  slot.classList.add(card.mode);
  slot.append(photo, ...parts);
  slot.onclick = () => {
    look.tapped = card;
    cover?.querySelector('.tapped')?.classList.remove('tapped');
    slot.classList.add('tapped');
  };
}

async function showFeed(token: string): Promise<void> {
  cover?.classList.add('feed');
  const reply = await fetch(apiUrl('/listings'), { headers: { Authorization: `Bearer ${token}` } });
  if (!reply.ok || !cover?.isConnected) return;
  const page = (await reply.json()) as FeedPage;
  look.feed = { page, fetchedAt: Date.now() };
  cover.querySelectorAll<HTMLElement>('.card').forEach((slot, at) => {
    const card = page.items[at];
    if (card) fill(slot, card);
    else slot.remove();
  });
  // A page's first date format is slow to make, and the processor is idle until the app has come.
  setTimeout(() => new Date().toLocaleDateString('en-US', { timeZone: 'UTC' }), IDLE_AFTER_MS);
}

const token = localStorage.getItem(TOKEN_KEY);
// On any failure the app asks again, and says what is wrong.
if (token && /^\/app\/?$/.test(location.pathname + location.search)) showFeed(token).catch(() => {});
