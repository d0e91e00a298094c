import type { Gender } from '@charmade/contract/profiles';

import type { GameState } from './game-state';
import type { PairIndex } from './pairs';

export interface QueuedUser {
  id: string;
  gender: Gender;
  age: number;
  preferredGenders: Gender[];
  ageMin: number;
  ageMax: number;
  maxKm: number;
  /** The centre of the user's city as a point in space, in km. */
  position: { x: number; y: number; z: number };
}

function fitsGenderAndAge(viewer: QueuedUser, { gender, age }: QueuedUser): boolean {
  return viewer.preferredGenders.includes(gender) && age >= viewer.ageMin && age <= viewer.ageMax;
}

/**
 * A necessary condition of the discovery filter, which the database then applies in full. It spares
 * the database most pairs of users who stay in the queue, whose number grows quadratically.
 */
export function mayBeCompatible(first: QueuedUser, second: QueuedUser): boolean {
  const maxKm = Math.min(first.maxKm, second.maxKm);
  return (
    Math.abs(first.position.x - second.position.x) <= maxKm &&
    Math.abs(first.position.y - second.position.y) <= maxKm &&
    Math.abs(first.position.z - second.position.z) <= maxKm &&
    fitsGenderAndAge(first, second) &&
    fitsGenderAndAge(second, first)
  );
}

/**
 * Returns the end of the queue to which a player returns after a date: the front when the partner kept
 * it from starting, and null for a player who left it or never joined it.
 */
export function getQueueReturn(state: GameState, playerIndex: PairIndex): 'front' | 'back' | null {
  const { abandonment, hasJoined, startedAtMs } = state;
  if (!abandonment) return 'back';
  if (abandonment.leaverIndex === playerIndex) return null;
  if (abandonment.reason === 'not_joined' && !hasJoined[playerIndex]) return null;
  return startedAtMs === null ? 'front' : 'back';
}
