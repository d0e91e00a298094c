import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { Browser, Page } from '@playwright/test';

import { captureScreen, launchBrowser, openSignedInPage } from './phone';
import { saveScreenRow } from './screen-row';
import { SEED_MEMBERS } from '../../dev/seed/members';
import { seedDatabase, type SeededUser } from '../../dev/seed/seed-database';
import { sendLike } from '../../server/src/services/likes';
import { serveBrowserExport } from '../../test/browser-export';
import { clickButton, expectIncomingFrames, submitGuess, turnOnDevice } from '../../test/game-pages';
import { advanceGameClock, createTestGame } from '../../test/games';
import { startTestServer } from '../../test/server';
import { getButton, getEnabledButton, getHeading, openTab } from '../controls';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../docs/screenshots');
// The first is the viewer. Discover lists the newest user first, so the last is the top card.
const MEMBER_NAMES = ['Sam', 'Bea', 'Wren', 'Priya', 'Farah', 'Ada', 'Alex', 'Maya'];
const CLUES = ['Penguin', 'Juggling', 'Titanic', 'Jet lag'];

type Player = SeededUser & { page: Page };

const server = await startTestServer({ config: { turn: null }, configure: ({ app }) => serveBrowserExport(app) });
const browsers: Browser[] = [];

async function openPlayer(user: SeededUser): Promise<Player> {
  const browser = await launchBrowser(server, user.id);
  browsers.push(browser);
  return { ...user, page: await openSignedInPage(server, browser, user.id) };
}

async function captureDiscovery(page: Page): Promise<Buffer[]> {
  await page.getByRole('tab', { name: /^Sparks, / }).waitFor();
  await page.getByTestId('top-card').waitFor();
  const swipe = await captureScreen(page);

  await openTab(page, 'Sparks');
  await getButton(page, /^Like Someone/)
    .first()
    .waitFor();
  const sparks = await captureScreen(page);

  await page.emulateMedia({ colorScheme: 'dark' });
  await openTab(page, 'Browse');
  await getButton(page, /^Bea, /).waitFor();
  const browse = await captureScreen(page);

  await page.emulateMedia({ colorScheme: 'light' });
  await clickButton(page, /^Maya, /);
  await getHeading(page, /^Interests/).waitFor();
  const profile = await captureScreen(page);

  await page.emulateMedia({ colorScheme: 'dark' });
  await clickButton(page, 'Like');
  await getHeading(page, "It's a match").waitFor();
  return [swipe, browse, profile, sparks, await captureScreen(page)];
}

async function captureGame(sam: Player, maya: Player): Promise<Buffer[]> {
  await getHeading(maya.page, "It's a match").waitFor();
  const game = await createTestGame(server, [sam, maya]);
  for (const [index, clue] of CLUES.entries()) await game.setClue(index + 1, clue);
  for (const { page } of [sam, maya]) await turnOnDevice(page, 'Camera');
  await clickButton(maya.page, 'Join');
  await sam.page.getByText('Maya has joined').waitFor();
  await sam.page.waitForFunction("document.querySelector('video').currentTime > 0");
  const preCall = await captureScreen(sam.page);

  await game.playUntil('acting');
  await advanceGameClock(server, 18);
  for (const guess of ['duck', 'waiter?']) await submitGuess(maya.page, guess);
  await getEnabledButton(sam.page, 'Give up').waitFor();
  await expectIncomingFrames(sam.page, 'Maya');
  const acting = await captureScreen(sam.page);

  await submitGuess(maya.page, 'pengwin');
  await maya.page.getByText('So close').waitFor();
  await expectIncomingFrames(maya.page, 'Sam');
  const guessing = await captureScreen(maya.page);

  await game.playUntil('acting', 2);
  await advanceGameClock(server, 30);
  await submitGuess(sam.page, 'juggling');
  await getButton(sam.page, /^Next/).waitFor();
  const result = await captureScreen(sam.page);

  await game.playUntil('acting', 4);
  await advanceGameClock(server, 48);
  await game.playUntil('deciding');
  await getEnabledButton(sam.page, 'Keep talking').waitFor();
  return [preCall, acting, guessing, result, await captureScreen(sam.page)];
}

try {
  const members = MEMBER_NAMES.flatMap((name) => SEED_MEMBERS.filter(({ displayName }) => displayName === name));
  const [viewer, ...candidates] = await seedDatabase(server.context, members);
  for (const { id } of candidates) await sendLike(server.context, id, viewer!.id, 'like');
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  const sam = await openPlayer(viewer!);
  await saveScreenRow(await captureDiscovery(sam.page), path.join(OUTPUT_DIRECTORY, 'discovery.png'));
  const maya = await openPlayer(candidates.at(-1)!);
  await saveScreenRow(await captureGame(sam, maya), path.join(OUTPUT_DIRECTORY, 'game.png'));
} finally {
  await Promise.all(browsers.map((browser) => browser.close()));
  await server.stop();
}
