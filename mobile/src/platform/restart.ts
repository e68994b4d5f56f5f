/** Draws a crashed screen afresh. */
export function restartScreen(redraw: () => void): void {
  redraw();
}
