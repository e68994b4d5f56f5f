import { SIGNED_IN_ROUTES } from './routes';

const APP_LINK = /^(?:(?:https?:\/\/[^/]+)?\/app(?=[/?#]|$)|campusmarket:)\/*([^#]*)/i;
const firstPart = (path: string): string | undefined => /^[^/?]*/.exec(path)?.[0];

/** Shared and mailed links name the web app, under /app. On a phone the same screens are at the root. */
export function redirectSystemPath({ path }: { path: string }): string {
  const screen = APP_LINK.exec(path)?.[1];
  return screen === undefined || path.startsWith('campusmarket:') ? path : `/${screen}`;
}

/** The screen that a link asks for, if it is one to come back to after signing in. */
export function screenOf(url: string): string | null {
  const screen = APP_LINK.exec(url)?.[1] ?? '';
  return SIGNED_IN_ROUTES.some((route) => firstPart(route) === firstPart(screen)) ? `/${screen}` : null;
}
