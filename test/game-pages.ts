import { expect, type Locator, type Page } from '@playwright/test';

const FRAME_TIMEOUT_MS = 30_000;
const MIN_NEW_FRAME_COUNT = 5;

type DeviceLabel = 'Camera' | 'Microphone';

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function getDeviceSwitch(page: Page, name: DeviceLabel): Locator {
  return page.getByRole('switch', { name, exact: true });
}

export async function turnOnDevice(page: Page, name: DeviceLabel): Promise<void> {
  await getDeviceSwitch(page, name).click();
  await page.getByRole('switch', { name, checked: true }).waitFor();
}

export async function submitGuess(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Your guess' }).fill(text);
  await clickButton(page, 'Submit');
}

export function getPartnerVideo(page: Page, partnerName: string): Locator {
  return page.getByLabel(`${partnerName}'s video`).locator('video');
}

/** Passes once the count of decoded frames in the partner's tile has risen from its value at this call. */
export async function expectIncomingFrames(page: Page, partnerName: string): Promise<void> {
  const countFrames = (): Promise<number> =>
    getPartnerVideo(page, partnerName).evaluate(
      (video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames,
      undefined,
      { timeout: FRAME_TIMEOUT_MS },
    );
  const startCount = await countFrames();
  await expect.poll(countFrames, { timeout: FRAME_TIMEOUT_MS }).toBeGreaterThan(startCount + MIN_NEW_FRAME_COUNT);
}
