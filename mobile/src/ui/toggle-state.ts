/** Tells a screen reader that a button is switched on. */
export function toggleState(on: boolean): Record<string, boolean> {
  return { 'aria-selected': on };
}
