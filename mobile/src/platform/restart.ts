/** Draws a crashed screen afresh. */
export function restartScreen(redraw: () => void): void {
  redraw();
}

/** A phone app carries all its code. */
export async function loadNewVersion(): Promise<boolean> {
  return false;
}
