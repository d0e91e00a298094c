import type { HelloSnapshot } from '@charmade/contract/hellos';
import { type Choice, CHOICE_SECONDS } from '@charmade/contract/private-choices';
import { addSeconds } from 'date-fns';

import { ApiError } from './api-error';
import { getPairIndex, type Pair, type PairIndex } from './pairs';
import { type Choices, isMutualYes, recordChoice } from './private-choices';

export interface Hello {
  id: string;
  userIds: Pair<string>;
  state: HelloSnapshot['state'];
  /** Null once the Hello is `matched` or `closed`. */
  stateEndsAt: Date | null;
  hasEndedEarly: boolean;
  choices: Choices;
  conversationId: string | null;
  gameId: string | null;
}

/** Answers a user who is not in the Hello as if it did not exist. */
export function assertHelloParticipant(hello: Hello | null, userId: string): asserts hello is Hello {
  if (!hello?.userIds.includes(userId)) throw new ApiError(404, 'hello_not_found', "We couldn't find that Hello.");
}

export function getParticipantIndex(hello: Hello, userId: string): PairIndex {
  return getPairIndex(hello.userIds, userId);
}

function isHelloDue(hello: Hello, now: Date): hello is Hello & { stateEndsAt: Date } {
  return hello.stateEndsAt !== null && hello.stateEndsAt <= now;
}

export function assertHelloActive(hello: Hello, now: Date): void {
  if (hello.state === 'active' && !isHelloDue(hello, now)) return;
  throw new ApiError(409, 'hello_ended', hello.hasEndedEarly ? 'This Hello has ended.' : 'Your three minutes are up.');
}

export function closeHello(hello: Hello): Hello {
  return { ...hello, state: 'closed', stateEndsAt: null, hasEndedEarly: hello.state === 'active' };
}

/** The choice's deadline counts from the end of the three minutes, however late this runs. */
export function advanceHello(hello: Hello, now: Date): Hello {
  if (!isHelloDue(hello, now)) return hello;
  if (hello.state === 'deciding') return closeHello(hello);
  return advanceHello({ ...hello, state: 'deciding', stateEndsAt: addSeconds(hello.stateEndsAt, CHOICE_SECONDS) }, now);
}

export function recordHelloChoice(hello: Hello, userId: string, choice: Choice): Hello {
  if (hello.state === 'active') throw new ApiError(409, 'choice_not_open', 'You can choose once the time is up.');
  if (hello.state !== 'deciding') throw new ApiError(409, 'hello_ended', 'The time to choose has passed.');
  const choices = recordChoice(hello.choices, getParticipantIndex(hello, userId), choice);
  return isMutualYes(choices) ? { ...hello, choices, state: 'matched', stateEndsAt: null } : { ...hello, choices };
}

/** Counts the steps that the viewer can see, so the other user's choice cannot change it. */
export function getHelloVersion({ state, choices }: Hello, viewerIndex: PairIndex): number {
  if (state === 'active') return 1;
  if (state === 'deciding') return choices[viewerIndex] === null ? 2 : 3;
  return 4;
}
