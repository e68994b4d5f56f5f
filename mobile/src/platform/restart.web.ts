const RELOADED_KEY = 'reloaded-for-script';
const LOOP_GUARD_MS = 10_000;

/** Only a reload mends a screen whose code failed to download. */
export function restartScreen(): void {
  window.location.reload();
}

/** An upgrade takes away the scripts that an open copy would ask for next. Says whether a reload is under way. */
export async function loadNewVersion(): Promise<boolean> {
  if (Date.now() - Number(sessionStorage.getItem(RELOADED_KEY)) < LOOP_GUARD_MS) return false;
  // Offline, a reload would swap the app for the browser's error page.
  const answer = await fetch('/app/sw.js', { method: 'HEAD', cache: 'no-store' }).catch(() => null);
  if (!answer?.ok) return false;
  sessionStorage.setItem(RELOADED_KEY, String(Date.now()));
  window.location.reload();
  return true;
}
