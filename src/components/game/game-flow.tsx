import type { GameSnapshot } from '@charmade/contract/games';
import { type ReactNode, useState } from 'react';

import AbandonedScreen from '@/components/game/abandoned-screen';
import CallScreen from '@/components/game/call-screen';
import FinalScreen from '@/components/game/final-screen';
import SafetySheet from '@/components/safety/safety-sheet';
import AppText from '@/components/ui/app-text';
import { useExitGame } from '@/hooks/use-exit-game';
import { useGameHeartbeat } from '@/hooks/use-game-heartbeat';
import { usePublishLiveScreenStatus } from '@/hooks/use-is-live-screen-open';
import { useLeaveGame } from '@/hooks/use-leave-game';
import { isFinalPhase, isGameOver } from '@/lib/game-phases';

/** Shows the screen of the game's phase. The safety sheet is mounted here, so a report outlives a phase change. */
export default function GameFlow({ game }: { game: GameSnapshot }): ReactNode {
  const { gameId, phase, partner } = game;
  const { hasLeft, leaveGame } = useLeaveGame(game);
  const [isSafetySheetVisible, setIsSafetySheetVisible] = useState(false);
  const [isPartnerHidden, setIsPartnerHidden] = useState(false);

  const isAbandoned = !isFinalPhase(phase) && (hasLeft || phase === 'abandoned');
  const isInCall = !isFinalPhase(phase) && !isAbandoned;
  const isEnded = isAbandoned || isGameOver(phase);

  const connection = useGameHeartbeat(gameId, !isEnded);
  const exitGame = useExitGame(game, isSafetySheetVisible);
  usePublishLiveScreenStatus(isEnded);

  function openSafetySheet(): void {
    setIsPartnerHidden(true);
    setIsSafetySheetVisible(true);
  }

  return (
    <>
      {isInCall && (
        <CallScreen
          game={game}
          connection={connection}
          isPartnerHidden={isPartnerHidden}
          onShowPartner={() => setIsPartnerHidden(false)}
          onSafetyPress={openSafetySheet}
          onLeave={leaveGame}
        />
      )}
      {isFinalPhase(phase) && <FinalScreen game={game} onSafetyPress={openSafetySheet} onExit={exitGame} />}
      {isAbandoned && (
        <AbandonedScreen game={game} hasLeft={hasLeft} onSafetyPress={openSafetySheet} onExit={exitGame} />
      )}
      <SafetySheet
        isVisible={isSafetySheetVisible}
        target={partner}
        subject={{ gameId }}
        onDismiss={() => setIsSafetySheetVisible(false)}
        onContactEnded={exitGame}
      >
        {isInCall && <AppText color="onSurfaceVariant">{partner.displayName} is hidden and muted for you.</AppText>}
      </SafetySheet>
    </>
  );
}
