import type { GameSnapshot, RoundResult } from '@charmade/contract/games';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import BottomPanel from '@/components/game/bottom-panel';
import ClueText from '@/components/game/clue-text';
import ScaleIn from '@/components/game/scale-in';
import AppIcon from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import PillButton from '@/components/ui/pill-button';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useGameCommand } from '@/hooks/use-game';
import { formatOutcome, getAdvanceLabel } from '@/lib/game-text';
import { spacing } from '@/theme/tokens';

// The card shows too briefly to scroll to the points.
const MAX_FONT_SCALE = 1.2;

const OUTCOME_ICONS = { correct: 'check-circle', timed_out: 'timer-outline', given_up: 'flag-outline' } as const;

export default function RoundResultCard({ game, result }: { game: GameSnapshot; result: RoundResult }): ReactNode {
  const { gameId, roundNumber, partner, hasAdvanced } = game;
  const { colors } = useAppTheme();
  const advanceCommand = useGameCommand('game:advance-round');
  const isCorrect = result.outcome === 'correct';
  const outcomeColor = isCorrect ? 'success' : 'onSurfaceVariant';
  const guesserName = result.role === 'guesser' ? 'You' : partner.displayName;

  useEffect(() => {
    if (isCorrect) void notificationAsync(NotificationFeedbackType.Success);
  }, [isCorrect]);

  return (
    <BottomPanel
      actions={
        <PillButton
          label={hasAdvanced ? `Waiting for ${partner.displayName}…` : getAdvanceLabel(game)}
          variant={hasAdvanced ? 'outlined' : 'primary'}
          isLoading={hasAdvanced || advanceCommand.isPending}
          onPress={() => advanceCommand.mutate({ gameId, roundNumber })}
        />
      }
    >
      <View style={styles.outcome}>
        <AppIcon name={OUTCOME_ICONS[result.outcome]} color={colors[outcomeColor]} />
        <AppText
          variant="titleMedium"
          color={outcomeColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.outcomeText}
        >
          {formatOutcome(result)}
        </AppText>
      </View>
      <ClueText text={result.clueText} variant="displayMedium" />
      <AppText color="onSurfaceVariant" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {isCorrect ? `${guesserName} guessed “${result.correctGuess}”` : 'That was a tricky one.'}
      </AppText>
      <ScaleIn style={styles.points}>
        <AppText variant="headlineLarge" color={outcomeColor} isCentered>
          {isCorrect ? `+${result.points} points each` : '0 points'}
        </AppText>
      </ScaleIn>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  outcome: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  outcomeText: { flexShrink: 1 },
  points: { alignSelf: 'center', marginVertical: spacing.xs },
});
