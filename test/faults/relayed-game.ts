import { type Browser, chromium, type Page } from '@playwright/test';
import { onTestFinished } from 'vitest';

import { spawnCoturn } from './coturn';
import { type NetworkProxy, startTcpProxy, startUdpProxy } from './network-proxies';
import { LOOPBACK_HOST } from './processes';
import { getSharedSettings, spawnServerProcess } from './server-process';
import { serveBrowserExport, storeSessionTokens } from '../browser-export';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from '../chromium';
import { clickButton, turnOnDevice } from '../game-pages';
import { createTestGame } from '../games';
import { createMatchedPair } from '../matches';
import { startTestServer, TEST_SETTINGS, type TestServer } from '../server';
import { createTestSession } from '../sessions';
import type { TestUser } from '../users';

interface Phone {
  page: Page;
  displayName: string;
  /** Carries this phone's REST calls and its socket. */
  serverProxy: NetworkProxy;
  /** The raw socket frames that this phone has received. */
  receivedFrames: string[];
}

export interface RelayedGame {
  /** Sends the WebRTC offers, and acts "Titanic" in round 1. */
  offerer: Phone;
  answerer: Phone;
  /** Carries both phones' traffic to coturn. */
  turnProxy: NetworkProxy;
}

function stopAfterTest<Resource extends { stop(): void | Promise<void> }>(resource: Resource): Resource {
  onTestFinished(() => resource.stop());
  return resource;
}

async function openPhone(
  browser: Browser,
  fixtureServer: TestServer,
  serverPort: number,
  user: TestUser,
): Promise<Phone> {
  const serverProxy = stopAfterTest(await startTcpProxy(serverPort));
  const baseURL = `http://${LOOPBACK_HOST}:${serverProxy.port}`;
  const context = await browser.newContext({ ...PHONE_CONTEXT_OPTIONS, baseURL });
  await storeSessionTokens(context, await createTestSession(fixtureServer, user.id));
  // The production server does not serve the browser export.
  await context.route(
    ({ pathname }) => !pathname.startsWith('/v1/'),
    (route) => route.continue({ url: route.request().url().replace(baseURL, fixtureServer.url) }),
  );
  const page = await context.newPage();
  const receivedFrames: string[] = [];
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => receivedFrames.push(String(payload))));
  return { page, displayName: user.displayName, serverProxy, receivedFrames };
}

/** Opens Pre-call with the camera on, on two phones that use a production server process and a real coturn. */
export async function createRelayedGame(): Promise<RelayedGame> {
  // It runs no jobs and serves no API call: it only inserts rows and serves the browser export.
  const fixtureServer = stopAfterTest(await startTestServer({ configure: ({ app }) => serveBrowserExport(app) }));
  const coturn = stopAfterTest(await spawnCoturn(TEST_SETTINGS.TURN_SECRET));
  const turnProxy = stopAfterTest(await startUdpProxy(coturn.port));
  const settings = { ...getSharedSettings(fixtureServer), TURN_URLS: `turn:${LOOPBACK_HOST}:${turnProxy.port}` };
  const { port } = stopAfterTest(await spawnServerProcess(settings));
  const browser = await chromium.launch(getLaunchOptions());
  onTestFinished(() => browser.close());

  fixtureServer.clock.setTime(new Date());
  const { firstUser, secondUser, conversationId } = await createMatchedPair(fixtureServer);
  const players: [TestUser, TestUser] =
    firstUser.id < secondUser.id ? [firstUser, secondUser] : [secondUser, firstUser];
  const game = await createTestGame(fixtureServer, players, { conversationId });
  await game.setClue(1, 'Titanic');

  const offerer = await openPhone(browser, fixtureServer, port, players[0]);
  const answerer = await openPhone(browser, fixtureServer, port, players[1]);
  for (const { page } of [offerer, answerer]) {
    await page.goto(`/games/${game.id}`);
    await turnOnDevice(page, 'Camera');
  }
  return { offerer, answerer, turnProxy };
}

export async function startFirstRound({ offerer, answerer }: RelayedGame): Promise<void> {
  await clickButton(offerer.page, 'Join');
  await clickButton(answerer.page, 'Join');
  await clickButton(offerer.page, 'Start');
}
