import { GAME_ROUND_COUNT } from '@charmade/contract/games';

import { connectPlayerClient, type PlayerClient } from './app-clients';
import type { Pair } from '../../server/src/lib/pairs';
import { createTestGame } from '../games';
import { createMatchedPair } from '../matches';
import type { TestServer } from '../server';

/** Plays the current round over the sockets, from `ready` or `acting`, with a correct guess. */
async function playRound([firstPlayer, secondPlayer]: Pair<PlayerClient>): Promise<void> {
  const { gameId, roundNumber, role, phase } = await firstPlayer.getSnapshot();
  const [actor, guesser] = role === 'actor' ? [firstPlayer, secondPlayer] : [secondPlayer, firstPlayer];
  const round = { gameId, roundNumber };
  if (phase === 'ready') await actor.socket.sendEvent('game:start-round', round);
  const { clueText } = await actor.getSnapshot();
  await guesser.socket.sendEvent('game:guess', { ...round, text: clueText ?? '' });
  for (const { socket } of [actor, guesser]) await socket.sendEvent('game:advance-round', round);
}

/** Starts a game with one player on each port, wins round 1 for 20 points, and begins acting round 2. */
export async function playUntilMidGame(server: TestServer, ports: Pair<number>): Promise<Pair<PlayerClient>> {
  server.clock.setTime(new Date());
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  const { id: gameId } = await createTestGame(server, [firstUser, secondUser], { conversationId });
  const players: Pair<PlayerClient> = [
    await connectPlayerClient(firstUser, ports[0], gameId),
    await connectPlayerClient(secondUser, ports[1], gameId),
  ];
  for (const { socket } of players) await socket.sendEvent('game:join', { gameId });
  await playRound(players);
  await players[1].socket.sendEvent('game:start-round', { gameId, roundNumber: 2 });
  return players;
}

export async function playRemainingRounds(players: Pair<PlayerClient>): Promise<void> {
  const { roundNumber: firstRoundNumber } = await players[0].getSnapshot();
  for (let roundNumber = firstRoundNumber; roundNumber <= GAME_ROUND_COUNT; roundNumber++) await playRound(players);
}
