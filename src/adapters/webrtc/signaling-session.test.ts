import type { PeerState, VideoSignal } from '@charmade/contract/video';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { SignalingSession } from './signaling-session';

const NEGOTIATION = { number: 1, sdp: 'offer', candidates: [] };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createPeer(sessionId: string, { hasJoined = true } = {}) {
  const outbox: VideoSignal[] = [];
  const partnerStates: PeerState[] = [];
  const onPartnerSession = vi.fn();
  const session = new SignalingSession({
    sessionId,
    sendSignal: async (signal) => outbox.push(signal),
    onPartnerSession,
    onPartnerState: (state) => partnerStates.push(state),
  });
  if (hasJoined) session.startSending();
  return { session, outbox, partnerStates, onPartnerSession };
}

type Peer = ReturnType<typeof createPeer>;

async function deliverAllSignals(first: Peer, second: Peer) {
  do {
    for (const signal of first.outbox.splice(0)) second.session.receiveSignal(signal);
    for (const signal of second.outbox.splice(0)) first.session.receiveSignal(signal);
    await vi.advanceTimersByTimeAsync(0);
  } while (first.outbox.length + second.outbox.length > 0);
}

async function createSyncedPeers() {
  const peers = [createPeer('maya'), createPeer('sam')] as const;
  await deliverAllSignals(...peers);
  return peers;
}

it('sends nothing once both states are acknowledged', async () => {
  const [maya, sam] = await createSyncedPeers();

  await vi.advanceTimersByTimeAsync(10_000);

  expect([...maya.outbox, ...sam.outbox]).toEqual([]);
});

it('sends nothing before its own join, even in reply to the partner', async () => {
  const maya = createPeer('maya', { hasJoined: false });
  const sam = createPeer('sam');
  maya.session.updateState({ negotiation: NEGOTIATION });

  await deliverAllSignals(maya, sam);
  await vi.advanceTimersByTimeAsync(10_000);
  await deliverAllSignals(maya, sam);

  expect(sam.partnerStates).toEqual([]);
});

it('withholds its offer until the partner has joined', async () => {
  const maya = createPeer('maya');
  maya.session.updateState({ negotiation: NEGOTIATION });

  await vi.advanceTimersByTimeAsync(2_000);

  expect(maya.outbox.map(({ state }) => state.negotiation)).toEqual([null, null, null]);
});

it('delivers a prepared offer with the first signal to a partner who joined earlier', async () => {
  const maya = createPeer('maya', { hasJoined: false });
  const sam = createPeer('sam');
  maya.session.updateState({ negotiation: NEGOTIATION });
  await deliverAllSignals(maya, sam);

  maya.session.startSending();
  await deliverAllSignals(maya, sam);

  expect(sam.partnerStates.map(({ negotiation }) => negotiation)).toEqual([NEGOTIATION]);
});

it('delivers both latest states, whichever signals are lost, repeated or reordered', async () => {
  const step = fc.record({
    isFromMaya: fc.boolean(),
    action: fc.constantFrom('update', 'lose', 'deliver'),
    signalIndex: fc.nat(3),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
    vi.clearAllTimers();
    const [maya, sam] = await createSyncedPeers();
    const expectedNumbers = new Map<Peer, number>();
    for (const [number, { isFromMaya, action, signalIndex }] of steps.entries()) {
      const [sender, recipient] = isFromMaya ? [maya, sam] : [sam, maya];
      const signal = sender.outbox[signalIndex];
      if (action === 'lose') sender.outbox.splice(signalIndex, 1);
      if (action === 'deliver' && signal) recipient.session.receiveSignal(signal);
      if (action === 'update') {
        sender.session.updateState({ negotiation: { ...NEGOTIATION, number } });
        expectedNumbers.set(sender, number);
      }
      await vi.advanceTimersByTimeAsync(0);
    }

    await vi.advanceTimersByTimeAsync(2_000);
    await deliverAllSignals(maya, sam);

    expect(sam.partnerStates.at(-1)?.negotiation?.number).toBe(expectedNumbers.get(maya));
    expect(maya.partnerStates.at(-1)?.negotiation?.number).toBe(expectedNumbers.get(sam));
  });

  await fc.assert(property, { seed: 1, numRuns: 200 });
});

it('tells a restarted partner the device state, but not the offer for their previous session', async () => {
  const [maya] = await createSyncedPeers();
  maya.session.updateState({ isCameraEnabled: true, negotiation: NEGOTIATION });
  const restartedSam = createPeer('sam-restarted');

  await deliverAllSignals(maya, restartedSam);

  const expectedState = { isCameraEnabled: true, isMicEnabled: false, negotiation: null };
  expect(restartedSam.partnerStates).toEqual([expectedState, expectedState]);
});

it('ignores a late signal from a replaced session', async () => {
  const [maya, sam] = await createSyncedPeers();
  await deliverAllSignals(maya, createPeer('sam-restarted'));

  sam.session.updateState({ isMicEnabled: true });
  await deliverAllSignals(maya, sam);

  expect(maya.onPartnerSession).toHaveBeenCalledTimes(2);
  expect(maya.partnerStates.at(-1)?.isMicEnabled).toBe(false);
});
