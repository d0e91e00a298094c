import { getMaxScore, type GameSnapshot } from '@charmade/contract/games';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import PhaseTimer from '@/components/game/phase-timer';
import ScoreBar from '@/components/game/score-bar';
import SafetyButton from '@/components/safety/safety-button';
import AppText from '@/components/ui/app-text';
import RoundIconButton from '@/components/ui/round-icon-button';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { formatProgress, getPhaseTitle } from '@/lib/game-text';
import { mediaColors, spacing } from '@/theme/tokens';

// The titles share their row with three controls, and must leave room for the video.
const TITLE_PROPS = { isCentered: true, numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.3 };

export default function GameHeader({
  game,
  onLeavePress,
  onSafetyPress,
}: {
  game: GameSnapshot;
  onLeavePress: () => void;
  onSafetyPress: () => void;
}): ReactNode {
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <RoundIconButton icon="close" label="Leave" variant="tonal" onPress={onLeavePress} />
        <SafetyButton variant="tonal" onPress={onSafetyPress} />
        <View style={styles.titles}>
          <AppText role="heading" variant="titleMedium" {...TITLE_PROPS}>
            {getPhaseTitle(game)}
          </AppText>
          <AppText variant={isNarrow ? 'bodySmall' : 'bodyMedium'} {...TITLE_PROPS} style={styles.progress}>
            {formatProgress(game)}
          </AppText>
        </View>
        <PhaseTimer key={game.phase} phase={game.phase} endsAt={game.phaseEndsAt} />
      </View>
      <ScoreBar score={game.score} maxScore={getMaxScore(game.roundCount)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: { flex: 1 },
  progress: { color: mediaColors.secondaryText },
});
