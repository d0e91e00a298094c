import type { Page } from '@playwright/test';

const START_POINT = { x: 187, y: 300 };
const MOVE_STEP_COUNT = 6;
const MOVE_INTERVAL_MS = 150;

/** Drags a real touch sideways by `distanceX`, and returns the function that lifts the finger. */
export async function startTouchDrag(page: Page, distanceX: number): Promise<() => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [START_POINT] });
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    const point = { x: START_POINT.x + (distanceX * step) / MOVE_STEP_COUNT, y: START_POINT.y };
    // The timestamps space the moves out, so the drag is never a fling, however fast the test runs.
    const timestamp = (Date.now() + step * MOVE_INTERVAL_MS) / 1000;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point], timestamp });
  }
  return async () => {
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  };
}
