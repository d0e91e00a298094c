import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { TOURS_BY_AREA } from './tours/all-tours';

const MIN_TARGET_SIZE = 48;
// React Native's Pressable is the only element to which react-native-web gives a `tabindex` by itself.
const CONTROL_SELECTOR = 'a[href], button, input, select, summary, textarea, [role="slider"], [tabindex="0"]';

async function listSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode skips the second page that axe needs only for cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

/** Lists the controls that have no role or too small a target. axe reports those without a label. */
function listFaultyControls(page: Page): Promise<string[]> {
  const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  return controls.evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements.flatMap((element) => {
        const { tagName, role, ariaLabel, textContent, offsetWidth, offsetHeight } = element;
        const name = `${tagName} "${ariaLabel ?? textContent}"`;
        const isScrollView = getComputedStyle(element).overflowY === 'auto';
        if (tagName === 'DIV' && !role && !isScrollView) return `${name} has no role`;
        return Math.min(offsetWidth, offsetHeight) < minSize ? `${name} is ${offsetWidth} x ${offsetHeight}` : [];
      }),
    MIN_TARGET_SIZE,
  );
}

for (const [area, runTour] of Object.entries(TOURS_BY_AREA)) {
  test(`the ${area} screens are accessible`, async ({ server, openApp }) => {
    await runTour({
      server,
      // Without motion, nothing is measured in the middle of an animation.
      openApp: (user, options) => openApp(user, { ...options, reducedMotion: 'reduce' }),
      async inspectScreen(screenName, marker) {
        await expect(marker, screenName).toBeVisible();
        await marker.page().waitForLoadState();
        expect.soft(await listSeriousViolations(marker.page()), `axe violations on ${screenName}`).toEqual([]);
        expect.soft(await listFaultyControls(marker.page()), `faulty controls on ${screenName}`).toEqual([]);
      },
    });
  });
}
