import { splitIsoDate } from '@charmade/contract/age';
import { expect, type Page } from '@playwright/test';

import type { TestServer } from '../test/server';

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

/** Goes from Welcome through the mailed code. */
export async function signIn(page: Page, server: TestServer, email: string): Promise<void> {
  await requestCode(page, email);
  await page.getByLabel('Six-digit code').fill(server.inbox.getLatestCode(email));
}

/** Fills in the age gate with `dateOfBirth` (`YYYY-MM-DD`), and confirms it. */
export async function submitDateOfBirth(page: Page, dateOfBirth: string): Promise<void> {
  for (const [name, digits] of Object.entries(splitIsoDate(dateOfBirth))) {
    await page.getByRole('textbox', { name }).fill(digits);
  }
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: "Yes, that's right" }).click();
}
