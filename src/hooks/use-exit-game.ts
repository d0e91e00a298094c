import type { GameSnapshot } from '@charmade/contract/games';
import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useGoBack } from '@/hooks/use-go-back';
import { showToast } from '@/stores/toasts';

/**
 * Returns the function that closes the game screen. In Rush nobody waits, so the screen also closes by
 * itself after the member's choice and after a date that never started, unless `isReporting`.
 */
export function useExitGame(game: GameSnapshot, isReporting: boolean): () => void {
  const router = useRouter();
  const goBack = useGoBack();
  const isRushDate = game.origin === 'rush';
  const hasNeverStarted = game.abandonReason === 'not_joined';
  const isChoiceSettled = game.phase === 'finished' || Boolean(game.decision?.ownChoice);
  const shouldReturnToRush = isRushDate && (hasNeverStarted || isChoiceSettled) && !isReporting;

  function exitGame(): void {
    if (isRushDate) router.dismissTo('/rush');
    else goBack();
  }

  const returnToRush = useEffectEvent(() => {
    if (hasNeverStarted) showToast("That date didn't start in time.");
    exitGame();
  });
  useEffect(() => {
    if (shouldReturnToRush) returnToRush();
  }, [shouldReturnToRush]);

  return exitGame;
}
