import type { HelloSnapshot } from '@charmade/contract/hellos';
import type { Message } from '@charmade/contract/messages';
import { expect, it } from 'vitest';

import { mergeHelloMessages, selectNewerSnapshot } from './hellos';

it.each([
  [2, 3],
  [3, 2],
])('keeps version 3 when version %i arrives before version %i', (firstVersion, secondVersion) => {
  const createSnapshot = (version: number) => ({ version }) as HelloSnapshot;

  expect(selectNewerSnapshot(createSnapshot(firstVersion), createSnapshot(secondVersion)).version).toBe(3);
});

it('merges messages in sequence order, each once', () => {
  const createMessage = (sequence: number) => ({ id: `message-${sequence}`, sequence }) as Message;

  const messages = mergeHelloMessages([1, 3].map(createMessage), [1, 2].map(createMessage));

  expect(messages.map(({ sequence }) => sequence)).toEqual([1, 2, 3]);
});
