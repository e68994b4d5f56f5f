import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const STILL = `document.getAnimations().every(
  (animation) => animation.playState !== 'running' || animation.effect.getTiming().iterations === Infinity)`;

/** Holds what is on screen to WCAG 2.2 AA. */
export async function expectAccessible(page: Page): Promise<void> {
  // Text that is still fading in would fail on contrast.
  await expect.poll(() => page.evaluate(STILL)).toBe(true);
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, and the newer mode opens a second page for each check.
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
  expect(found).toEqual([]);
}
