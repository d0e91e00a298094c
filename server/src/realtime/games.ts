import type { gameClientEvents } from '@charmade/contract/games';

import type { EventHandlers } from './event-handlers';
import { createPerSecondLimit } from '../lib/per-second-limit';
import type { ServiceContext } from '../services/context';
import { createHeartbeatRecorder } from '../services/game-heartbeats';
import { performGameAction } from '../services/games';

const MAX_GUESSES_PER_SECOND = 5;

export function createGameEventHandlers(context: ServiceContext): EventHandlers<typeof gameClientEvents> {
  const recordHeartbeat = createHeartbeatRecorder(context);
  const guessLimit = createPerSecondLimit(
    MAX_GUESSES_PER_SECOND,
    `You can send up to ${MAX_GUESSES_PER_SECOND} guesses a second.`,
  );

  return {
    'game:join': ({ gameId }, source) => performGameAction(context, source, gameId, { type: 'join' }),
    'game:heartbeat': ({ gameId }, source) => recordHeartbeat({ ...source, gameId }),
    'game:swap-clue': ({ gameId, roundNumber }, source) =>
      performGameAction(context, source, gameId, { type: 'swap_clue', roundNumber }),
    'game:start-round': ({ gameId, roundNumber }, source) =>
      performGameAction(context, source, gameId, { type: 'start_round', roundNumber }),
    'game:guess': async ({ gameId, roundNumber, text }, source) => {
      await guessLimit.consume(source.userId, source.receivedAt);
      await performGameAction(context, source, gameId, { type: 'guess', roundNumber, text });
    },
    'game:give-up': ({ gameId, roundNumber }, source) =>
      performGameAction(context, source, gameId, { type: 'give_up', roundNumber }),
    'game:advance-round': ({ gameId, roundNumber }, source) =>
      performGameAction(context, source, gameId, { type: 'advance_round', roundNumber }),
    'game:leave': ({ gameId }, source) => performGameAction(context, source, gameId, { type: 'leave' }),
    'game:submit-choice': ({ gameId, choice }, source) =>
      performGameAction(context, source, gameId, { type: 'choose', choice }),
  };
}
