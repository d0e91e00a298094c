import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { expect, test } from './fixtures';
import { TOURS_BY_AREA } from './tours/all-tours';

const MIN_TARGET_SIZE = 48;
// React Native's Pressable is the only element to which react-native-web gives a `tabindex` by itself.
const CONTROL_SELECTOR = 'a[href], button, input, select, summary, textarea, [role="slider"], [tabindex="0"]';

// The app has no HTML document on a phone, so the milder rules, on landmarks and heading levels, do not apply to it.
const APP_IMPACTS = ['serious', 'critical'];

/** Runs every rule, or only `ruleIds`. */
async function listViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  // Parsing axe takes longer than running it, so each document gets it once.
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async (runOnly) => {
    const { axe: pageAxe } = window as typeof window & { axe: typeof axe };
    return (await pageAxe.run({ runOnly, resultTypes: ['violations'], preload: false })).violations;
  }, ruleIds);
  return violations
    .filter(({ impact }) => page.url().includes('/admin') || APP_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

/** Resolves once the page has rendered `colorScheme`: a frame delivers the change, and the next one follows the commit. */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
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
  test(`the ${area} screens are accessible in both themes`, async ({ server, openApp }) => {
    let colorScheme: 'light' | 'dark' = 'light';
    await runTour({
      server,
      // Without motion, nothing is measured in the middle of an animation.
      openApp: (user, options) => openApp(user, { ...options, reducedMotion: 'reduce' }),
      async inspectScreen(screenName, marker) {
        await expect(marker, screenName).toBeVisible();
        const page = marker.page();
        await page.waitForLoadState();
        expect.soft(await listFaultyControls(page), `faulty controls on ${screenName}`).toEqual([]);
        expect.soft(await listViolations(page), `violations on ${screenName}, ${colorScheme}`).toEqual([]);
        // The themes differ only in colour. The next screen starts in this theme, which saves a switch.
        colorScheme = colorScheme === 'light' ? 'dark' : 'light';
        await setColorScheme(page, colorScheme);
        expect
          .soft(await listViolations(page, ['color-contrast']), `contrast on ${screenName}, ${colorScheme}`)
          .toEqual([]);
      },
    });
  });
}
