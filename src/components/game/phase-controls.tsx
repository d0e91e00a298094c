import type { GameSnapshot } from '@charmade/contract/games';
import type { ReactNode } from 'react';

import ActorPanel from '@/components/game/actor-panel';
import BottomPanel from '@/components/game/bottom-panel';
import GuessBar from '@/components/game/guess-bar';
import RoundResultCard from '@/components/game/round-result-card';
import TalkPanel from '@/components/game/talk-panel';
import AppText from '@/components/ui/app-text';

/** What sits below the video in each live phase. */
export default function PhaseControls({
  game,
  onLeavePress,
}: {
  game: GameSnapshot;
  onLeavePress: () => void;
}): ReactNode {
  const { gameId, phase, role, roundNumber, partner } = game;
  const result = game.roundResults.at(-1);

  if (phase === 'talking') return <TalkPanel partnerName={partner.displayName} onEndPress={onLeavePress} />;
  if (phase === 'result' && result) return <RoundResultCard game={game} result={result} />;
  if (role === 'actor') return <ActorPanel game={game} />;
  if (phase === 'acting') return <GuessBar key={roundNumber} gameId={gameId} roundNumber={roundNumber} />;
  return (
    <BottomPanel>
      <AppText variant="headlineSmall" isCentered>
        {`${partner.displayName}'s turn to act`}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered>
        Watch closely, and guess as often as you like.
      </AppText>
    </BottomPanel>
  );
}
