/** The worker downloads every screen, so it lets the first one load in peace. */
const HEAD_START_MS = 2_000;

/** Installs the service worker that opens the web build offline. Browsers allow one on HTTPS and loopback. */
export function installOfflineShell(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  setTimeout(() => {
    navigator.serviceWorker
      .register('/app/sw.js', { scope: '/app' })
      .catch((error: unknown) => console.warn('The app will not open offline.', error));
  }, HEAD_START_MS);
}
