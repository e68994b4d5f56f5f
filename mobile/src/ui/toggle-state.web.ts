export function toggleState(on: boolean): Record<string, boolean> {
  return { 'aria-pressed': on };
}
