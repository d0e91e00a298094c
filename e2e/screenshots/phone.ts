import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type Browser, chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { getAccount } from '../../server/src/services/accounts';
import { storeSessionTokens } from '../../test/browser-export';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from '../../test/chromium';
import type { TestServer } from '../../test/server';
import { createTestSession } from '../../test/sessions';

const SAFE_AREA_INSETS = { top: 28, bottom: 16 };

/** Sets `portrait` in a 4:3 frame, so the whole person fits the upright strip that a video tile shows. */
function drawCameraFrame(portrait: Buffer): Promise<Buffer> {
  return sharp(portrait)
    .resize(480, 640)
    .extend({ top: 200, bottom: 120, left: 400, right: 400, extendWith: 'copy' })
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** Launches a browser whose camera shows the user's main photo. A single JPEG is a valid MJPEG stream. */
export async function launchBrowser(server: TestServer, userId: string): Promise<Browser> {
  const { profile } = await getAccount(server.context, userId);
  const cameraPath = path.join(server.context.config.photoDirectory, `${userId}.mjpeg`);
  const portrait = await server.context.photoStore.readPhoto(profile!.photos[0]!.id, 'full');
  await writeFile(cameraPath, await drawCameraFrame(portrait!));
  const { args = [], ...options } = getLaunchOptions();
  return chromium.launch({ ...options, args: [...args, `--use-file-for-fake-video-capture=${cameraPath}`] });
}

export async function openSignedInPage(server: TestServer, browser: Browser, userId: string): Promise<Page> {
  const context = await browser.newContext({ ...PHONE_CONTEXT_OPTIONS, deviceScaleFactor: 2, reducedMotion: 'reduce' });
  await storeSessionTokens(context, await createTestSession(server, userId));
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto(server.url);
  return page;
}

export async function captureScreen(page: Page): Promise<Buffer> {
  await page.waitForFunction('[...document.images].every((image) => image.complete || !image.checkVisibility())');
  return page.screenshot({ animations: 'disabled' });
}
