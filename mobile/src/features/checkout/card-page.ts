import { openAuthSessionAsync } from 'expo-web-browser';

export const RETURN_TO = 'app';

/** Resolves once the buyer is back. What the browser says is ignored: it can say `dismiss` after a payment. */
export async function visitCardPage(url: string): Promise<void> {
  // A private session spares iPhone users the "wants to sign in" prompt.
  await openAuthSessionAsync(url, 'campusmarket://', { preferEphemeralSession: true });
}
