import type { ReactNode } from 'react';

import GameFlow from '@/components/game/game-flow';
import LiveScreenNotFound from '@/components/navigation/live-screen-not-found';
import ErrorState from '@/components/ui/error-state';
import LoadingState from '@/components/ui/loading-state';
import SafeScreen from '@/components/ui/safe-screen';
import ScreenHeader from '@/components/ui/screen-header';
import { useGame } from '@/hooks/use-game';
import { hasErrorCode } from '@/lib/request-error';

export default function GameLoader({ gameId }: { gameId: string }): ReactNode {
  const { data: game, error, refetch } = useGame(gameId);
  if (game) return <GameFlow game={game} />;

  if (!error) {
    return (
      <SafeScreen>
        <LoadingState />
      </SafeScreen>
    );
  }

  return (
    <SafeScreen>
      <ScreenHeader title="Charades" hasBackButton />
      {hasErrorCode(error, 'game_not_found') ? (
        <LiveScreenNotFound icon="drama-masks" title="This game has ended" />
      ) : (
        <ErrorState error={error} onRetry={refetch} />
      )}
    </SafeScreen>
  );
}
