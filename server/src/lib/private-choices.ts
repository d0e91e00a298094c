import type { Choice, Decision } from '@charmade/contract/private-choices';

import { ApiError } from './api-error';
import { type Pair, type PairIndex, setPairValue } from './pairs';

/** Null for a user who has not chosen. */
export type Choices = Pair<Choice | null>;

/** Two yeses are the only choices that resolve before the deadline. */
export function isMutualYes(choices: Choices): boolean {
  return choices.every((choice) => choice === 'yes');
}

/** A choice is final, so a second one throws a 409. */
export function recordChoice(choices: Choices, chooserIndex: PairIndex, choice: Choice): Choices {
  if (choices[chooserIndex] !== null) throw new ApiError(409, 'already_chosen', "You've already made your choice.");
  return setPairValue(choices, chooserIndex, choice);
}

/** Returns all that a viewer may know. Short of two yeses, it does not depend on the other user's choice. */
export function toDecision(choices: Choices, viewerIndex: PairIndex, isResolved: boolean): Decision {
  const ownChoice = choices[viewerIndex];
  if (isMutualYes(choices)) return { ownChoice, outcome: 'matched' };
  return { ownChoice, outcome: ownChoice === 'no' || isResolved ? 'not_matched' : 'pending' };
}
