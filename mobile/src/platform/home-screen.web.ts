import type { Installer } from './home-screen';
import { createStore, useStore } from './store';

const isInstalled = window.matchMedia('(display-mode: standalone)').matches;
const isPhone = window.matchMedia('(pointer: coarse)').matches;
const STEPS = /iPhone|iPad|Macintosh/.test(navigator.userAgent)
  ? 'Tap Share, then Add to Home Screen.'
  : "Open your browser's menu, then tap Add to Home screen.";
const BY_HAND = isPhone && !isInstalled ? { steps: STEPS } : null;

const installer = createStore<Installer | null>(BY_HAND);

export function useInstaller(): Installer | null {
  return useStore(installer);
}

/** Chrome offers its prompt once, soon after the page loads, and lets it be shown once. */
export function watchInstallPrompt(): void {
  window.addEventListener('appinstalled', () => installer.set(null));
  window.addEventListener('beforeinstallprompt', (offer) => {
    function prompt(): void {
      installer.set(BY_HAND);
      void (offer as Event & { prompt(): Promise<unknown> }).prompt();
    }
    installer.set({ prompt });
  });
}
