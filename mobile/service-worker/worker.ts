import { clientsClaim } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;
/** The app's own files, filled in by scripts/build-web.ts. */
declare const APP_FILES: PrecacheEntry[];

const PHOTOS_KEPT = 400;

void self.skipWaiting();
clientsClaim();

precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/app/index.html')));
registerRoute(
  /\/photos\//,
  new CacheFirst({
    cacheName: 'photos',
    plugins: [new ExpirationPlugin({ maxEntries: PHOTOS_KEPT, purgeOnQuotaError: true })],
  }),
);

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(self.clients.openWindow(`/app${event.notification.data.path}`));
});
