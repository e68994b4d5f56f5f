import { Platform } from 'react-native';
import { FIRST_LOOK_ID } from '@/platform/first-look';
import { startFeedWith } from '@/queries/cards';
import { openListing } from '@/queries/listings';

/** Before the first render, so that the app draws the very cards that the page is showing. */
export function adoptFirstLook(): void {
  const feed = globalThis.firstLook?.feed;
  if (feed) startFeedWith(feed.page, feed.fetchedAt);
}

/** Once the app has drawn itself beneath, uncovers it and answers a tap that came early. */
export function endFirstLook(): void {
  if (Platform.OS !== 'web') return;
  requestAnimationFrame(() => {
    document.getElementById(FIRST_LOOK_ID)?.remove();
    if (globalThis.firstLook?.tapped) openListing(globalThis.firstLook.tapped);
    globalThis.firstLook = undefined;
  });
}
