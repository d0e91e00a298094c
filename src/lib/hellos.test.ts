import type { Message } from '@charmade/contract/messages';
import { expect, it } from 'vitest';

import { mergeHelloMessages } from './hellos';

it('merges messages in sequence order, each once', () => {
  const createMessage = (sequence: number) => ({ id: `message-${sequence}`, sequence }) as Message;

  const messages = mergeHelloMessages([1, 3].map(createMessage), [1, 2].map(createMessage));

  expect(messages.map(({ sequence }) => sequence)).toEqual([1, 2, 3]);
});
