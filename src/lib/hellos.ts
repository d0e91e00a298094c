import type { HelloSnapshot } from '@charmade/contract/hellos';
import type { Message } from '@charmade/contract/messages';
import type { Decision } from '@charmade/contract/private-choices';

export type HelloResultKind = Decision['outcome'] | 'ended_early' | 'became_game';

/** Returns null while the member can still write or has yet to choose. */
export function getHelloResultKind({ state, decision, gameId }: HelloSnapshot): HelloResultKind | null {
  if (gameId) return 'became_game';
  if (!decision) return state === 'active' ? null : 'ended_early';
  return decision.outcome === 'pending' && decision.ownChoice === null ? null : decision.outcome;
}

export function mergeHelloMessages(known: Message[] | undefined, received: Message[]): Message[] {
  const messagesById = new Map([...(known ?? []), ...received].map((message) => [message.id, message]));
  return [...messagesById.values()].sort((first, second) => first.sequence - second.sequence);
}
