import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Matches a `DelayedButton` only once its delay is over. */
export function getEnabledButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true, disabled: false });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Clicks a button of the open sheet, and resolves once the sheet has gone. */
export async function closeSheet(page: Page, buttonName: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
