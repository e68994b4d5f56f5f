import type { Locator } from '@playwright/test';

export function tapCounter() {
  const taps = {
    count: 0,
    async tap(target: Locator) {
      taps.count += 1;
      await target.click();
    },
  };
  return taps;
}
