import { type GamePhase, type GameSnapshot, HEARTBEAT_INTERVAL_MS } from '@charmade/contract/games';

import { getAccount } from '@/repositories/accounts';
import { getGame } from '@/repositories/games';

import type { Bot } from './bot';
import { getCurrentRound } from '../../server/src/lib/game-state';
import { findGame } from '../../server/src/repositories/games';
import { getCyclicItem } from '../cyclic-item';

const HEARTBEAT_PHASES: GamePhase[] = ['ready', 'acting', 'result', 'talking'];
const WRONG_GUESSES = ['a nervous flamingo', 'my driving test', 'an angry toaster'];

/** A bot cannot watch the actor, so its right guess comes from the database. */
async function guessClue(bot: Bot, { gameId, roundNumber }: GameSnapshot): Promise<void> {
  await bot.waitSeconds(4);
  await bot.socket.sendEvent('game:guess', { gameId, roundNumber, text: getCyclicItem(WRONG_GUESSES, roundNumber) });
  await bot.waitSeconds(5);
  const game = await findGame(bot.context.pool, gameId);
  if (!game) return;
  await bot.socket.sendEvent('game:guess', { gameId, roundNumber, text: getCurrentRound(game.state).clue.text });
}

async function playPhase(bot: Bot, snapshot: GameSnapshot): Promise<void> {
  const { gameId, roundNumber, phase, role, clueText } = snapshot;
  if (phase === 'waiting') {
    await bot.waitSeconds(1);
    await bot.socket.sendEvent('game:join', { gameId });
  } else if (phase === 'ready' && role === 'actor') {
    await bot.waitSeconds(2);
    await bot.socket.sendEvent('game:start-round', { gameId, roundNumber });
  } else if (phase === 'acting' && role === 'actor') {
    bot.printLine(`${bot.user.displayName} is acting: ${clueText}`);
  } else if (phase === 'acting') {
    await guessClue(bot, snapshot);
  } else if (phase === 'result') {
    await bot.socket.sendEvent('game:advance-round', { gameId, roundNumber });
  } else if (phase === 'deciding') {
    await bot.socket.sendEvent('game:submit-choice', { gameId, choice: 'yes' });
  }
}

export function playGames(bot: Bot): void {
  let currentPhaseKey = '';
  let heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  bot.signal.addEventListener('abort', () => clearInterval(heartbeatTimer));

  async function handleSnapshot(snapshot: GameSnapshot): Promise<void> {
    const { gameId, roundNumber, phase } = snapshot;
    const phaseKey = `${gameId} ${roundNumber} ${phase}`;
    if (phaseKey === currentPhaseKey) return;
    currentPhaseKey = phaseKey;

    clearInterval(heartbeatTimer);
    if (HEARTBEAT_PHASES.includes(phase)) {
      const sendHeartbeat = (): void => bot.startTask(() => bot.socket.sendEvent('game:heartbeat', { gameId }));
      sendHeartbeat();
      heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    }
    await playPhase(bot, snapshot);
  }

  bot.handleEvent('game:state', handleSnapshot);
  // Resumes a game that a restart of the server interrupted.
  bot.handleConnect(async () => {
    const { activeGameId } = await getAccount(bot.api);
    if (activeGameId) await handleSnapshot(await getGame(bot.api, activeGameId));
  });
}
