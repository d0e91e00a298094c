import type { GameSnapshot } from '@charmade/contract/games';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import OverlayChip from '@/components/game/overlay-chip';
import ScaleIn from '@/components/game/scale-in';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { formatClueHint } from '@/lib/game-text';
import { spacing } from '@/theme/tokens';

/** Wrong guesses at the foot of the video: large for the actor, and beside the hint for the guesser. */
export default function GuessFeed({ game, isCompact }: { game: GameSnapshot; isCompact: boolean }): ReactNode {
  const latestGuess = game.recentGuesses.at(-1);
  const previousGuess = game.recentGuesses.at(-2);
  const feedback = latestGuess ? `${latestGuess.isClose ? 'So close' : 'Not it'}: “${latestGuess.text}”` : '';
  const isActor = game.role === 'actor';
  const hasLargeText = useHasLargeText();
  const hasRoomForPreviousGuess = !(isCompact && hasLargeText);
  useAnnouncement(feedback);

  return (
    <View style={[styles.feed, !isActor && styles.guesserFeed, !isActor && !isCompact && styles.wrapping]}>
      {isActor && hasRoomForPreviousGuess && previousGuess && <OverlayChip text={previousGuess.text} />}
      {!isActor && (
        <View style={isCompact && styles.compactHint}>
          <OverlayChip text={formatClueHint(game)} />
        </View>
      )}
      {latestGuess && (
        <ScaleIn key={latestGuess.guessNumber} style={styles.latestGuess}>
          <OverlayChip
            text={isActor && !latestGuess.isClose ? latestGuess.text : feedback}
            tone={latestGuess.isClose ? 'gold' : 'neutral'}
            isLarge={isActor}
          />
        </ScaleIn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'none' },
  guesserFeed: { flexDirection: 'row', justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap-reverse' },
  compactHint: { maxWidth: '65%' },
  latestGuess: { flexShrink: 1, maxWidth: '100%' },
});
