import { openBrowserAsync } from 'expo-web-browser';

export const RETURN_TO = 'web';

/**
 * Leaves for the card page in this same tab, which no pop-up blocker stops. The way back loads the
 * app afresh, so this resolves only when the browser's Back button restores the page.
 */
export async function visitCardPage(url: string): Promise<void> {
  await openBrowserAsync(url, { windowName: '_self' });
  await new Promise((resolve) => window.addEventListener('pageshow', resolve, { once: true }));
}
