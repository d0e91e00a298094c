import type { Invite } from '@charmade/contract/invites';
import { expect, it } from 'vitest';

import { mergeInvite } from './invites';

function createInvite(id: string, state: Invite['state']): Invite {
  return { id, state } as Invite;
}

it.each([
  ['pending', 'declined'],
  ['declined', 'pending'],
] as const)('keeps the closed state when %s arrives before %s', (firstState, secondState) => {
  const invites = mergeInvite([createInvite('a', firstState)], createInvite('a', secondState));

  expect(invites).toEqual([{ id: 'a', state: 'declined' }]);
});

it('puts a new invite last', () => {
  const invites = mergeInvite([createInvite('a', 'expired')], createInvite('b', 'pending'));

  expect(invites.map(({ id }) => id)).toEqual(['a', 'b']);
});
