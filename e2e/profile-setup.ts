import { expect, type Page } from '@playwright/test';

import { drawPortrait } from '../dev/portraits';

/** Taps the first empty photo slot, and picks each buffer as a file named `.jpg`. */
export async function addPhotos(page: Page, buffers: Buffer[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).first().click();
  await (
    await fileChooser
  ).setFiles(buffers.map((buffer, index) => ({ name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer })));
}

/** Goes through Profile setup as a woman in Leeds who would like to meet women. */
export async function completeProfileSetup(page: Page, displayName: string): Promise<void> {
  const continueButton = page.getByRole('button', { name: 'Continue' });

  await page.getByRole('textbox', { name: 'Name' }).fill(displayName);
  await page.getByRole('radio', { name: 'Woman' }).click();
  await page.getByRole('checkbox', { name: 'Women' }).click();
  await continueButton.click();

  await page.getByRole('textbox', { name: 'City' }).fill('leeds');
  await page.getByRole('button', { name: 'Leeds', exact: true }).first().click();
  await continueButton.click();

  await addPhotos(page, [await drawPortrait(displayName, 0, 480)]);
  await expect(page.getByRole('button', { name: 'Edit photo 1' })).toBeVisible();
  await continueButton.click();

  await page.getByRole('checkbox', { name: 'Film' }).click();
  await page.getByRole('button', { name: 'Start meeting people' }).click();
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
}
