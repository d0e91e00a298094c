import { setImmediate as flushPromises } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { DeviceCapture } from './device-capture';

function createCamera({ isAvailable = true } = {}) {
  const calls: string[] = [];
  const track = Object.assign(new EventTarget(), { kind: 'video', enabled: true, stop: () => calls.push('stop') });
  const capture = new DeviceCapture({
    kind: 'video',
    primitives: {
      async getUserMedia() {
        if (!isAvailable) throw new Error('The camera is in use');
        calls.push('open');
        return { getTracks: () => [track] };
      },
      releaseStream: () => calls.push('release'),
    },
    onStreamChange: async (stream) => void calls.push(stream ? 'attach' : 'detach'),
    onLost: () => calls.push('lost'),
  });
  return { capture, track, calls };
}

it('detaches, stops and releases a device that is turned off', async () => {
  const { capture, calls } = createCamera();
  capture.setEnabled(true);
  await flushPromises();

  capture.setEnabled(false);
  await flushPromises();

  expect(calls).toEqual(['open', 'attach', 'detach', 'stop', 'release']);
});

it('never attaches a device that is turned off while it starts', async () => {
  const { capture, calls } = createCamera();

  capture.setEnabled(true);
  capture.setEnabled(false);
  await flushPromises();

  expect(calls).toEqual(['open', 'detach', 'stop', 'release']);
});

it('opens a device once when it is toggled quickly', async () => {
  const { capture, calls } = createCamera();

  for (const isEnabled of [true, false, true]) capture.setEnabled(isEnabled);
  await flushPromises();

  expect(calls).toEqual(['open', 'attach']);
});

it('reports a device that cannot start', async () => {
  const { capture, calls } = createCamera({ isAvailable: false });

  capture.setEnabled(true);
  await flushPromises();

  expect(calls).toEqual(['lost']);
});

it('releases and reports a device that the system takes away', async () => {
  const { capture, track, calls } = createCamera();
  capture.setEnabled(true);
  await flushPromises();

  track.dispatchEvent(new Event('ended'));
  await flushPromises();

  expect(calls).toEqual(['open', 'attach', 'detach', 'stop', 'lost', 'release']);
});
