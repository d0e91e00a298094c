import type { Account } from '@charmade/contract/accounts';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, test } from './fixtures';
import { addPhotos, completeProfileSetup } from './profile-setup';
import { createTestImage } from '../test/photos';
import { createTestUser, type TestUser } from '../test/users';

async function getAccount(user: TestUser): Promise<Account> {
  return (await user.sendRequest('GET', '/me')).body;
}

async function moveMouseTo(page: Page, target: Locator): Promise<void> {
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 8 });
}

async function saveForm(page: Page, buttonName = 'Save'): Promise<void> {
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
}

test('profile setup saves the profile and whom to meet', async ({ server, openApp }) => {
  const user = await createTestUser(server, { hasProfile: false });

  await completeProfileSetup(await openApp(user), 'Zoë');

  expect(await getAccount(user)).toMatchObject({
    profile: { displayName: 'Zoë', gender: 'woman', city: { name: 'Leeds' }, interests: ['Film'], photos: [{}] },
    preferences: { genders: ['woman'], ageMin: 18, ageMax: 99, maxKm: 100 },
  });
});

test('a picked photo in a format that the server refuses is converted before upload', async ({ server, openApp }) => {
  const user = await createTestUser(server);
  const page = await openApp(user, { path: '/edit-profile' });

  await addPhotos(page, [await createTestImage(3200, 2400).webp({ effort: 0 }).toBuffer()]);
  await page.getByRole('button', { name: 'Edit photo 2' }).click();
  await page.getByRole('button', { name: 'Make main photo' }).click();
  await saveForm(page);

  const response = await fetch((await getAccount(user)).profile!.photos[0]!.url);
  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ width: 1600, height: 1200 });
});

test('holding and dragging a photo reorders the photos', async ({ server, openApp }) => {
  const user = await createTestUser(server, { photoCount: 3 });
  const page = await openApp(user, { path: '/edit-profile' });
  const firstPhoto = page.getByRole('button', { name: 'Edit photo 1' });
  await firstPhoto.hover();
  const restingWidth = (await firstPhoto.boundingBox())!.width;

  await page.mouse.down();
  await expect.poll(async () => (await firstPhoto.boundingBox())!.width).toBeGreaterThan(restingWidth);
  await moveMouseTo(page, page.getByRole('button', { name: 'Edit photo 3' }));
  await page.mouse.up();
  await saveForm(page);

  const [firstId, secondId, thirdId] = user.photoIds;
  expect((await getAccount(user)).profile?.photos).toMatchObject([{ id: secondId }, { id: thirdId }, { id: firstId }]);
});

test('a text file named .jpg is refused, and the form keeps its content', async ({ server, openApp }) => {
  const page = await openApp(await createTestUser(server), { path: '/edit-profile' });
  await page.getByRole('textbox', { name: 'Bio' }).fill('Fluent in mime.');

  await addPhotos(page, [Buffer.from('not a photo')]);

  await expect(page.getByText("We couldn't open that photo. Try another one.")).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Bio' })).toHaveValue('Fluent in mime.');
});

test('a failed save keeps what was typed for Retry', async ({ server, openApp }) => {
  const user = await createTestUser(server);
  const page = await openApp(user, { path: '/edit-profile' });
  await page.route('**/v1/me/profile', (route) => route.abort(), { times: 1 });
  await page.getByRole('textbox', { name: 'Bio' }).fill('Fluent in mime.');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText("Can't connect")).toBeVisible();

  await saveForm(page, 'Retry');

  expect((await getAccount(user)).profile?.bio).toBe('Fluent in mime.');
});

test('saving preferences refreshes Discover', async ({ server, openApp }) => {
  await createTestUser(server, { displayName: 'Maya' });
  const page = await openApp(await createTestUser(server, { preferences: { ageMax: 25 } }));
  await expect(page.getByText('No one new nearby')).toBeVisible();
  await page.getByRole('button', { name: 'Preferences' }).first().click();

  await page.getByRole('slider', { name: 'Oldest' }).hover();
  await page.mouse.down();
  await moveMouseTo(page, page.getByRole('button', { name: 'Increase youngest' }));
  await page.mouse.up();
  await saveForm(page);

  await expect(page.getByText('Maya')).toBeVisible();
});
