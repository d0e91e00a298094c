import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { formatISO, subYears } from 'date-fns';

import type { TestServer } from '../../test/server';
import { expect, type OpenApp, test } from '../fixtures';
import { signIn, submitDateOfBirth } from '../sign-in';

const EMAIL = 'seventeen@example.com';
const ROUTES_DIRECTORY = path.resolve(import.meta.dirname, '../../src/app');
const PUBLIC_PATHS = ['/privacy', '/rules'];

/** Returns a link to each screen under src/app. */
async function listScreenPaths(): Promise<string[]> {
  const filePaths = await readdir(ROUTES_DIRECTORY, { recursive: true });
  return filePaths
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map((filePath) => `/${filePath.replace(/\(.+?\)\/|(index)?\.tsx$/g, '').replace('[id]', randomUUID())}`);
}

async function expectBlockedScreen(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Charmade is for adults' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
}

async function signUpAtSeventeen(server: TestServer, openApp: OpenApp): Promise<Page> {
  const page = await openApp(null, { path: '/welcome' });
  // A second history entry, so that going back stays in the app.
  await page.goto('/');
  await signIn(page, server, EMAIL);
  await submitDateOfBirth(page, formatISO(subYears(server.clock.now(), 17), { representation: 'date' }));
  await expectBlockedScreen(page);
  return page;
}

test('a 17-year-old sees the blocked screen, and no navigation leaves it', async ({ server, openApp }) => {
  test.slow();
  const page = await signUpAtSeventeen(server, openApp);

  await test.step('going back', async () => {
    await page.goBack();
    await expectBlockedScreen(page);
  });

  await test.step('reloading', async () => {
    await page.reload();
    await expectBlockedScreen(page);
  });

  for (const screenPath of await listScreenPaths()) {
    if (PUBLIC_PATHS.includes(screenPath)) continue;
    await test.step(`a link to ${screenPath}`, async () => {
      await page.goto(screenPath);
      await expectBlockedScreen(page);
    });
  }
});

test('a locked 17-year-old cannot start over', async ({ server, openApp }) => {
  const page = await signUpAtSeventeen(server, openApp);

  await test.step('signing in again', async () => {
    await page.getByRole('button', { name: 'Sign out' }).click();
    await signIn(page, server, EMAIL);
    await expectBlockedScreen(page);
  });

  await test.step('deleting the account', async () => {
    await page.getByRole('button', { name: 'Delete account' }).click();
    await page.getByRole('button', { name: 'Delete my account' }).click();
    await signIn(page, server, EMAIL);
    await expectBlockedScreen(page);
  });

  await test.step("a new address and an adult's date on the same phone", async () => {
    await page.getByRole('button', { name: 'Sign out' }).click();
    await signIn(page, server, 'thirty@example.com');
    await submitDateOfBirth(page, '1996-03-14');
    await expectBlockedScreen(page);
  });
});
