import type { JSHandle, Page } from '@playwright/test';

import { denyDevicePermissions } from './faults';
import { expect, test } from './fixtures';
import { createGameInPhase, type GameFixture } from './games';
import { clickButton, expectIncomingFrames, getDeviceSwitch, getPartnerVideo, turnOnDevice } from '../test/game-pages';
import { advanceGameClock } from '../test/games';
import type { TestServer } from '../test/server';

/** Records each track that the page opens from now on. The returned function lists the kinds of those still live. */
async function recordCapturedTracks(page: Page): Promise<() => Promise<string[]>> {
  const tracksHandle = await page.evaluateHandle(() => {
    const tracks: MediaStreamTrack[] = [];
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      tracks.push(...stream.getTracks());
      return stream;
    };
    return tracks;
  });
  return () =>
    tracksHandle.evaluate((tracks) =>
      tracks
        .filter(({ readyState }) => readyState === 'live')
        .map(({ kind }) => kind)
        .sort(),
    );
}

/** Records each peer connection that the page negotiates from now on. */
function recordConnections(page: Page): Promise<JSHandle<RTCPeerConnection[]>> {
  return page.evaluateHandle(() => {
    const connections: RTCPeerConnection[] = [];
    const { prototype } = RTCPeerConnection;
    prototype.setRemoteDescription = new Proxy(prototype.setRemoteDescription, {
      apply(setRemoteDescription, connection, args) {
        connections.push(connection);
        return Reflect.apply(setRemoteDescription, connection, args);
      },
    });
    return connections;
  });
}

const CAPTURE_ENDINGS: Record<string, (context: GameFixture & { page: Page; server: TestServer }) => Promise<unknown>> =
  {
    async 'turning both off'({ page }) {
      await getDeviceSwitch(page, 'Camera').click();
      await getDeviceSwitch(page, 'Microphone').click();
    },
    async leaving({ page }) {
      await clickButton(page, 'Leave');
      await clickButton(page, 'Leave game');
    },
    async 'blocking the partner'({ page }) {
      await clickButton(page, /^Safety/);
      await clickButton(page, /^Block/);
      await clickButton(page, 'Block');
    },
    'an abandonment': ({ server, sam }) => advanceGameClock(server, 21, [sam]),
    'the last round': ({ game }) => game.playUntil('deciding'),
    async 'being signed out'({ page, server }) {
      await server.queryRows('DELETE FROM sessions');
      await page.route('**/v1/me', (route) =>
        route.fulfill({ status: 401, json: { code: 'unauthorized', message: '' } }),
      );
      server.io.disconnectSockets();
      await expect(page).toHaveURL('/welcome');
    },
    'going to the background': ({ page }) =>
      page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
      }),
  };

for (const [ending, endCapture] of Object.entries(CAPTURE_ENDINGS)) {
  test(`every track is stopped after ${ending}`, async ({ server, openApp }) => {
    const fixture = await createGameInPhase(server, 'waiting');
    const page = await openApp(fixture.maya, { path: fixture.path });
    const listLiveTrackKinds = await recordCapturedTracks(page);
    await turnOnDevice(page, 'Camera');
    await turnOnDevice(page, 'Microphone');
    await fixture.game.playUntil('acting');
    await expect.poll(listLiveTrackKinds).toEqual(['audio', 'video']);

    await endCapture({ ...fixture, page, server });

    await expect.poll(listLiveTrackKinds).toEqual([]);
  });
}

test('a denied camera stays off, and the app links to Settings', async ({ server, openApp }) => {
  const { maya, path } = await createGameInPhase(server, 'waiting');
  const page = await openApp(maya, { path });
  await denyDevicePermissions(page);

  await getDeviceSwitch(page, 'Camera').click();

  await expect(page.getByRole('heading', { name: 'Camera access needed to act' })).toBeVisible();
  await clickButton(page, 'Open Settings');
  await expect(page.getByRole('alert')).toContainText("browser's site settings");
  await expect(getDeviceSwitch(page, 'Camera')).not.toBeChecked();
});

test('the safety button hides and mutes the partner until Show again', async ({ server, openApp }) => {
  const { game, maya, sam, path } = await createGameInPhase(server, 'waiting');
  const [mayaPage, samPage] = await Promise.all([openApp(maya, { path }), openApp(sam, { path })]);
  const connections = await recordConnections(mayaPage);
  const isSamAudible = () =>
    connections.evaluate(
      ([connection]) => connection?.getReceivers().find(({ track }) => track.kind === 'audio')?.track.enabled,
    );
  await turnOnDevice(samPage, 'Camera');
  await game.playUntil('acting');
  await expectIncomingFrames(mayaPage, 'Sam');

  await clickButton(mayaPage, /^Safety/);
  await clickButton(mayaPage, 'Cancel');
  await expect(getPartnerVideo(mayaPage, 'Sam')).toBeHidden();
  expect(await isSamAudible()).toBe(false);

  await clickButton(mayaPage, 'Show again');
  await expectIncomingFrames(mayaPage, 'Sam');
  expect(await isSamAudible()).toBe(true);
});

test('both players cap their video bitrate and keep the frame rate', async ({ server, openApp }) => {
  const { game, maya, sam, path } = await createGameInPhase(server, 'waiting');
  const pages = await Promise.all([openApp(maya, { path }), openApp(sam, { path })]);
  const connectionsByPage = await Promise.all(pages.map(recordConnections));

  await game.playUntil('ready');

  for (const connections of connectionsByPage) {
    await expect
      .poll(() => connections.evaluate(([connection]) => connection?.getSenders()[1]?.getParameters()))
      .toMatchObject({ encodings: [{ maxBitrate: 900_000 }], degradationPreference: 'maintain-framerate' });
  }
});

test('no description or address leaves either phone until both players have joined', async ({ server, openApp }) => {
  const { maya, sam, path } = await createGameInPhase(server, 'waiting');
  const [mayaSignals, samSignals]: [string[], string[]] = [[], []];
  async function openPreCall(user: { id: string }, sentSignals: string[]): Promise<Page> {
    const page = await openApp(user, { path: 'about:blank' });
    page.on('websocket', (socket) =>
      socket.on('framesent', ({ payload }) => payload.includes('video:signal') && sentSignals.push(String(payload))),
    );
    await page.goto(path);
    await turnOnDevice(page, 'Camera');
    return page;
  }
  const [mayaPage, samPage] = await Promise.all([openPreCall(maya, mayaSignals), openPreCall(sam, samSignals)]);

  await clickButton(mayaPage, 'Join');
  await expect.poll(() => mayaSignals.length).toBeGreaterThan(2);

  expect(mayaSignals.filter((signal) => !signal.includes('"negotiation":null'))).toEqual([]);
  expect(samSignals).toEqual([]);
  await clickButton(samPage, 'Join');
  await expectIncomingFrames(samPage, 'Maya');
});

test('video connects after both sockets reconnect on Pre-call', async ({ server, openApp }) => {
  const { maya, sam, path } = await createGameInPhase(server, 'waiting');
  const [mayaPage, samPage] = await Promise.all([openApp(maya, { path }), openApp(sam, { path })]);
  await turnOnDevice(mayaPage, 'Camera');
  await clickButton(mayaPage, 'Join');
  await samPage.getByText('Maya has joined').waitFor();

  const refetches = [mayaPage, samPage].map((page) => page.waitForResponse('**/v1/games/*'));
  server.io.disconnectSockets();
  await Promise.all(refetches);
  await clickButton(samPage, 'Join');

  await expectIncomingFrames(samPage, 'Maya');
});
